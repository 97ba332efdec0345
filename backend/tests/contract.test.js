import { apiClient } from '#testing/apiClient.js';
import { EDITORS, FAKE_CODE } from '#testing/fakeApi/handlers/auth.js';
import { createFakeApi } from '#testing/fakeApi/index.js';
import { loadModules } from '../utils/loadModules.js';
import { useBackend } from './support/useBackend.js';

const contracts = await loadModules('../testing/contract', '.contract.js');

describe.each([
  ['the real API', () => useBackend(() => ({ EDITOR_EMAILS: EDITORS.join() }))],
  ['the fake API', () => apiClient(createFakeApi().handle, () => FAKE_CODE)],
])('%s', (_, open) => {
  const api = open();
  describe.each(contracts)('$name', ({ exports }) => exports.default(api));
});
