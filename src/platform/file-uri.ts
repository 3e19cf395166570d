const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs removes the scheme from a URI but leaves it percent-encoded. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
