import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { FAKE_MODEL_BYTES } from "./fake-model";

/** Answers in the server's place. `rangeBytes` is the body of a correct response. */
export type FaultyResponder = (response: ServerResponse, rangeBytes: Uint8Array) => void;

export interface FakeModelServer {
  readonly url: string;
  /** The first byte of each requested range. */
  readonly requestedOffsets: number[];
  /** Applies to each request whose range starts at `minOffset` or later. */
  fault: { minOffset: number; sendResponse: FaultyResponder } | null;
  stopServer(): void;
}

/** A real HTTP server on the loopback interface that serves ranges of FAKE_MODEL_BYTES. */
export async function startFakeModelServer(): Promise<FakeModelServer> {
  const httpServer = createServer((request, response) => {
    const [firstByte, lastByte] = request.headers.range!.match(/\d+/g)!.map(Number);
    const rangeBytes = FAKE_MODEL_BYTES.slice(firstByte, lastByte + 1);
    server.requestedOffsets.push(firstByte);
    response.statusCode = 206;
    if (server.fault === null || firstByte < server.fault.minOffset) response.end(rangeBytes);
    else server.fault.sendResponse(response, rangeBytes);
  }).listen(0, "127.0.0.1");
  await once(httpServer, "listening");

  const server: FakeModelServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/model`,
    requestedOffsets: [],
    fault: null,
    stopServer: () => httpServer.close().closeAllConnections(),
  };
  return server;
}
