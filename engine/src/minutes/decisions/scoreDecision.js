import { SPONTANEITY_THRESHOLD } from '../describeMeeting.js';
import { toConfidence, toLogOdds } from '../lines/confidence.js';
import { hasCue, hasMatch } from '../text/patterns.js';
import { isContested } from './isContested.js';
import { scoreInDiscussion } from './scoreInDiscussion.js';

// A line that is this likely to be both decided and rightly worded gets a confidence of 0.5.
const DRAFT_PROBABILITY = 0.25;
const MAX_SUGGESTION_CONFIDENCE = 0.4;

/** The confidence, from 0 to 1, in an exchange whose line is right with the probability `quality`. */
export function estimateConfidence({ statement, confidence }, quality, context) {
  const { spontaneity } = context;
  const logOdds = toLogOdds(confidence * quality) - toLogOdds(DRAFT_PROBABILITY);
  return toConfidence(
    { business: logOdds, discussion: scoreInDiscussion(statement, logOdds, context) },
    { business: 1 - spontaneity, discussion: spontaneity },
  );
}

/** Whether a line is a statement that names what it is about. */
function isStandalone({ gaps, subjectTerms }, { spontaneity }) {
  const lacksSubject = subjectTerms.length === 0 && (gaps.hasNoNoun || gaps.hasPronoun);
  // In rambling talk, a "we" that the grammar could not remove marks a broken sentence.
  const isBroken = spontaneity > SPONTANEITY_THRESHOLD && (gaps.hasPerson || gaps.isDisfluent);
  return !lacksSubject && !isBroken && !gaps.isFragment && !gaps.isRemark;
}

/** "Zinc or aluminium" settles nothing, whereas "no drilling or cutting" does. */
function leavesChoiceOpen({ wording, statement }, { language }) {
  return (
    hasMatch(wording.tokens, language.lexicon.patterns.openChoice) &&
    !hasCue(statement, 'negation', 'standingRule')
  );
}

/** The confidence that a line belongs in the minutes. One that could not be sent is a suggestion at most. */
export function scoreDecision(exchange, line, context) {
  const confidence = estimateConfidence(
    exchange,
    line.quality * line.antecedentProbability,
    context,
  );
  const isSendable =
    isStandalone(line, context) &&
    !leavesChoiceOpen(line, context) &&
    !isContested(line.statement, context);
  return isSendable ? confidence : Math.min(confidence, MAX_SUGGESTION_CONFIDENCE);
}
