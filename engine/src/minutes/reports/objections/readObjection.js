import { findBest } from '../../text/collections.js';
import { findMatches, removeMatches } from '../../text/patterns.js';
import { countWords } from '../../text/tokens.js';
import { isColloquial } from '../wording/contextDependence.js';
import { listObjectionMarkers } from './describeObjection.js';
import { isFigure } from '../wording/wordClasses.js';
import { listSpans } from '../wording/listSpans.js';
import { applyReportStyle } from '../wording/applyReportStyle.js';

const ESSENTIAL_CUES = ['objection', 'formalObjection', 'notice', 'negation', 'condition'];

function isAside(part, lexicon) {
  return !(
    part.some((token) => token.isSiteNoun || isFigure(token, lexicon)) ||
    findMatches(part, lexicon.cues).some(({ name }) => ESSENTIAL_CUES.includes(name)) ||
    listObjectionMarkers(part, lexicon).length > 0
  );
}

/** An objection loses only padding and colloquial asides, since any other word may matter in a dispute. */
export function readObjection({ tokens }, lexicon) {
  const statement = applyReportStyle(
    removeMatches(tokens, lexicon.patterns.recordRequest),
    lexicon,
  );
  if (countWords(statement) < 2) return tokens;
  const isDispensable = (part) =>
    isAside(part, lexicon) &&
    (isColloquial(part, lexicon) || part.every(({ terms }) => terms.length === 0));
  const spans = listSpans(statement, lexicon).filter(
    ({ kept, before, after }) =>
      !isAside(kept.flat(), lexicon) && [...before, ...after].every(isDispensable),
  );
  return findBest(spans, (span) => -span.tokens.length)?.tokens ?? statement;
}
