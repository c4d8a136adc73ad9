import { listUnique } from '../text/collections.js';
import { getCoverage } from '../text/terms.js';
import { countWords, isVerb, isWord, trimTokens } from '../text/tokens.js';
import { listTraits } from './listTraits.js';

const LENGTH_BUCKETS = [1, 2, 3, 5, 8, 12, 18, 28];
const COHESION_WINDOW = 4;
const SKIP_DISTANCE = 5;
const NEIGHBOUR_TRAITS = [
  'question',
  'dueDate',
  'assent',
  'settled',
  'consentQuestion',
  'whenQuestion',
  'unassigned',
];

/** A word, with dates, names and figures replaced by their kind. */
function getWord({ kind, norm, pos }) {
  if (pos === 'NUM') return 'NUM';
  return kind === 'ordinal' || !kind ? norm : kind.toUpperCase();
}

/** A word, with content words replaced by their part of speech: the frame of the sentence. */
function getFrameWord(token) {
  if (token.terms.length === 0 || token.kind) return getWord(token);
  return token.pos === 'VERB' ? `VERB:${token.form}` : token.pos.replace('PROPN', 'NOUN');
}

function listNgrams(prefix, words, length) {
  const padded = ['^', ...words, '$'];
  return padded
    .slice(length - 1)
    .map((_, index) => `${prefix} ${padded.slice(index, index + length).join(' ')}`);
}

/** Pairs of function words and verbs near each other, which word order would otherwise keep apart. */
function listWordPairs(tokens) {
  const words = tokens
    .filter(
      (token) =>
        isVerb(token) ||
        ['PRON', 'DATE', 'NAME', 'PART', 'ADV', 'SCONJ'].includes(token.pos) ||
        token.kind === 'trade',
    )
    .map(getFrameWord);
  return words.flatMap((word, index) =>
    words
      .slice(index + 1, index + SKIP_DISTANCE)
      .map((other) => `pair ${[word, other].sort().join(' ')}`),
  );
}

function listOwnFeatures({ tokens }) {
  const wordTokens = tokens.filter(isWord);
  const words = wordTokens.map(getWord);
  const trimmedTokens = trimTokens(
    wordTokens,
    (token) => token.isDiscourseMarker,
    () => false,
  );
  const frame = trimmedTokens
    .map(getFrameWord)
    .filter((word, index, all) => word !== all[index - 1]);
  return [
    ...words.map((word) => `word ${word}`),
    ...wordTokens.filter(isVerb).flatMap(({ lemma, form }) => [`verb ${lemma}`, `form ${form}`]),
    ...wordTokens
      .flatMap(({ terms }) => terms)
      .flatMap((term) => [`head ${term.slice(0, 4)}`, `tail ${term.slice(-4)}`]),
    ...listNgrams('words', tokens.map(getWord), 2),
    ...listNgrams('frame', frame, 2),
    ...listNgrams('frame', frame, 3),
    ...listNgrams(
      'tags',
      trimmedTokens.map(({ pos }) => pos),
      3,
    ),
    ...listWordPairs(trimmedTokens),
  ];
}

/** Whether the sentence's nouns were spoken just before, and are spoken just after. */
function describeCohesion(sentence, index, sentences) {
  if (sentence.nounTerms.length === 0) return 'cohesion none';
  const windows = [
    sentences.slice(Math.max(0, index - COHESION_WINDOW), index),
    sentences.slice(index + 1, index + 1 + COHESION_WINDOW),
  ];
  const isShared = (others) =>
    getCoverage(
      sentence.nounTerms,
      others.flatMap(({ terms }) => terms),
    ) > 0;
  return `cohesion ${windows.map(isShared).map(Number).join('')}`;
}

/** Lists the features of each sentence: its own words and cues, and those of its neighbours. */
export function extractFeatures(sentences) {
  const traits = sentences.map(listTraits);
  return sentences.map((sentence, index) => {
    const [startsTurn, endsTurn] = [-1, 1].map(
      (offset) => sentences[index + offset]?.speaker !== sentence.speaker,
    );
    const listNeighbourFeatures = (prefix, offset) => {
      const neighbour = sentences[index + offset];
      // Meetings open and close with small talk, but a short recording does not.
      if (!neighbour) return [];
      return [
        ...NEIGHBOUR_TRAITS.filter((trait) => traits[index + offset].includes(trait)),
        `first ${getFrameWord(neighbour.tokens[0])}`,
      ].map((trait) => `${prefix} ${trait}`);
    };
    const features = listUnique([
      'bias',
      `turn ${Number(startsTurn)}${Number(endsTurn)}`,
      describeCohesion(sentence, index, sentences),
      `length ${LENGTH_BUCKETS.findIndex((limit) => countWords(sentence.tokens) <= limit)}`,
      ...traits[index].flatMap((trait) => [
        `trait ${trait}`,
        `${sentence.isQuestion ? 'asks' : 'says'} ${trait}`,
      ]),
      ...listOwnFeatures(sentence),
      ...listNeighbourFeatures('previous', -1),
      ...listNeighbourFeatures(endsTurn ? 'reply' : 'following', 1),
    ]);
    return { features, startsTurn };
  });
}
