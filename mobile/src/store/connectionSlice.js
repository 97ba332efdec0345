import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false, updatedAt: null, slowCalls: 0 },
  reducers: {
    offlineChanged: (state, { payload }) => void (state.offline = payload),
    contentRefreshed: (state, { payload }) => void (state.updatedAt = payload),
    slowCallsChanged: (state, { payload }) => void (state.slowCalls += payload),
  },
});

export const { offlineChanged, contentRefreshed, slowCallsChanged } = connectionSlice.actions;
