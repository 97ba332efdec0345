import { createFakePush } from '#testing/fakePush.js';

/** A push service on loopback for this test file. Call it before `useBackend(() => push.settings)`. */
export function useFakePush() {
  const push = createFakePush();
  beforeAll(push.start);
  afterAll(push.stop);
  return push;
}
