import { createSlice } from '@reduxjs/toolkit';

/** Choices that belong to the device, not to an account. `savePreferences` changes and stores them. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: 'en', welcomed: false },
  reducers: { preferencesChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { preferencesChanged } = preferencesSlice.actions;
