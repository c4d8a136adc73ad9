import { findMatches, isClauseStart, isCoveredBy } from '../../text/patterns.js';
import { isNoun, isVerb } from '../../text/tokens.js';
import { addLeadingCondition } from './addLeadingCondition.js';
import { isAgent } from './findAgent.js';
import { lexicon } from './lexicon.js';
import { isParticiple, readCausative } from './readCausative.js';
import { readComplement } from './readComplement.js';
import { readVerbPhrase, skipAdverbs } from './readVerbPhrase.js';
import { analyzeTaskVerb } from './verbForms.js';

/** Whether a task's verb can stand here with no lead such as "will" before it. */
function isUnledVerb(tokens, index) {
  const token = tokens[index];
  const previous = tokens.slice(0, index).findLast(({ pos }) => pos !== 'ADV');
  if (!isVerb(token) || token.form === 'past' || previous?.norm === 'not') return false;
  if (token.isDiscourseMarker && tokens[index + 1]?.pos !== 'ADP') return false;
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

function listVerbActions({ tokens, cues }) {
  const chains = findMatches(tokens, lexicon.patterns.auxiliaryChain);
  const ledStarts = cues.filter(({ name }) => name === 'taskLead').map(({ end }) => end);
  return tokens.flatMap(({ clauseIndex }, index) => {
    const isLed = ledStarts.includes(index);
    const isSecondary = !isLed && !isUnledVerb(tokens, index);
    if (isSecondary && !isSecondaryVerb(tokens, index)) return [];
    const action = readVerbPhrase(tokens, index, chains);
    if (!action) return [];
    return addLeadingCondition({ ...action, isLed, isSecondary, clauseIndex }, tokens);
  });
}

/** The action that "I need the plan" or "I'm waiting on the lab" implies. Its object is at `start`. */
function readNeed(tokens, start) {
  // "What I need is a map" has its object after the "is".
  const complement = readComplement(tokens, start + Number(tokens[start]?.norm === 'is'));
  const awaitsPerson =
    tokens[start - 2]?.norm === 'waiting' &&
    complement.some(isAgent) &&
    !complement.some((token) => token.isSubjectNoun || isVerb(token));
  return {
    ...(awaitsPerson ? { verb: 'chase', complement } : readCausative('have', complement)),
    isImplied: true,
    isLed: true,
    clauseIndex: tokens[start - 1].clauseIndex,
  };
}

function listNeeds({ tokens, cues }) {
  const { delayRequest, wishToKnow, wishToSee } = lexicon.patterns;
  const hasObject = ({ start, end }) =>
    !['to', 'you'].includes(tokens[end]?.norm) && !isCoveredBy(tokens[start], tokens, delayRequest);
  const needs = [
    ...cues.filter(({ name }) => name === 'needLead'),
    ...findMatches(tokens, wishToSee),
  ]
    .filter(hasObject)
    .map(({ end }) => readNeed(tokens, end));
  const questions = findMatches(tokens, wishToKnow).map(({ end }) => ({
    ...readNeed(tokens, end),
    verb: 'confirm',
    complement: readComplement(tokens, end),
  }));
  return [...needs, ...questions];
}

/** Lists what a sentence says is to be done, each as `{ agent, verb, complement, isLed, isSecondary }`. */
export function listActions(sentence) {
  const needs = listNeeds(sentence);
  const repeatsNeed = (action) =>
    ['have', 'get'].includes(action.verb) &&
    needs.some(({ clauseIndex }) => clauseIndex === action.clauseIndex);
  return [...needs, ...listVerbActions(sentence).filter((action) => !repeatsNeed(action))];
}
