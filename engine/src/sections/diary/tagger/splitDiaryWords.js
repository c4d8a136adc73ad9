import { tokenizeText } from '../../../minutes/text/tokens.js';
import { isInferredBoundary } from '../../text/joinFragments.js';
import { MASK } from '../../text/otherDays.js';
import { splitWords } from '../../text/words.js';

const ATTACHED_UNIT = /(?<=\d)(?=°|(?:[ap]m|[chf]|er|ish)\b)|(?<=\d)-(?=\p{L})|(?<=^x)(?=\d)/giu;
const RANGE_DASH = /(?<=\d|\d[ap]m)[-–](?=\d)/gi;
const PLUS_SIGN = /\+(?=\d)/g;
const POSSESSIVE_ENDING = /'s$/;

/** Splits "4-11°C" into "4", "to", "11", "°" and "C", so that each figure is a word of its own. */
function splitFigures(text, { rangeWord }) {
  const separatedText = text
    .replace(RANGE_DASH, ` ${rangeWord} `)
    .replace(ATTACHED_UNIT, ' ')
    .replace(PLUS_SIGN, '');
  return tokenizeText(separatedText).map((token) => ({
    text: token.text,
    norm: token.norm.replace(POSSESSIVE_ENDING, ''),
  }));
}

/** Splits a text whose figures are digits into words and punctuation, as `{ text, norm }`. */
export function splitTextWords(text, vocabulary) {
  return splitWords(text).flatMap((word) => splitFigures(word, vocabulary));
}

/** The tagger gets no full stop where the transcript has none, since an inferred one may be wrong. */
function getTerminator(sentence, nextSentence, transcript) {
  if (nextSentence && isInferredBoundary(sentence, nextSentence, transcript)) return '';
  return sentence.isQuestion ? '?' : '.';
}

/** Lists the words of a diary as `{ text, norm, sentence }`, without the figures that are masked as not today's. */
export function splitDiaryWords({ sentences, transcript, vocabulary }) {
  return sentences.flatMap((sentence, index) => {
    const terminator = getTerminator(sentence, sentences[index + 1], transcript);
    return splitTextWords(`${sentence.figureText} ${terminator}`, vocabulary)
      .filter(({ text }) => text !== MASK)
      .map((word) => ({ ...word, sentence }));
  });
}
