import { XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  APPLICATION_ID,
  findCaptures,
  listFiles,
  listFonts,
  readJson,
  readText,
} from './project';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const ACTIVITY_PATH = `${MAIN_DIRECTORY}/java/app/sprigday/MainActivity.kt`;

/** CAMERA must stay absent: once it is declared, the system camera app needs it granted. */
const DECLARED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
];
/** Libraries merge these in, but files are app-private and alarms are inexact. */
const REMOVED_PERMISSIONS = ['SCHEDULE_EXACT_ALARM', 'WRITE_EXTERNAL_STORAGE'];

function listXmlFiles(): string[] {
  return listFiles(MAIN_DIRECTORY).filter(file => file.endsWith('.xml'));
}

/** Returns `type/name` for each resource file and for each entry of a values file. */
function listResources(): string[] {
  return listFiles(RESOURCE_DIRECTORY).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    if (type !== 'values') {
      return `${type}/${path.parse(file).name}`;
    }
    const entries = readText(file).matchAll(
      /<(color|string|style) name="(.+?)"/g,
    );
    return [...entries].map(([, tag, name]) => `${tag}/${name}`);
  });
}

function checkResources(): void {
  const resources = listResources();
  for (const file of listXmlFiles()) {
    const xml = readText(file);
    assert.equal(XMLValidator.validate(xml), true, `${file} is not valid XML`);
    // Names that start with abc_ belong to AppCompat.
    for (const reference of findCaptures(xml, /@(\w+\/(?!abc_)[\w.]+)/g)) {
      assert.ok(
        resources.includes(reference),
        `${file} refers to the missing resource @${reference}`,
      );
    }
  }
}

function checkPermissions(): void {
  const elements = findCaptures(
    readText(MANIFEST_PATH),
    /<uses-permission([^>]+)>/g,
  );
  const listPermissions = (isRemoved: boolean) =>
    elements
      .filter(element => element.includes('tools:node="remove"') === isRemoved)
      .flatMap(element => findCaptures(element, /permission\.(\w+)/g))
      .sort();
  assert.deepEqual(listPermissions(false), DECLARED_PERMISSIONS);
  assert.deepEqual(listPermissions(true), REMOVED_PERMISSIONS);
}

function checkBackupRules(): void {
  const [databaseName] = findCaptures(
    readText('src/services/native/database.ts'),
    /DATABASE_NAME = '(.+)'/g,
  );
  for (const name of ['backup_rules', 'data_extraction_rules']) {
    assert.ok(
      readText(`${RESOURCE_DIRECTORY}/xml/${name}.xml`).includes(
        `path="${databaseName}"`,
      ),
      `${name}.xml does not include ${databaseName}`,
    );
  }
}

function checkFonts(): void {
  for (const font of listFonts()) {
    const copy = `${MAIN_DIRECTORY}/assets/fonts/${path.basename(font)}`;
    assert.ok(
      readFileSync(font).equals(readFileSync(copy)),
      `${copy} differs from ${font}`,
    );
  }
}

function checkGradleSettings(): void {
  const gradle = readText('android/app/build.gradle');
  assert.deepEqual(findCaptures(gradle, /applicationId "(.+)"/g), [
    APPLICATION_ID,
  ]);
  assert.equal(
    findCaptures(gradle, /(signingConfigs\.debug)/g).length,
    1,
    'Only the debug build type may use signingConfigs.debug',
  );
  assert.deepEqual(
    findCaptures(gradle, /webpsupport:([\d.]+)/g),
    findCaptures(
      readText('node_modules/react-native/gradle/libs.versions.toml'),
      /^fresco = "(.+)"/gm,
    ),
    "webpsupport must have the version of React Native's Fresco",
  );
}

function checkComponentName(): void {
  const { name } = readJson<{ name: string }>('app.json');
  assert.ok(
    readText(ACTIVITY_PATH).includes(`= "${name}"`),
    `MainActivity does not start the component ${name}`,
  );
}

export function checkAndroidProject(): void {
  checkResources();
  checkPermissions();
  checkBackupRules();
  checkFonts();
  checkGradleSettings();
  checkComponentName();
}
