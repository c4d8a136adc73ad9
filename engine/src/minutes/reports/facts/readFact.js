import { SPONTANEITY_THRESHOLD } from '../../describeMeeting.js';
import { findBest, getMaximum, weighFeatures } from '../../text/collections.js';
import { addAntecedent } from '../wording/addAntecedent.js';
import { isColloquial } from '../wording/contextDependence.js';
import { describeSpan } from './describeSpan.js';
import { isDisfluent } from '../wording/isDisfluent.js';
import { isStatement } from './isStatement.js';
import { listSpans } from '../wording/listSpans.js';
import { readStatementTokens } from './readStatementTokens.js';
import { applyReportStyle } from '../wording/applyReportStyle.js';
import { isFigure } from '../wording/wordClasses.js';

/** The spans of a sentence that minutes could print, and that lose no number needlessly. */
export function listFactSpans(sentence, context) {
  if (!isStatement(sentence, context)) return [];
  const { lexicon } = context.language;
  const tokens = applyReportStyle(readStatementTokens(sentence, context), lexicon);
  const isSpontaneous = context.spontaneity > SPONTANEITY_THRESHOLD;
  const countNumbers = (span) =>
    span.tokens.filter((token) => token.pos === 'NUM' && isFigure(token, lexicon)).length;
  const spans = listSpans(addAntecedent(tokens, sentence, context), lexicon)
    .filter(({ after }) => !sentence.isCutOff || after.length > 0)
    .filter((span) => !isColloquial(span.tokens, lexicon))
    .filter((span) => !isSpontaneous || !isDisfluent(span.tokens, lexicon));
  const maxNumberCount = getMaximum(spans, countNumbers);
  return spans
    .filter((span) => countNumbers(span) === maxNumberCount)
    .map((span) => ({ ...span, sentence }));
}

/** The span that reports a sentence best, if it has any. */
export function readFact(sentence, context) {
  const spans = listFactSpans(sentence, context);
  return spans.length === 1
    ? spans[0]
    : findBest(spans, (span) => weighFeatures(describeSpan(span, context), context.weights.spans));
}
