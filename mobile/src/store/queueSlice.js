import { createSlice } from '@reduxjs/toolkit';

/** The signed-in account's changes that the server's copy does not hold yet, oldest first. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: { queueChanged: (_, { payload }) => payload },
});

export const { queueChanged } = queueSlice.actions;
