import { onnx, onnxRuntime } from '../onnx/operators.js';
import { createTensor, FLOAT } from '../onnx/tensors.js';
import { HEAD_COUNT, listLayers, projectSelfAttention } from './layers.js';

// The maker's export gives these two parameters no name.
const GROUP_NORM_SCALE = 'onnx::Mul_1488';
const GROUP_NORM_BIAS = 'onnx::Add_1489';

// In samples: a delay of about half a frame, and 0.3 s of silence after the last word.
const COPY_PADDING = { start: 224, end: 4800 };

function normalizeGroup(input, { getTensor }) {
  const normalized = onnx.InstanceNormalization([
    onnx.Reshape([input, [1, 1, -1]]),
    createTensor(FLOAT, [1]),
    createTensor(FLOAT, [0]),
  ]);
  const channels = onnx.Reshape([normalized, onnx.Shape([input])]);
  return onnx.Add([onnx.Mul([channels, getTensor(GROUP_NORM_SCALE)]), getTensor(GROUP_NORM_BIAS)]);
}

function readKernel(name, { getTensor }) {
  const levels = onnx.Cast([getTensor(`${name}.weight_quantized`)], { to: FLOAT });
  const scaled = onnx.Mul([levels, getTensor(`${name}.weight_scale`)]);
  return onnx.Add([scaled, getTensor(`${name}.weight_zero_point`)]);
}

function extractFrames(samples, weights) {
  const downsample = (input, name, stride) =>
    onnxRuntime.Gelu([
      onnx.Conv([input, readKernel(name, weights), weights.getTensor(`${name}.bias`)], {
        strides: [stride],
      }),
    ]);
  const waveform = onnx.Unsqueeze([samples, [1]]);
  const bands = onnx.Conv([waveform, readKernel('conv1', weights)], { strides: [64] });
  const normalized = normalizeGroup(onnx.Tanh([bands]), weights);
  const frames = downsample(downsample(normalized, 'conv2', 3), 'conv3', 2);
  return onnx.Transpose([frames], { perm: [0, 2, 1] });
}

function applyLayer(input, layer) {
  const attention = onnxRuntime.MultiHeadAttention(projectSelfAttention(layer, input, [0]), {
    num_heads: HEAD_COUNT,
  });
  const hidden = onnx.Add([input, layer.project(attention, 'self_attn.dense')]);
  const normalized = layer.normalize(hidden, 'post_attention_layernorm');
  const expanded = onnxRuntime.Gelu([layer.projectWithBias(normalized, 'mlp.fc1')]);
  return onnx.Add([hidden, layer.projectWithBias(expanded, 'mlp.fc2')]);
}

/** Moonshine's encoder: from samples [1, sample] to one state for each 24 ms, [1, frame, hidden]. */
function encodeSamples(samples, weights) {
  const hidden = listLayers(weights).reduce(applyLayer, extractFrames(samples, weights));
  return onnx.LayerNormalization([hidden, weights.getTensor('layer_norm.weight')]);
}

/**
 * Moonshine's errors change with the smallest change of its input. So this averages the states of
 * `samples` with those of an inverted and padded copy, and keeps the further states of that copy.
 */
export function encodeAudio(samples, weights) {
  const copy = onnx.Pad([onnx.Neg([samples]), [0, COPY_PADDING.start, 0, COPY_PADDING.end]]);
  const [states, copyStates] = [samples, copy].map((input) => encodeSamples(input, weights));
  const frameCount = onnx.Shape([states], { start: 1, end: 2 });
  const sharedStates = onnx.Slice([copyStates, [0], frameCount, [1]]);
  const furtherStates = onnx.Slice([copyStates, frameCount, [Number.MAX_SAFE_INTEGER], [1]]);
  return onnx.Concat([onnx.Mean([states, sharedStates]), furtherStates], { axis: 1 });
}
