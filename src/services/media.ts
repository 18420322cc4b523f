/**
 * The stable address of a public media object. It redirects to a signed URL that
 * changes, so image caches are keyed by this address instead.
 */
export function getMediaUrl(apiBaseUrl: string, key: string): string {
  return `${apiBaseUrl}/media/${key}?redirect=true`;
}
