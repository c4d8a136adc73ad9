import { getProbability } from '../../classifier/labels.js';
import { toLogOdds } from '../../lines/confidence.js';
import { hasCue, hasMatch } from '../../text/patterns.js';
import { describeActs, toFlags } from '../../classifier/features.js';
import { isFirstPerson } from '../wording/wordClasses.js';

const MARKER_PATTERNS = ['withheldConsent', 'claim', 'warning', 'formalNotice', 'recordRequest'];

export function listObjectionMarkers(tokens, { patterns }) {
  return MARKER_PATTERNS.filter((name) => hasMatch(tokens, patterns[name]));
}

/** The features by which the `objections` model decides whether a sentence disagrees or gives notice. */
export function describeObjection(sentence, { sentences, language: { lexicon }, meeting }) {
  const { tokens, cues, index, turnIndex } = sentence;
  const isPersonal = tokens.some((token) => isFirstPerson(token, lexicon));
  const traits = [
    ...listObjectionMarkers(tokens, lexicon),
    ...cues.map(({ name }) => `cue ${name}`),
  ];
  return {
    bias: 1,
    objectionOdds: toLogOdds(getProbability(sentence, 'object')),
    isPersonal,
    isPast: sentence.isPast,
    hasNoun: sentence.nounTerms.length > 0,
    isNegatedCondition: hasCue(sentence, 'negation') && hasCue(sentence, 'condition'),
    startsTurn: sentences[index - 1]?.turnIndex !== turnIndex,
    ...describeActs('act', sentence),
    ...describeActs('previous', sentences[index - 1]),
    ...describeActs('next', sentences[index + 1]),
    ...toFlags([
      `language ${meeting.language}`,
      ...traits,
      ...(isPersonal ? traits.map((trait) => `personal ${trait}`) : []),
      ...tokens.map(({ lemma }) => `word ${lemma}`),
    ]),
  };
}
