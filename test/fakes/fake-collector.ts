import type { EventsRequest } from "@/src/lib/statistics/schema";

export const FAKE_COLLECTOR_URL = "https://collector.invalid";

export interface FakeCollector {
  /** Every call to `fetch`, whatever its destination. */
  readonly requests: { path: string; body: Partial<EventsRequest>; signal?: AbortSignal | null }[];
  /** Confirms each request, unless a test overrides it. */
  readonly createResponse: jest.Mock<Promise<Response>, []>;
}

/** Replaces the global `fetch`, so that no request leaves the process. */
export function installFakeCollector(): FakeCollector {
  const collector: FakeCollector = {
    requests: [],
    createResponse: jest.fn(async () => new Response('{"ok":true}')),
  };
  globalThis.fetch = (url, init) => {
    collector.requests.push({
      path: (url as string).replace(FAKE_COLLECTOR_URL, ""),
      body: typeof init?.body === "string" ? (JSON.parse(init.body) as EventsRequest) : {},
      signal: init?.signal,
    });
    return collector.createResponse();
  };
  return collector;
}
