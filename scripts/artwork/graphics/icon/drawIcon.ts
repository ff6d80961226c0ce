import {
  drawLeafOutlines,
  drawPage,
  drawRings,
  DROP_PATH,
  getLeafTransform,
  HEADER_HEIGHT,
  LEAF_LOWER_HALF_PATH,
  LEAF_MIDRIB_PATH,
  LEAF_PATH,
  LEAVES,
  MARK_SIZE,
  PAGE,
  STEM_PATH,
  type Leaf,
} from './iconShapes';

export const LAUNCH_BACKGROUND = '#06221C';

const CENTER = MARK_SIZE / 2;

const DEFINITIONS = `
  <radialGradient id="background" cx="0.3" cy="0.12" r="1.05">
    <stop stop-color="#176049"/><stop offset="0.55" stop-color="#0E3F31"/>
    <stop offset="1" stop-color="${LAUNCH_BACKGROUND}"/>
  </radialGradient>
  <linearGradient id="paper" x2="0.3" y2="1">
    <stop offset="0.2" stop-color="#FFFFFF"/><stop offset="1" stop-color="#DCEEE2"/>
  </linearGradient>
  <linearGradient id="header" x2="1" y2="0.6">
    <stop stop-color="#1597A8"/><stop offset="1" stop-color="#0C7489"/>
  </linearGradient>
  <linearGradient id="litHalf">
    <stop stop-color="#1FA877"/><stop offset="1" stop-color="#7BF0BE"/>
  </linearGradient>
  <linearGradient id="shadedHalf">
    <stop stop-color="#09745A"/><stop offset="1" stop-color="#2DBB88"/>
  </linearGradient>
  <linearGradient id="water" x2="0.6" y2="1">
    <stop stop-color="#8CCBFA"/><stop offset="1" stop-color="#2B8AD8"/>
  </linearGradient>
  <filter id="blur" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="13"/></filter>
  <clipPath id="page">${drawPage('')}</clipPath>`;

function drawLeaf(leaf: Leaf): string {
  return `<g transform="${getLeafTransform(leaf)}">
    <path d="${LEAF_PATH}" fill="url(#litHalf)"/>
    <path d="${LEAF_LOWER_HALF_PATH}" fill="url(#shadedHalf)"/>
    <path d="${LEAF_MIDRIB_PATH}" fill="#D9FBEA" opacity="0.75"/>
  </g>`;
}

/** Two days of the calendar, then a drop for the watering day. */
function drawDays(): string {
  return `<circle cx="556" cy="780" r="15" fill="#A5C6B8"/>
    <circle cx="634" cy="780" r="15" fill="#A5C6B8"/>
    <path d="${DROP_PATH}" transform="translate(730 756)" fill="url(#water)"/>`;
}

export function drawBackground(cornerRadius = 0): string {
  return `<rect width="${MARK_SIZE}" height="${MARK_SIZE}" rx="${cornerRadius}" fill="url(#background)"/>`;
}

/** A sprig that grows out of a calendar page. */
export function drawMark(): string {
  const shadow = `fill="${LAUNCH_BACKGROUND}"`;
  return `
    <g filter="url(#blur)" opacity="0.5" transform="translate(0 18)">${drawPage(shadow)}</g>
    <g clip-path="url(#page)">
      <rect x="${PAGE.x}" y="${PAGE.y + HEADER_HEIGHT - 1}" width="${PAGE.width}" height="${PAGE.height - HEADER_HEIGHT + 1}" fill="url(#paper)"/>
      <rect x="${PAGE.x}" y="${PAGE.y}" width="${PAGE.width}" height="${HEADER_HEIGHT}" fill="url(#header)"/>
      ${drawDays()}
      <g filter="url(#blur)" opacity="0.24" transform="translate(6 16)">${drawLeafOutlines(shadow)}</g>
      <path d="${STEM_PATH}" fill="#09745A"/>
    </g>
    <g transform="translate(0 7)" opacity="0.25">${drawRings(shadow)}</g>
    ${drawRings('fill="#FFD666"')}
    ${LEAVES.map(drawLeaf).join('')}`;
}

/** The mark in white on transparent, for themed icons and the status bar. */
export function drawSilhouette(): string {
  return `
    <mask id="silhouette">
      ${drawPage('fill="none" stroke="#FFF" stroke-width="44"')}
      <rect x="${PAGE.x}" y="${PAGE.y}" width="${PAGE.width}" height="${HEADER_HEIGHT - 20}" fill="#FFF" clip-path="url(#page)"/>
      ${drawRings('fill="#FFF" stroke="#000" stroke-width="36" paint-order="stroke" transform="translate(0 -16)"')}
      ${drawLeafOutlines('stroke="#000" stroke-width="14" stroke-linejoin="round"')}
      <path d="${STEM_PATH}" fill="#FFF" stroke="#FFF" stroke-width="10"/>
      ${drawLeafOutlines('fill="#FFF"')}
    </mask>
    <rect width="${MARK_SIZE}" height="${MARK_SIZE}" fill="#FFF" mask="url(#silhouette)"/>`;
}

export function scaleAboutCenter(content: string, scale: number): string {
  return `<g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(${-CENTER} ${-CENTER})">${content}</g>`;
}

export function createSvg(...layers: string[]): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${MARK_SIZE}" height="${MARK_SIZE}"><defs>${DEFINITIONS}</defs>${layers.join('')}</svg>`,
  );
}
