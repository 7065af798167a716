import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** A relative `filePath` is resolved against the project root. */
export function readText(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

/** Returns the files below `directory` that match `pattern`, each path starting with `directory`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.resolve(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath))
    .filter(filePath => statSync(path.resolve(PROJECT_ROOT, filePath)).isFile())
    .sort();
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match.slice(1, 2));
}
