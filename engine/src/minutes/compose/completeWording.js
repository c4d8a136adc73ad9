import { getNounTerms } from '../text/terms.js';
import { attachSubject } from './attachSubject.js';
import { isSpecificNoun } from './describePhrase.js';
import { formatLabel, removeCount, selectSubject } from './findSubject.js';
import { mergeSubject } from './mergeSubject.js';
import { quoteProblem } from './quoteProblem.js';
import { writeInstruction } from './writeInstruction.js';

// A line that names this many things takes a subject in brackets only if that is more likely than not.
const COMPLETE_NOUN_COUNT = 2;
const MIN_BRACKET_PROBABILITY = 0.5;
// A preposition asserts a relation, whereas brackets only say what was being discussed.
const MIN_ATTACHMENT_PROBABILITY = 0.33;

/** Names both things that the pronoun may stand for: "Seal / hatch: replace it". */
function addCandidates({ action: { candidates }, text }, { language }) {
  const labels = candidates.map(({ tokens }) => formatLabel(removeCount(tokens), language));
  return {
    text: `${labels.join(' / ')}: ${text}`,
    addedTokens: candidates.flatMap(({ tokens }) => tokens),
    sources: candidates.map(({ sentence }) => sentence),
  };
}

/** The `complement` with the subject inside it, and its `source`, if their relation is certain. */
function insertSubject(action, subject, language) {
  const merged = mergeSubject(action, subject, language);
  if (merged || subject.probability < MIN_ATTACHMENT_PROBABILITY) return merged;
  return attachSubject(action, subject, language);
}

/** Adds what the line is about: inside its phrase where a preposition is certain, and else beside it. */
function addSubject({ action, sentence, tokens, text }, context) {
  const line = {
    tokens,
    text,
    verb: action?.verb,
    isIncomplete: Boolean(action?.subjectPreposition),
  };
  const subject = selectSubject(line, sentence, context);
  if (!subject) return undefined;
  const addition = { subject, addedTokens: subject.tokens, sources: [subject.sentence] };
  const insertion = action && insertSubject(action, subject, context.language);
  if (insertion) {
    const { complement, source } = insertion;
    const instruction = writeInstruction({ ...action, complement }, sentence, context);
    return { ...addition, text: instruction.text, sources: [source] };
  }
  const label = formatLabel(subject.tokens, context.language);
  if (getNounTerms(tokens).length === 0) return { ...addition, text: `${label}: ${text}` };
  const isComplete = tokens.filter(isSpecificNoun).length >= COMPLETE_NOUN_COUNT;
  if (subject.features.isGeneric || (isComplete && subject.probability < MIN_BRACKET_PROBABILITY))
    return undefined;
  return { ...addition, text: `${text} (${label})` };
}

/** Makes a wording stand alone. Returns its `text`, and the `addedTokens` with their `sources`. */
export function completeWording(wording, context) {
  const addReferents = wording.action?.candidates ? addCandidates : addSubject;
  const unchanged = { text: wording.text, addedTokens: [], sources: [] };
  return quoteProblem(wording, context) ?? addReferents(wording, context) ?? unchanged;
}
