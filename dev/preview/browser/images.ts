import { joinChunks, type FileNode } from '../../fakes/fileSystem';

/** Fails to decode, as a missing file does, but without a failed request in the console. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,AA==';

const blobUris = new WeakMap<readonly Uint8Array[], string>();

export function createBlobUri(node: FileNode | undefined): string {
  if (node === undefined || node === 'directory') {
    return MISSING_FILE_URI;
  }
  const uri =
    blobUris.get(node) ?? URL.createObjectURL(new Blob([joinChunks(node)]));
  blobUris.set(node, uri);
  return uri;
}

export async function loadBitmap(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob(), {
    imageOrientation: 'from-image',
  });
}

/** Returns an upright JPEG without metadata, scaled down to at most `maxEdgePx`. */
export async function encodeJpeg(
  uri: string,
  maxEdgePx: number,
): Promise<Uint8Array> {
  const bitmap = await loadBitmap(uri);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(bitmap.width * scale)),
    Math.max(1, Math.round(bitmap.height * scale)),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return readCanvasJpeg(canvas);
}

export async function readCanvasJpeg(
  canvas: OffscreenCanvas,
): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}
