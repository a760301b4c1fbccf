const DEVELOPMENT_SERVER_URL = 'http://127.0.0.1:8000';

/** Returns the server's origin. Throws if `isRelease` and `configuredUrl` is not an HTTPS URL. */
export function resolveServerUrl(
  configuredUrl: string | undefined,
  { isRelease }: { isRelease: boolean },
): string {
  const url = configuredUrl || DEVELOPMENT_SERVER_URL;
  if (isRelease && !url.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, but is "${configuredUrl ?? ''}"`,
    );
  }
  return url.replace(/\/+$/, '');
}
