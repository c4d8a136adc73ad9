import { listPreceding } from '../lines/sentenceFeatures.js';
import { hasCue } from '../text/patterns.js';

const DEFERRAL_WINDOW = 8;
const CLOSING_SHARE = 0.15;

/**
 * The weight of `handout` in both models that weigh it. It is set and not trained, since the
 * classifier finds the corpus's written handouts far more surely than spoken ones.
 */
export const HANDOUT_WEIGHT = 2.5;

/**
 * In open discussion most of what sounds like a task is an idea. A real one is spelled out, and
 * handed out for later as the meeting closes.
 */
export function describeSpontaneity(exchange, { sentences, spontaneity }) {
  if (spontaneity === 0) return {};
  const [first] = exchange;
  const isExplicit = exchange.some((other) => hasCue(other, 'explicitFuture', 'roleAssignment'));
  const isClosing = first.index > (1 - CLOSING_SHARE) * sentences.length;
  const isDeferred = [...listPreceding(first, DEFERRAL_WINDOW, sentences), ...exchange].some(
    (other) => hasCue(other, 'deferral'),
  );
  const isIdea = !isClosing && !isDeferred && exchange.every(({ dueDate }) => !dueDate);
  return {
    spontaneity,
    idea: isIdea && spontaneity,
    handout: isExplicit && isClosing && isDeferred && spontaneity,
  };
}
