import { joinFeatures } from '../classifier/features.js';
import { getProbability } from '../classifier/labels.js';
import { isPersonalPronoun } from '../compose/cleanTokens.js';
import { toLogOdds } from '../lines/confidence.js';
import { countSharedTerms, getCoverage, getNounTerms, getTerms } from '../text/terms.js';
import { countWords, isDate, isVerb, isWord } from '../text/tokens.js';
import { describeGaps } from './describeQuality.js';
import { getFunctionWord } from './describeSentences.js';

const NEARBY_WINDOW = 6;
const CONCISE_WORD_COUNT = 15;
const EXCESS_WORD_UNIT = 6;
const ANTECEDENT_SCALE = 2;
const DECIDING_CUES = [
  'suggestion',
  'ruling',
  'change',
  'jointPlan',
  'settled',
  'standingRule',
  'preference',
];

/** Counts what the clauses are like, and the words that they start with. */
function describeClauses(clauses, statement, { language }) {
  const features = {};
  const cuedTokens = statement.cues
    .filter(({ name }) => DECIDING_CUES.includes(name))
    .map(({ end }) => statement.tokens[end - 1]);
  const wordClauses = clauses
    .map((tokens) => tokens.filter(isWord))
    .filter((words) => words.length > 0);
  for (const clause of wordClauses) {
    const [first, second] = clause.map(getFunctionWord);
    const flags = {
      count: true,
      isVerbless: !clause.some(isVerb),
      isPast: language.isPastTense(clause),
      isCopula: clause.find(isVerb)?.pos === 'AUX' && !clause.some(({ pos }) => pos === 'VERB'),
      isCued: clause.some((token) => cuedTokens.includes(token)),
      hasNoun: clause.some(({ isSubjectNoun }) => isSubjectNoun),
      hasFigure: clause.some((token) => token.pos === 'NUM' || isDate(token)),
      hasPerson: clause.some((token) => isPersonalPronoun(token, language.lexicon)),
      [`starts ${first}`]: true,
      [`starts ${first} ${second}`]: true,
    };
    for (const [name, isSet] of Object.entries(flags))
      features[name] = (features[name] ?? 0) + Number(isSet);
  }
  return features;
}

/** The features by which one statement of a decision is preferred to the others. */
export function describeStatement(wording, { statement, confidence }, context) {
  const { tokens, form, kept, before, after, antecedent } = wording;
  const terms = getTerms(tokens);
  const nearbyTerms = context.sentences
    .slice(Math.max(0, statement.index - NEARBY_WINDOW), statement.index + NEARBY_WINDOW)
    .flatMap((sentence) => (sentence.index === statement.index ? [] : sentence.terms));
  return joinFeatures({
    sentence: {
      confidence: toLogOdds(confidence),
      proposes: getProbability(statement, 'propose'),
      decides: getProbability(statement, 'decide'),
      agrees: getProbability(statement, 'agree'),
      isQuestion: statement.isQuestion,
    },
    line: {
      [form]: true,
      [`starts ${tokens[0].pos}`]: true,
      length: Math.log(countWords(tokens)),
      excessLength: Math.max(0, countWords(tokens) - CONCISE_WORD_COUNT) / EXCESS_WORD_UNIT,
      nouns: Math.log1p(getNounTerms(tokens).length),
      echoes: Math.log1p(countSharedTerms(terms, nearbyTerms)),
      coverage: getCoverage(statement.terms, terms),
      isResolved: Boolean(antecedent),
      antecedent: ANTECEDENT_SCALE * (antecedent?.probability ?? 0),
    },
    gap: describeGaps(wording, context.language),
    first: describeClauses(kept.slice(0, 1), statement, context),
    further: describeClauses(kept.slice(1), statement, context),
    before: describeClauses(before, statement, context),
    after: describeClauses(after, statement, context),
  });
}

/** The features of adding what the decision is about to a statement. */
export function describeSubject({ tokens, form, antecedent }, subject) {
  return joinFeatures({
    subject: {
      bias: 1,
      [form]: true,
      probability: toLogOdds(subject.probability),
      opensTopic: subject.sentence.opensTopic,
      isSiteNoun: subject.tokens.some(({ isSiteNoun }) => isSiteNoun),
      mentions: Math.log(subject.mentions.length),
      extendsLineNoun: countSharedTerms(subject.terms.slice(-1), getNounTerms(tokens)) > 0,
      followsChoice: tokens.some(({ kind }) => kind === 'choice'),
      lineLacksSubject: !tokens[0].pos,
      wasProposed: getProbability(subject.sentence, 'propose', 'reject', 'hypothetical'),
      isAskedAbout: subject.sentence.isQuestion,
      followsResolution: Boolean(antecedent),
      lineNouns: Math.log1p(getNounTerms(tokens).length),
      lineHasNoNoun: getNounTerms(tokens).length === 0,
    },
  });
}
