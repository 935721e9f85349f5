import { parseISO } from "date-fns/parseISO";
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
    const formatter = new Intl.DateTimeFormat(language, DATE_STYLES[style]);
    return (dateKey) => formatter.format(parseISO(dateKey));
  }, [language, style]);
}
