import { findBest } from '../text/collections.js';
import { getNounTerms } from '../text/terms.js';
import { isWord } from '../text/tokens.js';

/** How well an action would read as a line of its own. */
export function scoreAction(action, { words }) {
  const nounCount = getNounTerms(action.complement).length;
  return (
    Math.min(nounCount, 1) * 1.5 +
    Math.min(nounCount, 4) * 0.25 +
    (words.lightVerb.has(action.verb) ? 0 : 1.6) -
    (action.isImplied ? 0.3 : 0)
  );
}

function isRuledOut(action, { tokens, cues }, { words }) {
  const clause = tokens.filter(
    (token) => token.clauseIndex === action.clauseIndex && isWord(token),
  );
  const isNegated = cues.some(
    ({ name, start }) =>
      name === 'negation' &&
      clause.includes(tokens[start]) &&
      !action.complement.includes(tokens[start]),
  );
  return isNegated || words.nonTaskVerb.has(action.verb);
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
    listActions(sentence).filter((action) => !isRuledOut(action, sentence, lexicon)),
    (action, index) =>
      scoreAction(action, lexicon) +
      (action.isLed ? 1.5 : 0) -
      (isDependent(action) ? 3 : 0) -
      index * 0.2,
  );
}
