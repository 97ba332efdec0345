// The parts of a phone that the app's services use, in memory. They outlive a restart of the app.
const ANDROID_VALUE_LIMIT = 2 * 2 ** 20;
const ANDROID_TOTAL_LIMIT = 6 * 2 ** 20;

const newDevice = () => ({
  storage: new Map(),
  secrets: new Map(),
  files: new Map(),
  language: 'en',
  /** Addresses given to the system. Those that start with one of `cannotOpen` are refused. */
  opened: [],
  cannotOpen: [],
  /** The link that started the app. */
  openedBy: null,
  clipboard: null,
  brightness: 0.4,
  /** `{uri, mimeType}` for each file given to the share sheet. */
  shared: [],
  /** `permission` is 'granted', 'denied' or 'undetermined'. With no `position`, `{lat, lng, accuracy}`, a fix hangs. */
  location: { permission: 'undetermined', answer: 'granted', position: null, switchedOn: true, dialogs: 0 },
  /** How often the app has asked to be loaded again. */
  reloads: 0,
  /** Each string that was drawn outside a Text. */
  bareText: new Set(),
  /** 'wifi' or 'cellular'. */
  connection: 'wifi',
  networkListeners: new Set(),
});

export const device = (globalThis.testDevice ??= newDevice());
export const wipeDevice = () => Object.assign(device, newDevice());

async function read(key) {
  if (device.storage.get(key)?.length > ANDROID_VALUE_LIMIT) throw new Error('Row too big to fit into CursorWindow');
  return device.storage.get(key) ?? null;
}

async function write(entries) {
  const next = new Map([...device.storage, ...entries]);
  if ([...next.values()].reduce((sum, text) => sum + text.length, 0) > ANDROID_TOTAL_LIMIT)
    throw new Error('database or disk is full');
  device.storage = next;
}

/** AsyncStorage, with Android's limits. */
export const asyncStorage = {
  getItem: read,
  setItem: (key, text) => write([[key, text]]),
  removeItem: async (key) => void device.storage.delete(key),
  getAllKeys: async () => [...device.storage.keys()],
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await read(key)])),
  multiSet: write,
  multiRemove: async (keys) => keys.forEach((key) => device.storage.delete(key)),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

class File extends Entry {
  /** From the fake API, which stands behind the app's own client. */
  static async downloadFileAsync(url, target) {
    const { http } = require('../../src/services/api');
    const { status, data } = await http.get(url.replace(http.defaults.baseURL, ''));
    if (status !== 200) throw new Error(`UnableToDownload: ${status}`);
    target.write(new Uint8Array(data));
  }
  get exists() {
    return device.files.has(this.uri);
  }
  get contentUri() {
    return this.uri.replace('file:', 'content:');
  }
  create() {
    device.files.set(this.uri, '');
  }
  write(content) {
    device.files.set(this.uri, content);
  }
  async text() {
    return device.files.get(this.uri);
  }
  async bytes() {
    return device.files.get(this.uri);
  }
  delete() {
    device.files.delete(this.uri);
  }
  moveSync(target) {
    target.write(device.files.get(this.uri));
    this.delete();
  }
}

class Directory extends Entry {
  inside() {
    return [...device.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.inside().length > 0;
  }
  delete() {
    this.inside().forEach((uri) => device.files.delete(uri));
  }
}

export const fileSystem = { File, Directory, Paths: { document: 'file:///documents', cache: 'file:///cache' } };

const permission = async () => ({
  status: device.location.permission,
  granted: device.location.permission === 'granted',
  canAskAgain: true,
});

export const location = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync() {
    device.location.permission = device.location.answer;
    return permission();
  },
  getLastKnownPositionAsync: async () => null,
  hasServicesEnabledAsync: async () => device.location.switchedOn,
  async enableNetworkProviderAsync() {
    device.location.dialogs += 1;
    device.location.switchedOn = true;
  },
  // As LocationModule.kt: with the network provider off, it shows Android's settings dialog unless told not to.
  getCurrentPositionAsync: ({ mayShowUserSettingsDialog = true }) =>
    new Promise((resolve, reject) => {
      const { switchedOn, networkProvider = switchedOn, position } = device.location;
      if (!networkProvider && mayShowUserSettingsDialog) device.location.dialogs += 1;
      if (!switchedOn) return reject(new Error('Current location is unavailable'));
      const { lat, lng, accuracy = 10 } = position ?? {};
      if (lat) resolve({ coords: { latitude: lat, longitude: lng, accuracy }, timestamp: Date.now() });
    }),
};

export const linking = {
  getLinkingURL: () => device.openedBy,
  createURL: (path) => `visitorcompanion://${path}`,
  async openURL(url) {
    if (device.cannotOpen.some((start) => url.startsWith(start))) throw new Error('No activity found');
    device.opened.push(url);
  },
};
