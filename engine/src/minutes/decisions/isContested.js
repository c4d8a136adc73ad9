import { hasLikelyLabel } from '../classifier/labels.js';
import { listFollowing } from '../lines/sentenceFeatures.js';
import { hasCue } from '../text/patterns.js';

const VERDICT_WINDOW = 4;

const isAssent = (sentence) => hasLikelyLabel(sentence, 'agree', 'decide');

// "The trench stays open" is about a trench, and not about the question.
const leavesOpen = (sentence) =>
  hasCue(sentence, 'undecided') &&
  (sentence.siteNounCount === 0 || (hasCue(sentence, 'negation') && !hasCue(sentence, 'ruling')));

/**
 * Whether the first verdict on a statement turns it down or leaves it open. Stating such a point as
 * decided is the worst fault of minutes, so this overrules the trained model.
 */
export function isContested(statement, { sentences }) {
  const isDissent = (sentence) =>
    leavesOpen(sentence) ||
    (sentence.speaker !== statement.speaker && hasLikelyLabel(sentence, 'reject'));
  const verdict = listFollowing(statement, VERDICT_WINDOW, sentences).find(
    (sentence) => isAssent(sentence) || isDissent(sentence) || sentence.opensTopic,
  );
  return (
    leavesOpen(statement) ||
    hasCue(statement, 'pastDecision') ||
    (Boolean(verdict) && isDissent(verdict))
  );
}
