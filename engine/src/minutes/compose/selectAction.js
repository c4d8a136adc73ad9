import { findBest, sumBy, weighFeatures } from '../text/collections.js';
import { isWord } from '../text/tokens.js';
import { isExcludedAction } from './isExcludedAction.js';

const GENERIC_NOUN_WEIGHT = 0.6;
const MAX_NOUN_COUNT = 4;
const LED_ACTION_BONUS = 2.2;
const DEPENDENT_CLAUSE_PENALTY = 3;
const POSITION_PENALTY = 0.2;

const ACTION_WEIGHTS = {
  firstNoun: 1.5,
  nounCount: 0.25,
  hasFullVerb: 0.6,
  hasTaskVerb: 1,
  isImplied: -0.3,
};

/** Whether a verb, with or without a prefix, is one of building or office work. */
export function isTaskVerb(verb, { words }) {
  const [mainVerb] = verb.split(' ');
  return [...mainVerb].some((_, start) => start !== 1 && words.taskVerb.has(mainVerb.slice(start)));
}

function getNounWeight({ isGenericNoun, isSubjectNoun }) {
  if (isGenericNoun) return GENERIC_NOUN_WEIGHT;
  return isSubjectNoun ? 1 : 0;
}

/** How well an action would read as a line of its own. */
function scoreAction(action, { words }) {
  const nounCount = sumBy(action.complement, getNounWeight);
  const hasFullVerb = !words.lightVerb.has(action.verb);
  const features = {
    firstNoun: Math.min(nounCount, 1),
    nounCount: Math.min(nounCount, MAX_NOUN_COUNT),
    hasFullVerb,
    hasTaskVerb: hasFullVerb && isTaskVerb(action.verb, { words }),
    isImplied: Boolean(action.isImplied),
  };
  return weighFeatures(features, ACTION_WEIGHTS);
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
    listActions(sentence).filter(
      (action) => !action.isSecondary && !isExcludedAction(action, sentence, lexicon),
    ),
    (action, index) =>
      scoreAction(action, lexicon) +
      (action.isLed ? LED_ACTION_BONUS : 0) -
      (isDependent(action) ? DEPENDENT_CLAUSE_PENALTY : 0) -
      index * POSITION_PENALTY,
  );
}
