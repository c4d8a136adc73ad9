import { toLogOdds, toProbability, toSuggestionConfidence } from '../lines/confidence.js';
import { hasCue, hasMatch } from '../text/patterns.js';

// A line that is this likely to be both decided and rightly worded gets a confidence of 0.5.
const DRAFT_PROBABILITY = 0.25;

/** The confidence, from 0 to 1, in an exchange whose line is right with the probability `quality`. */
export function estimateConfidence({ confidence }, quality) {
  const logOdds = toLogOdds(confidence * quality) - toLogOdds(DRAFT_PROBABILITY);
  return toProbability(logOdds);
}

/** Whether a line is a statement that names what it is about. */
function isStandalone({ gaps, subjectTerms }) {
  const lacksSubject = subjectTerms.length === 0 && (gaps.hasNoNoun || gaps.hasPronoun);
  return !lacksSubject && !gaps.isFragment && !gaps.isRemark;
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
  const confidence = estimateConfidence(exchange, line.quality * line.antecedentProbability);
  const isSendable = isStandalone(line) && !leavesChoiceOpen(line, context) && !line.isContested;
  return isSendable ? confidence : toSuggestionConfidence(confidence);
}
