export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Both platforms block http, which some feeds still link. An explicit port cannot be upgraded. */
export function upgradeToHttps(url: string): string {
  const hasPort = /^http:\/\/[^/?#]*:\d/i.test(url);
  return hasPort ? url : url.replace(/^http:/i, 'https:');
}
