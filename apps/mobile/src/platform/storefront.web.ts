export const openStorefront: typeof import('./storefront').openStorefront = async () => null;
