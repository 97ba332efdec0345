// The emergency call that was last started, from any screen or from the launch screen. It is held in memory only.
import { queryClient } from './queryClient';

export const LAST_CALL = ['last-call'];

export const noteCall = (kind) => queryClient.setQueryData(LAST_CALL, { kind, at: Date.now() });
export const forgetCall = () => queryClient.setQueryData(LAST_CALL, null);
