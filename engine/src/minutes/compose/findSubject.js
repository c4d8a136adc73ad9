import { getCoverage, getNounTerms, getTerms } from '../text/terms.js';
import { isNoun, joinTokens, trimTokens } from '../text/tokens.js';
import { getHeadNoun, isSpecificNoun } from './describePhrase.js';
import { countTextWords, MAX_LINE_WORDS } from './limitWords.js';
import { isDeniedReferent } from './negations.js';
import { rankReferents } from './rankReferents.js';

// By how many things the line names. A line that names none is useless without its subject, whereas
// a wrong subject spoils one that stands alone.
const MIN_SUBJECT_PROBABILITIES = [0.15, 0.25, 0.38];
const MIN_EARLIER_SUBTOPIC_PROBABILITY = 0.4;

/** Writes a noun phrase as a label: "the gate on the ramp" becomes "gate on the ramp". */
export function formatLabel(tokens, language) {
  // "Next item roof" and "Thema Dach" are about the roof.
  const start = tokens.findIndex(
    (token, index) =>
      isNoun(token) &&
      language.lexicon.words.vagueNoun.has(token.norm) &&
      tokens[index + 1]?.isSubjectNoun &&
      !tokens.slice(0, index).some(isNoun),
  );
  const phrase = language.toLabelPhrase(trimTokens(tokens.slice(start + 1), () => false));
  return joinTokens(phrase.map(language.toMidSentence).flatMap(language.neutralizeDeterminer));
}

/** A referent's words, with the phrases attached to it unless the line already holds those. */
export function readReferentTokens({ tokens, extendedTokens, features }, lineTokens) {
  // "I've got fans in the van" tells where they are now, and not which are meant.
  if (features.isPossession) return tokens;
  const attachedTerms = getNounTerms(extendedTokens.slice(tokens.length));
  return getCoverage(attachedTerms, getTerms(lineTokens)) > 0 ? tokens : extendedTokens;
}

/** A count would read as the line's own: "Mark the openings (twenty-six dampers)". */
export function removeCount(tokens) {
  const countIndex = tokens.findIndex(({ pos }) => pos !== 'DET');
  const isCount =
    tokens[countIndex].kind === 'number' &&
    tokens.slice(countIndex + 1).some(isNoun) &&
    tokens[countIndex + 1].pos !== 'NUM';
  return isCount ? tokens.toSpliced(countIndex, 1) : tokens;
}

/** Whether a line may name a referent as its object or subject. People are left to `resolvePerson`. */
export function isEligibleReferent(referent, { lexicon, getNounClass }) {
  return getNounClass(getHeadNoun(referent)) !== 'person' && !isDeniedReferent(referent, lexicon);
}

function getMinProbability({ tokens, isIncomplete }, { distance }) {
  if (distance.crossesSubtopic && getNounTerms(tokens).length > 0)
    return MIN_EARLIER_SUBTOPIC_PROBABILITY;
  const nounCount = isIncomplete ? 0 : tokens.filter(isSpecificNoun).length;
  return MIN_SUBJECT_PROBABILITIES[nounCount] ?? MIN_SUBJECT_PROBABILITIES.at(-1);
}

/** The phrase that a line needs to stand alone, if one is likely enough. */
export function selectSubject(line, anchor, context) {
  const query = { lineTokens: line.tokens, verb: line.verb };
  const referent = rankReferents(anchor, query, context.weights.subjects, context).find((phrase) =>
    isEligibleReferent(phrase, context.language),
  );
  if (!referent || referent.probability < getMinProbability(line, referent)) return undefined;
  if (countTextWords(line.text) + referent.extendedTokens.length >= MAX_LINE_WORDS)
    return undefined;
  return { ...referent, tokens: removeCount(readReferentTokens(referent, line.tokens)) };
}
