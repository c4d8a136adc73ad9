import { countSharedTerms, getNounTerms } from '../text/terms.js';
import { isNoun } from '../text/tokens.js';
import { readFirstStep } from './actionParts.js';
import { createObjectQuery } from './createObjectQuery.js';
import { getHeadNoun } from './describePhrase.js';
import { readReferentTokens, removeCount } from './findSubject.js';
import { rankReferents } from './rankReferents.js';
import { resolvePerson } from './resolvePerson.js';

// How many times as likely as the next thing an object has to be for the line to assert it.
const MIN_OBJECT_ODDS = 1.7;
const MIN_OBJECT_PROBABILITY = 0.33;
const MAX_EXPANSION_LOOKBACK = 10;

/** Gives a shortened noun its full form again: "the heap" was "the spoil heap by the gate". */
function expandObject(action, anchor, { sentences }) {
  const { complement } = action;
  const index = complement.findIndex(({ isSubjectNoun }) => isSubjectNoun);
  if (index < 0 || isNoun(complement[index + 1]) || complement[index + 1]?.pos === 'NUM')
    return action;
  const isLast = !complement.slice(index + 1).some(isNoun);
  for (const sentence of sentences
    .slice(Math.max(0, anchor.index - MAX_EXPANSION_LOOKBACK), anchor.index)
    .reverse()) {
    const phrase = sentence.phrases.find(({ tokens }) =>
      tokens.at(-1).norm.endsWith(complement[index].norm),
    );
    const tokens =
      phrase &&
      (isLast ? phrase.extendedTokens : phrase.tokens).slice(
        phrase.tokens.findIndex(({ isSubjectNoun }) => isSubjectNoun),
      );
    if (tokens && (tokens.length > 1 || tokens[0].norm !== complement[index].norm)) {
      return { ...action, source: sentence, complement: complement.toSpliced(index, 1, ...tokens) };
    }
    if (sentence.opensTopic) break;
  }
  return action;
}

/** The referent's words, as they fit the gap that `query` describes. */
function toObjectTokens(referent, { lineTokens, isHeadOnly, index }, language) {
  const { isDefective, isNeeded, isPartitive } = referent.features;
  // With a phrase of its own after the object, a line has no room for those attached to it.
  const isAttribute = language.lexicon.words.attributeLead.has(
    referent.extendedTokens[referent.tokens.length]?.norm,
  );
  const isCrowded = readFirstStep(lineTokens).some(isNoun) && !isAttribute;
  const phrase = isCrowded ? referent.tokens : readReferentTokens(referent, lineTokens);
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
  // "Them" may be only some of "the twenty limes", unless it was said of all that they are faulty.
  const isCountCertain =
    (isDefective || isNeeded) && !isPartitive && !phrase.some(({ value }) => value === 1);
  return language.toObjectPhrase({
    ...referent,
    tokens: isCountCertain ? phrase : removeCount(phrase),
  });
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
  const [antecedent, ...others] = rankReferents(sentence, query, weights.objects, context);
  if (!antecedent) return action;
  const object = toObjectTokens(antecedent, query, language);
  const isVague = isProVerb && action.complement.length <= 2;
  const verb = isVague && action.complement.length <= 1 ? maps.wording.get('resolve') : action.verb;
  const resolvedAction = { ...action, verb, isVague, antecedent, source: antecedent.sentence };
  const rival = others.find(
    (other) =>
      !antecedent.mentions.includes(other) &&
      countSharedTerms(other.terms, getNounTerms(object)) === 0,
  );
  const isUncertain =
    !isVague &&
    rival &&
    antecedent.probability < Math.max(MIN_OBJECT_PROBABILITY, MIN_OBJECT_ODDS * rival.probability);
  return isUncertain
    ? { ...resolvedAction, candidates: [antecedent, rival] }
    : {
        ...resolvedAction,
        complement: action.complement.toSpliced(query.index, query.length, ...object),
      };
}
