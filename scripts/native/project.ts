import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

/* Paths in scripts/native are relative to the project root, where npm runs scripts. */

export const OUTPUT_DIRECTORY = '.cache/native';
export const APPLICATION_ID = 'app.sprigday';
const FONT_DIRECTORY = 'assets/fonts';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readJson<Value>(filePath: string): Value {
  return JSON.parse(readText(filePath));
}

/** Returns the paths of all files under `directory`. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export function listFonts(): string[] {
  return listFiles(FONT_DIRECTORY).filter(file => file.endsWith('.ttf'));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

/** Returns standard output. Rejects with standard error when the exit code is not 0. */
export async function runCommand(
  command: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, {
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export function runReactNative(args: string[]): Promise<string> {
  return runCommand('npx', ['react-native', ...args]);
}
