import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  APPLICATION_ID,
  findCaptures,
  listFiles,
  listFonts,
  readJson,
  readText,
} from './project';

const APP_DIRECTORY = 'ios/Sprigday';
const PROJECT_PATH = 'ios/Sprigday.xcodeproj/project.pbxproj';

const LOCALIZED_KEYS = [
  'CFBundleDisplayName',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface InfoPlist extends Record<string, unknown> {
  CFBundleLocalizations: string[];
  UIAppFonts: string[];
  UILaunchStoryboardName: string;
}

function checkLocalizations(info: InfoPlist): void {
  for (const key of LOCALIZED_KEYS) {
    assert.ok(info[key], `Info.plist has no ${key}`);
  }
  for (const language of info.CFBundleLocalizations) {
    const stringsPath = `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`;
    assert.deepEqual(
      findCaptures(readText(stringsPath), /^"(\w+)" = ".+";$/gm),
      LOCALIZED_KEYS,
      `${stringsPath} must define ${LOCALIZED_KEYS.join(', ')}`,
    );
  }
}

function checkBundledResources(info: InfoPlist, project: string): void {
  const fonts = listFonts().map(font => path.basename(font));
  assert.deepEqual([...info.UIAppFonts].sort(), fonts.sort());

  const copiedNames = findCaptures(project, /\/\* (\S+) in Resources \*\/,/g);
  for (const name of [
    ...fonts,
    `${info.UILaunchStoryboardName}.storyboard`,
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ]) {
    assert.ok(
      copiedNames.includes(name),
      `The Resources build phase lacks ${name}`,
    );
  }
}

function checkReferences(project: string): void {
  const definedIds = findCaptures(project, /^\t\t([0-9A-F]{24})\b.* = \{/gm);
  for (const id of findCaptures(project, /\b([0-9A-F]{24})\b/g)) {
    assert.ok(definedIds.includes(id), `project.pbxproj lacks object ${id}`);
  }
  for (const file of findCaptures(
    project,
    /path = "?((?:Sprigday|\.\.)\/[^";]+)/g,
  )) {
    assert.ok(
      existsSync(path.join('ios', file)),
      `project.pbxproj refers to the missing file ${file}`,
    );
  }
}

function checkAssetCatalog(): void {
  const indexPaths = listFiles(`${APP_DIRECTORY}/Images.xcassets`).filter(
    file => file.endsWith('Contents.json'),
  );
  for (const indexPath of indexPaths) {
    const { images = [] } = readJson<{ images?: { filename?: string }[] }>(
      indexPath,
    );
    for (const { filename } of images) {
      assert.ok(
        filename && existsSync(path.join(path.dirname(indexPath), filename)),
        `${indexPath} refers to the missing image ${filename}`,
      );
    }
  }
}

function checkBuildSettings(project: string): void {
  const expectedSettings = {
    PRODUCT_BUNDLE_IDENTIFIER: APPLICATION_ID,
    MARKETING_VERSION: readJson<{ version: string }>('package.json').version,
    IPHONEOS_DEPLOYMENT_TARGET: findCaptures(
      readText('ios/Podfile'),
      /platform :ios, '(.+)'/g,
    )[0],
  };
  for (const [name, expected] of Object.entries(expectedSettings)) {
    const values = findCaptures(
      project,
      new RegExp(`${name} = "?([^";]+)`, 'g'),
    );
    assert.deepEqual(
      [...new Set(values)],
      [expected],
      `${name} must be ${expected} in every configuration`,
    );
  }
}

function checkPrivacyManifest(): void {
  const manifest = plist.parse(
    readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`),
  );
  assert.equal(
    manifest.NSPrivacyTracking,
    false,
    'NSPrivacyTracking must be false',
  );
}

/** The measured bytecode excludes debug information, which Xcode strips only with this variable. */
function checkSourceMapSetting(): void {
  assert.match(readText('ios/.xcode.env'), /^export SOURCEMAP_FILE=/m);
}

export function checkIosProject(): void {
  const info: InfoPlist = plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
  const project = readText(PROJECT_PATH);
  checkLocalizations(info);
  checkBundledResources(info, project);
  checkReferences(project);
  checkAssetCatalog();
  checkBuildSettings(project);
  checkPrivacyManifest();
  checkSourceMapSetting();
}
