import { isNounPhrase } from '../../compose/actionParts.js';
import { isPersonalPronoun, isPersonalTiming } from '../../compose/cleanTokens.js';
import { removeMatches } from '../../text/patterns.js';
import { createToken, isDate, isNoun, isVerb, trimTokens } from '../../text/tokens.js';
import { measureLead } from '../splitConjuncts.js';
import { lexicon } from './lexicon.js';
import { removeTaskPadding } from './removeTaskPadding.js';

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
  const isNegatedDate = words.negatingAdverb.has(tokens[0].norm) && tokens.slice(1).every(isDate);
  if (isNegatedDate || measureLead(tokens, patterns.conjunctionWithComma) > 0) return true;
  if (words.conditionWord.has(tokens[0].norm))
    return tokens.some(({ terms }) => terms.length > 0) && !isPersonalTiming(tokens, lexicon);
  const isAside = (token) =>
    isVerb(token) || isDate(token) || token.party || isPersonalPronoun(token, lexicon);
  const isDetail = ({ isSubjectNoun, norm }) => isSubjectNoun || words.restrictingWord.has(norm);
  return (
    tokens.some(isDetail) && tokens.some(({ terms }) => terms.length > 0) && !tokens.some(isAside)
  );
}

function cleanClause(spokenClause) {
  const clause = trimClause(removeMatches(spokenClause, patterns.padding));
  return clause.some(isVerb) ? clause : removeTaskPadding(clause);
}

function listContinuations(laterClauses) {
  const continuations = [];
  let followsAside = false;
  for (const clause of laterClauses.map(cleanClause)) {
    // The question of "keine Ahnung, wer das macht" belongs to the aside before it.
    if (followsAside && words.questionWord.has(clause[0]?.norm)) break;
    if (continuesTask(clause)) continuations.push(clause);
    else if (clause.some(isVerb)) break;
    else followsAside ||= clause.some(isNoun);
  }
  return continuations;
}

/** Whether `clause` is an object that was added as an afterthought: "ich zieh neu, die Werte". */
function isDislocatedObject(clause, { complement }) {
  const hasObject = complement.some((token) => isNoun(token) || token.party);
  return !hasObject && isNounPhrase(clause, lexicon);
}

/** Adds the clauses after an action that belong to it. A first "mit Datum" moves before the verb. */
export function addContinuation(action, laterClauses) {
  const clauses = listContinuations(laterClauses);
  const object = clauses[0] && isDislocatedObject(clauses[0], action) ? clauses.shift() : [];
  const isPrepositionalPhrase = clauses[0]?.[0].pos === 'ADP' && !clauses[0].some(isVerb);
  const detail = isPrepositionalPhrase ? clauses.shift() : [];
  const dependentClause = clauses.flatMap((clause) => [createToken(','), ...clause]).slice(1);
  return {
    ...action,
    complement: [...object, ...action.complement, ...detail],
    dependentClause: clauses.length > 0 ? dependentClause : undefined,
  };
}
