/** Validates the server address of a release build and removes a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  const apiUrl = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${value ?? ''}"`);
  }
  return apiUrl;
}
