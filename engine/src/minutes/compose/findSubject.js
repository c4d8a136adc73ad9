import { getCoverage, getNounTerms, getTerms } from '../text/terms.js';
import { isNoun, joinTokens, trimTokens } from '../text/tokens.js';
import { getHeadNoun, isSpecificNoun } from './describePhrase.js';
import { countTextWords, MAX_LINE_WORDS } from './limitWords.js';
import { isDeniedReferent } from './negations.js';
import { rankReferents } from './rankReferents.js';

// A line that names nothing is useless without its subject, whereas a wrong subject spoils a line
// that stands alone. So the more a line says, the likelier its subject has to be.
const MIN_PROBABILITIES = {
  incomplete: { direct: 0.15, indirect: 0.3 },
  specific: { direct: 0.25, indirect: 0.42 },
  complete: { direct: 0.45, indirect: 0.55 },
};
// In sentences before the line.
const MAX_DIRECT_DISTANCE = 4;
// "The plan" and "the hinge" are always those of something else.
const RELATIONAL_CLASSES = ['document', 'picture', 'activity', 'part', 'defect'];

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
  if (features.isPossession && !extendedTokens.at(-1).isSiteNoun) return tokens;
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
  const lastNoun = referent.tokens.findLast(isNoun);
  const isPerson =
    lastNoun.kind === 'trade' ||
    [lastNoun, getHeadNoun(referent)].map(getNounClass).includes('person');
  return !isPerson && !isDeniedReferent(referent, lexicon);
}

/** Whether a referent was named in a statement shortly before `anchor`, and about the same point. */
function isDirectReferent({ sentence, distance, features }, anchor) {
  const isHeading = distance.opensCurrentTopic || distance.opensCurrentSubtopic;
  return (
    !distance.crossesSubtopic &&
    !distance.isSettled &&
    !features.posesChoice &&
    (isHeading || !features.isInVerblessClause) &&
    anchor.index - sentence.index <= MAX_DIRECT_DISTANCE
  );
}

/** How much `line` says by itself about which thing it means, as a key of `MIN_PROBABILITIES`. */
function classifyLine({ tokens, isIncomplete }, { getNounClass }) {
  const nouns = tokens.filter(isSpecificNoun);
  if (isIncomplete || nouns.length === 0) return 'incomplete';
  if (nouns.length > 1) return 'complete';
  return RELATIONAL_CLASSES.includes(getNounClass(nouns[0])) ? 'incomplete' : 'specific';
}

/** The phrase that a line needs to stand alone, if one is likely enough. */
export function selectSubject(line, anchor, context) {
  const { language, weights } = context;
  const query = { lineTokens: line.tokens, verb: line.verb };
  const referent = rankReferents(anchor, query, weights.subjects, context).find(
    (phrase) => !phrase.fit.isInActionClause && isEligibleReferent(phrase, language),
  );
  if (!referent) return undefined;
  const isDirect = referent.mentions.some((mention) => isDirectReferent(mention, anchor));
  const minProbability =
    MIN_PROBABILITIES[classifyLine(line, language)][isDirect ? 'direct' : 'indirect'];
  const hasRoom = countTextWords(line.text) + referent.extendedTokens.length < MAX_LINE_WORDS;
  if (referent.probability < minProbability || !hasRoom) return undefined;
  return { ...referent, tokens: removeCount(readReferentTokens(referent, line.tokens)) };
}
