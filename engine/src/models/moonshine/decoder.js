import { onnx, onnxRuntime } from '../onnx/operators.js';
import { createTensor, FLOAT } from '../onnx/tensors.js';
import {
  HEAD_COUNT,
  HEAD_SIZE,
  HIDDEN_SIZE,
  LAYER_NAMES,
  listLayers,
  projectSelfAttention,
} from './layers.js';
import { OUTPUT_TOKEN_IDS } from './tokens.js';

const listCacheNames = (layerName) => [`${layerName}.keys`, `${layerName}.values`];

export const EMPTY_CACHE = Object.fromEntries(
  LAYER_NAMES.flatMap(listCacheNames).map((name) => [
    name,
    createTensor(FLOAT, [], [1, HEAD_COUNT, 0, HEAD_SIZE]),
  ]),
);

function attendToTokens(layer, input, position, cache) {
  const [keysName, valuesName] = listCacheNames(layer.name);
  const [bias, paddingMask, attentionBias] = [null, null, null];
  const [attention, keys, values] = onnxRuntime.MultiHeadAttention(
    [
      ...projectSelfAttention(layer, input, position),
      bias,
      paddingMask,
      attentionBias,
      cache[keysName],
      cache[valuesName],
    ],
    { num_heads: HEAD_COUNT, outputCount: 3 },
  );
  return {
    output: onnx.Add([input, layer.project(attention, 'self_attn.dense')]),
    layerCache: { [keysName]: keys, [valuesName]: values },
  };
}

function attendToAudio(layer, input, audioStates) {
  const projectAudio = (name) => {
    const heads = onnx.Reshape([layer.project(audioStates, name), [1, -1, HEAD_COUNT, HEAD_SIZE]]);
    return onnx.Transpose([heads], { perm: [0, 2, 1, 3] });
  };
  const normalized = layer.normalize(input, 'post_attention_layernorm');
  // The hypotheses attend as one sequence of queries, and so share the audio's keys and values.
  const queries = onnx.Reshape([
    layer.project(normalized, 'encoder_attn.q_proj'),
    [1, -1, HIDDEN_SIZE],
  ]);
  const attention = onnxRuntime.MultiHeadAttention(
    [queries, projectAudio('encoder_attn.k_proj'), projectAudio('encoder_attn.v_proj')],
    { num_heads: HEAD_COUNT },
  );
  const rows = onnx.Reshape([attention, [-1, 1, HIDDEN_SIZE]]);
  return onnx.Add([input, layer.project(rows, 'encoder_attn.dense')]);
}

function applyFeedForward(layer, input) {
  const expanded = layer.projectWithBias(layer.normalize(input, 'final_layernorm'), 'mlp.up_proj');
  const [values, gates] = onnx.Split([expanded], { axis: -1, num_outputs: 2, outputCount: 2 });
  const gated = onnx.Mul([values, onnx.Mul([gates, onnx.Sigmoid([gates])])]);
  return onnx.Add([input, layer.projectWithBias(gated, 'mlp.down_proj')]);
}

/**
 * One step of Moonshine's decoder, for the `lastTokens` [hypothesis, 1] at `position`. `cache` is
 * each layer's keys and values of the earlier tokens. Returns the next `cache`, and the next
 * token's `logProbabilities` [hypothesis, index in OUTPUT_TOKEN_IDS].
 */
export function predictNextToken({ lastTokens, position, cache, audioStates }, weights) {
  const [embeddings, ...quantization] = weights.getMatrix('embed_tokens.weight');
  let hidden = onnx.DequantizeLinear([onnx.Gather([embeddings, lastTokens]), ...quantization]);

  const nextCache = {};
  for (const layer of listLayers(weights)) {
    const { output, layerCache } = attendToTokens(layer, hidden, position, cache);
    hidden = applyFeedForward(layer, attendToAudio(layer, output, audioStates));
    Object.assign(nextCache, layerCache);
  }

  const logits = onnxRuntime.DynamicQuantizeMatMul([
    onnx.LayerNormalization([onnx.Squeeze([hidden, [1]]), weights.getTensor('norm.weight')]),
    onnx.Transpose([onnx.Gather([embeddings, OUTPUT_TOKEN_IDS])]),
    ...quantization,
  ]);
  return { logProbabilities: onnx.LogSoftmax([logits]), cache: nextCache };
}
