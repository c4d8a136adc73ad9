import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { resolveAction } from '../compose/resolveAction.js';
import { isDate, isVerb } from '../text/tokens.js';

/** A deadline has its own field. Any other date ("the test on Friday") stays in the line. */
function removeDueDate(action, { dueDate }) {
  const isDeadline = (token) =>
    isDate(token) &&
    (token === dueDate || token.kind === 'deadline' || token.date === dueDate?.date);
  return { ...action, complement: action.complement.filter((token) => !isDeadline(token)) };
}

/** Reads what one sentence says about a task: its action as spoken, and with the object filled in. */
export function readStatement(sentence, context) {
  const { language } = context;
  const probability = getProbability(sentence, ...TASK_LABELS);
  const selected = sentence.action;
  const isFragment =
    sentence.nounTerms.length > 0 &&
    (probability > 0.5 || !sentence.tokens.some(isVerb)) &&
    probability > getProbability(sentence, 'accept');
  if (!selected && isFragment) return { sentence, probability };
  const impliedAction = {
    verb: language.lexicon.maps.wording.get('resolve'),
    complement: [],
    isImplied: true,
    isMissing: true,
  };
  const spokenAction = removeDueDate(selected ?? impliedAction, sentence);
  return {
    sentence,
    probability,
    spokenAction,
    action: resolveAction(spokenAction, sentence, context),
  };
}
