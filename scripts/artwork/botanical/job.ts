import { mkdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import type { LightQuality } from './renderer/lightSamples';
import type { Size } from './renderer/types';

export interface RenderOptions {
  /** Renders smaller and with fewer lights, into the temporary directory. */
  isDraft: boolean;
}

export interface ArtworkJob {
  name: string;
  render(options: RenderOptions): Promise<void>;
}

const IMAGE_DIRECTORY = fileURLToPath(
  new URL('../../../assets/images', import.meta.url),
);
const DRAFT_DIRECTORY = path.join(tmpdir(), 'sprigday-artwork');
const DRAFT_LONG_EDGE = 640;
const DRAFT_LIGHTS: LightQuality = {
  keyCount: 12,
  keyResolution: 900,
  ambientCount: 48,
  ambientResolution: 320,
};
const MAX_WEBP_QUALITY = 86;
const MIN_WEBP_QUALITY = 30;
const WEBP_QUALITY_STEP = 4;

export function getRenderSize(
  finalSize: Size,
  { isDraft }: RenderOptions,
): Size {
  const scale = isDraft
    ? DRAFT_LONG_EDGE / Math.max(finalSize.width, finalSize.height)
    : 1;
  return {
    width: Math.round(finalSize.width * scale),
    height: Math.round(finalSize.height * scale),
  };
}

export function getLightQuality(
  finalLights: LightQuality,
  { isDraft }: RenderOptions,
): LightQuality {
  return isDraft ? DRAFT_LIGHTS : finalLights;
}

async function encodeWebp(image: Buffer, maxBytes: number): Promise<Buffer> {
  for (
    let quality = MAX_WEBP_QUALITY;
    quality >= MIN_WEBP_QUALITY;
    quality -= WEBP_QUALITY_STEP
  ) {
    const webp = await sharp(image)
      .removeAlpha()
      .webp({ quality, effort: 5, smartSubsample: true })
      .toBuffer();
    if (webp.length <= maxBytes) {
      return webp;
    }
  }
  throw new Error(
    `The image exceeds maxBytes (${maxBytes}) at WebP quality ${MIN_WEBP_QUALITY}.`,
  );
}

/** Writes `image` as `<name>.webp` at the highest quality that fits in `maxBytes`. */
export async function writeWebp(
  name: string,
  image: Buffer,
  maxBytes: number,
  { isDraft }: RenderOptions,
): Promise<void> {
  const outputPath = path.join(
    isDraft ? DRAFT_DIRECTORY : IMAGE_DIRECTORY,
    `${name}.webp`,
  );
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, await encodeWebp(image, maxBytes));
}
