const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string | undefined): string {
  if (!uri?.startsWith(FILE_SCHEME)) {
    throw new Error(`Invalid uri "${uri}": expected a file:// URI`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
