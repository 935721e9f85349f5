import { VOICE_NAMES } from "@/src/lib/voice/model-vocabulary";
import { packGraphs } from "./container";
import { storeWeightsAsFloat16 } from "./float16-weights";
import { decodeGraph, encodeGraph } from "./onnx-graph";
import { readSourceModel, readVoice } from "./source-model";
import { extractDecoder, extractEncoder, GRAPH_SIGNATURES } from "./split-graph";

/** Returns the bytes of the model file. The same source always gives the same bytes. */
export async function convertModel(sourceDirectory: string): Promise<Buffer> {
  const source = decodeGraph(await readSourceModel(sourceDirectory));
  const voices = await Promise.all(VOICE_NAMES.map(readVoice));
  return packGraphs({
    encoder: encodeGraph(
      storeWeightsAsFloat16(extractEncoder(source, voices)),
      GRAPH_SIGNATURES.encoder,
    ),
    decoder: encodeGraph(storeWeightsAsFloat16(extractDecoder(source)), GRAPH_SIGNATURES.decoder),
  });
}
