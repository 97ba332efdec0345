import { createSlice } from '@reduxjs/toolkit';

/** `expired`: the server no longer takes the token. The user's data stays readable until they sign in again. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, expired: false },
  reducers: {
    sessionOpened: (_, { payload: user }) => ({ user, expired: false }),
    sessionExpired: (state) => ({ ...state, expired: true }),
    sessionClosed: () => ({ user: null, expired: false }),
  },
});

export const { sessionOpened, sessionExpired, sessionClosed } = sessionSlice.actions;
