// A phone runs one copy of the app. The web twin of this file deals with other tabs.

export const onOtherTabWrite =
  (_prefix: string, _listener: () => void): (() => void) =>
  (): void => {};

export const withTabLock = (_name: string, work: () => Promise<void>): Promise<void> => work();
