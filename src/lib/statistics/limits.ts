export const MAX_EVENTS_PER_REQUEST = 100;

/** The collector expires an event this long after it happened. */
export const RETENTION_DAYS = 90;
