import { hasLikelyLabel } from '../classifier/labels.js';
import { listFollowing } from '../lines/sentenceFeatures.js';
import { hasCue, hasMatch } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';
import { amendFigure, isFigureAmendment } from './amendFigure.js';
import { changesFigure } from './changesFigure.js';

const VERDICT_WINDOW = 4;

const isAssent = (sentence) => hasLikelyLabel(sentence, 'agree', 'decide');

// "The trench stays open" is about a trench, and not about the question.
const leavesOpen = (sentence) =>
  hasCue(sentence, 'undecided') &&
  (sentence.siteNounCount === 0 || (hasCue(sentence, 'negation') && !hasCue(sentence, 'ruling')));

/** Whether another speaker objects before the subject changes, even after assent, and is not overruled. */
function hasOpenObjection(statement, { sentences, language }) {
  const { deniedObjection, overruling } = language.lexicon.patterns;
  const isObjection = (sentence) =>
    sentence.speaker !== statement.speaker &&
    hasMatch(sentence.tokens, language.lexicon.patterns.dissent) &&
    !hasMatch(sentence.tokens, deniedObjection);
  const reply = listFollowing(statement, VERDICT_WINDOW, sentences).find(
    (sentence) => isObjection(sentence) || (sentence.nounTerms.length > 0 && !isAssent(sentence)),
  );
  if (!reply || !isObjection(reply)) return false;
  return !listFollowing(reply, VERDICT_WINDOW, sentences).some(({ tokens }) =>
    hasMatch(tokens, overruling),
  );
}

/** Whether the reply prefers another option, or gives a figure that the line cannot take over. */
function hasCounterproposal(statement, context) {
  const { lexicon } = context.language;
  const reply = context.sentences[statement.index + 1];
  if (!reply) return false;
  if (isFigureAmendment(reply, lexicon))
    return changesFigure(statement, reply) && !amendFigure(statement, context);
  return (
    reply.speaker !== statement.speaker &&
    hasMatch(reply.tokens, lexicon.patterns.counterproposal) &&
    !hasMatch(reply.tokens, lexicon.patterns.preferredProposal) &&
    countSharedTerms(reply.terms, statement.terms) === 0
  );
}

/** After a ruling, the "no" that answers "Should we hire a crane?" is about the crane. */
function raisesOtherMatter(sentence, statement) {
  return (
    hasLikelyLabel(statement, 'decide') &&
    hasLikelyLabel(sentence, 'propose') &&
    sentence.nounTerms.length > 0 &&
    countSharedTerms(sentence.terms, statement.terms) === 0
  );
}

/**
 * Whether a statement is rejected, objected to or left open. Stating such a point as decided is
 * the worst fault of minutes, so this overrides the trained model.
 */
export function isContested(statement, context) {
  const isDissent = (sentence) =>
    leavesOpen(sentence) ||
    (sentence.speaker !== statement.speaker && hasLikelyLabel(sentence, 'reject'));
  const verdict = listFollowing(statement, VERDICT_WINDOW, context.sentences).find(
    (sentence) =>
      isAssent(sentence) ||
      isDissent(sentence) ||
      sentence.opensTopic ||
      raisesOtherMatter(sentence, statement),
  );
  return (
    leavesOpen(statement) ||
    hasCue(statement, 'pastDecision') ||
    (Boolean(verdict) && isDissent(verdict)) ||
    hasOpenObjection(statement, context) ||
    hasCounterproposal(statement, context)
  );
}
