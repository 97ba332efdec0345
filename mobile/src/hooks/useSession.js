import { useSelector } from 'react-redux';

/** `{user, expired}`. `user` is null for a guest. */
export const useSession = () => useSelector((state) => state.session);
export const useOffline = () => useSelector((state) => state.connection.offline);
