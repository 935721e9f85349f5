import type { ScreenName } from "./schema";

const SCREEN_NAMES_BY_ROUTE = new Map<string, ScreenName>([
  ["", "today"],
  ["setup", "setup"],
  ["practice/[dateKey]/listen", "listen"],
  ["practice/[dateKey]/sentence", "sentence"],
  ["practice/[dateKey]/result", "result"],
  ["practice/[dateKey]/words", "words"],
  ["practice/[dateKey]/done", "done"],
  ["review", "review"],
  ["course-summary", "course_summary"],
  ["history", "history"],
  ["day/[dateKey]", "day_review"],
  ["sounds", "sounds"],
  ["sound/[soundId]", "sound"],
  ["compare/[pairId]", "compare"],
  ["settings", "settings"],
  ["settings/audio", "manage_audio"],
  ["settings/data", "my_data"],
  ["settings/privacy", "privacy"],
  ["settings/about", "about"],
]);

/** `segments` are expo-router's file segments, which hold parameter names and never values. */
export function getScreenName(segments: string[]): ScreenName | undefined {
  const isGroup = (segment: string): boolean => segment.startsWith("(");
  return SCREEN_NAMES_BY_ROUTE.get(segments.filter((segment) => !isGroup(segment)).join("/"));
}
