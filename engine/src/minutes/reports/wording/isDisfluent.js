import { countWords, isCapitalized, isWord } from '../../text/tokens.js';

const MAX_WORD_COUNT = 28;
const RESTART_DISTANCE = 2;
const START_TAGS = ['DET', 'NOUN', 'PROPN', 'NAME', 'PRON', 'NUM', 'ADJ', 'ADP'];
const END_TAGS = ['NOUN', 'PROPN', 'NAME', 'NUM', 'DATE', 'ADJ', 'VERB'];
const CONSONANTS = /^[b-df-hj-np-tv-xz][hlrt]?$/;
const SHORT_WORD = /^\p{L}{1,6}$/u;

/** Whether a word comes again so soon, or a pair of words again at all, that the speaker restarted. */
function isRestarted(words, index) {
  const [word, ...following] = words.slice(index);
  const distance = word.terms.length > 0 ? RESTART_DISTANCE : 1;
  return following.some(
    (other, offset) =>
      other.lemma === word.lemma &&
      (offset < distance || following[0].norm === following[offset + 1]?.norm),
  );
}

/** Whether spontaneous speech runs on or breaks off, or still holds a broken word or a restart. */
export function isDisfluent(tokens) {
  const isBrokenWord = (word) =>
    word.pos === 'INTJ' ||
    CONSONANTS.test(word.text) ||
    (word.isUnknownWord && !isCapitalized(word) && SHORT_WORD.test(word.norm));
  return (
    countWords(tokens) > MAX_WORD_COUNT ||
    !START_TAGS.includes(tokens[0].pos) ||
    !END_TAGS.includes(tokens.at(-1).pos) ||
    tokens
      .filter(isWord)
      .some((word, index, words) => isBrokenWord(word) || isRestarted(words, index))
  );
}
