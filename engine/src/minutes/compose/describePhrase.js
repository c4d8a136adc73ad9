import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { getMaximum } from '../text/collections.js';
import { findMatches, hasCue } from '../text/patterns.js';
import { includesTerm } from '../text/terms.js';
import { isCapitalized, isVerb, isWord } from '../text/tokens.js';
import { isAnaphor, isPersonalPronoun } from './cleanTokens.js';

const NEAR_SENTENCE_COUNT = 8;
const FAR_SENTENCE_COUNT = 60;
const FOLLOWING_SENTENCE_COUNT = 3;
// Subtracted from the logarithm of a letter count, so that a usual phrase has a value near 0.
export const USUAL_LOG_LENGTH = 2;

export const isSpecificNoun = (token) => token.isSubjectNoun && !token.isGenericNoun;
export const getHeadNoun = ({ tokens }) => tokens.findLast(({ isSubjectNoun }) => isSubjectNoun);

/** A function word as it is, and any other word as its part of speech. */
export function getWordClass(token) {
  if (!token) return 'none';
  return token.terms?.length > 0 || token.kind ? token.pos : token.lemma;
}

function describeSentence(sentence, { words }) {
  return {
    opensTopic: sentence.opensTopic,
    opensSubtopic: sentence.opensSubtopic,
    namesDefect: hasCue(sentence, 'defect'),
    hasFigure: sentence.tokens.some(({ pos }) => pos === 'NUM'),
    hasDate: Boolean(sentence.dueDate),
    posesChoice: hasCue(sentence, 'alternative'),
    topic: getProbability(sentence, 'topic'),
    chat: getProbability(sentence, 'chat', 'next'),
    report: getProbability(sentence, 'report', 'moved'),
    question: getProbability(sentence, 'question'),
    task: getProbability(sentence, ...TASK_LABELS),
    choice: getProbability(sentence, 'propose', 'decide'),
    aside: getProbability(sentence, 'hypothetical', 'reject', 'accept', 'correct', 'done'),
    phraseCount: Math.log(sentence.phrases.length),
    isPersonal: sentence.tokens.some((token) => isPersonalPronoun(token, { words })),
  };
}

function describePosition(phrase, sentence, lexicon) {
  const { tokens, cues, phrases } = sentence;
  const { start, end } = phrase;
  const { clauseIndex } = phrase.tokens[0];
  const clause = tokens.filter((token) => token.clauseIndex === clauseIndex && isWord(token));
  const hasClauseCue = (...names) =>
    cues.some((cue) => names.includes(cue.name) && clause.includes(tokens[cue.start]));
  const anaphorIndexes = [...tokens.keys()].filter((index) => isAnaphor(tokens, index, lexicon));
  const followsMatch = (patterns) =>
    findMatches(tokens, patterns).some((match) => match.end === start);
  return {
    isPossession: followsMatch(lexicon.patterns.possession),
    isIntroduced: followsMatch(lexicon.patterns.introduction),
    isPredicate: followsMatch(lexicon.patterns.predication),
    isPartitive:
      Boolean(phrase.preposition) &&
      ['NUM', 'DET', 'PRON'].includes(tokens[start - 2]?.pos) &&
      ['of', 'von'].includes(phrase.preposition.norm),
    isPrepositional:
      Boolean(phrase.preposition) &&
      !cues.some((cue) => cue.name === 'objectLead' && cue.end === start),
    isAttached: phrase.isAttached,
    hasAttachment: phrase.extendedTokens.length > phrase.tokens.length,
    isFirstPhrase: phrases[0] === phrase,
    isLastPhrase: phrases.findLast(({ isAttached }) => !isAttached) === phrase,
    isInFirstClause: clauseIndex === phrases[0].tokens[0].clauseIndex,
    isBesideVerb: isVerb(tokens[start + phrase.extendedTokens.length]) || isVerb(tokens[start - 1]),
    isInVerblessClause: !clause.some(isVerb),
    isInDependentClause: clause[0].pos === 'SCONJ',
    isDefective: hasClauseCue('defect'),
    isNegated: hasClauseCue('negation'),
    isNeeded: hasClauseCue('needLead', 'obligation'),
    isStandardHeading: hasClauseCue('standardHeading'),
    isAlternative: [start - 1, end].some((index) => ['or', 'oder'].includes(tokens[index]?.norm)),
    isTaskObject: Boolean(
      sentence.action?.isLed && sentence.action.complement.includes(getHeadNoun(phrase)),
    ),
    followsAnaphor: anaphorIndexes.some((index) => index < start),
    precedesAnaphor: anaphorIndexes.some((index) => tokens[index].clauseIndex > clauseIndex),
    [`before ${getWordClass(tokens[start - 1])}`]: true,
    [`after ${getWordClass(tokens[end])}`]: true,
  };
}

function describeWords(phrase, language) {
  const { tokens, extendedTokens, terms } = phrase;
  const head = getHeadNoun(phrase);
  return {
    isSiteNoun: tokens.some(({ isSiteNoun }) => isSiteNoun),
    hasSiteHead: head.isSiteNoun,
    isPlace: tokens.some(({ isPlaceNoun }) => isPlaceNoun),
    isGeneric: !extendedTokens.some(isSpecificNoun),
    isName: head.pos === 'PROPN' && isCapitalized(head) && !head.isSentenceStart,
    hasLabel: tokens.at(-1) !== head,
    hasAdjective: tokens.some(({ pos }) => pos === 'ADJ'),
    length: Math.log(terms.join('').length) - USUAL_LOG_LENGTH,
    [`first ${getWordClass(tokens[0])}`]: true,
    [`class ${language.getNounClass(head)}`]: true,
  };
}

/** How often, and in what kind of sentence, the phrase's noun is spoken elsewhere. */
function describeMentions(phrase, { index }, sentences) {
  const term = getHeadNoun(phrase).terms.at(-1);
  const mentions = sentences
    .slice(Math.max(0, index - NEAR_SENTENCE_COUNT), index + FAR_SENTENCE_COUNT)
    .filter((other) => other.index !== index && includesTerm(other.terms, term));
  const countMentions = (from, to) =>
    Math.log1p(mentions.filter((other) => other.index >= from && other.index < to).length);
  return {
    earlierMentions: countMentions(0, index),
    nearMentions: countMentions(index, index + NEAR_SENTENCE_COUNT),
    farMentions: countMentions(index + NEAR_SENTENCE_COUNT, Infinity),
    mentionInTask: getMaximum(mentions, (other) => getProbability(other, ...TASK_LABELS)),
    mentionInTopic: getMaximum(mentions, (other) => getProbability(other, 'topic')),
  };
}

/** Whether the next sentences go on about the phrase with a pronoun. */
function describeContinuation(phrase, { index }, { sentences, language }) {
  const isContinued = ({ tokens }) =>
    tokens.some(
      (token, position) =>
        isAnaphor(tokens, position, language.lexicon) && language.canReferTo(token, phrase),
    );
  const following = sentences.slice(index + 1, index + 1 + FOLLOWING_SENTENCE_COUNT);
  return { continuation: following.filter(isContinued).length / FOLLOWING_SENTENCE_COUNT };
}

/** The features of a noun phrase that hold whichever line refers to it. */
export function describePhrase(phrase, sentence, { sentences, language }) {
  const { lexicon } = language;
  return Object.assign(
    describeSentence(sentence, lexicon),
    describePosition(phrase, sentence, lexicon),
    describeWords(phrase, language),
    describeMentions(phrase, sentence, sentences),
    describeContinuation(phrase, sentence, { sentences, language }),
  );
}
