import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { findChromiumPath } from '../chromium';
import { REPOSITORY_ROOT, startPreviewServer } from '../previewServer';
import { captureScene, type CaptureContext } from './captureScene';
import { writeContactSheets } from './contactSheets';
import { SCENES } from './scenes';
import type { Capture, Scene, Variant } from './types';
import { formatVariant, listVariants } from './variants';

const WORKER_COUNT = 3;

/** `filter` is a comma-separated list of substrings of scene names. */
function selectScenes(filter = ''): Scene[] {
  const scenes = SCENES.filter(({ name }) =>
    filter.split(',').some(substring => name.includes(substring)),
  );
  if (scenes.length === 0) {
    throw new Error(`No scene name matches --filter ${filter}`);
  }
  return scenes;
}

async function captureScenes(
  context: CaptureContext,
  scenes: Scene[],
  variants: Variant[],
): Promise<Capture[]> {
  const pendingJobs = scenes
    .flatMap(scene => variants.map(variant => ({ scene, variant })))
    .entries();
  const captures: Capture[] = [];

  // The workers share one iterator, so each job runs once.
  async function runWorker() {
    for (const [index, { scene, variant }] of pendingJobs) {
      captures[index] = await captureScene(context, scene, variant);
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  return captures;
}

/** Prints each distinct problem once, with the first capture that has it. */
function printProblems(captures: Capture[]): void {
  const printedProblems = new Set<string>();
  for (const { sceneName, variant, problems } of captures) {
    for (const problem of problems) {
      if (!printedProblems.has(problem)) {
        printedProblems.add(problem);
        console.error(`${sceneName} ${formatVariant(variant)}: ${problem}`);
      }
    }
  }
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      filter: { type: 'string' },
      sizes: { type: 'string' },
      themes: { type: 'string' },
      languages: { type: 'string' },
      'font-scales': { type: 'string' },
      url: { type: 'string' },
    },
  });
  const scenes = selectScenes(options.filter);
  const variants = listVariants(options);

  const runName = options.filter?.replace(/[^\w-]/g, '_') || 'all';
  const outputDirectory = path.join(
    REPOSITORY_ROOT,
    '.cache/screenshots',
    runName,
  );
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  // Without a GPU, software compositing is faster than the emulated one.
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--disable-gpu-rasterization'],
  });
  const server = options.url
    ? { url: options.url, close: async () => {} }
    : await startPreviewServer();
  try {
    const context = { browser, baseURL: server.url, outputDirectory };
    const captures = await captureScenes(context, scenes, variants);
    const sheetPaths = await writeContactSheets(
      browser,
      captures,
      outputDirectory,
    );
    const failedCaptures = captures.filter(
      ({ problems }) => problems.length > 0,
    );

    printProblems(failedCaptures);
    console.log(sheetPaths.join('\n'));
    console.log(
      `${captures.length} captures, ${failedCaptures.length} with problems`,
    );
    process.exitCode = failedCaptures.length > 0 ? 1 : 0;
  } finally {
    await browser.close();
    await server.close();
  }
}

main().catch(error => {
  console.error(error);
  process.exit(1);
});
