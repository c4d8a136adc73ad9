import { onnx } from '../onnx/operators.js';
import { createScalar, FLOAT, INT64 } from '../onnx/tensors.js';

const BEAM_WIDTH = 7;
// Only this many of the best candidates are compared with each other.
const COMPARED_COUNT = 24;
const DUPLICATE_PENALTY = 100;

const selectTop = (scores, count) => onnx.TopK([scores, [count]], { outputCount: 2 });

/** Returns 1 for each of the strings `texts` that equals an earlier one, and else 0. */
function flagDuplicates(texts) {
  const isEqual = onnx.Equal([onnx.Unsqueeze([texts, [0]]), onnx.Unsqueeze([texts, [1]])]);
  const aboveDiagonal = onnx.Trilu([onnx.Cast([isEqual], { to: FLOAT }), createScalar(INT64, 1)]);
  return onnx.ReduceMax([aboveDiagonal, [0]], { keepdims: 0 });
}

/**
 * Returns the flat indexes of the candidates with the highest `scores`, best first. Of those with
 * equal `texts` only the best is kept, or variants of case and punctuation would fill the beam.
 */
export function pruneCandidates(scores, texts) {
  const [topScores, topIndexes] = selectTop(onnx.Reshape([scores, [-1]]), COMPARED_COUNT);
  const isDuplicate = flagDuplicates(onnx.Gather([onnx.Reshape([texts, [-1]]), topIndexes]));
  const penalizedScores = onnx.Sub([topScores, onnx.Mul([isDuplicate, DUPLICATE_PENALTY])]);
  const [, ranks] = selectTop(penalizedScores, BEAM_WIDTH);
  return onnx.Gather([topIndexes, ranks]);
}
