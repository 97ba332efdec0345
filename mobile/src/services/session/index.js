export { currentUser, followStoredSession, rememberUser, restoreSession, STORED_USER } from './current';
export { deviceSecret } from './device';
export { erasePurgedLeftovers, revokeOldTokens } from './past';
export { refreshUser, updateUser } from './profile';
export { requestCode, signInWithCode, signInWithPassword, signOut } from './signIn';
