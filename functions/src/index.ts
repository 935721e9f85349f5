import { initializeApp } from "firebase-admin/app";
import { onRequest, type Request } from "firebase-functions/https";
import { prettifyError, ZodError } from "zod";
import { deleteRequestSchema, eventsRequestSchema } from "@/src/lib/statistics/schema";
import { deleteEvents, storeEvents } from "./event-store";

/** About three times the largest valid request. The platform's own limit is 32 MB. */
const MAX_BODY_BYTES = 32 * 1024;

/** Bounds the bill, since anyone can call the function. */
const MAX_INSTANCE_COUNT = 5;

type Outcome = { status: number; error?: string };

const ROUTES = new Map<string, (body: unknown) => Promise<void>>([
  ["/events", (body) => storeEvents(eventsRequestSchema.parse(body))],
  ["/delete", (body) => deleteEvents(deleteRequestSchema.parse(body))],
]);

initializeApp();

export const collectStatistics = onRequest(
  { region: "asia-northeast3", invoker: "public", maxInstances: MAX_INSTANCE_COUNT },
  async (request, response) => {
    const { status, error } = await handleRequest(request);
    response
      .status(status)
      .set("Allow", "POST")
      .json({ ok: error === undefined, error });
  },
);

async function handleRequest(request: Request): Promise<Outcome> {
  const runRoute = ROUTES.get(request.path);
  if (runRoute === undefined) return { status: 404, error: "The path must be /events or /delete" };
  if (request.method !== "POST") return { status: 405, error: "The method must be POST" };
  if (!request.is("json")) return { status: 415, error: "The body must be application/json" };
  if (request.rawBody?.length > MAX_BODY_BYTES) {
    return { status: 413, error: `The body exceeds ${MAX_BODY_BYTES} bytes` };
  }

  try {
    await runRoute(request.body);
    return { status: 200 };
  } catch (error) {
    if (error instanceof ZodError) return { status: 400, error: prettifyError(error) };
    // A Firestore error message can quote a document path, which holds the install id.
    console.error(`${request.path} failed with code`, (error as { code?: number }).code);
    return { status: 503, error: "The database is unavailable" };
  }
}
