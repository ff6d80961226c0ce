import { getSpeciesProfile } from '../../src/content/species';
import { getPhotoDirectory, getPhotoPath } from '../../src/data/photoStorage';
import { prepareDatabase } from '../../src/data/prepareDatabase';
import type { FakeServices } from '../fakes/createFakeServices';
import { insertSampleGarden } from '../sampleGardens';
import type { SampleGardenName, SamplePhoto } from '../sampleGardens/types';
import { loadBitmap, readCanvasJpeg } from './browser/images';

async function drawPhoto({ speciesId, zoom }: SamplePhoto) {
  // Vite resolves an image import to its URL.
  const bitmap = await loadBitmap(String(getSpeciesProfile(speciesId).image));
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const width = bitmap.width * zoom;
  const height = bitmap.height * zoom;
  const left = (canvas.width - width) / 2;
  const top = (canvas.height - height) / 2;
  canvas.getContext('2d')?.drawImage(bitmap, left, top, width, height);
  return readCanvasJpeg(canvas);
}

/** Replaces the garden with a sample one, including its photo files. */
export async function seedPreview(
  services: FakeServices,
  name: SampleGardenName,
  seed?: number,
): Promise<void> {
  await prepareDatabase(services.database);
  const { photos } = await insertSampleGarden(services, name, seed);
  await services.fileSystem.remove(getPhotoDirectory(services));
  for (const photo of photos) {
    const path = getPhotoPath(services, photo.fileName);
    services.fileSystem.writeBytes(path, await drawPhoto(photo));
  }
}
