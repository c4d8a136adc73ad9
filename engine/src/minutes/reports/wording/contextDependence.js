import { isAnaphor, isListenerPronoun } from '../../compose/cleanTokens.js';
import { hasMatch, isCoveredBy } from '../../text/patterns.js';
import { isNoun, isVerb, isWord } from '../../text/tokens.js';

const namesPerson = ({ party, kind }) => Boolean(party) || kind === 'trade';

function isReference(tokens, index, lexicon) {
  const { words, patterns } = lexicon;
  const [token, next] = tokens.slice(index, index + 2);
  const isArticle =
    words.article.has(token.norm) && (isNoun(next) || ['ADJ', 'NUM', 'DATE'].includes(next?.pos));
  if (isArticle || ['SCONJ', 'NUM'].includes(token.pos)) return false;
  const isPronoun =
    isAnaphor(tokens, index, lexicon) ||
    words.referringPronoun.has(token.norm) ||
    (words.deicticWord.has(token.norm) && Boolean(next) && isWord(next));
  return isPronoun && !isCoveredBy(token, tokens, patterns.dummyPronoun);
}

/** Whether a pronoun has no noun in an earlier clause or phrase that it could stand for. */
export function hasDanglingPronoun(tokens, lexicon) {
  const nounIndex = tokens.findIndex((token) => token.isSubjectNoun || namesPerson(token));
  const isBoundary = ({ pos, norm }) =>
    ['PUNCT', 'CCONJ', 'SCONJ'].includes(pos) || lexicon.words.referenceBoundary.has(norm);
  const end = tokens.findIndex(
    (token, index) => nounIndex >= 0 && index > nounIndex && isBoundary(token),
  );
  const isBound = (token, index) => isBoundary(token) && tokens.slice(0, index).some(isNoun);
  return tokens.some(
    (token, index) =>
      (end < 0 || index < end) && isReference(tokens, index, lexicon) && !isBound(token, index),
  );
}

/** Whether `tokens` need the sentence before them: "It is loose", "Which is why", "We will not". */
export function isDependent(tokens, lexicon) {
  return (
    lexicon.words.dependentOpener.has(tokens[0].norm) ||
    hasMatch(tokens, lexicon.patterns.ellipsis) ||
    hasDanglingPronoun(tokens, lexicon)
  );
}

/** Counts the finite verbs that follow a subject or an adverbial. */
export function countFiniteVerbs(tokens) {
  const words = tokens.filter(isWord);
  const isFinite = (token) => isVerb(token) && !['gerund', 'participle'].includes(token.form);
  const canPrecedeVerb = ({ pos, isParticiple }) =>
    isParticiple || !['CCONJ', 'PART', 'AUX', 'VERB'].includes(pos);
  return words.filter(
    (token, index) => index > 0 && isFinite(token) && canPrecedeVerb(words[index - 1]),
  ).length;
}

export const isClause = (tokens) => countFiniteVerbs(tokens) > 0;

/** Whether there is no verb, or only a participle at the end: "No accidents", "Gates locked". */
export const isNote = (tokens) =>
  !isClause(tokens.at(-1).form === 'past' ? tokens.slice(0, -1) : tokens);

/** Whether minutes could only quote `tokens`: a figure of speech, "you", or "he" with no name. */
export function isColloquial(tokens, lexicon) {
  const isUnknownPerson = (token, index) =>
    isListenerPronoun(token, lexicon) ||
    (lexicon.words.personPronoun.has(token.norm) && !tokens.slice(0, index).some(namesPerson));
  return tokens.some(isUnknownPerson) || hasMatch(tokens, lexicon.patterns.informal);
}
