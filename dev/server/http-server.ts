import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

/** Serves `listener` on a free port of `host` until the process ends, and returns its origin. */
export async function startHttpServer(
  listener: RequestListener,
  host = "127.0.0.1",
): Promise<string> {
  const server = createServer(listener).listen(0, host);
  await once(server, "listening");
  return `http://${host}:${(server.address() as AddressInfo).port}`;
}
