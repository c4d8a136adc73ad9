import { isNounPhrase } from '../../compose/actionParts.js';
import { isAnaphor, isPersonalPronoun, isPersonalTiming } from '../../compose/cleanTokens.js';
import { findMatches, isCoveredBy, removeMatches } from '../../text/patterns.js';
import { isNoun, isVerb, isWord, splitClauses } from '../../text/tokens.js';
import { applyFigureCorrection } from '../applyFigureCorrection.js';
import { measureLead } from '../splitConjuncts.js';
import { lexicon } from './lexicon.js';

const { patterns, words } = lexicon;

/** Whether a later clause still describes the task: a condition, a further step or a detail. */
function continuesTask(clause) {
  const clauseWords = clause.filter((token) => isWord(token) && !token.isDiscourseMarker);
  const [first] = clauseWords;
  if (words.conditionWord.has(first?.norm)) return !isPersonalTiming(clauseWords, lexicon);
  if (measureLead(clause.filter(isWord), patterns.restrictionLead) > 0) return true;
  if (first?.form === 'base') return words.taskVerb.has(first.lemma);
  if (first?.norm === 'not') return true;
  return !clauseWords.some((token) => isVerb(token) || isPersonalPronoun(token, lexicon));
}

const hasContent = (clause) =>
  clause.some((token) => token.terms.length > 0 || ['NUM', 'DATE'].includes(token.pos));

/** Where a reason or a new statement starts. The "but" of "but not the props" starts neither. */
function findComplementEnd(tokens) {
  const startsRestriction = (token) =>
    [patterns.restrictionLead, patterns.exception, patterns.approximation].some((list) =>
      isCoveredBy(token, tokens, list),
    );
  return findMatches(tokens, patterns.complementEnd).find(
    ({ start }) => !startsRestriction(tokens.slice(start).find(isWord)),
  )?.start;
}

/** Rewrites "it on Friday, the drawing" as "the drawing on Friday". */
function replaceDislocatedPronoun(complement) {
  const commaIndex = complement.findIndex((token) => !isWord(token));
  const object = complement.slice(commaIndex + 1);
  const isDislocated =
    commaIndex > 0 &&
    isAnaphor(complement, 0, lexicon) &&
    !complement.slice(0, commaIndex).some((token) => isNoun(token) || token.party) &&
    isNounPhrase(object, lexicon);
  return isDislocated ? [...object, ...complement.slice(1, commaIndex)] : complement;
}

/** The words from `start` that belong to the verb before them. */
export function readComplement(tokens, start) {
  const rest = removeMatches(
    removeMatches(applyFigureCorrection(tokens.slice(start), lexicon), patterns.padding),
    patterns.taskPadding,
  );
  const complement = [];
  for (const clause of splitClauses(rest.slice(0, findComplementEnd(rest)))) {
    const isVerbClause = clause[0].clauseIndex === tokens[start - 1].clauseIndex;
    if (!isVerbClause && !continuesTask(clause)) break;
    if (isVerbClause || hasContent(clause)) complement.push(...clause);
  }
  return replaceDislocatedPronoun(complement);
}
