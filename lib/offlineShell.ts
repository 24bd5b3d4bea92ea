/** A phone has the app installed. The web twin of this file keeps a copy of it. */
export const keepAppOffline = (): void => {};

/** Runs an `import()`. A phone has every part in its bundle. */
export const loadPart = <Part>(load: () => Promise<Part>): Promise<Part> => load();
