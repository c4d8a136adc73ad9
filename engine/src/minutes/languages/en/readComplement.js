import { isPersonalPronoun, isPersonalTiming } from '../../compose/cleanTokens.js';
import { findMatches, removeMatches } from '../../text/patterns.js';
import { isVerb, isWord, splitClauses } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { patterns, words } = lexicon;

/** Whether a later clause still describes the task: a condition, a further step or a detail. */
function continuesTask(clause) {
  const clauseWords = clause.filter((token) => isWord(token) && !token.isDiscourseMarker);
  const [first] = clauseWords;
  if (words.conditionWord.has(first?.norm)) return !isPersonalTiming(clauseWords, lexicon);
  if (first?.form === 'base') return words.taskVerb.has(first.lemma);
  if (first?.norm === 'not') return true;
  return !clauseWords.some((token) => isVerb(token) || isPersonalPronoun(token, lexicon));
}

const hasContent = (clause) =>
  clause.some((token) => token.terms.length > 0 || ['NUM', 'DATE'].includes(token.pos));

/** The words from `start` that belong to the verb before them. */
export function readComplement(tokens, start) {
  const rest = removeMatches(
    removeMatches(tokens.slice(start), patterns.padding),
    patterns.taskPadding,
  );
  const end = findMatches(rest, patterns.complementEnd)[0]?.start;
  const complement = [];
  for (const clause of splitClauses(rest.slice(0, end))) {
    const isVerbClause = clause[0].clauseIndex === tokens[start - 1].clauseIndex;
    if (!isVerbClause && !continuesTask(clause)) break;
    if (isVerbClause || hasContent(clause)) complement.push(...clause);
  }
  return complement;
}
