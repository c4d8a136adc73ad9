import { getProbability, LABELS, TASK_LABELS } from '../classifier/labels.js';
import { isTaskVerb } from '../compose/selectAction.js';
import { toLogOdds } from '../lines/confidence.js';
import { describeLabels, getAgentClass, getBucket } from '../lines/sentenceFeatures.js';
import { getMaximum, sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { describeSpontaneity } from '../threads/describeSpontaneity.js';

const CONTEXT_WINDOW = 3;

function describeDialogue({ sentences: exchange }, { remarks, probability }, { sentences }) {
  const [first] = exchange;
  const end = exchange.at(-1).index + 1;
  const following = sentences.slice(end, end + CONTEXT_WINDOW);
  const preceding = sentences.slice(Math.max(0, first.index - CONTEXT_WINDOW), first.index);
  const getLabelMaximum = (others, ...labels) =>
    getMaximum(others, (sentence) => getProbability(sentence, ...labels));
  const replies = exchange.filter(({ speaker }) => speaker !== first.speaker);
  return {
    threadLogOdds: toLogOdds(probability),
    openingLogOdds: toLogOdds(remarks[0].openingProbability),
    linkProbability: remarks[0].linkProbability,
    statementLogOdds: toLogOdds(getLabelMaximum(exchange, ...TASK_LABELS)),
    ...Object.fromEntries(
      LABELS.map((label) => [`any ${label}`, getLabelMaximum(exchange, label)]),
    ),
    ...describeLabels('next', following[0]),
    [`size ${getBucket(exchange.length, [1, 2, 3])}`]: true,
    acceptance: getLabelMaximum(replies, 'accept', 'commit'),
    isResumed: remarks.length > exchange.length,
    isListed: following.some((sentence) => hasCue(sentence, 'unassigned', 'minuting')),
    laterRejection: getLabelMaximum(following, 'reject'),
    laterTask: getLabelMaximum(following, ...TASK_LABELS),
    smallTalk:
      sumBy([...preceding, ...following], (sentence) => getProbability(sentence, 'chat')) /
      CONTEXT_WINDOW,
  };
}

/** The features by which the `openItems` model judges whether a thread's `task` is a real one. */
export function describeTask(task, thread, context) {
  const { statement, action, owner, dueDate } = task;
  const { lexicon } = context.language;
  const hasTaskVerb = Boolean(action) && !action.isMissing && isTaskVerb(action.verb, lexicon);
  const isSpelledOut =
    hasTaskVerb &&
    Boolean(
      statement.action?.isLed && statement.action.complement.some(({ isSiteNoun }) => isSiteNoun),
    ) &&
    !statement.isQuestion &&
    !hasCue(statement, 'hedge', 'negation');
  const cited = [...task.sentences, ...task.sources];
  return {
    bias: 1,
    ...describeDialogue(task, thread, context),
    ...describeSpontaneity(task.sentences, context),
    [`agent ${getAgentClass(statement, lexicon)}`]: true,
    [`date ${dueDate?.kind}`]: true,
    titleQuality: task.quality,
    ownerProbability: owner?.probability ?? 0,
    isDictated: context.isMonologue,
    hasLedAction: Boolean(action?.isLed),
    hasTaskVerb,
    isSpelledOut,
    isShortNote: isSpelledOut && context.isShortNote,
    hasOtherVerb: !hasTaskVerb && task.verbTerms.length > 0,
    hasNoNoun: task.terms.length + task.subjectTerms.length === 0,
    followsDefect: cited.some((sentence) => hasCue(sentence, 'defect')),
    isPast: statement.isPast,
    isOffTopic: context.isAboutSite && cited.every(({ siteNounCount }) => siteNounCount === 0),
  };
}
