import { onnx } from '../onnx/operators.js';
import { BOOL, createTensor, FLOAT, STRING } from '../onnx/tensors.js';
import { SENTENCE_END, splitWords } from './ngramCounts.js';
import { scoreWords } from './scoreWords.js';
import { TOKENS } from './tokens.js';

// By itself a beam search prefers few tokens: it drops full stops, and splits a long rare word.
const CONTINUATION_SCORE = 0.5;
const SENTENCE_END_SCORE = 1.3;

const CONTROL_TOKEN = /^<.+>$/;
const SENTENCE_END_MARK = /^[.?]/;
const WORD_CONTINUATION = /^[\p{L}\p{N}]/u;

export const INITIAL_HYPOTHESIS = {
  word: createTensor(STRING, [''], [1, 1]),
  lastWord: createTensor(STRING, [`${SENTENCE_END} `], [1, 1]),
  lastTwoWords: createTensor(STRING, ['<none>'], [1, 1]),
  score: createTensor(FLOAT, [0], [1, 1]),
  evidence: createTensor(FLOAT, [0], [1, 1]),
};

const getTokenText = (token) => (CONTROL_TOKEN.test(token) ? '' : (splitWords(token)[0] ?? ''));

function getTokenScore(token) {
  const text = getTokenText(token);
  if (SENTENCE_END_MARK.test(text)) return SENTENCE_END_SCORE;
  return text && !token.startsWith('▁') ? CONTINUATION_SCORE : 0;
}

function mapTokens(tokenIds, dataType, getValue) {
  return onnx.Gather([createTensor(dataType, TOKENS.map(getValue)), tokenIds]);
}

const joinColumns = (...tensors) => onnx.Concat(tensors, { axis: 1 });
const getFirstColumn = (tensor) => onnx.Slice([tensor, [0], [1], [1]]);
const getOtherColumns = (tensor) => onnx.Slice([tensor, [1], [Number.MAX_SAFE_INTEGER], [1]]);

/**
 * Extends each of `hypotheses` [hypothesis, 1] by each of its `candidates` [hypothesis, candidate].
 * A hypothesis holds its incomplete `word` and those before it, and the `score` and
 * `evidence` without that word. Returns the `extended` hypotheses, and the `totalScore` to rank by.
 */
export function extendHypotheses(hypotheses, { tokenIds, logProbabilities }, languageModel) {
  const { word, lastWord, lastTwoWords } = hypotheses;
  const tokenText = mapTokens(tokenIds, STRING, getTokenText);
  const continuesWord = onnx.Or([
    mapTokens(tokenIds, BOOL, (token) => WORD_CONTINUATION.test(token)),
    onnx.Equal([word, '']),
  ]);
  const selectByWordEnd = (ifContinued, ifEnded) =>
    onnx.Where([continuesWord, ifContinued, ifEnded]);
  const endedWord = onnx.StringConcat([word, ' ']);
  const text = {
    word: selectByWordEnd(onnx.StringConcat([word, tokenText]), tokenText),
    lastWord: selectByWordEnd(lastWord, endedWord),
    lastTwoWords: selectByWordEnd(lastTwoWords, onnx.StringConcat([lastWord, endedWord])),
  };

  // The first column scores the word in case it ends here, and the others each candidate's word.
  const { score, evidence } = scoreWords(
    {
      word: joinColumns(endedWord, text.word),
      lastWord: joinColumns(lastWord, text.lastWord),
      lastTwoWords: joinColumns(lastTwoWords, text.lastTwoWords),
    },
    languageModel,
  );
  const tokenScore = onnx.Add([logProbabilities, mapTokens(tokenIds, FLOAT, getTokenScore)]);
  const extended = {
    ...text,
    score: onnx.Sum([hypotheses.score, tokenScore, selectByWordEnd(0, getFirstColumn(score))]),
    evidence: onnx.Add([hypotheses.evidence, selectByWordEnd(0, getFirstColumn(evidence))]),
  };
  // The text is either site talk or not, so the evidence has no effect once it is far below 0.
  const siteScore = onnx.Softplus([onnx.Add([extended.evidence, getOtherColumns(evidence)])]);
  return { extended, totalScore: onnx.Sum([extended.score, getOtherColumns(score), siteScore]) };
}
