import { decode, encode } from "cbor-x";

export type RpcResponse =
  { result: unknown } | { error: { name: string; message: string; code?: string } };

/** Calls dev/server/rpc-server.ts. CBOR carries typed arrays as they are. */
export async function callServer<Result>(
  url: string,
  parameters: unknown[],
  signal?: AbortSignal,
): Promise<Result> {
  const body = new Uint8Array(encode(parameters));
  const response = await fetch(url, { method: "POST", body, signal });
  const answer = decode(new Uint8Array(await response.arrayBuffer())) as RpcResponse;
  if ("error" in answer) throw Object.assign(new Error(), answer.error);
  return answer.result as Result;
}
