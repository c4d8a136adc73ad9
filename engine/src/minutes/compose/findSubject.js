import { weighFeatures } from '../text/collections.js';
import { countSharedTerms, getCoverage, getNounTerms, getTerms } from '../text/terms.js';
import { joinTokens, trimTokens } from '../text/tokens.js';
import { describeCompleteLine } from './describeReferents.js';
import { countTextWords, MAX_LINE_WORDS } from './limitWords.js';
import { rankReferents } from './rankReferents.js';

// How far the first and second subject may score below "the line is complete". A line that lacks
// its subject is useless, whereas one subject too many only makes it longer.
const SCORE_MARGINS = [1.5, 0];
const MAX_SCORE_GAP = 1.2;

/** Writes a noun phrase as a label: "the gate on the ramp" becomes "gate on the ramp". */
export function formatLabel(tokens, language) {
  return joinTokens(
    language
      .toLabelPhrase(trimTokens(tokens, () => false))
      .map(language.toMidSentence)
      .flatMap(language.neutralizeDeterminer),
  );
}

/** What is under discussion and left unsaid by a line, so that the line can stand alone. A line whose object is one of several `candidates` gets those. */
export function findSubject({ tokens: lineTokens, text, candidates }, anchor, context) {
  const weights = context.referentWeights.subject;
  const completeScore = weighFeatures(describeCompleteLine(lineTokens), weights);
  const subject = { labels: [], terms: [], sentences: [] };
  const referents = rankReferents(anchor, { lineTokens }, weights, context);
  const isWorthAdding = ({ score }) =>
    score > completeScore - SCORE_MARGINS[subject.labels.length] &&
    score >= referents[0].score - MAX_SCORE_GAP;
  for (const referent of candidates ?? referents) {
    if (!candidates && !isWorthAdding(referent)) break;
    const attachedTerms = getNounTerms(referent.extendedTokens.slice(referent.tokens.length));
    const tokens =
      getCoverage(attachedTerms, [...getTerms(lineTokens), ...subject.terms]) > 0
        ? referent.tokens
        : referent.extendedTokens;
    const label = formatLabel(tokens, context.language);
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
