/* Checks what can be checked without the Android SDK or Xcode. It compiles no native code. */
import { rmSync } from 'node:fs';
import { checkAndroidProject } from './checkAndroidProject';
import { checkIosProject } from './checkIosProject';
import { checkAutolinking, checkCodegen } from './checkLinking';
import { OUTPUT_DIRECTORY } from './project';
import {
  buildReleaseBundle,
  checkBundleContents,
  checkBundleSize,
} from './releaseBundle';

const CHECKS: Record<string, () => Promise<void> | void> = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android bundle': async () => {
    const bundle = await buildReleaseBundle('android');
    checkBundleContents(bundle);
    checkBundleSize(bundle);
  },
  'iOS bundle': async () =>
    checkBundleContents(await buildReleaseBundle('ios')),
};

async function runChecks(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      await runCheck();
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}

runChecks();
