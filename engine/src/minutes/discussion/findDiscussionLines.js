import { isConfident, toConfidence } from '../lines/confidence.js';
import { getCoverage } from '../text/terms.js';
import { listDecisionCandidates } from './listDecisionCandidates.js';
import { listTaskCandidates } from './listTaskCandidates.js';
import { describeDiscussion } from './scoreSentences.js';

const addConfidences = (lines, weights) =>
  lines.map((line) => ({ ...line, confidence: toConfidence(line.features, weights) }));

/** Whether a later decision in the draft has all of the line's `keyTerms`. */
function hasLaterDecision(line, decisions) {
  return (
    line.keyTerms.length > 0 &&
    decisions.some(
      (later) =>
        later.statement.index > line.statement.index &&
        isConfident(later) &&
        line.keyTerms.every((term) => later.keyTerms.includes(term)),
    )
  );
}

/** Whether a likelier task gives the same work to the same owner, as a recap does. */
function isRepeated(line, tasks) {
  return tasks.some(
    (other) =>
      other.confidence > line.confidence &&
      (!line.owner || line.owner.name === other.owner?.name) &&
      getCoverage(line.terms, other.terms) === 1,
  );
}

// In discussion, "today" and "the first" are seldom deadlines.
const WEAK_DATE_RULES = ['today', 'bareOrdinal', 'nextMeeting'];

/** A spoken command or a deadline makes a task in any kind of meeting. */
const isFirmTask = ({ isCommand, dueDate }) =>
  isCommand || (dueDate?.date && !WEAK_DATE_RULES.includes(dueDate.rule));

/** Lists the `tasks` and `decisions` to be scored. */
export function listCandidates({ tasks, usedSentences }, discussion, context) {
  const excluded = new Set([
    ...usedSentences,
    ...tasks.filter(isFirmTask).flatMap(({ sentences }) => sentences),
  ]);
  return {
    tasks: listTaskCandidates(excluded, discussion, context),
    decisions: listDecisionCandidates(usedSentences, discussion, context),
  };
}

/**
 * Finds the tasks and decisions of an open discussion, in which most of what sounds like one is an
 * idea and "yeah" only means "go on". Its models are trained on real meetings, not on the corpus.
 */
export function findDiscussionLines(threadTasks, usedSentences, context) {
  const { weights } = context;
  const candidates = listCandidates(
    { tasks: threadTasks, usedSentences },
    describeDiscussion(context),
    context,
  );
  const decisions = addConfidences(candidates.decisions, weights.discussionDecisions);
  const firmTasks = threadTasks.filter(isFirmTask);
  const tasks = [...firmTasks, ...addConfidences(candidates.tasks, weights.discussionTasks)];
  return {
    tasks: tasks.filter((line) => firmTasks.includes(line) || !isRepeated(line, tasks)),
    decisions: decisions.filter((line) => !hasLaterDecision(line, decisions)),
  };
}
