import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import type { ReminderTime } from "@/src/lib/data/settings";

/**
 * A repeating notification cannot skip a day, so each day has its own. Every launch renews them,
 * and they stop after this many days away.
 */
const SCHEDULED_DAY_COUNT = 28;

export function applyReminderTime(date: Date, { hour, minute }: ReminderTime): Date {
  return set(date, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

export function listReminderDates(now: Date, time: ReminderTime, isTodayDone: boolean): Date[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) =>
    applyReminderTime(addDays(now, dayOffset), time),
  )
    .slice(isTodayDone ? 1 : 0)
    .filter((date) => date > now);
}
