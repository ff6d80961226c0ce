import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import {
  listFiles,
  OUTPUT_DIRECTORY,
  readJson,
  readText,
  runReactNative,
} from './project';

/** See react-native.config.js. */
const UNLINKED_PACKAGES = [
  '@react-native-vector-icons/material-design-icons',
  '@sentry/react-native',
];
const RESIZER_PODSPEC_PATH =
  'node_modules/@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec';

interface CliConfig {
  dependencies: Record<
    string,
    { platforms: { android: unknown; ios: unknown } }
  >;
}

function listNativePackages(): string[] {
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      !UNLINKED_PACKAGES.includes(name) &&
      readdirSync(`node_modules/${name}`).some(file =>
        file.endsWith('.podspec'),
      ),
  );
}

export async function checkAutolinking(): Promise<void> {
  const config: CliConfig = JSON.parse(await runReactNative(['config']));
  for (const name of listNativePackages()) {
    const platforms = config.dependencies[name]?.platforms;
    assert.ok(platforms?.android, `${name} is not autolinked on Android`);
    assert.ok(platforms.ios, `${name} is not autolinked on iOS`);
  }
  for (const name of UNLINKED_PACKAGES) {
    const platforms = config.dependencies[name]?.platforms;
    assert.ok(!platforms?.android && !platforms?.ios, `${name} is autolinked`);
  }
  assert.ok(
    !readText(RESIZER_PODSPEC_PATH).includes('RCT-Folly'),
    'The image resizer patch is not applied; run npx patch-package',
  );
}

export async function checkCodegen(): Promise<void> {
  for (const platform of ['android', 'ios']) {
    const outputDirectory = `${OUTPUT_DIRECTORY}/codegen/${platform}`;
    await runReactNative([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    const generatedFiles = listFiles(outputDirectory);
    for (const name of listNativePackages()) {
      const { codegenConfig } = readJson<{
        codegenConfig?: { name: string; includesGeneratedCode?: boolean };
      }>(`node_modules/${name}/package.json`);
      if (codegenConfig && !codegenConfig.includesGeneratedCode) {
        assert.ok(
          generatedFiles.some(file => file.includes(codegenConfig.name)),
          `Codegen wrote no ${platform} code for ${name}`,
        );
      }
    }
  }
}
