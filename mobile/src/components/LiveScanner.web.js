// The camera module's web build fetches its reader from another host. A browser reads a picture instead.
export const LiveScanner = () => null;
