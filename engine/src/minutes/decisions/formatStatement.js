import { formatLabel, readReferentTokens, removeCount } from '../compose/findSubject.js';
import { writeStatement } from '../compose/writeStatement.js';
import { capitalizeText, isNoun } from '../text/tokens.js';
import { findShortenedNoun } from './listSubjects.js';

// "For the doors" asserts more than a label does.
const MIN_PURPOSE_PROBABILITY = 0.35;

/** Works the subject into a statement: "the reception desk" for "the desk", "oak was chosen for the doors". */
function insertSubject(tokens, subject, language) {
  const phrase = { ...subject, tokens: removeCount(readReferentTokens(subject, tokens)) };
  const shortenedIndex = findShortenedNoun(subject, tokens);
  if (shortenedIndex >= 0) {
    const nouns = phrase.tokens.slice(phrase.tokens.findIndex(isNoun));
    return tokens.toSpliced(shortenedIndex, 1, ...nouns.map(language.toMidSentence));
  }
  const verbIndex = tokens.findIndex(({ kind }) => kind === 'choice');
  const isPurpose = verbIndex >= 0 && subject.probability >= MIN_PURPOSE_PROBABILITY;
  return isPurpose ? language.addPurpose(tokens, verbIndex, phrase) : undefined;
}

/** "Colour: Dark green". The label takes the position of a leading "Agreed:". */
export function writeLabelledStatement(label, { tokens, statement }, context) {
  const tokensWithoutLead = tokens.filter(({ kind }) => kind !== 'choiceLead');
  return `${label}: ${writeStatement(tokensWithoutLead, statement.speaker, context)}`;
}

/** The text of a statement. A `subject` for which its grammar has no position leads it as a label. */
export function formatStatement({ tokens, subject, statement }, context) {
  const { language } = context;
  const completeTokens = subject ? insertSubject(tokens, subject, language) : tokens;
  if (completeTokens) return writeStatement(completeTokens, statement.speaker, context);
  const label = formatLabel(removeCount(readReferentTokens(subject, tokens)), language);
  return writeLabelledStatement(capitalizeText(label), { tokens, statement }, context);
}
