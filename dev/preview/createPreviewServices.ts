import type { ScheduledNotification } from '../../src/services/notifications';
import type { PermissionStatus } from '../../src/services/permissions';
import { createFakeClock } from '../fakes/clock';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeDevice } from '../fakes/device';
import { createFakeDocumentPicker } from '../fakes/documentPicker';
import {
  createFakeFileSystem,
  DOCUMENT_DIRECTORY,
  type FileNode,
} from '../fakes/fileSystem';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakePermissions } from '../fakes/permissions';
import { createFakeImageResizer, createFakePhotoPicker } from '../fakes/photos';
import { createFakeShareSheet } from '../fakes/shareSheet';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { chooseDocument, choosePhoto } from './browser/fileInput';
import { createBlobUri, encodeJpeg } from './browser/images';
import { browserSharePresenter } from './browser/sharePresenter';
import { openPersistentDatabase } from './storage/persistentDatabase';
import { loadPersistentMap } from './storage/persistentMap';

function markAppReady(): void {
  performance.mark('preview:ready');
  document.documentElement.dataset.ready = 'true';
}

/** Returns the stand-ins with their stored state, and with the browser's pickers, canvas and downloads. */
export async function createPreviewServices() {
  const [{ database, saveSnapshot }, nodes, items, statuses, scheduled] =
    await Promise.all([
      openPersistentDatabase(),
      // The cache directory is not stored: a phone may also clear it between launches.
      loadPersistentMap<FileNode>('files', path =>
        path.startsWith(DOCUMENT_DIRECTORY),
      ),
      loadPersistentMap<string>('keyValues'),
      loadPersistentMap<PermissionStatus>('permissions'),
      loadPersistentMap<ScheduledNotification>('notifications'),
    ]);

  const clock = createFakeClock(Date.now(), () => Date.now());
  const fileSystem = createFakeFileSystem({
    nodes,
    createUri: (_path, node) => createBlobUri(node),
  });
  const permissions = createFakePermissions(statuses);

  const services = createFakeServices({
    clock,
    database,
    fileSystem,
    permissions,
    keyValueStore: createFakeKeyValueStore(items),
    notifications: createFakeNotifications(clock, scheduled),
    photoPicker: createFakePhotoPicker(fileSystem, permissions, choosePhoto),
    imageResizer: createFakeImageResizer(fileSystem, encodeJpeg),
    shareSheet: createFakeShareSheet(fileSystem, browserSharePresenter),
    documentPicker: createFakeDocumentPicker(fileSystem, chooseDocument),
    device: createFakeDevice(markAppReady),
    DatePicker: BrowserDatePicker,
  });
  return { services, saveDatabaseSnapshot: saveSnapshot };
}
