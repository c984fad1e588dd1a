import { fileURLToPath } from 'node:url';

/** Locates a data file of an installed package, which its `exports` map does not expose. */
export function getPackageFilePath(relativePath: string): string {
  return fileURLToPath(new URL(`../../node_modules/${relativePath}`, import.meta.url));
}
