import { strToU8 } from 'fflate';
import type { DocumentPicker } from '../../src/services/files';
import { createFailureInjector, type FailureControls } from './failures';
import type { FakeFileSystem } from './fileSystem';

export interface DocumentChoice {
  name: string;
  bytes: Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker, FailureControls {
  /** Sets the file that the user chooses in the next picker. */
  setNextDocument(name: string, contents: Uint8Array | string): void;
}

/** Without `chooseDocument` or `setNextDocument`, the user cancels. */
export function createFakeDocumentPicker(
  fileSystem: FakeFileSystem,
  chooseDocument: () => Promise<DocumentChoice | null> = async () => null,
): FakeDocumentPicker {
  const failures = createFailureInjector();
  let nextChoice: DocumentChoice | undefined;
  let pickCount = 0;
  return {
    ...failures.controls,
    async pick() {
      failures.throwIfInjected('pick');
      const choice = nextChoice ?? (await chooseDocument());
      nextChoice = undefined;
      if (!choice) {
        return null;
      }
      pickCount += 1;
      const path = `${fileSystem.cacheDirectory}/picked-document-${pickCount}`;
      fileSystem.writeBytes(path, choice.bytes);
      return { name: choice.name, path };
    },
    setNextDocument(name, contents) {
      const bytes = typeof contents === 'string' ? strToU8(contents) : contents;
      nextChoice = { name, bytes };
    },
  };
}
