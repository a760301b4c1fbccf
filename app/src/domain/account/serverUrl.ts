const DEVELOPMENT_SERVER_URL = 'http://127.0.0.1:8000';

/** Returns the server's origin. A release bundle cannot be built without `configuredUrl`. */
export function resolveServerUrl(configuredUrl: string | undefined): string {
  return (configuredUrl || DEVELOPMENT_SERVER_URL).replace(/\/+$/, '');
}
