import { findMatches, isClauseStart } from '../../text/patterns.js';
import { isVerb } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { readComplement } from './readComplement.js';
import {
  isAgent,
  isParticiple,
  readCausative,
  readVerbPhrase,
  skipAdverbs,
} from './readVerbPhrase.js';

/** Whether a task's verb can stand here with no lead such as "will" before it. */
function isUnledVerb(tokens, index) {
  const token = tokens[index];
  const previous = tokens.slice(0, index).findLast(({ pos }) => pos !== 'ADV');
  if (!isVerb(token) || token.form === 'past' || previous?.norm === 'not') return false;
  if (token.norm === 'be' && previous?.norm === 'to') return isParticiple(tokens[index + 1]);
  if (token.lemma === 'be')
    return (
      ['is', 'are', 'am'].includes(token.norm) &&
      tokens[skipAdverbs(tokens, index + 1)]?.form === 'gerund'
    );
  if (['need', 'want', 'go', 'come'].includes(token.lemma)) return true;
  if (token.pos === 'AUX' || token.form === 'gerund') return false;
  return (
    (token.form === 'base' && isClauseStart(tokens, index)) ||
    Boolean(previous && isAgent(previous))
  );
}

/** Lists what a sentence says is to be done, each as `{ agent, verb, complement, isLed }`. */
export function listActions({ tokens, cues }) {
  const chains = findMatches(tokens, lexicon.patterns.auxiliaryChain);
  const ledStarts = cues.filter(({ name }) => name === 'taskLead').map(({ end }) => end);
  const verbActions = tokens.flatMap((token, index) => {
    const isLed = ledStarts.includes(index);
    const action = (isLed || isUnledVerb(tokens, index)) && readVerbPhrase(tokens, index, chains);
    return action ? { ...action, isLed, clauseIndex: token.clauseIndex } : [];
  });
  const neededObjects = cues
    .filter(({ name, end }) => name === 'needLead' && !['to', 'you'].includes(tokens[end]?.norm))
    .map(({ end }) => ({
      ...readCausative('have', readComplement(tokens, end)),
      isImplied: true,
      isLed: true,
      clauseIndex: tokens[end - 1].clauseIndex,
    }));
  const isNeed = (action) =>
    ['have', 'get'].includes(action.verb) &&
    neededObjects.some(({ clauseIndex }) => clauseIndex === action.clauseIndex);
  return [...neededObjects, ...verbActions.filter((action) => !isNeed(action))];
}
