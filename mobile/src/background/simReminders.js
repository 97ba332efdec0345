export function keepSimReminders() {}
