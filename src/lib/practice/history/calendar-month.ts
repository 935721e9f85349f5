import { addMonths } from "date-fns/addMonths";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { listWeekDateKeys } from "@/src/lib/data/date-keys";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import type { Storage } from "@/src/lib/data/storage";
import { formatDateKey, type DateKey } from "@/src/lib/device/clock";

/** "reviewed": only a review kept the streak. "started": the day's own practice is unfinished. */
export const CALENDAR_MARKS = ["completed", "reviewed", "started"] as const;

export type CalendarMark = (typeof CALENDAR_MARKS)[number];

export type CalendarDate = { dateKey: DateKey; mark: CalendarMark | null; hasDayReview: boolean };

export type CalendarMonth = {
  firstDateKey: DateKey;
  /** From Sunday. Null stands for a date of a neighbouring month. */
  weeks: (CalendarDate | null)[][];
  practicedDateCount: number;
  hasEarlierPractice: boolean;
};

/** `monthOffset` counts from the month of `todayKey`: -1 is the month before. */
export async function loadCalendarMonth(
  { progress }: Storage,
  todayKey: DateKey,
  monthOffset: number,
): Promise<CalendarMonth> {
  const start = addMonths(startOfMonth(parseISO(todayKey)), monthOffset);
  const end = endOfMonth(start);
  const firstDateKey = formatDateKey(start);
  const lastDateKey = formatDateKey(end);
  // One day more than the month can hold reaches into an earlier month, if any has practice.
  const days = await progress.listActiveDays(lastDateKey, end.getDate() + 1);
  const practicedKeys = await progress.listPracticeDates(firstDateKey, lastDateKey);

  function describeDate(dateKey: DateKey): CalendarDate | null {
    if (dateKey < firstDateKey || dateKey > lastDateKey) return null;
    const day = days.find((candidate) => candidate.dateKey === dateKey);
    const mark = selectMark(day, practicedKeys.includes(dateKey));
    return { dateKey, mark, hasDayReview: day !== undefined };
  }

  return {
    firstDateKey,
    weeks: eachWeekOfInterval({ start, end }).map((sunday) =>
      listWeekDateKeys(formatDateKey(sunday)).map(describeDate),
    ),
    practicedDateCount: practicedKeys.length,
    hasEarlierPractice: days.some((day) => day.dateKey < firstDateKey),
  };
}

function selectMark(day: DaySummary | undefined, isPracticed: boolean): CalendarMark | null {
  if (day?.completed) return "completed";
  if (isPracticed) return "reviewed";
  return day === undefined ? null : "started";
}
