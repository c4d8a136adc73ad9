import { findMatches, isClauseStart } from '../../text/patterns.js';
import { isNoun, isVerb } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { isParticiple, readCausative } from './readCausative.js';
import { readComplement } from './readComplement.js';
import { isAgent, readVerbPhrase, skipAdverbs } from './readVerbPhrase.js';
import { analyzeTaskVerb } from './verbForms.js';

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

/** A verb that only a line's ranker may choose: a later step, or one after an unknown name. */
function isSecondaryVerb(tokens, index) {
  const [previous, token, next] = [-1, 0, 1].map((offset) => tokens[index + offset]);
  if (analyzeTaskVerb(token.norm)?.form !== 'base' || ['DET', 'ADJ'].includes(previous?.pos))
    return false;
  const isLed = lexicon.words.secondaryLead.has(previous?.norm);
  const hasObject = ['DET', 'PRON'].includes(next?.pos) || next?.norm === 'that';
  return isLed
    ? isVerb(token) || hasObject
    : isVerb(token) && hasObject && (isNoun(previous) || Boolean(previous?.party));
}

/** Lists what a sentence says is to be done, each as `{ agent, verb, complement, isLed, isSecondary }`. */
export function listActions({ tokens, cues }) {
  const chains = findMatches(tokens, lexicon.patterns.auxiliaryChain);
  const ledStarts = cues.filter(({ name }) => name === 'taskLead').map(({ end }) => end);
  const verbActions = tokens.flatMap((token, index) => {
    const isLed = ledStarts.includes(index);
    const isSecondary = !isLed && !isUnledVerb(tokens, index);
    const action =
      (!isSecondary || isSecondaryVerb(tokens, index)) && readVerbPhrase(tokens, index, chains);
    return action ? { ...action, isLed, isSecondary, clauseIndex: token.clauseIndex } : [];
  });
  const needLeads = cues.filter(({ name }) => name === 'needLead');
  const neededObjects = [...needLeads, ...findMatches(tokens, lexicon.patterns.wishToSee)]
    .filter(({ end }) => !['to', 'you'].includes(tokens[end]?.norm))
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
