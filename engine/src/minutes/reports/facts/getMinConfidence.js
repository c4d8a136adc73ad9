import { hasLikelyLabel } from '../../classifier/labels.js';
import { listPreceding } from '../../lines/sentenceFeatures.js';
import { hasCue } from '../../text/patterns.js';
import { isClause } from '../wording/contextDependence.js';
import { isFigure, isFirstPerson } from '../wording/wordClasses.js';

// The less a needless sentence would harm the minutes, the less confidence it needs.
const MIN_CONFIDENCES = { record: 0.03, finding: 0.2, statement: 0.3, note: 0.5, denial: 0.8 };
const REPLY_WINDOW = 3;

const isReport = (sentence) => hasLikelyLabel(sentence, 'report', 'done');

/** Whether a fact is one impersonal clause about the works: "The plasterboard skip is full". */
function isPlainFinding({ sentence, tokens, kept }, lexicon) {
  return (
    isReport(sentence) &&
    kept.length === 1 &&
    isClause(tokens) &&
    tokens.some(({ isSiteNoun }) => isSiteNoun) &&
    !tokens.some((token) => isFirstPerson(token, lexicon))
  );
}

/** Whether a fact was said in order to be recorded: an accident or its absence, or a dictated detail. */
function isForRecord({ sentence, tokens }, { isMonologue, language }) {
  const hasDetail = tokens.some((token) => token.isSiteNoun || isFigure(token, language.lexicon));
  return (
    (hasCue(sentence, 'incident') && (hasDetail || hasCue(sentence, 'negation'))) ||
    (isMonologue && hasDetail && isReport(sentence))
  );
}

/** Whether a fact denies what another speaker just said, and so says little without that. */
function isDenial({ sentence, tokens }, { sentences, language: { lexicon } }) {
  if (!hasCue(sentence, 'negation') || hasCue(sentence, 'defect', 'incident')) return false;
  const figures = tokens.filter((token) => isFigure(token, lexicon)).map(({ norm }) => norm);
  return listPreceding(sentence, REPLY_WINDOW, sentences).some(
    (other) =>
      other.speaker !== sentence.speaker && other.tokens.some(({ norm }) => figures.includes(norm)),
  );
}

/** The confidence from which a fact is reported. */
export function getMinConfidence(fact, context) {
  if (isDenial(fact, context)) return MIN_CONFIDENCES.denial;
  if (context.isAboutSite && isForRecord(fact, context)) return MIN_CONFIDENCES.record;
  if (context.isAboutSite && isPlainFinding(fact, context.language.lexicon))
    return hasCue(fact.sentence, 'defect') ? MIN_CONFIDENCES.record : MIN_CONFIDENCES.finding;
  return isClause(fact.tokens) ? MIN_CONFIDENCES.statement : MIN_CONFIDENCES.note;
}
