/** Returns `setting` without its trailing slash. Throws unless it is an HTTPS URL. */
export function parseReleaseApiUrl(setting: string | undefined): string {
  if (!setting || !/^https:\/\/[^\s/]\S*$/i.test(setting)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${setting ?? ""}".`);
  }
  return setting.replace(/\/+$/, "");
}
