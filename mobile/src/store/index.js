import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { connectionSlice } from './connectionSlice';
import { preferencesSlice } from './preferencesSlice';
import { queueSlice } from './queueSlice';
import { sessionSlice } from './sessionSlice';

export const store = configureStore({
  reducer: combineSlices(sessionSlice, preferencesSlice, queueSlice, connectionSlice),
  middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
});
