import { mapValues } from '@chalkline/domain/collections';
import { createLoop, onnx } from '../onnx/operators.js';
import { createScalar, createTensor, INT64 } from '../onnx/tensors.js';
import { EMPTY_CACHE, predictNextToken } from './decoder.js';
import { extendHypotheses, INITIAL_HYPOTHESIS } from './hypotheses.js';
import { END_TOKEN_ID, START_TOKEN_ID } from './tokens.js';

const BEAM_WIDTH = 8;
// The language model chooses only among the tokens that fit the audio best.
const CANDIDATE_COUNT = 32;
// Ten tokens a second: only a decoder that loops reaches this.
const MIN_FRAMES_PER_TOKEN = 4;
const EXCLUDED_LOG_PROBABILITY = -1e4;

const isEndToken = (tokenIds) => onnx.Equal([tokenIds, [END_TOKEN_ID]]);

/**
 * A hypothesis may end only where the end is its likeliest token, since in noise one word would
 * otherwise outscore a long sentence. One that has ended repeats the end token at no cost.
 */
function selectCandidates(logProbabilities, lastTokens) {
  const [topValues, topIds] = onnx.TopK([logProbabilities, [CANDIDATE_COUNT]], { outputCount: 2 });
  const hasEnded = isEndToken(lastTokens);
  const tokenIds = onnx.Where([hasEnded, [END_TOKEN_ID], topIds]);
  const isLowerRanked = onnx.Greater([[...Array(CANDIDATE_COUNT).keys()], [0]]);
  return {
    tokenIds,
    logProbabilities: onnx.Where([
      onnx.And([isEndToken(tokenIds), isLowerRanked]),
      EXCLUDED_LOG_PROBABILITY,
      onnx.Where([hasEnded, 0, topValues]),
    ]),
  };
}

/** Extends the beam by one token. Each tensor of its state has one row for each hypothesis. */
function advanceBeam(beam, stepIndex, { audioStates, weights, languageModel }) {
  const lastTokens = onnx.Gather([beam.tokenIds, [-1]], { axis: 1 });
  const position = onnx.Unsqueeze([stepIndex, [0]]);
  const prediction = predictNextToken({ lastTokens, position, cache: beam, audioStates }, weights);
  const candidates = selectCandidates(prediction.logProbabilities, lastTokens);
  const { extended, totalScore } = extendHypotheses(beam, candidates, languageModel);

  const [, bestIndexes] = onnx.TopK([onnx.Reshape([totalScore, [-1]]), [BEAM_WIDTH]], {
    outputCount: 2,
  });
  const parentIndexes = onnx.Div([bestIndexes, [CANDIDATE_COUNT]]);
  const selectBest = (tensor) => onnx.Gather([onnx.Reshape([tensor, [-1, 1]]), bestIndexes]);
  const selectParents = (tensor) => onnx.Gather([tensor, parentIndexes]);
  const newTokens = selectBest(candidates.tokenIds);
  return {
    tokenIds: onnx.Concat([selectParents(beam.tokenIds), newTokens], { axis: 1 }),
    ...mapValues(extended, selectBest),
    ...mapValues(prediction.cache, selectParents),
    shouldContinue: onnx.Squeeze([onnx.Not([isEndToken(onnx.Gather([newTokens, [0]]))])]),
  };
}

/** Returns the likeliest text's token ids, padded with end tokens to one for each audio frame. */
export function searchTokens(audioStates, weights, languageModel) {
  const frameCount = onnx.Shape([audioStates], { start: 1, end: 2 });
  const maxTokenCount = onnx.Squeeze([onnx.Div([frameCount, [MIN_FRAMES_PER_TOKEN]])]);
  const { tokenIds } = createLoop(
    maxTokenCount,
    {
      tokenIds: createTensor(INT64, [START_TOKEN_ID], [1, 1]),
      ...INITIAL_HYPOTHESIS,
      ...EMPTY_CACHE,
    },
    (beam, stepIndex) => advanceBeam(beam, stepIndex, { audioStates, weights, languageModel }),
  );
  const bestWithoutStart = onnx.Slice([tokenIds, [0, 1], [1, Number.MAX_SAFE_INTEGER]]);
  const padding = onnx.Concat([[0, 0, 0], frameCount], { axis: 0 });
  return onnx.Pad([bestWithoutStart, padding, createScalar(INT64, END_TOKEN_ID)]);
}
