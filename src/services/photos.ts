export type PhotoSource = 'camera' | 'photoLibrary';

export type PhotoPickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  /** A picked `uri` is temporary and can be shown by `Image`. */
  pick(source: PhotoSource): Promise<PhotoPickResult>;
  /** Removes the temporary copies that picking left behind. */
  removeTemporaryFiles(): Promise<void>;
}

export interface ImageResizer {
  /** Writes an upright JPEG without metadata to the cache directory and returns its path. Never enlarges. */
  resize(uri: string, maxEdgePx: number): Promise<string>;
}
