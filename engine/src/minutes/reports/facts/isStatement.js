import { getProbability } from '../../classifier/labels.js';
import { SPONTANEITY_THRESHOLD } from '../../describeMeeting.js';
import { findMatches, hasCue } from '../../text/patterns.js';
import { isClause } from '../wording/contextDependence.js';

const STATEMENT_LABELS = ['report', 'done', 'moved', 'object', 'reject', 'decide', 'topic'];
// In open discussion the ideas are what there is to report.
const DISCUSSION_LABELS = [...STATEMENT_LABELS, 'propose', 'hypothetical'];
const MIN_STATEMENT_PROBABILITY = 0.15;
const MIN_PROPOSAL_PROBABILITY = 0.4;

/** What describes a proposal is not yet so: "We could use a coating. The primer takes two days." */
function elaboratesProposal({ index, turnIndex, isPast }, { sentences }) {
  const previous = sentences[index - 1];
  return (
    previous?.turnIndex === turnIndex &&
    getProbability(previous, 'propose') > MIN_PROPOSAL_PROBABILITY &&
    !isPast
  );
}

/** Whether a run-on may have been split after words that govern the rest: "There's no reason | we…". */
function mayBeGoverned({ index, turnIndex }, { sentences, language }) {
  const previous = sentences[index - 1];
  return (
    previous?.turnIndex === turnIndex &&
    findMatches(previous.tokens, language.lexicon.patterns.reporting).some(
      ({ end }) => end === previous.tokens.length,
    )
  );
}

/** Whether a sentence can state a fact, as opposed to asking, proposing or agreeing on a date. */
export function isStatement(sentence, context) {
  const { isQuestion, dueDate, tokens } = sentence;
  const labels = context.spontaneity > SPONTANEITY_THRESHOLD ? DISCUSSION_LABELS : STATEMENT_LABELS;
  const setsDueDate =
    Boolean(dueDate) && (hasCue(sentence, 'correction', 'recap') || !isClause(tokens));
  return (
    getProbability(sentence, ...labels) > MIN_STATEMENT_PROBABILITY &&
    !(isQuestion || setsDueDate || elaboratesProposal(sentence, context)) &&
    !mayBeGoverned(sentence, context) &&
    !hasCue(sentence, 'topicCommand')
  );
}
