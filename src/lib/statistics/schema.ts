// The collector bundles this file. The app imports only its types, which keeps zod out of start-up.
import { z } from "zod";
import { MAX_EVENTS_PER_REQUEST } from "./limits";

const screenNameSchema = z.enum([
  "setup",
  "today",
  "listen",
  "sentence",
  "result",
  "words",
  "done",
  "review",
  "course_summary",
  "history",
  "day_review",
  "sounds",
  "sound",
  "compare",
  "settings",
  "manage_audio",
  "my_data",
  "privacy",
  "about",
]);

const failureCodeSchema = z.enum([
  "download_offline",
  "download_interrupted",
  "download_server_error",
  "download_unexpected_response",
  "download_corrupt",
  "download_low_space",
  "download_write_failed",
  "model_missing",
  "synthesis_failed",
  "conversion_failed",
  "microphone_denied",
  "recording_failed",
  "no_sound",
  "not_measured",
  "playback_failed",
  "recognition_failed",
  "save_failed",
  "screen_crashed",
]);

/** The precision is capped so that a timestamp cannot carry a payload in its fraction. */
const MAX_TIMESTAMP_LENGTH = "2027-01-08T09:00:00.000000000Z".length;

const eventSchema = z.strictObject({
  screen: screenNameSchema,
  /** Null for a screen view. */
  failureCode: failureCodeSchema.nullable(),
  at: z.iso.datetime().max(MAX_TIMESTAMP_LENGTH),
});

/** Lower-cased, so that both spellings of an id name the same records. */
const installIdSchema = z.uuidv4().toLowerCase();

export const eventsRequestSchema = z.strictObject({
  installId: installIdSchema,
  events: z.array(eventSchema).max(MAX_EVENTS_PER_REQUEST),
});

export const deleteRequestSchema = z.strictObject({ installId: installIdSchema });

export type ScreenName = z.infer<typeof screenNameSchema>;
export type FailureCode = z.infer<typeof failureCodeSchema>;
export type StatisticsEvent = z.infer<typeof eventSchema>;
export type EventsRequest = z.infer<typeof eventsRequestSchema>;
export type DeleteRequest = z.infer<typeof deleteRequestSchema>;
