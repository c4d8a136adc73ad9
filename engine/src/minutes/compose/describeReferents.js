import { getProbability } from '../classifier/labels.js';
import { getMaximum, sumBy } from '../text/collections.js';
import { memoizeByObject } from '../text/memoize.js';
import { hasCue } from '../text/patterns.js';
import { isNoun } from '../text/tokens.js';
import { isAnaphor } from './cleanTokens.js';
import { analyzeQuery, describeFit } from './describeFit.js';
import { describePhrase, getHeadNoun } from './describePhrase.js';
import { findSettledIndex } from './findSettledIndex.js';

const MAX_LOOKBACK = 14;
const EXCLUDED_NOUN_CLASSES = ['measure', 'aside'];

// Every line near a phrase asks for the same features. The key is the classified sentence.
const describePhrases = memoizeByObject((sentence, context) =>
  sentence.phrases.map((phrase) => describePhrase(phrase, sentence, context)),
);

/** Whether a sentence names something, and has no pronoun that continues an earlier subject. */
const isNewSubject = memoizeByObject(
  ({ phrases, tokens }, lexicon) =>
    phrases.length > 0 && !tokens.some((_, index) => isAnaphor(tokens, index, lexicon)),
);

/** What lies between a sentence and the later one that may refer to it. */
function describeDistance(sentence, anchor, { sentences, language }, settledIndex) {
  if (sentence === anchor) return { isSameSentence: true, isSameTurn: true };
  const between = sentences.slice(sentence.index + 1, anchor.index);
  const contentCount = sumBy(between, (other) =>
    other.phrases.length > 0 ? 1 - getProbability(other, 'chat') : 0,
  );
  const crossesTopic = [...between, anchor].some(({ opensTopic }) => opensTopic);
  const crossesSubtopic = [...between, anchor].some(({ opensSubtopic }) => opensSubtopic);
  const newSubjectCount = between.filter((other) => isNewSubject(other, language.lexicon)).length;
  return {
    isSettled: sentence.index <= settledIndex,
    newSubjectDistance: Math.log1p(newSubjectCount),
    isLastNewSubject: isNewSubject(sentence, language.lexicon) && newSubjectCount === 0,
    isLastDefect: hasCue(sentence, 'defect') && !between.some((other) => hasCue(other, 'defect')),
    isSameTurn: sentence.turnIndex === anchor.turnIndex,
    isPreviousTurn: sentence.turnIndex === anchor.turnIndex - 1,
    isSameSpeaker: sentence.speaker === anchor.speaker,
    contentDistance: Math.log1p(contentCount),
    siteNounDistance: Math.log1p(between.filter(({ siteNounCount }) => siteNounCount > 0).length),
    distance: between.length / MAX_LOOKBACK,
    crossesTopic,
    crossesSubtopic,
    opensCurrentTopic: sentence.opensTopic && !crossesTopic,
    opensCurrentSubtopic: sentence.opensSubtopic && !crossesSubtopic,
    crossesAnnouncement: getMaximum(between, (other) => getProbability(other, 'topic')),
    crossesSettlement: getMaximum(between.slice(0, -2), (other) =>
      getProbability(other, 'accept', 'commit', 'assign', 'decide'),
    ),
    followsSettlement: getProbability(
      sentences[sentence.index - 1],
      'accept',
      'commit',
      'assign',
      'topic',
    ),
  };
}

/** The sentences with a phrase that `anchor` could refer to, each with the features of its `distance`. */
const listCandidateSentences = memoizeByObject((anchor, context) => {
  const earlierSentences = context.sentences.slice(
    Math.max(0, anchor.index - MAX_LOOKBACK),
    anchor.index,
  );
  const settledIndex = findSettledIndex(earlierSentences);
  return [...earlierSentences, anchor]
    .filter(({ phrases }) => phrases.length > 0)
    .map((sentence) => ({
      sentence,
      distance: describeDistance(sentence, anchor, context, settledIndex),
    }));
});

/** "Hundert Tonnen Wasser" names water. */
function trimQuantity(phrase, { getNounClass }) {
  const start =
    phrase.tokens.findLastIndex((token) => isNoun(token) && getNounClass(token) === 'measure') + 1;
  const isNamed = phrase.tokens.slice(start).some(({ isSubjectNoun }) => isSubjectNoun);
  return isNamed
    ? {
        ...phrase,
        tokens: phrase.tokens.slice(start),
        extendedTokens: phrase.extendedTokens.slice(start),
      }
    : phrase;
}

/** Adds how many later phrases fit the line as well, since a listener takes the nearest that fits. */
function addCompetitorFeatures(referents) {
  const isCompetitor = ({ features, fit }) =>
    !fit.disagrees && !features.isPrepositional && !features.isPredicate;
  referents.forEach((referent, index) => {
    const competitors = referents
      .slice(index + 1)
      .filter((other) => isCompetitor(other) && other.terms.at(-1) !== referent.terms.at(-1));
    Object.assign(referent.fit, {
      competitorCount: Math.log1p(competitors.length),
      isNearestFit:
        isCompetitor(referent) &&
        referent.features.isSiteNoun &&
        !competitors.some(({ features }) => features.isSiteNoun),
      hasDefectiveCompetitor: competitors.some(({ features }) => features.isDefective),
    });
  });
  return referents;
}

/**
 * Lists the noun phrases that a line could refer to, each with its own `features` and those of its
 * `distance` and `fit`. The query holds the line's `lineTokens`, the `tokenIndex` at which it starts
 * in `anchor`, and any `anaphor` and `verb`.
 */
export function describeReferents(anchor, query, context) {
  const { language } = context;
  const { tokenIndex = Infinity } = query;
  const line = analyzeQuery(query, anchor, language);
  const lineTerms = [...line.terms, line.verbTerm ?? ''];
  const isCandidate = (phrase, sentence) =>
    (sentence !== anchor || phrase.end <= tokenIndex) &&
    !phrase.terms.every((term) => lineTerms.some((other) => other.includes(term))) &&
    !EXCLUDED_NOUN_CLASSES.includes(language.getNounClass(getHeadNoun(phrase)));
  const referents = listCandidateSentences(anchor, context).flatMap(({ sentence, distance }) => {
    return describePhrases(sentence, context).flatMap((features, index) => {
      const phrase = sentence.phrases[index];
      if (!isCandidate(phrase, sentence)) return [];
      const fit = describeFit(phrase, sentence, line, language);
      return { sentence, features, distance, fit, ...trimQuantity(phrase, language) };
    });
  });
  return addCompetitorFeatures(referents);
}
