import { toFlags } from '../classifier/features.js';
import { isWord } from '../text/tokens.js';

const CONTEXT_LENGTH = 3;
const SUFFIX_LENGTH = 2;
const MAX_FUNCTION_WORD_LENGTH = 5;

/** A short word as it is, and the class or ending of any other. */
function getWordClass(token, { maps, words }) {
  if (!token) return '#';
  const { norm } = token;
  if (maps.weekday.has(norm)) return 'WEEKDAY';
  if (maps.number.has(norm) || /^\d/.test(norm)) return 'NUMBER';
  if (words.article.has(norm)) return 'ARTICLE';
  if (words.modal.has(norm)) return 'MODAL';
  if (words.siteNoun.has(norm)) return 'NOUN';
  if (words.taskVerb.has(norm)) return 'VERB';
  return norm.length <= MAX_FUNCTION_WORD_LENGTH ? norm : `-${norm.slice(-SUFFIX_LENGTH)}`;
}

function listNgramFeatures(prefix, [before3, before2, before1], [after1, after2, after3]) {
  return [
    `${before1} |`,
    `${before2} _ |`,
    `${before2} ${before1} |`,
    `${before3} ${before2} _ |`,
    `${before1} | ${after1}`,
    `| ${after1}`,
    `| _ ${after2}`,
    `| ${after1} ${after2}`,
    `| ${after1} _ ${after3}`,
  ].map((ngram) => `${prefix} ${ngram}`);
}

/** The features by which the gap before the word `tokens[index]` is judged as a sentence's end. */
export function describeGap(tokens, index, lexicon) {
  const earlierTokens = tokens.slice(Math.max(0, index - 2 * CONTEXT_LENGTH), index);
  const earlierWords = earlierTokens.filter(isWord);
  const laterWords = tokens.slice(index, index + 2 * CONTEXT_LENGTH).filter(isWord);
  const before = [-3, -2, -1].map((offset) => earlierWords.at(offset));
  const after = [0, 1, 2].map((offset) => laterWords[offset]);
  const getNorm = (token) => token?.norm ?? '#';
  const getClass = (token) => getWordClass(token, lexicon);
  const mark = isWord(tokens[index - 1]) ? 'space' : 'comma';
  const names = [
    mark,
    `${mark} ${getNorm(before[2])} |`,
    `${mark} | ${getNorm(after[0])}`,
    ...listNgramFeatures('word', before.map(getNorm), after.map(getNorm)),
    ...listNgramFeatures('class', before.map(getClass), after.map(getClass)),
  ];
  return toFlags(names);
}
