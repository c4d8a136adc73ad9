import { hasLikelyLabel } from '../classifier/labels.js';
import { replaceFigure } from '../reports/wording/replaceFigure.js';
import { hasCue, hasMatch } from '../text/patterns.js';

/** Whether a sentence gives another figure: "Sorry, 190", "Make it 65". */
export function isFigureAmendment({ tokens }, { patterns }) {
  return hasMatch(tokens, patterns.figureAmendment);
}

/**
 * The `tokens` of a statement with the figure that the next `sentence` puts in place of its own.
 * Another speaker's figure counts only if it gets assent. Returns undefined if nothing changes.
 */
export function amendFigure(statement, { sentences, language: { lexicon } }) {
  const sentence = sentences[statement.index + 1];
  if (!sentence || !isFigureAmendment(sentence, lexicon)) return undefined;
  const reply = sentences[sentence.index + 1];
  const isAccepted =
    sentence.speaker === statement.speaker ||
    (reply && (hasLikelyLabel(reply, 'agree', 'accept') || hasCue(reply, 'assent')));
  const tokens = isAccepted && replaceFigure(statement.tokens, sentence, lexicon);
  return tokens ? { sentence, tokens } : undefined;
}
