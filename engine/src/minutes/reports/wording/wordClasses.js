import { isNoun } from '../../text/tokens.js';

const OPEN_CLASS_TAGS = ['ADJ', 'NUM', 'DATE', 'NAME'];

/** Whether a token is a number or a date. "The left one" holds neither. */
export function isFigure({ pos, norm }, { words }) {
  return (pos === 'NUM' && !words.proForm.has(norm)) || pos === 'DATE';
}

export const isFirstPerson = ({ norm }, { words }) =>
  words.speakerPronoun.has(norm) || words.groupPronoun.has(norm);

/** A function word itself, and the class of any other. "I" will be written as a name. */
export function getWordClass(token, lexicon) {
  if (!token) return 'none';
  if (isFirstPerson(token, lexicon)) return token.pos === 'DET' ? 'ADJ' : 'NAME';
  if (isNoun(token)) return token.terms?.length > 0 ? 'NOUN' : 'VAGUE';
  if (token.pos === 'VERB') return `VERB-${token.form}`;
  return OPEN_CLASS_TAGS.includes(token.pos) ? token.pos : token.norm;
}
