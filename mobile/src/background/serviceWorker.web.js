/** The service worker keeps the app's own files, so that it reloads offline. It never sees the API. */
export function keepAppOffline() {
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
