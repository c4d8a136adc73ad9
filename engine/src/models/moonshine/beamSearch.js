import { mapValues } from '@chalkline/domain/collections';
import { createLoop, onnx } from '../onnx/operators.js';
import { createScalar, createTensor, INT64 } from '../onnx/tensors.js';
import { EMPTY_CACHE, predictNextToken } from './decoder.js';
import { computeFinalScore, extendHypotheses, INITIAL_HYPOTHESIS } from './hypotheses.js';
import { pruneCandidates } from './pruneCandidates.js';
import {
  CANDIDATE_COUNT,
  EXCLUDED_SCORE,
  getLastTokens,
  isEndToken,
  selectCandidates,
} from './selectCandidates.js';
import { END_TOKEN_ID, START_TOKEN_ID } from './tokens.js';

// Ten tokens a second: only a decoder that loops reaches this.
const MIN_FRAMES_PER_TOKEN = 4;
// The search continues while a top hypothesis is unfinished and within MAX_SCORE_GAP of the best.
const TOP_HYPOTHESIS_COUNT = 3;
const MAX_SCORE_GAP = 4;

/** `lastTokens` and `scores` have one row for each hypothesis, the best first. */
function hasUnfinishedHypothesis(lastTokens, scores) {
  const gaps = onnx.Sub([onnx.Gather([scores, [0]]), scores]);
  const isUnfinished = onnx.And([
    onnx.Not([isEndToken(lastTokens)]),
    onnx.Less([gaps, MAX_SCORE_GAP]),
  ]);
  return onnx.ReduceMax([onnx.Slice([isUnfinished, [0], [TOP_HYPOTHESIS_COUNT]])], { keepdims: 0 });
}

/** Returns the token ids [1, token] of the best hypothesis, and prefers any that has ended. */
function selectFinalTokens(beam) {
  const hasEnded = isEndToken(getLastTokens(beam.tokenIds));
  const penalty = onnx.Where([hasEnded, 0, EXCLUDED_SCORE]);
  const bestIndex = onnx.ArgMax([onnx.Add([computeFinalScore(beam), penalty])], { keepdims: 0 });
  return onnx.Gather([beam.tokenIds, bestIndex]);
}

/** Extends the beam by one token. Each tensor of its state has one row for each hypothesis. */
function advanceBeam(beam, stepIndex, { audioStates, weights, languageModel }) {
  const lastTokens = getLastTokens(beam.tokenIds);
  const position = onnx.Unsqueeze([stepIndex, [0]]);
  const prediction = predictNextToken({ lastTokens, position, cache: beam, audioStates }, weights);
  const candidates = selectCandidates(prediction.logProbabilities, beam.tokenIds);
  const { extended, pruningScore, comparedText } = extendHypotheses(
    beam,
    candidates,
    languageModel,
  );

  const bestIndexes = pruneCandidates(pruningScore, comparedText);
  const parentIndexes = onnx.Div([bestIndexes, [CANDIDATE_COUNT]]);
  const selectBest = (tensor) => onnx.Gather([onnx.Reshape([tensor, [-1, 1]]), bestIndexes]);
  const selectParents = (tensor) => onnx.Gather([tensor, parentIndexes]);
  const newTokens = selectBest(candidates.tokenIds);
  return {
    tokenIds: onnx.Concat([selectParents(beam.tokenIds), newTokens], { axis: 1 }),
    ...mapValues(extended, selectBest),
    ...mapValues(prediction.cache, selectParents),
    shouldContinue: hasUnfinishedHypothesis(newTokens, selectBest(pruningScore)),
  };
}

/** Returns the likeliest text's token ids, padded with end tokens to one for each audio frame. */
export function searchTokens(audioStates, weights, languageModel) {
  const frameCount = onnx.Shape([audioStates], { start: 1, end: 2 });
  const maxTokenCount = onnx.Squeeze([onnx.Div([frameCount, [MIN_FRAMES_PER_TOKEN]])]);
  const finalBeam = createLoop(
    maxTokenCount,
    {
      tokenIds: createTensor(INT64, [START_TOKEN_ID], [1, 1]),
      ...INITIAL_HYPOTHESIS,
      ...EMPTY_CACHE,
    },
    (beam, stepIndex) => advanceBeam(beam, stepIndex, { audioStates, weights, languageModel }),
  );
  const bestWithoutStart = onnx.Slice([
    selectFinalTokens(finalBeam),
    [1],
    [Number.MAX_SAFE_INTEGER],
    [1],
  ]);
  const padding = onnx.Concat([[0, 0, 0], frameCount], { axis: 0 });
  return onnx.Pad([bestWithoutStart, padding, createScalar(INT64, END_TOKEN_ID)]);
}
