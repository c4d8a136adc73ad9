import { isCapitalized, isWord } from '../../text/tokens.js';

const MAX_WORD_COUNT = 28;
const RESTART_DISTANCE = 2;
const START_TAGS = ['DET', 'NOUN', 'PROPN', 'NAME', 'PRON', 'NUM', 'ADJ', 'ADP'];
const END_TAGS = ['NOUN', 'PROPN', 'NAME', 'NUM', 'DATE', 'ADJ', 'VERB'];
const CONSONANTS = /^[b-df-hj-np-tv-xz][hlrt]?$/;
const SHORT_WORD = /^\p{L}{1,6}$/u;

/** Whether a word comes again so soon, or a pair of words again at all, that the speaker restarted. */
function isRestarted(words, index) {
  const [word, ...following] = words.slice(index);
  const distance = word.terms?.length > 0 ? RESTART_DISTANCE : 1;
  return following.some(
    (other, offset) =>
      other.lemma === word.lemma &&
      (offset < distance || following[0].norm === following[offset + 1]?.norm),
  );
}

function isBrokenWord(word) {
  const isFragment = word.isUnknownWord && !isCapitalized(word) && SHORT_WORD.test(word.norm);
  return isFragment || word.pos === 'INTJ' || CONSONANTS.test(word.text);
}

/** Whether a new utterance starts in the middle of this one: "the so I had", "what else So". */
function isNewStart(words, index) {
  const [previous, word] = [words[index - 1], words[index]];
  return (
    index > 0 &&
    word.isDiscourseMarker &&
    word.pos !== 'ADJ' &&
    (isCapitalized(word) || previous.pos === 'DET')
  );
}

/** Whether `words` still hold a broken word or a restart. */
export function hasBrokenSpeech(words) {
  return words.some(
    (word, index) => isBrokenWord(word) || isRestarted(words, index) || isNewStart(words, index),
  );
}

/** Whether spontaneous speech runs on, breaks off or is broken. */
export function isDisfluent(tokens, lexicon) {
  const words = tokens.filter(isWord);
  return (
    words.length > MAX_WORD_COUNT ||
    lexicon.words.questionWord.has(words[0].norm) ||
    !START_TAGS.includes(words[0].pos) ||
    !END_TAGS.includes(words.at(-1).pos) ||
    hasBrokenSpeech(words)
  );
}
