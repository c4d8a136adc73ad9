import { getProbability } from '../classifier/labels.js';
import { getMaximum } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getCoverage, getNounTerms } from '../text/terms.js';
import { isVerb, isWord } from '../text/tokens.js';
import { isAnaphor, isPersonalPronoun } from './cleanTokens.js';
import { getWordClass, isSpecificNoun } from './describePhrase.js';
import { countTextWords } from './limitWords.js';
import { isTaskVerb } from './selectAction.js';

const CONTEXT_LENGTH = 8;
const USUAL_WORD_COUNT = 12;
// A line has many pairs, and at full scale they would outweigh its other features.
const WORD_ORDER_SCALE = 0.5;

function describeAction({ action, spokenAction, sentence }, { lexicon, getVerbClass }) {
  if (!action) return { isFragment: true, fragmentHasVerb: sentence.tokens.some(isVerb) };
  const { verb, antecedent, agent, removed } = action;
  const clause = sentence.tokens.filter(
    (token) => token.clauseIndex === spokenAction.clauseIndex && isWord(token),
  );
  return {
    isLed: action.isLed,
    isImplied: action.isImplied,
    isMissing: action.isMissing,
    isPassive: action.isPassive,
    isSecondary: action.isSecondary,
    isVague: action.isVague,
    hasUnknownPerson: action.hasUnknownPerson,
    hasExcerpt: Boolean(action.uncertainObject?.excerpt),
    isUncertain: Boolean(action.uncertainObject),
    isMainAction: spokenAction.verb === sentence.action?.verb,
    hasAgent: Boolean(agent),
    hasTaskVerb: isTaskVerb(verb, lexicon),
    hasLightVerb: lexicon.words.lightVerb.has(verb),
    hasSpokenNoun: getNounTerms(spokenAction.complement).length > 0,
    objectDoubt: 1 - (antecedent?.probability ?? 1),
    isInDatedClause: clause.includes(sentence.dueDate),
    isInDependentClause:
      lexicon.words.conditionWord.has(clause[0]?.norm) || clause[0]?.pos === 'SCONJ',
    followsDate: sentence.dueDate?.clauseIndex < spokenAction.clauseIndex,
    [`verb ${verb}`]: true,
    [`agent ${getWordClass(agent)}`]: true,
    [`opener ${spokenAction.clauseIndex > 0 && getWordClass(clause[0])}`]: true,
    [`auxiliary ${clause.find(({ pos }) => pos === 'AUX')?.lemma}`]: true,
    followsTaskVerb: sentence.tokens.some(
      (token) =>
        token.clauseIndex < spokenAction.clauseIndex &&
        token.pos === 'VERB' &&
        token.form !== 'past' &&
        !token.isParticiple &&
        isTaskVerb(token.lemma, lexicon),
    ),
    [`verbClass ${getVerbClass(verb)}`]: true,
    [`removes ${getWordClass(removed?.find(isWord))}`]: true,
    removesSiteNoun: removed?.some(({ isSiteNoun }) => isSiteNoun),
  };
}

/** Each pair of neighbouring parts of speech, since written lines have fewer kinds than speech. */
function describeWordOrder(tokens) {
  const tags = ['start', ...tokens.map(({ pos }) => pos), 'end'];
  return Object.fromEntries(
    tags.slice(1).map((tag, index) => [`tags ${tags[index]} ${tag}`, WORD_ORDER_SCALE]),
  );
}

function describeWords({ tokens, text, sentence }, { sentences, language }) {
  const { lexicon } = language;
  const earlierTerms = sentences
    .slice(Math.max(0, sentence.index - CONTEXT_LENGTH), sentence.index)
    .flatMap(({ terms }) => terms);
  const nouns = tokens.filter(({ isSubjectNoun }) => isSubjectNoun);
  return {
    hasNoun: nouns.length > 0,
    specificNouns: Math.log1p(nouns.filter(isSpecificNoun).length),
    hasSiteNoun: nouns.some(({ isSiteNoun }) => isSiteNoun),
    cohesion: getCoverage(getNounTerms(tokens), earlierTerms),
    length: Math.log(countTextWords(text)),
    excessLength: Math.max(0, countTextWords(text) / USUAL_WORD_COUNT - 1),
    commaCount: tokens.filter((token) => !isWord(token)).length,
    isNegated: sentence.cues.some(
      ({ name, start }) => name === 'negation' && tokens.includes(sentence.tokens[start]),
    ),
    hasAuxiliary: tokens.some(({ pos }) => pos === 'AUX'),
    hasPersonalPronoun: tokens.some((token) => isPersonalPronoun(token, lexicon)),
    hasAnaphor: tokens.some((_, index) => isAnaphor(tokens, index, lexicon)),
    [`object ${nouns[0] && language.getNounClass(nouns[0])}`]: true,
    ...describeWordOrder(tokens),
  };
}

/** Whether a sentence outside a thread is about the same task. */
function describeNearby(sentence, first, sentences) {
  if (sentence.index > first.index) return { isLater: true };
  const between = sentences.slice(sentence.index, first.index);
  return {
    isEarlier: true,
    earlierDistance: Math.log(between.length),
    earlierProposal: getProbability(sentence, 'propose', 'question'),
    earlierIsDated: between.some(({ dueDate }) => dueDate),
    earlierIsSettled: getMaximum(between, (other) =>
      getProbability(other, 'accept', 'commit', 'reject'),
    ),
    earlierSiteNouns: between.slice(1).some(({ siteNounCount }) => siteNounCount > 0),
    earlierSharesNoun: getCoverage(first.nounTerms, sentence.terms) > 0,
  };
}

/** The features by which one of a thread's wordings is chosen, and its quality is estimated. */
export function describeWording(wording, { statements }, context) {
  const { sentence, probability } = wording;
  const features = {
    probability,
    request: getProbability(sentence, 'request', 'assign'),
    reply: getProbability(sentence, 'accept', 'correct'),
    isFirstStatement: sentence === statements[0].sentence,
    isDated: Boolean(sentence.dueDate),
    isRecap: hasCue(sentence, 'recap'),
    ...(wording.isNearby && describeNearby(sentence, statements[0].sentence, context.sentences)),
    ...describeAction(wording, context.language),
    ...describeWords(wording, context),
  };
  return Object.fromEntries(Object.entries(features).filter(([, value]) => value));
}
