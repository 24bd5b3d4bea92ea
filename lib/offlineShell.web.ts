/** Registers the service worker that the release build writes, so that the page loads without a connection. */
export function keepAppOffline(): void {
  // Without one, as in some private windows, the app still works while its host can be reached.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
  // Unless it grants this, a browser may erase unsent work: Safari does after seven days without a visit.
  navigator.storage?.persist().catch(() => {});
}
