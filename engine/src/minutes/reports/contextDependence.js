import { isAnaphor, isPersonalPronoun } from '../compose/cleanTokens.js';
import { isNoun, isVerb, isWord } from '../text/tokens.js';

const namesReferent = (token) =>
  token.isSubjectNoun || token.kind === 'trade' || Boolean(token.party);

function isReference(tokens, index, context) {
  const { lexicon } = context.language;
  const token = tokens[index];
  if (token.pos === 'SCONJ' || token.pos === 'NUM') return false;
  const next = tokens[index + 1];
  const isArticle =
    lexicon.words.article.has(token.norm) &&
    next &&
    isWord(next) &&
    (isNoun(next) || ['ADJ', 'NUM', 'DATE'].includes(next.pos));
  if (isArticle) return false;
  return (
    isAnaphor(tokens, index, lexicon) ||
    context.language.lexicon.words.referringPronoun.has(token.norm)
  );
}

/** Whether a pronoun comes before any noun that it could stand for. */
export function hasDanglingPronoun(tokens, context) {
  const nounIndex = tokens.findIndex(namesReferent);
  return tokens.some(
    (_, index) => (nounIndex < 0 || index < nounIndex) && isReference(tokens, index, context),
  );
}

/** Whether there is a verb, and a subject for it. */
export function isClause(tokens, context) {
  const { lexicon } = context.language;
  const verbIndex = tokens.findIndex(isVerb);
  if (verbIndex < 1 || !tokens.slice(0, verbIndex).some(isWord)) return false;
  const isSubject = (token) =>
    isNoun(token) || token.pos === 'PRON' || isPersonalPronoun(token, lexicon);
  // A German subject may follow its verb.
  const hasInversion = context.meeting.language === 'de';
  return (hasInversion ? tokens : tokens.slice(0, verbIndex)).some(isSubject);
}

/** Whether the first word ties a sentence to the one before: "Which is why", "Otherwise". */
export function hasDependentOpener([first], context) {
  return context.language.lexicon.words.dependentOpener.has(first.norm);
}
