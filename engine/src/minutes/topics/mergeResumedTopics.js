import { findBest } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { splitBefore } from '../text/tokens.js';
import { isExplicitStart } from './splitPassages.js';
import { createProfile, measureSimilarity } from './subjects.js';
import { hasVocabularyCue } from './vocabulary.js';

const MIN_SIMILARITY = 0.35;
const MIN_CUED_SIMILARITY = 0.2;
const SIMILARITY_MARGIN = 0.12;
const MIN_PROFILE_SIZE = 6;
const LEAD_IN_LENGTH = 3;

function resumesTopic(sentence, context) {
  return (
    hasCue(sentence, 'interruption', 'reversal') ||
    hasVocabularyCue(sentence.tokens, 'returning', context)
  );
}

/** Splits a passage at each subtopic, interruption or mention of the next meeting, except within a line. */
function splitExchanges(passage, lines) {
  const isWithinLine = ({ index }) =>
    lines.some(({ sentences }) => sentences[0].index < index && index <= sentences.at(-1).index);
  return splitBefore(
    passage,
    (sentence) =>
      (sentence.opensSubtopic || hasCue(sentence, 'interruption', 'nextMeeting')) &&
      !isWithinLine(sentence),
  );
}

function findEarlierPassage(exchange, passage, earlierPassages, context) {
  const [{ index, turnIndex }] = exchange;
  const leadIn = context.sentences
    .slice(Math.max(0, index - LEAD_IN_LENGTH), index)
    .filter((sentence) => sentence.turnIndex === turnIndex);
  const isCued = [...leadIn, ...exchange].some((sentence) => resumesTopic(sentence, context));
  const isOpening = exchange[0] === passage[0];
  if (isOpening && !isCued) return undefined;
  const profile = createProfile(exchange, context);
  const remainder = isOpening ? [] : passage.filter((sentence) => !exchange.includes(sentence));
  const minSimilarity = Math.max(
    isCued ? MIN_CUED_SIMILARITY : MIN_SIMILARITY,
    measureSimilarity(profile, createProfile(remainder, context)) + SIMILARITY_MARGIN,
  );
  return findBest(
    earlierPassages.filter((earlier) => earlier.profile.size >= MIN_PROFILE_SIZE),
    (earlier) => measureSimilarity(profile, earlier.profile),
    minSimilarity + context.spontaneity,
  );
}

/** Moves each exchange that goes back to an earlier passage's subject into that passage. */
export function mergeResumedTopics(passages, lines, context) {
  const results = [];
  for (const passage of passages) {
    const sentences = [];
    for (const exchange of splitExchanges(passage, lines)) {
      const earlier = isExplicitStart(passage[0])
        ? undefined
        : findEarlierPassage(exchange, passage, results, context);
      (earlier?.sentences ?? sentences).push(...exchange);
    }
    if (sentences.length > 0)
      results.push({ sentences, profile: createProfile(sentences, context) });
  }
  return results.map(({ sentences }) => sentences);
}
