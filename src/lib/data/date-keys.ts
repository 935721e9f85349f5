import { addDays } from "date-fns/addDays";
import { daysInWeek, millisecondsInDay } from "date-fns/constants";
import { parseISO } from "date-fns/parseISO";
import { startOfWeek } from "date-fns/startOfWeek";
import { formatDateKey, type DateKey } from "@/src/lib/device/clock";

export function addDaysToDateKey(dateKey: DateKey, dayCount: number): DateKey {
  return formatDateKey(addDays(parseISO(dateKey), dayCount));
}

/** Negative when `endDateKey` is the earlier date. */
export function countDaysBetween(startDateKey: DateKey, endDateKey: DateKey): number {
  // Date.parse reads a date key as UTC, where every day has the same length.
  return (Date.parse(endDateKey) - Date.parse(startDateKey)) / millisecondsInDay;
}

/** The week around `dateKey`, from Sunday, as Korean calendars print it. */
export function listWeekDateKeys(dateKey: DateKey): DateKey[] {
  const sunday = startOfWeek(parseISO(dateKey));
  return Array.from({ length: daysInWeek }, (_, index) => formatDateKey(addDays(sunday, index)));
}
