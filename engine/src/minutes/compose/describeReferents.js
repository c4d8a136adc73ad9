import { getProbability } from '../classifier/labels.js';
import { getMaximum, sumBy } from '../text/collections.js';
import { countSharedTerms, getNounTerms, getTerms, includesTerm } from '../text/terms.js';
import { isNoun } from '../text/tokens.js';
import { findObjectHead } from './actionParts.js';
import { describePhrase, getHeadNoun } from './describePhrase.js';

const MAX_LOOKBACK = 14;
const EXCLUDED_NOUN_CLASSES = ['measure', 'aside'];

// Every line near a phrase asks for the same features. The key is the classified sentence.
const phraseFeaturesBySentence = new WeakMap();

function describePhrases(sentence, context) {
  if (!phraseFeaturesBySentence.has(sentence)) {
    const features = sentence.phrases.map((phrase) => describePhrase(phrase, sentence, context));
    phraseFeaturesBySentence.set(sentence, features);
  }
  return phraseFeaturesBySentence.get(sentence);
}

/** What lies between a sentence and the later one that may refer to it. */
function describeDistance(sentence, anchor, sentences) {
  if (sentence === anchor) return { isSameSentence: true, isSameTurn: true };
  const between = sentences.slice(sentence.index + 1, anchor.index);
  const contentCount = sumBy(between, (other) =>
    other.phrases.length > 0 ? 1 - getProbability(other, 'chat') : 0,
  );
  const crossesTopic = [...between, anchor].some(({ opensTopic }) => opensTopic);
  const crossesSubtopic = [...between, anchor].some(({ opensSubtopic }) => opensSubtopic);
  return {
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

/** How well a phrase fits the pronoun and the verb of the line. */
function describeFit(phrase, sentence, { anaphor, verb, lineTokens }, language) {
  const head = getHeadNoun(phrase);
  const object = findObjectHead(lineTokens, language.lexicon);
  const getClass = (noun) => language.getNounClass(noun) ?? (noun.isSiteNoun ? 'site' : 'other');
  return {
    ...(object && { [`${getClass(object)} with ${getClass(head)}`]: true }),
    ...(anaphor && {
      disagrees: !language.canReferTo(anaphor, phrase),
      [`${anaphor.norm} for ${language.getAgreement(phrase)}`]: true,
    }),
    ...(verb && {
      sharesVerb: includesTerm(sentence.terms, language.stemWord(verb)),
      [`${language.getVerbClass(verb)} for ${getClass(head)}`]: true,
    }),
  };
}

/** How a phrase and its neighbours share words with the line. */
function describeOverlap(phrase, sentence, anchor, lineTokens) {
  const lineTerms = getTerms(lineTokens);
  const previousPhrase = sentence.phrases[sentence.phrases.indexOf(phrase) - 1];
  const attachedTerms = getTerms(phrase.extendedTokens.slice(phrase.tokens.length));
  return {
    sharesSentenceWithLine:
      sentence !== anchor && countSharedTerms(getNounTerms(lineTokens), sentence.terms) > 0,
    isInActionClause:
      sentence === anchor && phrase.tokens[0].clauseIndex === anchor.action?.clauseIndex,
    sharesPhraseWithLine: countSharedTerms(phrase.terms, lineTerms) > 0,
    isAttachedToLine: phrase.isAttached && countSharedTerms(previousPhrase.terms, lineTerms) > 0,
    hasLineAttached: countSharedTerms(attachedTerms, lineTerms) > 0,
  };
}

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
function addRivalCounts(referents) {
  const isRival = ({ disagrees, isPrepositional, isPredicate }) =>
    !disagrees && !isPrepositional && !isPredicate;
  referents.forEach(({ features, terms }, index) => {
    const rivals = referents
      .slice(index + 1)
      .filter((other) => isRival(other.features) && other.terms.at(-1) !== terms.at(-1));
    features.rivals = Math.log1p(rivals.length);
    features.isNearestFit =
      isRival(features) &&
      features.isSiteNoun &&
      !rivals.some((other) => other.features.isSiteNoun);
    features.hasDefectiveRival = rivals.some((other) => other.features.isDefective);
  });
  return referents;
}

/**
 * Lists the noun phrases that a line could refer to, each with its `features`. The query holds the
 * line's `lineTokens`, the `tokenIndex` at which it starts in `anchor`, and any `anaphor` and `verb`.
 */
export function describeReferents(anchor, query, context) {
  const { sentences, language } = context;
  const { lineTokens, tokenIndex = Infinity, verb = '' } = query;
  const lineTerms = [...getTerms(lineTokens), language.stemWord(verb)];
  const isCandidate = (phrase, sentence) =>
    (sentence !== anchor || phrase.end <= tokenIndex) &&
    !phrase.terms.every((term) => lineTerms.some((other) => other.includes(term))) &&
    !EXCLUDED_NOUN_CLASSES.includes(language.getNounClass(getHeadNoun(phrase)));
  const window = [
    ...sentences.slice(Math.max(0, anchor.index - MAX_LOOKBACK), anchor.index),
    anchor,
  ];
  const referents = window.flatMap((sentence) => {
    const distanceFeatures = describeDistance(sentence, anchor, sentences);
    return describePhrases(sentence, context).flatMap((phraseFeatures, index) => {
      const phrase = sentence.phrases[index];
      if (!isCandidate(phrase, sentence)) return [];
      const features = Object.assign(
        describeFit(phrase, sentence, query, language),
        describeOverlap(phrase, sentence, anchor, lineTokens),
        distanceFeatures,
        phraseFeatures,
      );
      return { ...trimQuantity(phrase, language), sentence, features };
    });
  });
  return addRivalCounts(referents);
}

/** The features of choosing no phrase, which compete with those of the phrases. */
export function describeNoReferent(anchor, { lineTokens, anaphor, verb }, { language }) {
  const nouns = lineTokens.filter(({ isSubjectNoun }) => isSubjectNoun);
  const specificNouns = nouns.filter(({ isGenericNoun }) => !isGenericNoun);
  return {
    none: true,
    lineNouns: Math.log1p(specificNouns.length),
    lineLetters: Math.log1p(getTerms(specificNouns).join('').length) - 2,
    lineSiteNouns: Math.log1p(specificNouns.filter(({ isSiteNoun }) => isSiteNoun).length),
    lineHasPlace: lineTokens.some(
      (token, index) => token.pos === 'ADP' && lineTokens.lastIndexOf(specificNouns.at(-1)) > index,
    ),
    lineHasNumber: lineTokens.some(({ pos }) => pos === 'NUM'),
    lineHasParty: lineTokens.some(({ kind }) => kind === 'party' || kind === 'trade'),
    [`none after ${nouns.length > 0 && language.getNounClass(nouns.at(-1))}`]: true,
    lineRefersBack: anchor.tokens.some(({ norm }) => language.lexicon.words.proAdverb.has(norm)),
    lineIsChoice: getProbability(anchor, 'propose', 'decide', 'agree'),
    [`none for ${anaphor?.norm}`]: true,
    [`none for verb ${verb && language.getVerbClass(verb)}`]: true,
  };
}
