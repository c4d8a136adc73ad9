import { isPersonalPronoun, isPersonalTiming } from '../../compose/cleanTokens.js';
import { removeMatches } from '../../text/patterns.js';
import { createToken, isDate, isVerb, trimTokens } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { patterns, words } = lexicon;

export const trimClause = (clause) =>
  trimTokens(
    clause,
    (token) => token.isDiscourseMarker,
    () => false,
  );

/** A dependent clause, or a detail without a verb. */
function continuesTask(tokens) {
  if (tokens.length < 2) return false;
  if (words.conditionWord.has(tokens[0].norm))
    return tokens.some(({ terms }) => terms.length > 0) && !isPersonalTiming(tokens, lexicon);
  const isAside = (token) =>
    isVerb(token) || isDate(token) || token.party || isPersonalPronoun(token, lexicon);
  const isDetail = ({ isSubjectNoun, norm }) => isSubjectNoun || words.restrictingWord.has(norm);
  return (
    tokens.some(isDetail) && tokens.some(({ terms }) => terms.length > 0) && !tokens.some(isAside)
  );
}

/** Adds the clauses after an action that belong to it. A first "mit Datum" moves before the verb. */
export function addContinuation(action, laterClauses) {
  const clauses = laterClauses
    .map((clause) => trimClause(removeMatches(clause, patterns.padding)))
    .map((clause) => (clause.some(isVerb) ? clause : removeMatches(clause, patterns.taskPadding)))
    .filter((clause) => clause.some(isVerb) || continuesTask(clause));
  const end = clauses.findIndex((clause) => !continuesTask(clause));
  const kept = clauses.slice(0, end < 0 ? undefined : end);
  const detail = kept[0]?.[0].pos === 'ADP' ? kept.shift() : [];
  const dependentClause = kept.flatMap((clause) => [createToken(','), ...clause]).slice(1);
  return {
    ...action,
    complement: [...action.complement, ...detail],
    dependentClause: kept.length > 0 ? dependentClause : undefined,
  };
}
