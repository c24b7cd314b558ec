export const MAX_STREAM_URL_LENGTH = 2000;

export function isHttpUrl(url: string): boolean {
  return /^https?:\/\//.test(url);
}

/** Returns the absolute http(s) URL that `text` names, or null. The decoder would also open a file URL. */
export function parseStreamUrl(text: string, baseUrl?: string): string | null {
  try {
    const { href } = new URL(text, baseUrl);
    return isHttpUrl(href) && href.length <= MAX_STREAM_URL_LENGTH ? href : null;
  } catch {
    return null;
  }
}
