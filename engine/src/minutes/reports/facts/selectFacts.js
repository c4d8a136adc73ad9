import { hasLikelyLabel } from '../../classifier/labels.js';
import { SPONTANEITY_THRESHOLD } from '../../describeMeeting.js';
import { toConfidence } from '../../lines/confidence.js';
import { getMaximum, sortByDescending } from '../../text/collections.js';
import { hasCue } from '../../text/patterns.js';
import { countWords } from '../../text/tokens.js';
import { countFiniteVerbs } from '../wording/contextDependence.js';
import { describeFact } from './describeFact.js';
import { getMinConfidence } from './getMinConfidence.js';
import { groupFacts } from './groupFacts.js';
import { isSuperseded } from './isSuperseded.js';
import { readFact } from './readFact.js';
import { repeatsLine } from './repeatsLine.js';

const MIN_FALLBACK_CONFIDENCE = 0.15;
// Open discussion consists of opinions, which the model scores lower than the facts it learnt from.
const MIN_DISCUSSION_CONFIDENCE = 0.01;
const SENTENCES_PER_FALLBACK_FACT = 20;
const MAX_FALLBACK_COUNT = 2;
const MAX_FALLBACK_WORD_COUNT = 18;

function listFacts(sentences, lines, context) {
  const { language, weights } = context;
  return sentences
    .flatMap((sentence) => readFact(sentence, context) ?? [])
    .filter((fact) => !lines.some((line) => repeatsLine(fact, line, language)))
    .map((fact) => ({
      ...fact,
      confidence: toConfidence(describeFact(fact, lines, context), weights.facts),
    }));
}

/** Whether a fact of low confidence is at least a short, plain statement about a thing. */
function isFallback([{ sentence, tokens, confidence }], { spontaneity, isAboutSite }) {
  const isDiscussion = spontaneity > SPONTANEITY_THRESHOLD;
  return (
    confidence >= (isDiscussion ? MIN_DISCUSSION_CONFIDENCE : MIN_FALLBACK_CONFIDENCE) &&
    !hasLikelyLabel(sentence, 'chat', 'topic', 'question') &&
    !hasCue(sentence, 'negation') &&
    countFiniteVerbs(tokens) === 1 &&
    countWords(tokens) <= MAX_FALLBACK_WORD_COUNT &&
    tokens.some((token) => (isAboutSite ? token.isSiteNoun : token.isSubjectNoun))
  );
}

/**
 * The facts of a topic that are worth reporting, in groups that are each written as one sentence.
 * A topic with too few confident facts for its length gets its next best ones.
 */
export function selectFacts(sentences, lines, context) {
  const getConfidence = (group) => getMaximum(group, ({ confidence }) => confidence);
  const isConfident = (group) => getConfidence(group) >= getMinConfidence(group[0], context);
  const groups = groupFacts(listFacts(sentences, lines, context), context)
    .filter((group) => isConfident(group) || isFallback(group, context))
    .filter((group) => !group.some((fact) => isSuperseded(fact, context)));
  const minCount = Math.min(MAX_FALLBACK_COUNT, sentences.length / SENTENCES_PER_FALLBACK_FACT);
  return sortByDescending(groups, getConfidence).filter(
    (group, rank) => rank < minCount || isConfident(group),
  );
}
