const DEVELOPMENT_API_PORT = 8000;

/**
 * Returns the server's origin without a trailing slash. `metroHostUri` is `host:port`, and exists only in a
 * development build. app.config.ts rejects a release bundle whose `configuredUrl` is not HTTPS.
 */
export function resolveApiUrl(configuredUrl: string | undefined, metroHostUri: string | undefined): string {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (!metroHostUri)
    throw new Error('EXPO_PUBLIC_API_URL is not set, and the bundle was not served by Metro.');
  return `http://${new URL(`http://${metroHostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
