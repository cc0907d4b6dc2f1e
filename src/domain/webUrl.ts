const WEB_URL = /^https?:\/\/(?:www\.)?([^\s/?#:@\\]+)(?::\d+)?(?:[/?#]|$)/i;

/** Returns the host of an http(s) URL without `www.`; undefined for other schemes or user info. */
export function getSiteName(url: string): string | undefined {
  return WEB_URL.exec(url)?.[1]?.toLowerCase();
}
