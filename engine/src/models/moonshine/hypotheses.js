import { onnx } from '../onnx/operators.js';
import { BOOL, createTensor, FLOAT, STRING } from '../onnx/tensors.js';
import { SENTENCE_END, splitWords } from './ngramCounts.js';
import { scoreWords } from './scoreWords.js';
import { TOKENS } from './tokens.js';

// By itself a beam search prefers few tokens: it drops punctuation, and splits a long rare word.
const CONTINUATION_SCORE = 0.5;
const SCORE_BY_MARK = { '.': 1.3, '?': 1.3, ',': 0.5, "'": 0.5 };

// While hypotheses are incomplete, a few likely words would outscore a rare one that fits the audio.
const PRUNING_EVIDENCE_WEIGHT = 0.33;
// The log odds that a turn is site talk, before any of its words.
const PRIOR_EVIDENCE = 2;

const CONTROL_TOKEN = /^<.+>$/;
const PUNCTUATION_MARK = /^[.,?]/;
const WORD_CONTINUATION = /^[\p{L}\p{N}]/u;

export const INITIAL_HYPOTHESIS = {
  word: createTensor(STRING, [''], [1, 1]),
  lastWord: createTensor(STRING, [`${SENTENCE_END} `], [1, 1]),
  lastTwoWords: createTensor(STRING, ['<none>'], [1, 1]),
  unpunctuatedText: createTensor(STRING, [''], [1, 1]),
  score: createTensor(FLOAT, [0], [1, 1]),
  evidence: createTensor(FLOAT, [0], [1, 1]),
};

const getTokenText = (token) => (CONTROL_TOKEN.test(token) ? '' : (splitWords(token)[0] ?? ''));

function getTokenScore(token) {
  const text = getTokenText(token);
  if (text[0] in SCORE_BY_MARK) return SCORE_BY_MARK[text[0]];
  return text && !token.startsWith('▁') ? CONTINUATION_SCORE : 0;
}

/** A token's part of a text without case and punctuation, in which "▁" starts each word. */
function getUnpunctuatedText(token) {
  const text = getTokenText(token);
  if (PUNCTUATION_MARK.test(text)) return '';
  return token.startsWith('▁') ? `▁${text}` : text;
}

function mapTokens(tokenIds, dataType, getValue) {
  return onnx.Gather([createTensor(dataType, TOKENS.map(getValue)), tokenIds]);
}

const joinColumns = (...tensors) => onnx.Concat(tensors, { axis: 1 });
const getFirstColumn = (tensor) => onnx.Slice([tensor, [0], [1], [1]]);
const getOtherColumns = (tensor) => onnx.Slice([tensor, [1], [Number.MAX_SAFE_INTEGER], [1]]);

/**
 * Scores `hypotheses` that have ended, with their evidence at its full weight. A text is either
 * site talk or not, so the evidence has no effect once it is far below 0.
 */
export function computeFinalScore({ score, evidence }) {
  return onnx.Add([score, onnx.Softplus([onnx.Add([evidence, PRIOR_EVIDENCE])])]);
}

/**
 * Extends each of `hypotheses` [hypothesis, 1] by each of its `candidates` [hypothesis, candidate].
 * A hypothesis holds its incomplete `word` and those before it, and the `score` and `evidence`
 * without that word. Returns the `extended` hypotheses, with the `pruningScore` and `comparedText`
 * that pruneCandidates takes.
 */
export function extendHypotheses(hypotheses, { tokenIds, acousticScores }, languageModel) {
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
  const tokenScore = onnx.Add([acousticScores, mapTokens(tokenIds, FLOAT, getTokenScore)]);
  const extended = {
    ...text,
    unpunctuatedText: onnx.StringConcat([
      hypotheses.unpunctuatedText,
      mapTokens(tokenIds, STRING, getUnpunctuatedText),
    ]),
    score: onnx.Sum([hypotheses.score, tokenScore, selectByWordEnd(0, getFirstColumn(score))]),
    evidence: onnx.Add([hypotheses.evidence, selectByWordEnd(0, getFirstColumn(evidence))]),
  };
  const totalEvidence = onnx.Add([extended.evidence, getOtherColumns(evidence)]);
  return {
    extended,
    pruningScore: onnx.Sum([
      extended.score,
      getOtherColumns(score),
      onnx.Mul([PRUNING_EVIDENCE_WEIGHT, totalEvidence]),
    ]),
    // Two marks after the same words stay apart until the next word has been scored.
    comparedText: onnx.StringConcat([extended.unpunctuatedText, text.word]),
  };
}
