import { countSharedTerms } from '../text/terms.js';
import { isNoun } from '../text/tokens.js';
import { readFirstStep } from './actionParts.js';
import { createObjectQuery } from './createObjectQuery.js';
import { getHeadNoun } from './describePhrase.js';
import { expandObject } from './expandObject.js';
import { findExcerpt } from './findExcerpt.js';
import { isEligibleReferent, readReferentTokens, removeCount } from './findSubject.js';
import { rankReferents } from './rankReferents.js';
import { resolvePerson } from './resolvePerson.js';

// From this probability, a line asserts its likeliest object whatever else was named.
const CERTAIN_OBJECT_PROBABILITY = 0.6;
// A line names a second object that has this share of the first one's probability.
const MIN_ALTERNATIVE_SHARE = 0.75;
// An excerpt makes a line longer, so it has to be this much likelier to name the object.
const MIN_EXCERPT_GAIN = 0.08;
// The "it out" of "sort it out".
const MAX_VAGUE_COMPLEMENT_LENGTH = 2;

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

/** What a line says in place of an uncertain object: an `excerpt`, or two `alternatives`. */
function describeUncertainObject(referents, action, sentence, lexicon) {
  const [antecedent] = referents;
  if (antecedent.probability >= CERTAIN_OBJECT_PROBABILITY) return undefined;
  const excerpt = findExcerpt(referents, action, sentence, lexicon);
  if (excerpt?.probability >= antecedent.probability + MIN_EXCERPT_GAIN) return { excerpt };
  const competitor = referents.find(({ terms }) => countSharedTerms(terms, antecedent.terms) === 0);
  const isTie = competitor?.probability >= MIN_ALTERNATIVE_SHARE * antecedent.probability;
  return isTie ? { alternatives: [antecedent, competitor] } : undefined;
}

/**
 * Fills in what an action only refers to. `source` is the sentence that it was taken from. A wrong
 * object would misquote the speaker, so an `uncertainObject` stays out of the complement.
 */
export function resolveAction(spokenAction, sentence, context) {
  const { language, weights } = context;
  const { maps, words } = language.lexicon;
  const action = resolvePerson(spokenAction, sentence, context);
  const query = createObjectQuery(action, sentence, language);
  if (!query) return expandObject(action, sentence, context);
  const isProVerb =
    words.proVerb.has(action.verb) && action.complement.every(({ terms }) => !terms?.length);
  const referents = rankReferents(sentence, query, weights.objects, context).filter((referent) =>
    isEligibleReferent(referent, language),
  );
  const [antecedent] = referents;
  if (!antecedent) return action;
  const isVague = isProVerb && action.complement.length <= MAX_VAGUE_COMPLEMENT_LENGTH;
  const verb = isVague && action.complement.length <= 1 ? maps.wording.get('resolve') : action.verb;
  const resolvedAction = { ...action, verb, isVague, antecedent, source: antecedent.sentence };
  const uncertainObject = describeUncertainObject(referents, action, sentence, language.lexicon);
  if (uncertainObject) return { ...resolvedAction, uncertainObject };
  const object = toObjectTokens(antecedent, query, language);
  return {
    ...resolvedAction,
    complement: action.complement.toSpliced(query.index, query.length, ...object),
  };
}
