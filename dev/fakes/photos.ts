import { strToU8 } from 'fflate';
import type { Permissions } from '../../src/services/permissions';
import type {
  ImageResizer,
  PhotoPicker,
  PhotoSource,
} from '../../src/services/photos';
import { createFailureInjector, type FailureControls } from './failures';
import type { FakeFileSystem } from './fileSystem';

/** The bytes of a photo, or the reason why there is none. */
export type PhotoChoice = Uint8Array | 'cancelled' | 'unavailable';

export interface FakePhotoPicker extends PhotoPicker {
  /** The source passed to each `pick` call. */
  requests: PhotoSource[];
  /** Sets what the user does in the next picker. */
  setNextChoice(choice: PhotoChoice): void;
}

/** Without `choosePhoto` or `setNextChoice`, each pick returns a distinct placeholder file. */
export function createFakePhotoPicker(
  fileSystem: FakeFileSystem,
  permissions: Permissions,
  choosePhoto?: () => Promise<PhotoChoice>,
): FakePhotoPicker {
  const directory = `${fileSystem.cacheDirectory}/picked-photos`;
  const requests: PhotoSource[] = [];
  let nextChoice: PhotoChoice | undefined;

  return {
    requests,
    async pick(source) {
      const pickNumber = requests.push(source);
      if ((await permissions.request(source)) === 'denied') {
        return { status: 'denied' };
      }
      const choice =
        nextChoice ?? (await choosePhoto?.()) ?? strToU8(`photo ${pickNumber}`);
      nextChoice = undefined;
      if (typeof choice === 'string') {
        return { status: choice };
      }
      const path = `${directory}/${pickNumber}.jpg`;
      fileSystem.writeBytes(path, choice);
      return { status: 'picked', uri: fileSystem.getUri(path) };
    },
    removeTemporaryFiles: () => fileSystem.remove(directory),
    setNextChoice(choice) {
      nextChoice = choice;
    },
  };
}

export interface FakeImageResizer extends ImageResizer, FailureControls {
  requests: { uri: string; maxEdgePx: number }[];
}

export type ImageEncoder = (
  uri: string,
  maxEdgePx: number,
) => Promise<Uint8Array>;

/** Without `encodeImage`, the output is an unchanged copy of the `file://` input. */
export function createFakeImageResizer(
  fileSystem: FakeFileSystem,
  encodeImage: ImageEncoder = async uri =>
    fileSystem.readBytes(uri.replace('file://', '')),
): FakeImageResizer {
  const failures = createFailureInjector();
  const requests: FakeImageResizer['requests'] = [];
  return {
    ...failures.controls,
    requests,
    async resize(uri, maxEdgePx) {
      const requestNumber = requests.push({ uri, maxEdgePx });
      failures.throwIfInjected(`resize ${uri}`);
      const path = `${fileSystem.cacheDirectory}/resized-${requestNumber}.jpg`;
      fileSystem.writeBytes(path, await encodeImage(uri, maxEdgePx));
      return path;
    },
  };
}
