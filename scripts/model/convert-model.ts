import { VOICE_NAMES } from "@/src/lib/voice/model-vocabulary";
import { packGraphs } from "./container";
import { createFloat16Tensor, storeWeightsAsFloat16 } from "./float16-weights";
import { rewriteLongConvolutions } from "./fourier-convolution";
import { fuseInstanceNormalizations } from "./instance-normalization";
import {
  createFloatTensor,
  decodeGraph,
  encodeGraph,
  extractSubgraph,
  type Graph,
  type GraphSignature,
} from "./onnx-graph";
import { readSourceModel, readVoices } from "./source-model";
import {
  extractDecoder,
  extractEncoder,
  GRAPH_SIGNATURES,
  VOICE_TABLE_NAME,
  VOICE_TABLE_SHAPE,
} from "./split-graph";

/** Returns the bytes of the model file. The same source always gives the same bytes. */
export async function convertModel(sourceDirectory: string): Promise<Buffer> {
  const source = decodeGraph(await readSourceModel(sourceDirectory));
  const styles = await readVoices(VOICE_NAMES);
  const encoder = extractEncoder(
    source,
    createFloat16Tensor(VOICE_TABLE_NAME, VOICE_TABLE_SHAPE, styles),
  );
  const decoder = rewriteLongConvolutions(fuseInstanceNormalizations(extractDecoder(source)));
  return packGraphs({
    encoder: encodeCompactGraph(encoder, GRAPH_SIGNATURES.encoder),
    decoder: encodeCompactGraph(decoder, GRAPH_SIGNATURES.decoder),
  });
}

/** Returns a model file with the source's float32 weights and no rewrite, for comparisons. */
export async function splitFloat32Model(sourceDirectory: string): Promise<Buffer> {
  const source = decodeGraph(await readSourceModel(sourceDirectory));
  const voiceTable = createFloatTensor(
    VOICE_TABLE_NAME,
    VOICE_TABLE_SHAPE,
    await readVoices(VOICE_NAMES),
  );
  return packGraphs({
    encoder: encodeGraph(extractEncoder(source, voiceTable), GRAPH_SIGNATURES.encoder),
    decoder: encodeGraph(extractDecoder(source), GRAPH_SIGNATURES.decoder),
  });
}

function encodeCompactGraph(graph: Graph, signature: GraphSignature): Uint8Array {
  return encodeGraph(storeWeightsAsFloat16(extractSubgraph(graph, signature)), signature);
}
