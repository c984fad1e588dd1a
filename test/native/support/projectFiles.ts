import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(...segments: string[]) {
  return path.join(__dirname, '../../..', ...segments);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
