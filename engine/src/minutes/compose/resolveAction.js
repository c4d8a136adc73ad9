import { countSharedTerms, getNounTerms } from '../text/terms.js';
import { isNoun } from '../text/tokens.js';
import { readFirstStep } from './actionParts.js';
import { createObjectQuery } from './createObjectQuery.js';
import { getHeadNoun } from './describePhrase.js';
import { expandObject } from './expandObject.js';
import { isEligibleReferent, readReferentTokens, removeCount } from './findSubject.js';
import { rankReferents } from './rankReferents.js';
import { resolvePerson } from './resolvePerson.js';

// How many times as likely as the next thing an object has to be for the line to assert it.
const MIN_OBJECT_ODDS = 1.7;
const MIN_OBJECT_PROBABILITY = 0.33;
// The "it out" of "sort it out".
const MAX_VAGUE_COMPLEMENT_LENGTH = 2;
const TYPICAL_OBJECT_CLASSES = {
  writing: ['document', 'picture'],
  supplying: ['document'],
  repairing: ['part', 'defect'],
};

/** The referent's words, as they fit the gap that `query` describes. */
function toObjectTokens(referent, { lineTokens, isHeadOnly, index }, language) {
  const { isDefective, isNeeded, isPartitive } = referent.features;
  // With a phrase of its own after the object, a line has no room for those attached to it.
  const isAttribute = language.lexicon.words.attributeLead.has(
    referent.extendedTokens[referent.tokens.length]?.norm,
  );
  const omitsAttachments = readFirstStep(lineTokens).some(isNoun) && !isAttribute;
  const phrase = omitsAttachments ? referent.tokens : readReferentTokens(referent, lineTokens);
  if (isHeadOnly) {
    // "Another one" of "the life rings" is "another life ring".
    const singularHead = lineTokens[index]?.norm === 'one' && getHeadNoun(referent);
    return phrase
      .slice(phrase.findIndex(isNoun))
      .map((token) =>
        token === singularHead && token.norm !== token.lemma
          ? { ...token, text: token.lemma }
          : token,
      );
  }
  const { sentence, start } = referent;
  const [count, preposition] = sentence.tokens.slice(Math.max(0, start - 2), start);
  // "The panels" would mean all of them, where "three of the panels" are cracked.
  if (isPartitive && isDefective && count.pos === 'NUM') return [count, preposition, ...phrase];
  // "Them" may be only some of "the twenty limes", unless it was said of all that they are faulty.
  const isCountCertain =
    (isDefective || isNeeded) && !isPartitive && !phrase.some(({ value }) => value === 1);
  return language.toObjectPhrase({
    ...referent,
    tokens: isCountCertain ? phrase : removeCount(phrase),
  });
}

/** Whether `antecedent` is far likelier than `competitor`, or is the only typical object of `verb`. */
function isCertainObject(antecedent, competitor, verb, { getNounClass, getVerbClass }) {
  const typicalClasses = TYPICAL_OBJECT_CLASSES[getVerbClass(verb)] ?? [];
  const isTypical = (referent) => typicalClasses.includes(getNounClass(getHeadNoun(referent)));
  const minProbability = Math.max(MIN_OBJECT_PROBABILITY, MIN_OBJECT_ODDS * competitor.probability);
  return (
    antecedent.probability >= minProbability || (isTypical(antecedent) && !isTypical(competitor))
  );
}

/**
 * Fills in what an action only refers to. `source` is the sentence that it was taken from. A wrong
 * object would misquote the speaker, so two of similar probability are returned as `candidates`.
 */
export function resolveAction(spokenAction, sentence, context) {
  const { language, weights } = context;
  const { maps, words } = language.lexicon;
  const action = resolvePerson(spokenAction, sentence, context);
  const query = createObjectQuery(action, sentence, language);
  if (!query) return expandObject(action, sentence, context);
  const isProVerb =
    words.proVerb.has(action.verb) && action.complement.every(({ terms }) => !terms?.length);
  const [antecedent, ...others] = rankReferents(sentence, query, weights.objects, context).filter(
    (referent) => isEligibleReferent(referent, language),
  );
  if (!antecedent) return action;
  const object = toObjectTokens(antecedent, query, language);
  const isVague = isProVerb && action.complement.length <= MAX_VAGUE_COMPLEMENT_LENGTH;
  const verb = isVague && action.complement.length <= 1 ? maps.wording.get('resolve') : action.verb;
  const resolvedAction = { ...action, verb, isVague, antecedent, source: antecedent.sentence };
  const competitor = others.find(
    (other) =>
      !antecedent.mentions.includes(other) &&
      countSharedTerms(other.terms, getNounTerms(object)) === 0,
  );
  const isUncertain =
    !isVague && competitor && !isCertainObject(antecedent, competitor, query.verb, language);
  return isUncertain
    ? { ...resolvedAction, candidates: [antecedent, competitor] }
    : {
        ...resolvedAction,
        complement: action.complement.toSpliced(query.index, query.length, ...object),
      };
}
