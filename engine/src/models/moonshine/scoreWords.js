import { onnx, onnxMl } from '../onnx/operators.js';
import { createTensor, FLOAT, STRING } from '../onnx/tensors.js';
import { RARE_WORD_PROBABILITY } from './generalEnglish.js';

const UNKNOWN_WORD_SCORE = -1.5;
// A faint "'t" is heard where none was spoken more often than it is missed: "can't" for "can".
const SCORE_BY_WORD = new Map([["'t ", -1.5]]);
const MEETING_WORD_PROBABILITY = 1e-3;

const FREQUENCY_WEIGHT = 0.9;
const CONTEXT_WEIGHT = 0.3;
// Moonshine alone takes a rare word too readily.
const GENERAL_WEIGHT = 0.1;
// Brings the evidence of site talk to about 0 a word, so that adding a likely phrase gains nothing.
const EVIDENCE_OFFSET = -0.05;
// The second word of a number adds little, or "twenty-eighth" would be preferred to "twentieth".
const MAX_EVIDENCE_BY_LAST_WORD = new Map(
  ['twenty ', 'thirty ', 'forty ', 'fifty ', 'sixty ', 'seventy ', 'eighty ', 'ninety '].map(
    (lastWord) => [lastWord, 1],
  ),
);

function lookUpKeys(table, defaultValue, keys) {
  return onnxMl.LabelEncoder([keys], {
    keys_tensor: createTensor(STRING, [...table.keys()]),
    values_tensor: createTensor(FLOAT, [...table.values()]),
    default_tensor: createTensor(FLOAT, [defaultValue]),
  });
}

/** Looks up several tensors of keys with one node, since each node holds a copy of its table. */
function lookUpKeyTensors(table, defaultValue, keyTensors) {
  const values = lookUpKeys(table, defaultValue, onnx.Concat(keyTensors, { axis: 0 }));
  return onnx.Split([values], { num_outputs: keyTensors.length, outputCount: keyTensors.length });
}

/** Unique indexes strings in order of appearance, so the `meetingKeys` get the lowest indexes. */
function lookUpMeetingShare(word, meetingKeys) {
  const strings = onnx.Concat([meetingKeys, onnx.Reshape([word, [-1]])], { axis: 0 });
  const [, , uniqueIndexes] = onnx.Unique([strings], { sorted: 0, outputCount: 3 });
  const keyCount = onnx.Shape([meetingKeys]);
  const wordIndexes = onnx.Slice([uniqueIndexes, keyCount, [Number.MAX_SAFE_INTEGER]]);
  const isMeetingKey = onnx.Less([onnx.Reshape([wordIndexes, onnx.Shape([word])]), keyCount]);
  return onnx.Where([isMeetingKey, MEETING_WORD_PROBABILITY, 0]);
}

function weighLogRatio(weight, numerator, denominator) {
  return onnx.Mul([weight, onnx.Log([onnx.Div([numerator, denominator])])]);
}

/**
 * Scores each complete or incomplete `word` after its `lastWord` and `lastTwoWords`. `score` is a penalty
 * for one outside the vocabulary. `evidence` says how much likelier the word is in site talk, by its
 * frequency and its context, than in general English. An empty word scores 0.
 */
export function scoreWords({ word, lastWord, lastTwoWords }, languageModel) {
  const { general, site, backoff, meetingKeys } = languageModel;
  const contexts = [lastWord, lastTwoWords];
  const keys = [word, ...contexts.map((context) => onnx.StringConcat([context, word]))];
  const [unigramShare, bigramShare, trigramShare] = lookUpKeyTensors(site, 0, keys);
  const [bigramBackoff, trigramBackoff] = lookUpKeyTensors(backoff, 1, contexts);
  const generalShare = lookUpKeys(general, 0, word);
  const meetingShare = lookUpMeetingShare(word, meetingKeys);

  const generalUnigram = onnx.Max([generalShare, RARE_WORD_PROBABILITY]);
  const unigram = onnx.Sum([
    unigramShare,
    meetingShare,
    onnx.Mul([backoff.get(''), generalUnigram]),
  ]);
  const bigram = onnx.Add([bigramShare, onnx.Mul([bigramBackoff, unigram])]);
  const trigram = onnx.Add([trigramShare, onnx.Mul([trigramBackoff, bigram])]);
  const uncappedEvidence = onnx.Sum([
    weighLogRatio(FREQUENCY_WEIGHT, unigram, generalUnigram),
    weighLogRatio(CONTEXT_WEIGHT, trigram, unigram),
    onnx.Mul([GENERAL_WEIGHT, onnx.Log([generalUnigram])]),
    EVIDENCE_OFFSET,
  ]);
  const maxEvidence = lookUpKeys(MAX_EVIDENCE_BY_LAST_WORD, Infinity, lastWord);
  const evidence = onnx.Min([uncappedEvidence, maxEvidence]);
  const isUnknown = onnx.Equal([onnx.Add([generalShare, meetingShare]), 0]);
  const score = onnx.Where([isUnknown, UNKNOWN_WORD_SCORE, lookUpKeys(SCORE_BY_WORD, 0, word)]);

  const isEmpty = onnx.Equal([word, '']);
  return { score: onnx.Where([isEmpty, 0, score]), evidence: onnx.Where([isEmpty, 0, evidence]) };
}
