import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { getMaximum, sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage, getNounTerms, getTerms } from '../text/terms.js';
import { isVerb, isWord } from '../text/tokens.js';
import { isAnaphor } from './cleanTokens.js';

const MAX_LOOKBACK = 12;
const MAX_LOOKAHEAD = 3;

const isSpecific = (token) => token.isSubjectNoun && !token.isGenericNoun;

/** What lies between a sentence and the later one that may refer to it. */
function describeDistance(sentence, anchor, window) {
  const between = window.filter(({ index }) => index > sentence.index && index < anchor.index);
  const contentCount = sumBy(between, (other) =>
    other.phrases.length > 0 ? 1 - getProbability(other, 'chat') : 0,
  );
  return {
    isSameSentence: sentence === anchor,
    isSameTurn: sentence.turnIndex === anchor.turnIndex,
    contentDistance: Math.log1p(contentCount),
    siteNounDistance: Math.log1p(
      between.filter(({ tokens }) => tokens.some(({ isSiteNoun }) => isSiteNoun)).length,
    ),
    distance: between.length / MAX_LOOKBACK,
    crossesTopic: sentence !== anchor && [...between, anchor].some(({ opensTopic }) => opensTopic),
    crossesSubtopic:
      sentence !== anchor && [...between, anchor].some(({ opensSubtopic }) => opensSubtopic),
    crossesSettlement: getMaximum(between.slice(0, -2), (other) =>
      getProbability(other, 'accept', 'commit', 'decide', 'reject'),
    ),
  };
}

function describeSentence(sentence) {
  return {
    opensTopic: sentence.opensTopic,
    opensSubtopic: sentence.opensSubtopic,
    posesChoice: hasCue(sentence, 'alternative'),
    chat: getProbability(sentence, 'chat', 'next'),
    report: getProbability(sentence, 'report', 'moved'),
    question: getProbability(sentence, 'question'),
    task: getProbability(sentence, ...TASK_LABELS),
    choice: getProbability(sentence, 'propose', 'decide'),
    aside: getProbability(sentence, 'hypothetical', 'reject', 'accept', 'correct', 'done'),
  };
}

function describePhrase(phrase, sentence) {
  const { tokens, extendedTokens } = phrase;
  const clause = sentence.tokens.filter(
    (token) => token.clauseIndex === tokens[0].clauseIndex && isWord(token),
  );
  const hasClauseCue = (...names) =>
    sentence.cues.some(
      ({ name, start }) => names.includes(name) && clause.includes(sentence.tokens[start]),
    );
  return {
    isPrepositional:
      Boolean(phrase.preposition) &&
      !sentence.cues.some(({ name, end }) => name === 'objectLead' && end === phrase.start),
    isAttached: phrase.isAttached,
    hasAttachment: extendedTokens.length > tokens.length,
    isFirstPhrase: sentence.phrases[0] === phrase,
    isBesideVerb:
      isVerb(sentence.tokens[phrase.start + extendedTokens.length]) ||
      isVerb(sentence.tokens[phrase.start - 1]),
    isInVerblessClause: !clause.some(isVerb),
    isInDependentClause: clause[0].pos === 'SCONJ',
    isDefective: hasClauseCue('defect', 'negation', 'needLead'),
    hasDeterminer: tokens[0].pos === 'DET',
    isAlternative: [phrase.start - 1, phrase.end].some((index) =>
      ['or', 'oder'].includes(sentence.tokens[index]?.norm),
    ),
    isStandardHeading: hasClauseCue('standardHeading'),
    isCounted: tokens[0].pos === 'NUM',
    isSiteNoun: tokens.some(({ isSiteNoun }) => isSiteNoun),
    isPlace: tokens.some(({ isPlaceNoun }) => isPlaceNoun),
    isGeneric: !extendedTokens.some(isSpecific),
    isCompound: phrase.terms.length > 1 || phrase.terms[0].length > 8,
  };
}

/**
 * Lists the noun phrases that a line could refer to, each with its `features`. The query holds the
 * line's `lineTokens`, the `tokenIndex` at which it starts in `anchor`, and any `anaphor`.
 */
export function describeReferents(
  anchor,
  { lineTokens, tokenIndex = Infinity, anaphor },
  { sentences, language },
) {
  const window = [
    ...sentences.slice(Math.max(0, anchor.index - MAX_LOOKBACK), anchor.index),
    anchor,
  ];
  const surroundings = [
    ...window,
    ...sentences.slice(anchor.index + 1, anchor.index + 1 + MAX_LOOKAHEAD),
  ];
  const lineTerms = getTerms(lineTokens);
  return window.flatMap((sentence) => {
    if (sentence.phrases.length === 0) return [];
    const distanceFeatures = describeDistance(sentence, anchor, window);
    const sentenceFeatures = describeSentence(sentence);
    return sentence.phrases
      .filter(
        ({ end, terms }) =>
          (sentence !== anchor || end <= tokenIndex) && getCoverage(terms, lineTerms) < 1,
      )
      .map((phrase) => ({
        ...phrase,
        sentence,
        features: Object.assign(
          describePhrase(phrase, sentence),
          distanceFeatures,
          sentenceFeatures,
          {
            followsAnaphor:
              sentence !== anchor &&
              sentence.tokens
                .slice(0, phrase.start)
                .some((_, index) => isAnaphor(sentence.tokens, index, language.lexicon)),
            governsAnaphor:
              sentence !== anchor &&
              sentence.tokens.some(
                (token, index) =>
                  index >= phrase.end &&
                  token.clauseIndex === phrase.tokens[0].clauseIndex &&
                  isAnaphor(sentence.tokens, index, language.lexicon),
              ),
            isLastPhrase: sentence.phrases.findLast(({ isAttached }) => !isAttached) === phrase,
            isTaskObject:
              sentence !== anchor &&
              Boolean(
                sentence.action?.isLed && sentence.action.complement.includes(phrase.tokens.at(-1)),
              ),
            mentions: Math.log(
              surroundings.filter(({ terms }) => countSharedTerms(phrase.terms, terms) > 0).length,
            ),
            sharesSentenceWithLine:
              sentence !== anchor && countSharedTerms(lineTerms, sentence.terms) > 0,
            sharesPhraseWithLine: countSharedTerms(lineTerms, getTerms(phrase.extendedTokens)) > 0,
            disagrees: Boolean(anaphor) && !language.canReferTo(anaphor, phrase),
          },
        ),
      }));
  });
}

/** The features of adding nothing to a line, which compete with those of the phrases. */
export function describeCompleteLine(lineTokens) {
  return {
    line: 1,
    lineNouns: Math.log1p(getNounTerms(lineTokens.filter(isSpecific)).length),
    lineSiteNouns: Math.log1p(
      lineTokens.filter((token) => token.isSiteNoun && isSpecific(token)).length,
    ),
    lineHasPlace: lineTokens.some(
      (token, index) => token.pos === 'ADP' && lineTokens.slice(index).some(isSpecific),
    ),
  };
}
