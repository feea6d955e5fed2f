/** Tokens and photos travel to this address, so a release is never built without HTTPS. */
export function requireApiUrl(address: string | undefined): string {
  const url = address?.trim().replace(/\/+$/, '');
  if (!url || !/^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i.test(url)) {
    throw new Error("Set EXPO_PUBLIC_API_URL to the backend's https:// address.");
  }
  return url;
}
