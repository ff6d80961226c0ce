import Resizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../photos';

const JPEG_QUALITY = 80;
/** The library applies the EXIF orientation itself. */
const ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resize(uri, maxEdgePx) {
    const { path } = await Resizer.createResizedImage(
      uri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return path;
  },
};
