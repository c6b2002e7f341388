const URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;

/** Validates the API_URL setting and removes any trailing slash. */
export function parseApiUrl(
  setting: string | undefined,
  isReleaseBuild: boolean,
): string {
  const url = setting?.trim().replace(/\/+$/, '') ?? '';
  if (!URL_PATTERN.test(url)) {
    throw new Error(
      `API_URL in apps/mobile/.env must be an http or https URL, got "${url}"`,
    );
  }
  if (isReleaseBuild && !url.startsWith('https://')) {
    throw new Error(`API_URL must use https in a release build, got "${url}"`);
  }
  return url;
}
