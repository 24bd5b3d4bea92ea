/** The browser downloads a file, and the app keeps no copy. */
export const removeOutgoing = (): void => {};
