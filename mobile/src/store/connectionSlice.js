import { createSlice } from '@reduxjs/toolkit';

/** `syncFailure` is the error code of the last sync of the visitor's records, where that failed. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false, updatedAt: null, slowCalls: 0, syncFailure: null },
  reducers: {
    offlineChanged: (state, { payload }) => void (state.offline = payload),
    contentRefreshed: (state, { payload }) => void (state.updatedAt = payload),
    syncEnded: (state, { payload = null }) => void (state.syncFailure = payload),
    slowCallsChanged: (state, { payload }) => void (state.slowCalls += payload),
  },
});

export const { offlineChanged, contentRefreshed, slowCallsChanged, syncEnded } = connectionSlice.actions;
