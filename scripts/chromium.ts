import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** Returns `CHROMIUM_PATH`, or the first Chromium executable on `PATH`. Throws when there is none. */
export function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH does not exist: ${configuredPath}`);
    }
    return configuredPath;
  }

  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(candidatePath => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
