export function followNotifications() {}
