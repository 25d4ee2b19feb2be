const APP_SCHEME = 'halqa://';

export function buildAppUrl(path: string): string {
  return APP_SCHEME + path;
}

/** Returns the path of a halqa:// link or of an invite link, and null for any other URL. */
export function getLinkPath(url: string, inviteBaseUrl: string): string | null {
  const prefix = [APP_SCHEME, `${inviteBaseUrl}/`].find(candidate => url.startsWith(candidate));
  return prefix ? url.slice(prefix.length) : null;
}
