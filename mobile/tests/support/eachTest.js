import { configure } from '@testing-library/react-native';
import { device, wipeDevice } from './device';

configure({ asyncUtilTimeout: 10_000 });
globalThis.expo.reloadAppAsync = async () => void (device.reloads += 1);
beforeEach(wipeDevice);
afterEach(() => globalThis.closeTestApp?.());
afterEach(() => expect({ textOutsideText: [...device.bareText] }).toEqual({ textOutsideText: [] }));
