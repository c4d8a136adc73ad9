import { cleanTokens, isPersonalTiming } from '../../compose/cleanTokens.js';
import { isVerb, trimTokens } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { words } = lexicon;

/** Keeps a condition that no comma parts from its task: "once the scaffold is down we'll pave it". */
export function addLeadingCondition(action, tokens) {
  const { agent, clauseIndex } = action;
  if (!agent || action.isPassive) return action;
  const earlierTokens = tokens
    .slice(0, tokens.indexOf(agent))
    .filter((token) => token.clauseIndex === clauseIndex);
  // The modal of "can you" stands before the agent.
  const condition = trimTokens(
    cleanTokens(earlierTokens, lexicon),
    () => false,
    ({ norm }) => words.modal.has(norm),
  );
  const isCondition =
    words.conditionWord.has(condition[0]?.norm) &&
    condition.some(isVerb) &&
    condition.some(({ terms }) => terms.length > 0) &&
    (words.subjectPronoun.has(agent.norm) || !isVerb(condition.at(-1))) &&
    !isPersonalTiming(condition, lexicon);
  return isCondition ? { ...action, dependentClause: condition } : action;
}
