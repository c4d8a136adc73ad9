import { onnx } from '../onnx/operators.js';
import { FLOAT } from '../onnx/tensors.js';
import { END_TOKEN_ID, OUTPUT_TOKEN_IDS } from './tokens.js';

// The language model chooses only among the tokens that fit the audio best.
export const CANDIDATE_COUNT = 24;
export const EXCLUDED_SCORE = -1e4;

// Moonshine is nearly certain of a true end, so any doubt means that words are missing.
const END_TOKEN_WEIGHT = 4;
// Once it loops ("ah, ah, ah") Moonshine is certain of each token, and loops would fill the beam.
const REPETITION_SCORE = -1.5;

export const getLastTokens = (tokenIds) => onnx.Gather([tokenIds, [-1]], { axis: 1 });
export const isEndToken = (tokenIds) => onnx.Equal([tokenIds, [END_TOKEN_ID]]);

/** Returns 1 for each of `candidateIds` that repeats a trigram of its row of `tokenIds`, else 0. */
function flagRepetitions(tokenIds, candidateIds) {
  const padded = onnx.Pad([tokenIds, [0, 2, 0, 0]]);
  const sliceColumns = (start, end) => onnx.Slice([padded, [start], [end], [1]]);
  const followsSameBigram = onnx.And([
    onnx.Equal([sliceColumns(0, -2), sliceColumns(-2, -1)]),
    onnx.Equal([sliceColumns(1, -1), getLastTokens(tokenIds)]),
  ]);
  const repeatingIds = onnx.Where([followsSameBigram, tokenIds, [-1]]);
  const isRepetition = onnx.Equal([
    onnx.Unsqueeze([repeatingIds, [1]]),
    onnx.Unsqueeze([candidateIds, [2]]),
  ]);
  return onnx.ReduceMax([onnx.Cast([isRepetition], { to: FLOAT }), [2]], { keepdims: 0 });
}

/**
 * Returns the `tokenIds` that may follow each row of `earlierTokenIds`, and their `acousticScores`.
 * A hypothesis may end only where the end is its likeliest token, since in noise one word would
 * otherwise outscore a long sentence. One that has ended repeats the end token at no cost.
 */
export function selectCandidates(logProbabilities, earlierTokenIds) {
  const [topValues, topIndexes] = onnx.TopK([logProbabilities, [CANDIDATE_COUNT]], {
    outputCount: 2,
  });
  const topIds = onnx.Gather([OUTPUT_TOKEN_IDS, topIndexes]);
  const scores = onnx.Add([
    onnx.Mul([topValues, onnx.Where([isEndToken(topIds), END_TOKEN_WEIGHT, 1])]),
    onnx.Mul([flagRepetitions(earlierTokenIds, topIds), REPETITION_SCORE]),
  ]);
  const hasEnded = isEndToken(getLastTokens(earlierTokenIds));
  const tokenIds = onnx.Where([hasEnded, [END_TOKEN_ID], topIds]);
  const isLowerRanked = onnx.Greater([[...Array(CANDIDATE_COUNT).keys()], [0]]);
  return {
    tokenIds,
    acousticScores: onnx.Where([
      onnx.And([isEndToken(tokenIds), isLowerRanked]),
      EXCLUDED_SCORE,
      onnx.Where([hasEnded, 0, scores]),
    ]),
  };
}
