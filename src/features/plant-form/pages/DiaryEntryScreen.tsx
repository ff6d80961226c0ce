import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DIARY_ENTRIES_TABLE } from '../../../data/repositories/diaryEntries';
import { findRow } from '../../../data/repositories/table';
import { usePlant } from '../../../shared/hooks/useAppState';
import { useServices } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { MissingPlantScreen } from '../../../shared/ui/MissingPlantScreen';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { QueryFallback } from '../../../shared/ui/states';
import { DiaryForm, type DiaryFormProps } from '../components/DiaryForm';

function StoredEntryForm({
  entryId,
  ...formProps
}: Omit<DiaryFormProps, 'entry'> & { entryId: string }): ReactElement {
  const { t } = useTranslation('plant');
  const { database } = useServices();
  // The form reads its values once, so the entry is not cached between visits.
  const query = useQuery({
    queryKey: ['diaryEntry', entryId],
    queryFn: () => findRow(database, DIARY_ENTRIES_TABLE, entryId),
    gcTime: 0,
  });
  return query.data !== undefined ? (
    <DiaryForm {...formProps} entry={query.data} />
  ) : (
    <ScrollScreen title={t('diary.title')}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}

export function DiaryEntryScreen({
  route,
}: ScreenProps<'DiaryEntry'>): ReactElement {
  const { plantId, entryId, draft } = route.params;
  const plant = usePlant(plantId);
  if (plant === null) {
    return <MissingPlantScreen />;
  }
  return entryId === undefined ? (
    <DiaryForm plant={plant} entry={null} draft={draft} />
  ) : (
    <StoredEntryForm plant={plant} entryId={entryId} draft={draft} />
  );
}
