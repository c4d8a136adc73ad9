import { getProbability } from '../classifier/labels.js';
import { hasCue, hasMatch } from '../text/patterns.js';
import { isVerb } from '../text/tokens.js';

const MIN_DECIDING_PROBABILITY = 0.1;
const SETTLING_CUES = ['settled', 'resolution', 'ruling', 'decisionLead'];
const PROPOSING_CUES = ['suggestion', 'preference', 'jointPlan', 'standingRule', 'change'];

/** Whether a line only tells what happened: "The council voted on Sunday". */
function isPastEvent({ tokens, form }, { isPastTense, lexicon }) {
  const verb = tokens.find(isVerb);
  // In "Headboards oiled", the participle looks like a past tense.
  const isFinite = verb?.pos === 'AUX' || tokens[0].pos === 'DET' || tokens[0].pos === 'PRON';
  const isPast = (isFinite && isPastTense(tokens)) || hasMatch(tokens, lexicon.patterns.inability);
  return form === 'clause' && isPast && !hasMatch(tokens, lexicon.patterns.reportedOutcome);
}

/** Whether a wording can state a decision at all, as opposed to a report or a rejected proposal. */
export function canBeDecision(wording, { sentences, language }) {
  const { disclaimer, flatRefusal, selfRetraction } = language.lexicon.patterns;
  const { index, speaker, tokens } = wording.statement;
  const reply = sentences[index + 1];
  const isRefused =
    reply?.speaker !== speaker &&
    !hasCue(wording.statement, 'negation') &&
    hasMatch(reply?.tokens ?? [], flatRefusal);
  const isRetracted =
    hasMatch(wording.after.flat(), selfRetraction) ||
    (wording.before.length === 0 && hasMatch(tokens, disclaimer));
  return !isRefused && !isRetracted && !isPastEvent(wording, language);
}

/** Whether a statement's own words propose or settle something, whatever the talk around it does. */
export function hasDecidingWords({ statement }) {
  return (
    getProbability(statement, 'propose', 'decide', 'agree') >= MIN_DECIDING_PROBABILITY ||
    hasCue(statement, ...SETTLING_CUES, ...PROPOSING_CUES)
  );
}
