import { SPONTANEITY_THRESHOLD } from '../describeMeeting.js';
import { findBest, getMaximum, weighFeatures } from '../text/collections.js';
import { findCue, hasCue } from '../text/patterns.js';
import { createToken } from '../text/tokens.js';
import { addAntecedent } from './addAntecedent.js';
import { isColloquial } from './contextDependence.js';
import { describeSpan } from './describeSpan.js';
import { isDisfluent } from './isDisfluent.js';
import { isStatement } from './isStatement.js';
import { hasMainClause, listSpans } from './listSpans.js';
import { splitParts, startsWithMatch } from './splitParts.js';
import { toReportStyle } from './toReportStyle.js';
import { isFigure } from './wordClasses.js';

/** The sentence without a leading "Safety,", and with an afterthought such as "Unless it rains." */
function readStatementTokens(sentence, { sentences, language }) {
  const { lexicon, toMidSentence } = language;
  const heading = findCue(sentence, 'standardHeading');
  const isHeaded = heading?.start === 0 && sentence.tokens[heading.end]?.pos === 'PUNCT';
  const tokens = sentence.tokens.slice(isHeaded ? heading.end : 0);
  const next = sentences[sentence.index + 1];
  const isRestricted =
    next?.turnIndex === sentence.turnIndex &&
    (startsWithMatch(next.tokens, lexicon.patterns.afterthought) ||
      (hasCue(next, 'condition') && !hasMainClause(splitParts(next.tokens, lexicon), lexicon)));
  if (!isRestricted) return tokens;
  const comma = createToken(',', { terms: [], opensClause: true });
  return [...tokens, comma, ...next.tokens.map(toMidSentence)];
}

/** The spans of a sentence that minutes could print, and that lose no number needlessly. */
export function listFactSpans(sentence, context) {
  if (!isStatement(sentence, context)) return [];
  const { lexicon } = context.language;
  const tokens = toReportStyle(readStatementTokens(sentence, context), lexicon);
  const isSpontaneous = context.spontaneity > SPONTANEITY_THRESHOLD;
  const countNumbers = (span) =>
    span.tokens.filter((token) => token.pos === 'NUM' && isFigure(token, lexicon)).length;
  const spans = listSpans(addAntecedent(tokens, sentence, context), lexicon)
    .filter(({ after }) => !sentence.isCutOff || after.length > 0)
    .filter((span) => !isColloquial(span.tokens, lexicon))
    .filter((span) => !isSpontaneous || !isDisfluent(span.tokens));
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
