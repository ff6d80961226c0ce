import assert from 'node:assert/strict';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  listFiles,
  listFonts,
  OUTPUT_DIRECTORY,
  readJson,
  runCommand,
  runReactNative,
} from './project';

const MAX_BYTECODE_BYTES = 6_300_000;
const MAX_TOTAL_BYTES = 11_800_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|scripts)\/|^src\/.*\b(__tests__|testing)\//;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface ReleaseBundle {
  bytecodePath: string;
  assetPaths: string[];
  /** Relative to the project root. */
  sourcePaths: string[];
}

/** Runs Metro and hermesc with the options of React Native's own release build. */
export async function buildReleaseBundle(
  platform: 'android' | 'ios',
): Promise<ReleaseBundle> {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`;
  const assetDirectory = `${directory}/assets`;
  const scriptPath = `${directory}/bundle.js`;
  const bytecodePath = `${directory}/bundle.hbc`;
  mkdirSync(assetDirectory, { recursive: true });

  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${scriptPath}.map`,
    `--assets-dest=${assetDirectory}`,
  ]);
  await runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      scriptPath,
    ],
  );

  const { sources } = readJson<{ sources: string[] }>(`${scriptPath}.map`);
  return {
    bytecodePath,
    assetPaths: listFiles(assetDirectory),
    sourcePaths: sources.map(source =>
      path.relative('.', source).replaceAll(path.sep, '/'),
    ),
  };
}

export function checkBundleContents({
  sourcePaths,
  assetPaths,
}: ReleaseBundle): void {
  assert.ok(sourcePaths.includes('index.js'), 'The source map lacks index.js');
  const developmentSources = sourcePaths.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  assert.ok(
    developmentSources.length === 0,
    `The bundle contains development code: ${developmentSources.join(', ')}`,
  );
  const fonts = assetPaths.filter(asset => asset.endsWith('.ttf'));
  assert.ok(
    fonts.length === 0,
    `The native projects already ship these fonts: ${fonts.join(', ')}`,
  );
}

/** The total is the bytecode, Metro's assets and the fonts. */
export function checkBundleSize({
  bytecodePath,
  assetPaths,
}: ReleaseBundle): void {
  const bytecodeBytes = statSync(bytecodePath).size;
  const totalBytes = [...assetPaths, ...listFonts()].reduce(
    (sum, file) => sum + statSync(file).size,
    bytecodeBytes,
  );
  console.log(`bytecode_bytes=${bytecodeBytes}`);
  console.log(`total_bytes=${totalBytes}`);
  assert.ok(
    bytecodeBytes <= MAX_BYTECODE_BYTES,
    `bytecode_bytes exceeds ${MAX_BYTECODE_BYTES}`,
  );
  assert.ok(
    totalBytes <= MAX_TOTAL_BYTES,
    `total_bytes exceeds ${MAX_TOTAL_BYTES}`,
  );
}
