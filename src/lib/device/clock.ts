import { format } from "date-fns/format";

/** A local calendar date, as yyyy-MM-dd. Keys sort in date order. */
export type DateKey = string;

export interface Clock {
  getNow(): Date;
  /** Today's date in the device's current time zone. */
  getDateKey(): DateKey;
}

export function formatDateKey(date: Date): DateKey {
  return format(date, "yyyy-MM-dd");
}

export function createSystemClock(): Clock {
  return { getNow: () => new Date(), getDateKey: () => formatDateKey(new Date()) };
}
