import { rankReferents } from '../compose/rankReferents.js';
import { getCoverage, getNounTerms, getTerms } from '../text/terms.js';
import { isNoun } from '../text/tokens.js';

const MAX_SUBJECT_COUNT = 3;
const MIN_SUBJECT_PROBABILITY = 0.12;

/** "Steel" in "oak or steel" is the option that lost, and must not stand in the line. */
function isOption({ sentence, start, end }) {
  return sentence.cues.some((cue) => {
    const conjunctionIndex = sentence.tokens.findIndex(
      ({ pos }, index) => index > cue.start && index < cue.end && pos === 'CCONJ',
    );
    return (
      cue.name === 'alternative' &&
      conjunctionIndex >= 0 &&
      [start - 1, end].includes(conjunctionIndex)
    );
  });
}

/** The things that a sentence is most likely about without naming them, each by its best mention. */
export function listSubjects(sentence, context) {
  const query = { lineTokens: sentence.tokens, verb: sentence.action?.verb };
  return rankReferents(sentence, query, context.weights.subjects, context)
    .filter((referent) => referent.probability >= MIN_SUBJECT_PROBABILITY && !isOption(referent))
    .filter(
      (referent, index, referents) =>
        referents.findIndex(({ mentions }) => mentions.includes(referent)) === index,
    )
    .slice(0, MAX_SUBJECT_COUNT);
}

/** The index of the noun that shortens the subject, as "the desk" does "the reception desk", or -1. */
export function findShortenedNoun(subject, tokens) {
  const head = subject.tokens.findLast(isNoun);
  return tokens.findIndex(
    (token, index) =>
      token.isSubjectNoun &&
      tokens[index - 1]?.pos === 'DET' &&
      !isNoun(tokens[index + 1]) &&
      head.norm.endsWith(token.norm),
  );
}

/** "The glass canopy" adds nothing to a line about "a zinc canopy": it is another thing of its kind. */
export function completesLine(subject, tokens) {
  const lineTerms = getTerms(tokens);
  const sharesHead = lineTerms.includes(subject.terms.at(-1));
  return (
    getCoverage(subject.terms, lineTerms) < 1 &&
    (!sharesHead || findShortenedNoun(subject, tokens) >= 0)
  );
}

/** "Oak was chosen" does not say for what. */
export function isBareChoice({ tokens, form }) {
  const isChoice = form === 'choice' || tokens.some(({ kind }) => kind === 'choice');
  return isChoice && getNounTerms(tokens).length <= 1;
}
