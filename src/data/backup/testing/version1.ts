import fs from 'node:fs';
import path from 'node:path';
import { strToU8 } from 'fflate';
import {
  createFakeServices,
  type FakeServices,
} from '../../../../dev/fakes/createFakeServices';
import { getPhotoPath } from '../../photoStorage';
import { prepareDatabase } from '../../prepareDatabase';

type ExportRecord = Record<string, unknown>;

/** The fixture's shape, loose enough for a test to make it invalid. */
export interface ExportDocument extends ExportRecord {
  settings: ExportRecord;
  plants: [ExportRecord, ExportRecord, ExportRecord];
  careEvents: [ExportRecord, ExportRecord, ...ExportRecord[]];
  diaryEntries: [ExportRecord, ExportRecord];
  airingWindows: [ExportRecord, ExportRecord];
  routineTasks: [ExportRecord, ExportRecord, ExportRecord, ExportRecord];
}

export function readFixture(name: string): string {
  return fs.readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
}

/** The contents of the fixture's photos, by file name. */
export const VERSION_1_PHOTOS = {
  'leaf.jpg': 'pixels of a leaf',
  'moss.jpg': 'pixels of Big Moss',
};

/** Returns the JSON of the version 1 export after `edit`. */
export function editExport(edit: (root: ExportDocument) => unknown): string {
  const root: ExportDocument = JSON.parse(readFixture('version-1.json'));
  edit(root);
  return JSON.stringify(root);
}

export function writePhoto(
  services: FakeServices,
  name: string,
  contents: string,
): void {
  services.fileSystem.writeBytes(
    getPhotoPath(services, name),
    strToU8(contents),
  );
}

/** Returns a phone with the version 1 database, settings and photos, after the migrations of a launch. */
export async function createVersion1Services(): Promise<FakeServices> {
  const services = createFakeServices();
  await services.database.withConnection(connection =>
    connection.exec(readFixture('version-1.sql')),
  );
  await services.keyValueStore.setItem(
    'settings',
    readFixture('version-1-settings.json'),
  );
  for (const [name, contents] of Object.entries(VERSION_1_PHOTOS)) {
    writePhoto(services, name, contents);
  }
  await prepareDatabase(services.database);
  return services;
}
