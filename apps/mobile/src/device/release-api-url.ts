/** Returns the server's origin without a trailing slash. A release build accepts only HTTPS. */
export function parseReleaseApiUrl(apiUrl = ''): string {
  const trimmedUrl = apiUrl.trim().replace(/\/+$/, '');
  if (!trimmedUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is "${apiUrl}"`);
  }
  return trimmedUrl;
}
