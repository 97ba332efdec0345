import { configure } from '@testing-library/react-native';
import { wipeDevice } from './device';

configure({ asyncUtilTimeout: 10_000 });
beforeEach(wipeDevice);
afterEach(() => globalThis.closeTestApp?.());
