import { BIAS_VALUE, joinFeatures, toMagnitude } from '../classifier/features.js';
import { getProbability, hasLikelyLabel, TASK_LABELS } from '../classifier/labels.js';
import { listFollowing, listPreceding } from '../lines/sentenceFeatures.js';
import { getMaximum, listUnique, sumBy } from '../text/collections.js';
import { countSharedTerms } from '../text/terms.js';
import { describePassage, describeSentence } from './describeSentences.js';
import { hasCue } from '../text/patterns.js';

const NEAR_WINDOW = 2;
const OUTCOME_WINDOW = 3;
const WIDE_WINDOW = 8;

/** Whether the surrounding sentences share a statement's nouns, and their dialogue acts. */
function describeRecurrence(statement, before, after) {
  const [earlierMentions, laterMentions] = [before, after].map((passage) =>
    passage.filter(({ terms }) => countSharedTerms(statement.nounTerms, terms) > 0),
  );
  const assentingSpeakers = after
    .filter(
      (sentence) => sentence.speaker !== statement.speaker && hasLikelyLabel(sentence, 'agree'),
    )
    .map(({ speaker }) => speaker);
  return {
    earlierMentions: Math.log1p(earlierMentions.length),
    laterMentions: Math.log1p(laterMentions.length),
    wasProposed: getMaximum(earlierMentions, (sentence) => getProbability(sentence, 'propose')),
    isRestated: getMaximum(laterMentions, (sentence) =>
      getProbability(sentence, 'decide', 'agree'),
    ),
    leadsToTask: getMaximum(laterMentions, (sentence) => getProbability(sentence, ...TASK_LABELS)),
    assentingSpeakers: Math.log1p(listUnique(assentingSpeakers).length),
    smallTalk:
      sumBy([...before, ...after], (sentence) => getProbability(sentence, 'chat')) / WIDE_WINDOW,
  };
}

/** Without a reply, a statement counts only if it rules rather than suggests. */
function describeUnansweredStatement(statement) {
  return {
    bias: 1,
    decision: toMagnitude(getProbability(statement, 'decide')),
    proposal: getProbability(statement, 'propose'),
    isQuestion: statement.isQuestion,
    isSuggestion: hasCue(statement, 'suggestion'),
    isRuling: hasCue(statement, 'ruling', 'standingRule', 'resolution'),
  };
}

/** The features that show whether an exchange settled something. */
export function describeExchange(
  { statement, link },
  { sentences, isMonologue, isAboutSite, spontaneity },
) {
  const before = listPreceding(statement, WIDE_WINDOW, sentences);
  const after = listFollowing(statement, WIDE_WINDOW, sentences);
  return joinFeatures({
    meeting: { bias: BIAS_VALUE, isMonologue, isAboutSite, spontaneity },
    statement: describeSentence(statement, sentences),
    content: {
      terms: Math.log1p(statement.terms.length),
      nouns: Math.log1p(statement.nounTerms.length),
      hasFigure: statement.tokens.some(({ pos }) => pos === 'NUM'),
      opensTopic: statement.opensTopic,
    },
    recurrence: describeRecurrence(statement, before, after),
    before: describePassage(before),
    justBefore: describePassage(before.slice(-NEAR_WINDOW)),
    justAfter: describePassage(after.slice(0, NEAR_WINDOW)),
    after: describePassage(after),
    outcome: describePassage(listFollowing(link?.reply ?? statement, OUTCOME_WINDOW, sentences)),
    ...(link
      ? { link: link.features, reply: describeSentence(link.reply, sentences) }
      : { unanswered: describeUnansweredStatement(statement) }),
  });
}
