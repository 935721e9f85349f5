import { onnx } from "onnx-proto";
import type { GraphName } from "@/src/lib/device/inference-runtime";
import { FEATURES_PER_FRAME, TIMBRE_LENGTH } from "@/src/lib/voice/model-graphs";
import { MAX_PHONEME_COUNT, VOICE_NAMES } from "@/src/lib/voice/model-vocabulary";
import {
  createIntegerTensor,
  createNode,
  extractSubgraph,
  mergeGraphs,
  type Graph,
  type GraphSignature,
} from "./onnx-graph";

const { BOOL, FLOAT, INT64 } = onnx.TensorProto.DataType;

/** A style vector is a timbre vector followed by a prosody vector of the same length. */
const STYLE_LENGTH = 2 * TIMBRE_LENGTH;

export const VOICE_TABLE_NAME = "voice_table";
/** Each voice has one style vector for each phoneme count. */
export const VOICE_TABLE_SHAPE = [VOICE_NAMES.length, MAX_PHONEME_COUNT, STYLE_LENGTH];

/** The values of the source graph at which it is cut. */
const SOURCE_VALUES = {
  tokenIds: "input_ids",
  style: "style",
  predictedFrameCounts: "/encoder/Clip_output_0",
  integerFrameCounts: "/encoder/Cast_output_0",
  features: "/encoder/MatMul_1_output_0",
  f0: "/encoder/Reshape_output_0",
  energy: "/encoder/Reshape_1_output_0",
  timbre: "/decoder/Slice_output_0",
};

const FRAME_SHAPES = {
  features: [1, "frame_count", FEATURES_PER_FRAME],
  f0: [1, "contour_length"],
  energy: [1, "contour_length"],
};

export const GRAPH_SIGNATURES: Record<GraphName, GraphSignature> = {
  encoder: {
    inputs: {
      token_ids: [1, "token_count"],
      voice_index: [1],
      speed: [1],
      frame_count_overrides: [1, "token_count"],
    },
    outputs: {
      frame_counts: [1, "token_count"],
      ...FRAME_SHAPES,
      timbres: [VOICE_NAMES.length, TIMBRE_LENGTH],
    },
  },
  decoder: {
    inputs: { ...FRAME_SHAPES, timbre: [1, TIMBRE_LENGTH] },
    outputs: { waveform: [1, "sample_count"] },
  },
};

export function extractEncoder(source: Graph, voiceTable: onnx.TensorProto): Graph {
  const nodes = [
    createNode("Cast", ["token_ids"], SOURCE_VALUES.tokenIds, { to: INT64 }),
    createNode("Cast", ["frame_count_overrides"], "is_overridden", { to: BOOL }),
    createNode(
      "Where",
      ["is_overridden", "frame_count_overrides", SOURCE_VALUES.predictedFrameCounts],
      "frame_counts",
    ),
    createNode("Cast", ["frame_counts"], SOURCE_VALUES.integerFrameCounts, { to: INT64 }),
    createNode("Transpose", [SOURCE_VALUES.features], "features", { perm: [0, 2, 1] }),
    createNode("Identity", [SOURCE_VALUES.f0], "f0"),
    createNode("Identity", [SOURCE_VALUES.energy], "energy"),
  ];
  const graph = mergeGraphs(source, createVoiceLookup(voiceTable), { nodes, initializers: [] });
  return extractSubgraph(graph, GRAPH_SIGNATURES.encoder);
}

export function extractDecoder(source: Graph): Graph {
  const nodes = [
    createNode("Transpose", ["features"], SOURCE_VALUES.features, { perm: [0, 2, 1] }),
    createNode("Identity", ["f0"], SOURCE_VALUES.f0),
    createNode("Identity", ["energy"], SOURCE_VALUES.energy),
    createNode("Identity", ["timbre"], SOURCE_VALUES.timbre),
  ];
  const graph = mergeGraphs(source, { nodes, initializers: [] });
  return extractSubgraph(graph, GRAPH_SIGNATURES.decoder);
}

/** Defines the source graph's style input and the `timbres` output from a table of all voices. */
function createVoiceLookup(voiceTable: onnx.TensorProto): Graph {
  return {
    initializers: [
      voiceTable,
      createIntegerTensor("token_axis", 1),
      createIntegerTensor("boundary_token_count", 2),
      createIntegerTensor("last_style_index", MAX_PHONEME_COUNT - 1),
      createIntegerTensor("timbres_start", [0, 0]),
      createIntegerTensor("timbres_end", [VOICE_NAMES.length, TIMBRE_LENGTH]),
    ],
    nodes: [
      createNode("Shape", ["token_ids"], "token_shape"),
      createNode("Gather", ["token_shape", "token_axis"], "token_count"),
      createNode("Sub", ["token_count", "boundary_token_count"], "phoneme_count"),
      createNode("Min", ["phoneme_count", "last_style_index"], "style_index"),
      createNode("Gather", [voiceTable.name, "style_index"], "stored_styles", { axis: 1 }),
      createNode("Cast", ["stored_styles"], "styles", { to: FLOAT }),
      createNode("Slice", ["styles", "timbres_start", "timbres_end"], "timbres"),
      createNode("Cast", ["voice_index"], "integer_voice_index", { to: INT64 }),
      createNode("Gather", ["styles", "integer_voice_index"], SOURCE_VALUES.style),
    ],
  };
}
