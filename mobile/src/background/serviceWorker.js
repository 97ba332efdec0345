/** Nothing to do on a phone, where the whole app is installed. See serviceWorker.web.js. */
export function keepAppOffline() {}
