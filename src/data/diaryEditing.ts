import { v4 as createUuid } from 'uuid';
import type { DiaryEntry } from '../domain/plant';
import type { Services } from '../services';
import {
  type PhotoSelection,
  removeUnreferencedPhotos,
  saveWithPhoto,
} from './photoStorage';
import { emitPlantChange } from './plantChanges';
import { DIARY_ENTRIES_TABLE } from './repositories/diaryEntries';
import { deleteRows, insertRows, updateRow } from './repositories/table';

export interface DiaryInput extends Pick<
  DiaryEntry,
  'on' | 'text' | 'heightCm'
> {
  photo: PhotoSelection | null;
}

type DiaryEntryReference = Pick<DiaryEntry, 'id' | 'plantId'>;

export async function createDiaryEntry(
  services: Services,
  plantId: string,
  { photo, ...fields }: DiaryInput,
): Promise<DiaryEntryReference> {
  const id = createUuid();
  const createdAt = services.clock.now();
  await saveWithPhoto(services, photo, photoUri =>
    insertRows(services.database, DIARY_ENTRIES_TABLE, [
      { ...fields, id, plantId, photoUri, createdAt },
    ]),
  );
  await emitPlantChange(services, [plantId]);
  return { id, plantId };
}

export async function updateDiaryEntry(
  services: Services,
  { id, plantId }: DiaryEntryReference,
  { photo, ...fields }: DiaryInput,
): Promise<void> {
  await saveWithPhoto(services, photo, photoUri =>
    updateRow(services.database, DIARY_ENTRIES_TABLE, id, {
      ...fields,
      photoUri,
    }),
  );
  await emitPlantChange(services, [plantId]);
}

export async function deleteDiaryEntry(
  services: Services,
  { id, plantId }: DiaryEntryReference,
): Promise<void> {
  await deleteRows(services.database, DIARY_ENTRIES_TABLE, [id]);
  await removeUnreferencedPhotos(services);
  await emitPlantChange(services, [plantId]);
}
