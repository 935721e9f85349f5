import { VOICE_NAMES } from "@/src/lib/voice/model-vocabulary";
import { packGraphs } from "./container";
import { storeWeightsAsFloat16 } from "./float16-weights";
import { rewriteLongConvolutions } from "./fourier-convolution";
import { fuseInstanceNormalizations } from "./instance-normalization";
import {
  decodeGraph,
  encodeGraph,
  extractSubgraph,
  type Graph,
  type GraphSignature,
} from "./onnx-graph";
import { readSourceModel, readVoice } from "./source-model";
import { extractDecoder, extractEncoder, GRAPH_SIGNATURES } from "./split-graph";

/** Returns the bytes of the model file. The same source always gives the same bytes. */
export async function convertModel(sourceDirectory: string): Promise<Buffer> {
  const source = decodeGraph(await readSourceModel(sourceDirectory));
  const encoder = extractEncoder(source, await Promise.all(VOICE_NAMES.map(readVoice)));
  const decoder = rewriteLongConvolutions(fuseInstanceNormalizations(extractDecoder(source)));
  return packGraphs({
    encoder: encodeCompactGraph(encoder, GRAPH_SIGNATURES.encoder),
    decoder: encodeCompactGraph(decoder, GRAPH_SIGNATURES.decoder),
  });
}

function encodeCompactGraph(graph: Graph, signature: GraphSignature): Uint8Array {
  return encodeGraph(storeWeightsAsFloat16(extractSubgraph(graph, signature)), signature);
}
