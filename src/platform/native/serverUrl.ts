/** Returns the release server's origin. Babel inlines `DAPPLE_SERVER_HOST` when it builds the bundle. */
export function getServerUrl(): string {
  const host = process.env.DAPPLE_SERVER_HOST;
  if (!host) {
    throw new Error('DAPPLE_SERVER_HOST was not set when the bundle was built');
  }
  return `https://${host}`;
}
