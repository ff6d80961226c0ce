import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  createSvg,
  drawBackground,
  drawMark,
  drawSilhouette,
  LAUNCH_BACKGROUND,
  scaleAboutCenter,
} from './drawIcon';
import { MARK_SIZE } from './iconShapes';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ICON_SET = 'ios/Sprigday/Images.xcassets/AppIcon.appiconset';
const LAUNCH_SCREEN_CACHE = '.cache/launch-screen';

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
/** Keeps the mark inside the 66 dp safe circle of a 108 dp adaptive layer. */
const ADAPTIVE_SCALE = 0.68;
const IOS_ICONS = [
  ...[20, 29, 40, 60].flatMap(points =>
    [2, 3].map(scale => ({ idiom: 'iphone', points, scale })),
  ),
  { idiom: 'ios-marketing', points: 1024, scale: 1 },
];

const createRoundedIcon = () =>
  createSvg(drawBackground(MARK_SIZE * 0.225), drawMark());

async function writePng(svg: Buffer, sizePx: number, outputPath: string) {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(svg)
    .resize(sizePx)
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

async function renderAndroidIcons(): Promise<void> {
  const drawAdaptiveLayer = (content: string) =>
    createSvg(scaleAboutCenter(content, ADAPTIVE_SCALE));
  const icons: [type: string, name: string, sizeDp: number, svg: Buffer][] = [
    ['mipmap', 'ic_launcher', 48, createRoundedIcon()],
    [
      'mipmap',
      'ic_launcher_round',
      48,
      createSvg(drawBackground(MARK_SIZE / 2), drawMark()),
    ],
    ['mipmap', 'ic_launcher_background', 108, createSvg(drawBackground())],
    ['mipmap', 'ic_launcher_foreground', 108, drawAdaptiveLayer(drawMark())],
    [
      'mipmap',
      'ic_launcher_monochrome',
      108,
      drawAdaptiveLayer(drawSilhouette()),
    ],
    [
      'drawable',
      'ic_notification',
      24,
      createSvg(scaleAboutCenter(drawSilhouette(), 1.26)),
    ],
  ];
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const [type, name, sizeDp, svg] of icons) {
      const outputPath = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
      await writePng(svg, sizeDp * scale, outputPath);
    }
  }
}

async function renderIosIcons(): Promise<void> {
  const svg = createSvg(drawBackground(), scaleAboutCenter(drawMark(), 1.08));
  const images = [];
  for (const { idiom, points, scale } of IOS_ICONS) {
    const filename = `icon-${points}@${scale}x.png`;
    // The App Store rejects an icon with an alpha channel.
    await sharp(svg)
      .resize(points * scale)
      .removeAlpha()
      .png({ compressionLevel: 9 })
      .toFile(`${IOS_ICON_SET}/${filename}`);
    images.push({
      filename,
      idiom,
      scale: `${scale}x`,
      size: `${points}x${points}`,
    });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(
    `${IOS_ICON_SET}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

/** react-native-bootsplash writes the images and the storyboard into both projects. */
async function renderLaunchScreen(): Promise<void> {
  const logoPath = `${LAUNCH_SCREEN_CACHE}/source.png`;
  await writePng(
    createSvg(scaleAboutCenter(drawMark(), 1.2)),
    MARK_SIZE,
    logoPath,
  );
  execFileSync('npx', [
    'react-native-bootsplash',
    'generate',
    logoPath,
    '--platforms=android,ios',
    `--background=${LAUNCH_BACKGROUND}`,
    '--logo-width=132',
    `--assets-output=${LAUNCH_SCREEN_CACHE}`,
  ]);
}

async function renderLogo(): Promise<void> {
  await mkdir('assets/images', { recursive: true });
  await sharp(createRoundedIcon())
    .resize(256)
    .webp({ quality: 92, smartSubsample: true })
    .toFile('assets/images/logo.webp');
}

/** Paths are relative to the project root, where npm runs the artwork script. */
export const ICON_JOBS: { name: string; render(): Promise<void> }[] = [
  { name: 'icon-android', render: renderAndroidIcons },
  { name: 'icon-ios', render: renderIosIcons },
  { name: 'icon-launch-screen', render: renderLaunchScreen },
  { name: 'icon-logo', render: renderLogo },
];
