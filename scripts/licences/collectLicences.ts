import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Credit } from '../../src/content/licences';

interface PackageManifest {
  license: string;
  author?: string | { name: string };
  dependencies: Record<string, string>;
}

export interface Licences {
  libraries: Credit[];
  texts: Record<string, string[]>;
}

/** For each licence, a file with its full text and the first and last words of the terms. */
const TEXT_SOURCES = [
  {
    licence: 'MIT',
    filePath: 'node_modules/react/LICENSE',
    pattern: /Permission is hereby granted.*SOFTWARE\./s,
  },
  {
    licence: 'Apache-2.0',
    filePath: 'node_modules/fuse.js/LICENSE',
    pattern: /Apache License.*END OF TERMS AND CONDITIONS/s,
  },
  {
    licence: 'OFL-1.1',
    filePath: 'assets/fonts/OFL.txt',
    pattern: /SIL OPEN FONT LICENSE Version.*FONT SOFTWARE\./s,
  },
];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Returns the distinct copyright lines of a plain-text or Markdown licence file. */
export function findCopyrightLines(licenceText: string): string[] {
  const lines = licenceText
    .replaceAll('&copy;', '©')
    .replaceAll('&ndash;', '–')
    .split('\n')
    .map(line => line.replace(/^[\s_]+|[\s_]+$/g, ''))
    .filter(line => /^Copyright (\(c\)|©|\d)/.test(line));
  return [...new Set(lines)];
}

/** Falls back to the manifest's author for a package that is published without a licence file. */
function readCredit(name: string): Credit {
  const directory = path.join('node_modules', name);
  const { license, author = name } = readManifest(directory);
  const lines = readdirSync(directory)
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap(findCopyrightLines);
  const authorName =
    typeof author === 'string' ? author.replace(/ [<(].*/, '') : author.name;
  return {
    name,
    licence: license,
    notice: lines.join('\n') || `Copyright (c) ${authorName}`,
  };
}

/** Removes line breaks and rules, so that the text wraps at any width. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/^-+\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
}

function readTerms(filePath: string, pattern: RegExp): string[] {
  const terms = readFileSync(filePath, 'utf8').match(pattern)?.[0];
  if (terms === undefined) {
    throw new Error(`${filePath} does not match ${pattern}.`);
  }
  return splitParagraphs(terms);
}

/** Reads the `dependencies` of package.json. Paths are relative to the project root. */
export function collectLicences(): Licences {
  return {
    libraries: Object.keys(readManifest('.').dependencies).map(readCredit),
    texts: Object.fromEntries(
      TEXT_SOURCES.map(({ licence, filePath, pattern }) => [
        licence,
        readTerms(filePath, pattern),
      ]),
    ),
  };
}
