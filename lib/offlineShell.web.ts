/** Registers the service worker that the release build writes, so that the page loads without a connection. */
export function keepAppOffline(): void {
  // Without one, as in some private windows, the app still works while its host can be reached.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
  // Unless it grants this, a browser may erase unsent work: Safari does after seven days without a visit.
  navigator.storage?.persist().catch(() => {});
}

const RELOADED_FROM = 'readymile:reloaded-from';

/** Whether it reloads. It does so once per release, and never into the browser's own offline page. */
async function reloadOnce(): Promise<boolean> {
  const release = [...document.querySelectorAll<HTMLScriptElement>('script[defer]')].map(({ src }) => src).join();
  if (sessionStorage.getItem(RELOADED_FROM) === release) return false;
  const page = await fetch('/').catch(() => null);
  if (!page?.ok) return false;
  sessionStorage.setItem(RELOADED_FROM, release);
  location.reload();
  return true;
}

/** Runs an `import()`. A release deletes the parts that a page from before it asks for, so such a page reloads. */
export async function loadPart<Part>(load: () => Promise<Part>): Promise<Part> {
  try {
    return await load();
  } catch (error) {
    if (await reloadOnce()) return new Promise(() => {});
    throw error;
  }
}
