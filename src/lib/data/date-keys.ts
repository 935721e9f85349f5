import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { startOfWeek } from "date-fns/startOfWeek";
import { formatDateKey, type DateKey } from "@/src/lib/device/clock";

const DAYS_PER_WEEK = 7;

export function addDaysToDateKey(dateKey: DateKey, dayCount: number): DateKey {
  return formatDateKey(addDays(parseISO(dateKey), dayCount));
}

/** Negative when `endDateKey` is the earlier date. */
export function countDaysBetween(startDateKey: DateKey, endDateKey: DateKey): number {
  return differenceInCalendarDays(parseISO(endDateKey), parseISO(startDateKey));
}

/** The week around `dateKey`, from Sunday, as Korean calendars print it. */
export function listWeekDateKeys(dateKey: DateKey): DateKey[] {
  const sunday = startOfWeek(parseISO(dateKey));
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => formatDateKey(addDays(sunday, index)));
}
