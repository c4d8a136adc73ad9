import { onnx, onnxRuntime } from '../onnx/operators.js';
import { createTensor, FLOAT } from '../onnx/tensors.js';

export const LAYER_NAMES = Array.from({ length: 6 }, (_, index) => `layers.${index}`);
export const HEAD_COUNT = 8;
export const HEAD_SIZE = 36;
export const HIDDEN_SIZE = HEAD_COUNT * HEAD_SIZE;

const ROTARY_PAIR_COUNT = 16;
const ROTARY_BASE = 10_000;
// 49 s of encoder frames. A clip is never longer than its batch.
const MAX_POSITION_COUNT = 2048;

const ROTARY_TABLES = [Math.cos, Math.sin].map((computeRatio) => {
  const values = Array.from({ length: MAX_POSITION_COUNT * ROTARY_PAIR_COUNT }, (_, index) => {
    const frequency = ROTARY_BASE ** (-(index % ROTARY_PAIR_COUNT) / ROTARY_PAIR_COUNT);
    return computeRatio(Math.floor(index / ROTARY_PAIR_COUNT) * frequency);
  });
  return createTensor(FLOAT, values, [MAX_POSITION_COUNT, ROTARY_PAIR_COUNT]);
});

function encodePosition(input, startPosition) {
  return onnxRuntime.RotaryEmbedding([input, startPosition, ...ROTARY_TABLES], {
    interleaved: 1,
    num_heads: HEAD_COUNT,
    rotary_embedding_dim: 2 * ROTARY_PAIR_COUNT,
  });
}

/** Returns the operations of each transformer layer, which find their weights by name. */
export function listLayers({ getTensor, getMatrix }) {
  return LAYER_NAMES.map((layerName) => {
    const project = (input, name, bias = null) =>
      onnxRuntime.DynamicQuantizeMatMul([input, ...getMatrix(`${layerName}.${name}`), bias]);
    return {
      name: layerName,
      project,
      projectWithBias: (input, name) =>
        project(input, name, getTensor(`${layerName}.${name}.bias`)),
      normalize: (input, name) =>
        onnx.LayerNormalization([input, getTensor(`${layerName}.${name}.weight`)]),
    };
  });
}

/** Returns the `[query, key, value]` of a layer's self-attention. */
export function projectSelfAttention(layer, input, startPosition) {
  const normalized = layer.normalize(input, 'input_layernorm');
  return [
    encodePosition(layer.project(normalized, 'self_attn.q_proj'), startPosition),
    encodePosition(layer.project(normalized, 'self_attn.k_proj'), startPosition),
    layer.project(normalized, 'self_attn.v_proj'),
  ];
}
