import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { guideKey } from '#services/guide';
import { queryClient } from '#services/queryClient';
import { streetsQuery } from '#services/streets';
import { store } from '#store';
import { heldItems, keepReminders } from './reminders';

const RECORDS = ['trips', 'plan-items', 'flights', 'stays'];
const TRAVEL = [guideKey('places'), guideKey('transit'), streetsQuery.queryKey];

const inputsOf = ({ queue, preferences }) =>
  preferences.leaveReminders
    ? [queue, qatarDate(new Date()), ...RECORDS.map(heldItems), ...TRAVEL.map((key) => queryClient.getQueryData(key))]
    : [];

/** Keeps the reminders to set out in step with the plan. Nothing is loaded for a visitor who has not asked for them. */
export const keepLeaveReminders = () =>
  keepReminders('leave', inputsOf, async () =>
    store.getState().preferences.leaveReminders ? (await import('./leaveReminderList')).listReminders() : [],
  );
