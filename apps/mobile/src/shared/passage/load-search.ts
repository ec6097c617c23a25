/** The search index and the reference parser are large, so they load when first used. */
export function loadSearch(): Promise<typeof import('@devotional/scripture/search')> {
  return import('@devotional/scripture/search');
}
