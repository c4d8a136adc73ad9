import { onnx, onnxMl } from '../onnx/operators.js';
import { createTensor, FLOAT, STRING } from '../onnx/tensors.js';
import { RARE_WORD_PROBABILITY } from './languageModel.js';

const UNKNOWN_WORD_SCORE = -2;
const FREQUENCY_WEIGHT = 1;
const CONTEXT_WEIGHT = 0.35;
// About the mean of the other terms in site talk, so that adding a likely phrase gains nothing.
const EVIDENCE_OFFSET = -0.6;

function lookUpKeys(table, defaultValue, keys) {
  return onnxMl.LabelEncoder([keys], {
    keys_tensor: createTensor(STRING, [...table.keys()]),
    values_tensor: createTensor(FLOAT, [...table.values()]),
    default_tensor: createTensor(FLOAT, [defaultValue]),
  });
}

/** Looks up several tensors of keys with one node, since each node holds a copy of its table. */
function lookUpTogether(table, defaultValue, keyTensors) {
  const values = lookUpKeys(table, defaultValue, onnx.Concat(keyTensors, { axis: 0 }));
  return onnx.Split([values], { num_outputs: keyTensors.length, outputCount: keyTensors.length });
}

function weighLogRatio(weight, numerator, denominator) {
  return onnx.Mul([weight, onnx.Log([onnx.Div([numerator, denominator])])]);
}

/**
 * Scores each whole or begun `word` after its `lastWord` and `lastTwoWords`. `score` is a penalty
 * for one that is not English. `evidence` says how much likelier the word is in site talk, by its
 * frequency and its context, than in general English. An empty word scores 0.
 */
export function scoreWords({ word, lastWord, lastTwoWords }, { general, site, backoff }) {
  const contexts = [lastWord, lastTwoWords];
  const keys = [word, ...contexts.map((context) => onnx.StringConcat([context, word]))];
  const [unigramShare, bigramShare, trigramShare] = lookUpTogether(site, 0, keys);
  const [bigramBackoff, trigramBackoff] = lookUpTogether(backoff, 1, contexts);
  const generalShare = lookUpKeys(general, 0, word);

  const generalUnigram = onnx.Max([generalShare, RARE_WORD_PROBABILITY]);
  const unigram = onnx.Add([unigramShare, onnx.Mul([backoff.get(''), generalUnigram])]);
  const bigram = onnx.Add([bigramShare, onnx.Mul([bigramBackoff, unigram])]);
  const trigram = onnx.Add([trigramShare, onnx.Mul([trigramBackoff, bigram])]);
  const evidence = onnx.Sum([
    weighLogRatio(FREQUENCY_WEIGHT, unigram, generalUnigram),
    weighLogRatio(CONTEXT_WEIGHT, trigram, unigram),
    EVIDENCE_OFFSET,
  ]);
  const score = onnx.Where([onnx.Equal([generalShare, 0]), UNKNOWN_WORD_SCORE, 0]);

  const isEmpty = onnx.Equal([word, '']);
  return { score: onnx.Where([isEmpty, 0, score]), evidence: onnx.Where([isEmpty, 0, evidence]) };
}
