import { randomUUID } from "node:crypto";
import type { IncomingMessage, ServerResponse } from "node:http";
import { buffer } from "node:stream/consumers";
import { decode, encode } from "cbor-x";
import type { RpcResponse } from "../stand-ins/rpc-client";
import { startHttpServer } from "./http-server";

type Handlers = {
  /** Answers one call. `signal` is aborted when the browser abandons the call. */
  handleCall(target: string, parameters: never[], signal: AbortSignal): Promise<unknown>;
  /** Answers a GET request. */
  serveFile?(request: IncomingMessage, response: ServerResponse): void;
};

/**
 * Lets the browser entry call Node. The server listens on loopback only, and the returned URL holds
 * a random token, so that no other page in the browser can reach it.
 */
export async function startRpcServer(handlers: Handlers): Promise<string> {
  const prefix = `/${randomUUID()}`;
  const origin = await startHttpServer((request, response) => {
    if (!request.url?.startsWith(`${prefix}/`)) {
      response.writeHead(403).end();
      return;
    }
    request.url = request.url.slice(prefix.length);
    response.setHeader("Access-Control-Allow-Origin", "*");
    if (request.method === "GET" && handlers.serveFile) handlers.serveFile(request, response);
    else void answerCall(handlers, request, response);
  });
  return origin + prefix;
}

async function answerCall(
  handlers: Handlers,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const controller = new AbortController();
  response.on("close", () => controller.abort());
  let answer: RpcResponse;
  try {
    const parameters = decode(await buffer(request)) as never[];
    answer = {
      result: await handlers.handleCall(request.url!.slice(1), parameters, controller.signal),
    };
  } catch (error) {
    const { name, message, code } = error as NodeJS.ErrnoException;
    answer = { error: { name, message, code } };
  }
  response.end(encode(answer));
}
