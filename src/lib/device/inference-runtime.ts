/** Every input and output of both graphs is float32, in row-major order. */
export type Tensor = { data: Float32Array; shape: number[] };

export type TensorMap = Record<string, Tensor>;

export type GraphName = "encoder" | "decoder";

type InferenceErrorCode = "model_missing" | "model_corrupt" | "cancelled" | "run_failed";

export class InferenceError extends Error {
  override readonly name = "InferenceError";

  constructor(
    readonly code: InferenceErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Runs the two graphs of one model file off the JavaScript thread. */
export interface InferenceRuntime {
  /** Loads the graph if necessary. Rejects with an InferenceError. */
  runGraph(graph: GraphName, inputs: TensorMap, signal?: AbortSignal): Promise<TensorMap>;
  /** Frees the loaded graphs. The next `runGraph` reads the model file again. */
  releaseSessions(): Promise<void>;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new InferenceError("cancelled", "The run was cancelled");
}
