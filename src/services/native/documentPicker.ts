import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../files';
import { convertUriToPath } from './fileUri';

/** Each copy gets its own directory, so a fixed name is safe whatever the original is called. */
const COPY_NAME = 'picked-document';

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

export const documentPicker: DocumentPicker = {
  async pick() {
    try {
      // No type filter: Android providers can label JSON as application/octet-stream.
      const [{ name, uri }] = await pick();
      return { name: name ?? COPY_NAME, path: await copyToCache(uri) };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
