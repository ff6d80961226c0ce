import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type WebpOptions } from 'sharp';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../../../assets/images');

/** Output pixels are averaged from this many rendered pixels per axis. */
export const SUPERSAMPLING = 2;

export interface RawImage {
  pixels: Uint8ClampedArray;
  width: number;
  height: number;
  channels: 3 | 4;
}

/** Downsamples `image` and writes it to `assets/images/<name>.webp`. */
export async function writeImage(
  name: string,
  image: RawImage,
  options: WebpOptions,
): Promise<void> {
  const { pixels, ...raw } = image;
  const outputPath = path.join(IMAGE_DIRECTORY, `${name}.webp`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(pixels, { raw })
    .resize(raw.width / SUPERSAMPLING)
    .webp({ effort: 6, smartSubsample: true, ...options })
    .toFile(outputPath);
}
