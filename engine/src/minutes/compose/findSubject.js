import { findBest } from '../text/collections.js';
import { getCoverage, getNounTerms } from '../text/terms.js';
import { joinTokens, trimTokens } from '../text/tokens.js';
import { rankPhrases } from './rankPhrases.js';

// The fewer things a line names itself, the less salient its subject needs to be.
const MIN_SCORE_BY_NOUN_COUNT = [0.08, 0.2, 0.35, 0.55];

/** Writes a noun phrase as a label: "the gate on the ramp" becomes "gate on the ramp". */
export function formatLabel(tokens, language) {
  return joinTokens(
    trimTokens(
      tokens,
      ({ pos }) => pos === 'DET',
      () => false,
    )
      .map(language.toMidSentence)
      .flatMap(language.neutralizeDeterminer),
  );
}

/** The thing under discussion that a line leaves unsaid, so that the line can stand alone. */
export function findSubject(lineTokens, anchor, { sentences, isBoundary }) {
  const lineTerms = lineTokens.flatMap(({ terms }) => terms ?? []);
  const nounCount = getNounTerms(lineTokens.filter(({ isGenericNoun }) => !isGenericNoun)).length;
  const minScore = MIN_SCORE_BY_NOUN_COUNT[Math.min(nounCount, MIN_SCORE_BY_NOUN_COUNT.length - 1)];
  const subject = findBest(
    rankPhrases(sentences, anchor, { isBoundary }).filter(
      ({ terms }) => getCoverage(terms, lineTerms) < 1,
    ),
    ({ score, sentence, terms, extendedTokens }) =>
      score *
      (sentence === anchor && !sentence.opensTopic ? 0.5 : 1) *
      (sentence.opensTopic ? 2 : 1) *
      (getCoverage(terms, lineTerms) > 0 ? 2 : 1) *
      (extendedTokens.some((token) => token.isSubjectNoun && !token.isGenericNoun) ? 1 : 0.6),
    minScore,
  );
  if (!subject) return undefined;
  const attachedTerms = getNounTerms(subject.extendedTokens.slice(subject.tokens.length));
  return {
    sentence: subject.sentence,
    tokens: getCoverage(attachedTerms, lineTerms) > 0 ? subject.tokens : subject.extendedTokens,
  };
}
