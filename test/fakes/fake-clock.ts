import type { Clock } from "@/src/lib/device/clock";

const MILLISECONDS_PER_HOUR = 3_600_000;
const SEOUL_UTC_OFFSET_HOURS = 9;

export interface FakeClock extends Clock {
  /** A negative count moves the clock backwards. */
  advanceHours(hourCount: number): void;
  advanceDays(dayCount: number): void;
  setUtcOffsetHours(offsetHours: number): void;
}

/** Stands still until the test moves it. It starts in Seoul's time zone. */
export function createFakeClock(startTime = "2027-01-08T09:00:00+09:00"): FakeClock {
  let nowMs = Date.parse(startTime);
  let utcOffsetHours = SEOUL_UTC_OFFSET_HOURS;

  function advanceHours(hourCount: number): void {
    nowMs += hourCount * MILLISECONDS_PER_HOUR;
  }

  return {
    getNow: () => new Date(nowMs),
    getDateKey: () =>
      new Date(nowMs + utcOffsetHours * MILLISECONDS_PER_HOUR).toISOString().split("T")[0],
    advanceHours,
    advanceDays: (dayCount) => advanceHours(24 * dayCount),
    setUtcOffsetHours(offsetHours) {
      utcOffsetHours = offsetHours;
    },
  };
}
