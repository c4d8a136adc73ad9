import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { isConfident } from '../lines/confidence.js';
import { listPreceding } from '../lines/sentenceFeatures.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';

const CHOICE_WINDOW = 8;
const MIN_DECIDING_PROBABILITY = 0.1;
const MIN_REPORT_PROBABILITY = 0.4;
const SETTLING_CUES = ['settled', 'resolution', 'ruling', 'decisionLead', 'change'];
const PROPOSING_CUES = ['suggestion', 'preference', 'jointPlan', 'standingRule'];

/** Whether a statement's own words propose or settle something, regardless of the surrounding sentences. */
function hasDecidingWords({ statement }) {
  // "Let's start with the roof" has the cue of a proposal.
  const isCued =
    hasCue(statement, ...SETTLING_CUES, ...PROPOSING_CUES) && !hasLikelyLabel(statement, 'topic');
  return (
    isCued || getProbability(statement, 'propose', 'decide', 'agree') >= MIN_DECIDING_PROBABILITY
  );
}

/** Whether a candidate is an unanswered report, the reason for a reversal, or an uncertain remark. */
export function isMereReport(decision, exchanges, context) {
  const { statement, sentences } = decision;
  const isReport =
    getProbability(statement, 'report', 'done') >= MIN_REPORT_PROBABILITY &&
    !hasCue(statement, ...SETTLING_CUES);
  const answersChoice = listPreceding(statement, CHOICE_WINDOW, context.sentences).some(
    (sentence) =>
      hasCue(sentence, 'alternative') && countSharedTerms(statement.terms, sentence.terms) > 0,
  );
  const isUnanswered = !answersChoice && exchanges.every(({ link }) => !link);
  const precedesReversal = sentences.some(
    (sentence) => sentence.index > statement.index && hasCue(sentence, 'reversal'),
  );
  if (isReport && decision.wording.form === 'clause' && (isUnanswered || precedesReversal))
    return true;
  return !isConfident(decision) && !exchanges.some(hasDecidingWords);
}
