/** Returns the percent-decoded path of a file:// URI, for native code that takes no URI. */
export function convertFileUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
