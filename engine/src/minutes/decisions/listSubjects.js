import { hasLikelyLabel } from '../classifier/labels.js';
import { rankReferents } from '../compose/rankReferents.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage, getTerms } from '../text/terms.js';
import { isNoun } from '../text/tokens.js';

const MAX_SUBJECT_COUNT = 3;
const MIN_SUBJECT_PROBABILITY = 0.12;
const MIN_LABEL_PROBABILITIES = { choice: 0.25, short: 0.4, complete: 0.6 };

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

/** Whether a thing was only mentioned, and a proposal about another thing has followed. */
function isOutdated({ sentence, terms, mentions }, statement, { sentences }) {
  const raisesSubject = (mention) =>
    mention.terms.includes(terms.at(-1)) &&
    (mention.sentence.isQuestion || hasLikelyLabel(mention.sentence, 'topic'));
  if (mentions.some(raisesSubject)) return false;
  const proposesOtherSubject = (other) =>
    other.siteNounCount > 0 &&
    (hasLikelyLabel(other, 'propose', 'decide') || hasCue(other, 'jointPlan', 'suggestion')) &&
    countSharedTerms(terms, other.terms) === 0;
  return sentences.slice(sentence.index + 1, statement.index).some(proposesOtherSubject);
}

/** The things that a sentence is most likely about without naming them, each by its best mention. */
export function listSubjects(sentence, context) {
  const query = { lineTokens: sentence.tokens, verb: sentence.action?.verb };
  return rankReferents(sentence, query, context.weights.subjects, context)
    .filter((referent) => referent.probability >= MIN_SUBJECT_PROBABILITY && !isOption(referent))
    .filter((referent) => !isOutdated(referent, sentence, context))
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

/** Whether a sentence asks about or announces what it names. */
export const isRaised = ({ isQuestion, opensTopic }) => isQuestion || opensTopic;

/** A compound such as "the bottom meadow" counts once. */
const countNounPhrases = (tokens) =>
  tokens.filter((token, index) => isNoun(token) && !isNoun(tokens[index + 1])).length;

/** A wrong label misstates a decision, so the threshold rises with the line's noun phrases. */
function isImprobableLabel({ probability, sentence }, wording) {
  const phraseCount = countNounPhrases(wording.tokens);
  if (phraseCount === 0) return false;
  if (!isBareChoice(wording))
    return (
      probability <
      (phraseCount > 1 ? MIN_LABEL_PROBABILITIES.complete : MIN_LABEL_PROBABILITIES.short)
    );
  return probability < MIN_LABEL_PROBABILITIES.choice && !isRaised(sentence);
}

/** "The glass canopy" adds nothing to a line about "a zinc canopy": it is another thing of its kind. */
export function completesLine(subject, wording) {
  const { tokens } = wording;
  const lineTerms = getTerms(tokens);
  const sharesHead = lineTerms.includes(subject.terms.at(-1));
  const isLabel = !sharesHead && !isImprobableLabel(subject, wording);
  return (
    getCoverage(subject.terms, lineTerms) < 1 &&
    (isLabel || findShortenedNoun(subject, tokens) >= 0)
  );
}

/** "Oak was chosen" does not say for what. */
export function isBareChoice({ tokens, form }) {
  const isChoice = form === 'choice' || tokens.some(({ kind }) => kind === 'choice');
  return isChoice && countNounPhrases(tokens) <= 1;
}
