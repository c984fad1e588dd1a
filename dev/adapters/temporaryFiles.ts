/** A temporary file is a blob, and its URI is an object URL. */
const blobsByUri = new Map<string, Blob>();

export function createTemporaryFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function readTemporaryFile(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) {
    throw new Error(`Temporary file ${uri} does not exist.`);
  }
  return blob;
}

export async function deleteTemporaryFile(uri: string): Promise<void> {
  blobsByUri.delete(uri);
  URL.revokeObjectURL(uri);
}

export async function deleteAllTemporaryFiles(): Promise<void> {
  await Promise.all([...blobsByUri.keys()].map(deleteTemporaryFile));
}

export function saveToDownloads(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
