import { createInput, onnx } from '../onnx/operators.js';
import { serializeModel } from '../onnx/serializeModel.js';
import { BOOL, createTensor, FLOAT, INT64, STRING } from '../onnx/tensors.js';
import { searchTokens } from './beamSearch.js';
import { encodeAudio } from './encoder.js';
import { CHARACTER_COUNT, KEY_LENGTH } from './searchInput.js';
import { TOKENS } from './tokens.js';

// sherpa-onnx decodes Moonshine only greedily. So the graph that it loads as the encoder does the
// whole search and outputs token ids, and the one that it loads as the decoder replays them.

/** Reverses packSearchInput. */
function unpackSearchInput(input) {
  const values = onnx.Reshape([input, [-1]]);
  const samplesStart = onnx.Add([onnx.Cast([onnx.Gather([values, [0]])], { to: INT64 }), [1]]);
  const codes = onnx.Cast([onnx.Slice([values, [1], samplesStart])], { to: INT64 });
  const alphabet = Array.from({ length: CHARACTER_COUNT }, (_, code) =>
    code === 0 ? '' : String.fromCodePoint(code),
  );
  const characters = onnx.Gather([
    createTensor(STRING, alphabet),
    onnx.Reshape([codes, [-1, KEY_LENGTH]]),
  ]);
  const columns = onnx.Split([characters], {
    axis: 1,
    num_outputs: KEY_LENGTH,
    outputCount: KEY_LENGTH,
  });
  const keys = columns.reduce((text, column) => onnx.StringConcat([text, column]));
  return {
    samples: onnx.Slice([input, samplesStart, [Number.MAX_SAFE_INTEGER], [1]]),
    meetingKeys: onnx.Squeeze([keys, [1]]),
  };
}

/** Returns the ONNX file that turns the array of packSearchInput into token ids. */
export function createSearchGraph({ encoderWeights, decoderWeights, languageModel }) {
  const input = createInput('input_values', FLOAT, [1, null]);
  const { samples, meetingKeys } = unpackSearchInput(input);
  const audioStates = encodeAudio(samples, encoderWeights);
  const tokenIds = searchTokens(audioStates, decoderWeights, { ...languageModel, meetingKeys });
  return serializeModel({ inputs: [input], outputs: [{ value: tokenIds, dataType: INT64 }] });
}

/** Returns an ONNX file with the interface of a one-layer decoder, whose cache counts the steps. */
export function createReplayGraph() {
  const tokenIds = createInput('encoder_hidden_states', INT64, [1, null]);
  const cache = ['decoder.key', 'decoder.value', 'encoder.key', 'encoder.value'].map((name) =>
    createInput(`past_key_values.0.${name}`, FLOAT, [1, 1, null, 1]),
  );
  const position = onnx.Shape([cache[0]], { start: 2, end: 3 });
  const tokenId = onnx.Gather([tokenIds, position], { axis: 1 });
  const vocabulary = createTensor(INT64, [...TOKENS.keys()], [1, 1, TOKENS.length]);
  const logits = onnx.Cast([onnx.Equal([vocabulary, tokenId])], { to: FLOAT });
  const nextCache = cache.map((input) => onnx.Pad([input, [0, 1], null, [2]]));
  return serializeModel({
    inputs: [
      createInput('input_ids', INT64, [1, 1]),
      tokenIds,
      ...cache,
      createInput('use_cache_branch', BOOL, [1]),
    ],
    outputs: [logits, ...nextCache].map((value) => ({ value, dataType: FLOAT })),
  });
}
