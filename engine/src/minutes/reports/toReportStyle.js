import { isListenerPronoun, isPersonalPronoun } from '../compose/cleanTokens.js';
import { hasCue, hasMatch, removeMatches } from '../text/patterns.js';
import { countWords, isVerb, isWord, splitClauses, trimTokens } from '../text/tokens.js';
import { readFactTokens } from './readFactTokens.js';
import { hasDanglingPronoun, isClause } from './contextDependence.js';

const MIN_REMAINDER_WORD_COUNT = 4;

/** Whether a part of a sentence restricts the rest, which is then untrue without it. */
function isRestrictive(tokens, context) {
  return (
    tokens.some(({ norm }) => context.language.lexicon.words.conditionWord.has(norm)) ||
    hasMatch(tokens, context.language.lexicon.patterns.restriction)
  );
}

/** Whether a pronoun means someone whom the sentence does not name: "you", or "he" on its own. */
function isUnknownPerson(token, tokens, context) {
  if (isListenerPronoun(token, context.language.lexicon)) return true;
  return (
    context.language.lexicon.words.personPronoun.has(token.norm) &&
    !tokens.slice(0, tokens.indexOf(token)).some(({ party, kind }) => party || kind === 'trade')
  );
}

/** Ends a sentence before a figure of speech or an unknown person, or drops it if its sense is lost. */
function removeInformalEnd(tokens, context) {
  const clauses = splitClauses(tokens);
  const end = clauses.findIndex(
    (clause) =>
      hasMatch(clause, context.language.lexicon.patterns.informal) ||
      clause.some((token) => isUnknownPerson(token, tokens, context)),
  );
  if (end < 0) return tokens;
  const kept = clauses.slice(0, end).flat();
  const isIncomplete = hasMatch(kept, context.language.lexicon.patterns.reporting);
  return isIncomplete || isRestrictive(clauses.slice(end).flat(), context) ? [] : kept;
}

/** Drops a first clause such as "It's no good," if a whole statement follows it. */
function removeDanglingStart(tokens, sentence, context) {
  const [first = [], ...others] = splitClauses(tokens);
  const [separator, ...remainder] = others.flat();
  const isRemovable =
    separator?.text === ',' &&
    remainder[0]?.pos === 'DET' &&
    countWords(remainder) >= MIN_REMAINDER_WORD_COUNT &&
    !hasCue(sentence, 'condition') &&
    hasDanglingPronoun(first, context) &&
    !hasDanglingPronoun(remainder, context) &&
    isClause(remainder, context);
  return isRemovable ? remainder : tokens;
}

/** "The gate, it sticks" is "The gate sticks", and "Die Tür, die klemmt" is "Die Tür klemmt". */
function removeResumptivePronoun(tokens, context) {
  const verbIndex = tokens.findIndex(isVerb);
  const isResumptive =
    verbIndex > 2 &&
    tokens[0].pos === 'DET' &&
    tokens.findIndex((token) => !isWord(token)) === verbIndex - 2 &&
    context.language.lexicon.words.resumptivePronoun.has(tokens[verbIndex - 1].norm);
  return isResumptive ? tokens.toSpliced(verbIndex - 2, 2) : tokens;
}

/** "I rang and I wrote" is "I rang and wrote", so that the report names its speaker once. */
function removeRepeatedSubject(tokens, { language }) {
  const index = tokens.findIndex(({ norm }, position) => position > 0 && norm === tokens[0].norm);
  const isRepeated =
    index > 0 &&
    isPersonalPronoun(tokens[0], language.lexicon) &&
    tokens[index - 1].pos === 'CCONJ' &&
    isVerb(tokens[index + 1]) &&
    tokens.slice(0, index - 2).every(({ opensClause }, position) => position === 0 || !opensClause);
  if (!isRepeated) return tokens;
  const verb = language.toThirdPerson(tokens.slice(index, index + 2), () => '').at(-1);
  return tokens.toSpliced(index, 2, verb);
}

export function replaceSpokenWords(tokens, context) {
  const { maps } = context.language.lexicon;
  return tokens.map((token, index) => {
    const isDeterminer = token.pos === 'DET' && tokens[index + 1]?.isSiteNoun;
    const replacement = (isDeterminer ? maps.formalDeterminer : maps.formalWord).get(token.norm);
    return replacement && !token.party && token.pos !== 'PROPN'
      ? { ...token, text: replacement }
      : token;
  });
}

/** The tokens of a spoken sentence as minutes would write it, or none if it cannot be so written. */
export function toReportStyle(sentence, context) {
  const unpadded = removeMatches(
    readFactTokens(sentence, context.language.lexicon),
    context.language.lexicon.patterns.reportPadding,
  );
  const trimmed = trimTokens(unpadded, () => false).filter(
    (token, index, tokens) => isWord(token) || tokens[index - 1].pos !== 'CCONJ',
  );
  const statement = removeDanglingStart(removeInformalEnd(trimmed, context), sentence, context);
  return replaceSpokenWords(
    removeRepeatedSubject(removeResumptivePronoun(statement, context), context),
    context,
  );
}
