/** The browser's own knows every encoding. */
export async function installTextDecoder(): Promise<void> {}
