import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/chromium';

const PORT = Number(process.env.E2E_PORT ?? 4173);
const BASE_URL = `http://127.0.0.1:${PORT}`;

// Each port has its own directory, so that runs can overlap.
const OUTPUT_DIRECTORY = `.cache/e2e/${PORT}`;
const VITE_OPTIONS = `--config dev/vite.config.mts --outDir ../${OUTPUT_DIRECTORY}/preview`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    url: BASE_URL,
    timeout: 240_000,
  },
});
