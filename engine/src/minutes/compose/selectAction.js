import { findBest, sumBy } from '../text/collections.js';
import { isWord } from '../text/tokens.js';

const GENERIC_NOUN_WEIGHT = 0.6;

/** Whether a verb, with or without a prefix, is one of building or office work. */
export function isTaskVerb(verb, { words }) {
  const [mainVerb] = verb.split(' ');
  return [...mainVerb].some((_, start) => start !== 1 && words.taskVerb.has(mainVerb.slice(start)));
}

/** How well an action would read as a line of its own. */
export function scoreAction(action, { words }) {
  const nounCount = sumBy(action.complement, (token) =>
    token.isGenericNoun ? GENERIC_NOUN_WEIGHT : Number(Boolean(token.isSubjectNoun)),
  );
  return (
    Math.min(nounCount, 1) * 1.5 +
    Math.min(nounCount, 4) * 0.25 +
    (words.lightVerb.has(action.verb) ? 0 : 0.6 + Number(isTaskVerb(action.verb, { words }))) -
    (action.isImplied ? 0.3 : 0)
  );
}

function isExcludedAction(action, { tokens, cues }, { words }) {
  const clause = tokens.filter(
    (token) => token.clauseIndex === action.clauseIndex && isWord(token),
  );
  const isNegated = cues.some(
    ({ name, start }) =>
      name === 'negation' &&
      clause.includes(tokens[start]) &&
      !action.complement.includes(tokens[start]),
  );
  const isDenial =
    action.complement.every(({ terms }) => !terms?.length) &&
    cues.some(
      ({ name, start }) => name === 'negation' && action.complement.includes(tokens[start]),
    );
  const isFormula = cues.some(
    ({ name, start }) =>
      ['correction', 'interruption', 'minuting'].includes(name) &&
      tokens[start].clauseIndex === action.clauseIndex &&
      tokens[start].lemma === action.verb,
  );
  const isAboutOwnership = cues.some(
    ({ name, start }) =>
      name === 'unassigned' && action.complement.slice(0, 2).includes(tokens[start]),
  );
  return (
    isAboutOwnership || isNegated || isDenial || isFormula || words.nonTaskVerb.has(action.verb)
  );
}

/** The action of a sentence that most likely is its task, if it has one. */
export function selectAction(sentence, { listActions, lexicon }) {
  const isDependent = ({ clauseIndex }) => {
    const first = sentence.tokens.find(
      (token) => token.clauseIndex === clauseIndex && isWord(token),
    );
    return first.pos === 'SCONJ' && lexicon.words.clauseConjunction.has(first.norm);
  };
  return findBest(
    listActions(sentence).filter((action) => !isExcludedAction(action, sentence, lexicon)),
    (action, index) =>
      scoreAction(action, lexicon) +
      (action.isLed ? 2.2 : 0) -
      (isDependent(action) ? 3 : 0) -
      index * 0.2,
  );
}
