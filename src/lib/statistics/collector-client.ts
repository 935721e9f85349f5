import type { DeleteRequest, EventsRequest } from "./schema";

/** Allows for a cold start of the function on a slow connection. */
const REQUEST_TIMEOUT_MS = 30_000;

/** Each call rejects unless the collector confirms the request. */
export interface CollectorClient {
  sendEvents(request: EventsRequest, signal?: AbortSignal): Promise<void>;
  deleteRecords(request: DeleteRequest): Promise<void>;
}

export function createCollectorClient(collectorUrl: string | null): CollectorClient {
  async function postJson(path: string, body: object, signal?: AbortSignal): Promise<void> {
    if (collectorUrl === null) throw new Error("collectorUrl is not configured");
    const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(`${collectorUrl}/${path}`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
      credentials: "omit",
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    if (!response.ok) throw new Error(`POST ${path} failed with HTTP status ${response.status}`);
    // A proxy or a login page can also respond with status 200.
    const { ok } = (await response.json()) as { ok?: unknown };
    if (ok !== true) throw new Error(`The response to POST ${path} is not the collector's`);
  }

  return {
    sendEvents: (request, signal) => postJson("events", request, signal),
    deleteRecords: (request) => postJson("delete", request),
  };
}
