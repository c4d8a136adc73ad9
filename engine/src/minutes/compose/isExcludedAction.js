import { findMatches } from '../text/patterns.js';
import { isListenerPronoun } from './cleanTokens.js';
import { listNegations } from './negations.js';

const FORMULA_CUES = ['correction', 'interruption', 'minuting', 'selfAssignment'];
// The cue of an unassigned task may follow a particle: "find out whose it is".
const OBJECT_START_LENGTH = 2;

/** Whether a negation stands outside the action's words ("I won't fix it"), or is all that they say. */
function isNegated({ complement, dependentClause = [], clauseIndex }, sentence, lexicon) {
  const hasContent = complement.some(({ terms, pos }) => terms?.length > 0 || pos === 'NUM');
  return listNegations(sentence, lexicon).some((token) => {
    if (complement.includes(token)) return !hasContent;
    return token.clauseIndex === clauseIndex && !dependentClause.includes(token);
  });
}

/** "Make that Friday" and "hang on" steer the meeting. */
function isFormula({ verb, clauseIndex }, { tokens, cues }) {
  return cues
    .filter(({ name }) => FORMULA_CUES.includes(name))
    .some(({ start }) => tokens[start].clauseIndex === clauseIndex && tokens[start].lemma === verb);
}

function isAboutOwnership({ complement }, { tokens, cues }) {
  const objectStart = complement.slice(0, OBJECT_START_LENGTH);
  return cues.some(
    ({ name, start }) => name === 'unassigned' && objectStart.includes(tokens[start]),
  );
}

/** The "fell it" of "I'll ask whether we can fell it". With "you", such a question is a request. */
function isInEmbeddedQuestion({ agent, complement, clauseIndex }, { tokens }, lexicon) {
  if (agent && isListenerPronoun(agent, lexicon)) return false;
  return findMatches(tokens, lexicon.patterns.embeddedQuestion).some(
    ({ end }) =>
      tokens[end - 1].clauseIndex === clauseIndex && !complement.includes(tokens[end - 1]),
  );
}

/** Whether an action of `sentence` is no task, though it has the form of one. */
export function isExcludedAction(action, sentence, lexicon) {
  return (
    lexicon.words.nonTaskVerb.has(action.verb) ||
    isNegated(action, sentence, lexicon) ||
    isFormula(action, sentence) ||
    isAboutOwnership(action, sentence) ||
    isInEmbeddedQuestion(action, sentence, lexicon)
  );
}
