import sharp from 'sharp';

import type { Size } from '../renderer/types';

/** A radial gradient in the dark greens of the app's background, as a PNG. */
export function renderGround({ width, height }: Size): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="ground" r="0.7"><stop stop-color="#0c3227"/><stop offset="1" stop-color="#06221c"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#ground)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}

export function compositeImages(
  background: Buffer,
  foreground: Buffer,
): Promise<Buffer> {
  return sharp(background)
    .composite([{ input: foreground }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}
