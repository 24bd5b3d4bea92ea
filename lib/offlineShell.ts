/** A phone has the app installed. The web twin of this file keeps a copy of it. */
export const keepAppOffline = (): void => {};
