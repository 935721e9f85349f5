import { useMemo } from "react";
import type { DateKey } from "@/src/lib/device/clock";
import { useLanguage } from "./use-language";

const DATE_STYLES = {
  full: { month: "long", day: "numeric", weekday: "long" },
  short: { month: "short", day: "numeric" },
  month: { year: "numeric", month: "long" },
  weekday: { weekday: "narrow" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Returns a function that formats a date in the app's language. */
export function useDateFormat(style: keyof typeof DATE_STYLES): (dateKey: DateKey) => string {
  const language = useLanguage();
  return useMemo(() => {
    // A formatter keeps the time zone of its creation, so a local one shifts dates after a flight.
    const options = { ...DATE_STYLES[style], timeZone: "UTC" };
    const formatter = new Intl.DateTimeFormat(language, options);
    return (dateKey) => formatter.format(Date.parse(dateKey));
  }, [language, style]);
}
