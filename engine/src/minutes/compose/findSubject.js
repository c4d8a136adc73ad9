import { weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage, getNounTerms, getTerms } from '../text/terms.js';
import { isNoun, joinTokens, trimTokens } from '../text/tokens.js';
import { describeCompleteLine } from './describeReferents.js';
import { countTextWords, MAX_LINE_WORDS } from './limitWords.js';
import { rankReferents } from './rankReferents.js';

// How far a subject may score below "the line is complete", by how many things the line names.
// A line that lacks its subject is useless, whereas one subject too many only makes it longer.
const SCORE_MARGINS = [4, 2, 1.3, 0.5];
const CLAUSE_MARGIN = -1;
const SECOND_SUBJECT_PENALTY = 1.8;
const MAX_SETTLEMENT = 0.85;
const MIN_COMPOUND_LENGTH = 12;
const MAX_SUBJECT_COUNT = 2;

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

/** "The schedule" names nothing, "the panel" one thing, and "the panel schedule" or "Verteilerplan" two. */
function countSpecificNouns(tokens) {
  const terms = getNounTerms(tokens.filter((token) => !token.isGenericNoun));
  const isQualified =
    tokens.some(({ isGenericNoun }) => isGenericNoun) ||
    terms.some((term) => term.length >= MIN_COMPOUND_LENGTH);
  return terms.length > 0 && isQualified ? terms.length + 1 : terms.length;
}

/** "Roof tiles" adds only "roof" to a line about "the grey tiles". */
function removeRepeatedHead(tokens, lineTokens) {
  const isRepeated = lineTokens.some(({ lemma }) => lemma === tokens.at(-1).lemma);
  return isRepeated && isNoun(tokens.at(-1)) && tokens.at(-2)?.isSiteNoun
    ? tokens.slice(0, -1)
    : tokens;
}

/** The phrases that are likely enough to be a line's subject, each with the `margin` by which. */
function listLikelySubjects({ tokens: lineTokens, isClause }, anchor, context) {
  const weights = context.weights.subjects;
  const nounCount = countSpecificNouns(lineTokens);
  const minScore =
    weighFeatures(describeCompleteLine(lineTokens), weights) -
    (isClause ? CLAUSE_MARGIN : (SCORE_MARGINS[nounCount] ?? 0));
  const isPlausible = ({ features, tokens, sentence }) =>
    nounCount === 0 ||
    (!features.crossesSubtopic &&
      (features.opensTopic || features.crossesSettlement < MAX_SETTLEMENT) &&
      (tokens.findLast(isNoun).isSiteNoun ||
        features.isPlace ||
        (features.mentions > 0 && !features.opensTopic) ||
        (features.opensTopic && (!features.isPrepositional || hasCue(sentence, 'topicLead'))) ||
        !context.isAboutSite));
  return rankReferents(anchor, { lineTokens }, weights, context)
    .filter(
      (referent) =>
        isPlausible(referent) &&
        !referent.features.isStandardHeading &&
        !referent.features.isAlternative &&
        !(referent.features.isGeneric && nounCount > 1),
    )
    .map((referent, index) => ({
      ...referent,
      margin: referent.score - minScore - (index > 0 ? (SCORE_MARGINS[nounCount] ?? 0) / 3 : 0),
    }));
}

/**
 * What is under discussion and left unsaid by a line, so that the line can stand alone. A line whose
 * object is one of several `candidates` gets those.
 */
export function findSubject(line, anchor, context) {
  const { tokens: lineTokens, text, candidates } = line;
  const subject = { labels: [], terms: [], sentences: [] };
  for (const referent of candidates ?? listLikelySubjects(line, anchor, context)) {
    if (
      subject.labels.length === MAX_SUBJECT_COUNT ||
      referent.margin < subject.labels.length * SECOND_SUBJECT_PENALTY
    )
      break;
    if (
      !candidates &&
      subject.labels.length > 0 &&
      (referent.features.isGeneric || countSpecificNouns(lineTokens) > 1)
    )
      continue;
    const attachedTerms = getNounTerms(referent.extendedTokens.slice(referent.tokens.length));
    const tokens =
      getCoverage(attachedTerms, [...getTerms(lineTokens), ...subject.terms]) > 0
        ? referent.tokens
        : referent.extendedTokens;
    const label = formatLabel(removeRepeatedHead(tokens, lineTokens), context.language);
    if (text.toLowerCase().includes(label.toLowerCase())) continue;
    if (
      countSharedTerms(referent.terms, subject.terms) > 0 ||
      countTextWords([text, ...subject.labels, label].join(' ')) > MAX_LINE_WORDS
    )
      continue;
    subject.labels.push(label);
    subject.terms.push(...getNounTerms(tokens));
    subject.sentences.push(referent.sentence);
  }
  return subject;
}
