import { getProbability, LIKELY_PROBABILITY, TASK_LABELS } from '../classifier/labels.js';
import { cleanTokens } from '../compose/cleanTokens.js';
import { resolveAction } from '../compose/resolveAction.js';
import { getTerms } from '../text/terms.js';
import { createToken, isDate, isVerb, splitClauses } from '../text/tokens.js';

/** A deadline has its own field. Any other date ("the test on Friday") stays in the line. */
function removeDueDate(action, { dueDate }) {
  const isDeadline = (token) =>
    isDate(token) &&
    (token === dueDate ||
      token.kind === 'deadline' ||
      (token.rule === 'vague' && !token.weekday) ||
      token.date === dueDate?.date);
  return { ...action, complement: action.complement.filter((token) => !isDeadline(token)) };
}

/** "If the cubes pass, I'll strike it" keeps its condition, wherever in the sentence that stands. */
function addCondition(action, { tokens }, lexicon) {
  const { complement, dependentClause = [] } = action;
  const condition = splitClauses(tokens)
    .map((clause) => cleanTokens(clause, lexicon))
    .find(
      (clause) =>
        lexicon.words.provisoWord.has(clause[0]?.norm) &&
        clause[0].clauseIndex !== action.clauseIndex &&
        getTerms(clause).length > 0 &&
        ![...complement, ...dependentClause].includes(clause[0]),
    );
  if (!condition) return action;
  const separator = dependentClause.length > 0 ? [createToken(',')] : [];
  return { ...action, dependentClause: [...dependentClause, ...separator, ...condition] };
}

/** Reads what one sentence says about a task: its action as spoken, and with the object filled in. */
export function readStatement(sentence, context, selected = sentence.action) {
  const { language } = context;
  const probability = getProbability(sentence, ...TASK_LABELS);
  const isFragment =
    sentence.nounTerms.length > 0 &&
    (probability > LIKELY_PROBABILITY || !sentence.tokens.some(isVerb)) &&
    probability > getProbability(sentence, 'accept');
  if (!selected && isFragment) return { sentence, probability };
  const impliedAction = {
    verb: language.lexicon.maps.wording.get('resolve'),
    complement: [],
    isImplied: true,
    isMissing: true,
  };
  const spokenAction = addCondition(
    removeDueDate(selected ?? impliedAction, sentence),
    sentence,
    language.lexicon,
  );
  return {
    sentence,
    probability,
    spokenAction,
    action: resolveAction(spokenAction, sentence, context),
  };
}
