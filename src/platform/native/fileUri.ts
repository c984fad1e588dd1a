const FILE_SCHEME = 'file://';

/** Libraries return a path on one platform and a URI on the other, so this accepts either. */
export function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith(FILE_SCHEME) ? pathOrUri : FILE_SCHEME + encodeURI(pathOrUri);
}

export function toFilePath(uri: string): string {
  return decodeURI(uri.replace(FILE_SCHEME, ''));
}
