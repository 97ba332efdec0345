const mockDevice = () => require('./device');

jest.mock('@react-native-async-storage/async-storage', () => mockDevice().asyncStorage);
jest.mock('expo-file-system', () => mockDevice().fileSystem);
jest.mock('expo-location', () => mockDevice().location);
jest.mock('expo-linking', () => mockDevice().linking);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockDevice().device.language }] }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: async (text) => Boolean((mockDevice().device.clipboard = text)),
}));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, options) => void mockDevice().device.shared.push({ uri, ...options }),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name) => mockDevice().device.secrets.get(name) ?? null,
  setItemAsync: async (name, text) => void mockDevice().device.secrets.set(name, text),
  deleteItemAsync: async (name) => void mockDevice().device.secrets.delete(name),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  fetch: async () => ({ type: mockDevice().device.connection }),
  addEventListener(listener) {
    const { networkListeners } = mockDevice().device;
    networkListeners.add(listener);
    return () => networkListeners.delete(listener);
  },
}));

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => {
  const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');
  return ({ name }) => {
    if (!(name in glyphs)) throw new Error(`There is no icon called ${name}`);
    return null;
  };
});

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: (options) => (mockDevice().device.androidPicker = options) },
}));

jest.mock('expo-task-manager', () => ({ defineTask: (name, run) => ((globalThis.definedTasks ??= {})[name] = run) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync() {},
  deactivateKeepAwake() {},
  useKeepAwake: jest.fn(),
}));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: async () => {} }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockDevice().device.brightness,
  setBrightnessAsync: async (level) => void (mockDevice().device.brightness = level),
  restoreSystemBrightnessAsync: async () => void (mockDevice().device.brightness = 0.4),
}));
