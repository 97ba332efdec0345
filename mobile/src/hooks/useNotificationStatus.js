import { useSyncExternalStore } from 'react';
import { notificationStatus, watchNotificationStatus } from '#services/notifications';

export const useNotificationStatus = () => useSyncExternalStore(watchNotificationStatus, notificationStatus);
