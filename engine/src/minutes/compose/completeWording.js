import { getNounTerms } from '../text/terms.js';
import { addUncertainObject } from './addUncertainObject.js';
import { attachSubject } from './attachSubject.js';
import { formatLabel, selectSubject } from './findSubject.js';
import { mergeSubject } from './mergeSubject.js';
import { quoteProblem } from './quoteProblem.js';
import { writeInstruction } from './writeInstruction.js';

// A preposition asserts a relation, whereas brackets only say what was being discussed.
const MIN_ATTACHMENT_PROBABILITY = 0.33;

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
  if (subject.features.isGeneric) return undefined;
  return { ...addition, text: `${text} (${label})` };
}

/** Makes a wording stand alone. Returns its `text`, and the `addedTokens` with their `sources`. */
export function completeWording(wording, context) {
  const addReferents = wording.action?.uncertainObject ? addUncertainObject : addSubject;
  const unchanged = { text: wording.text, addedTokens: [], sources: [] };
  return quoteProblem(wording, context) ?? addReferents(wording, context) ?? unchanged;
}
