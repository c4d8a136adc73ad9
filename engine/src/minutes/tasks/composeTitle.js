import { attachSubject } from '../compose/attachSubject.js';
import { describeWording } from '../compose/describeWording.js';
import {
  formatLabel,
  readReferentTokens,
  removeCount,
  selectSubject,
} from '../compose/findSubject.js';
import { limitWords } from '../compose/limitWords.js';
import { listWordings, writeInstruction } from '../compose/listWordings.js';
import { quoteProblem } from '../compose/quoteProblem.js';
import { toConfidence } from '../lines/confidence.js';
import { findBest, weighFeatures } from '../text/collections.js';
import { getNounTerms } from '../text/terms.js';
import { capitalizeText } from '../text/tokens.js';

/** Every line that the statements of a thread could give, each with its `features`. */
export function listThreadWordings(thread, context) {
  return thread.statements
    .flatMap((statement) => listWordings(statement, context))
    .map((wording) => ({ ...wording, features: describeWording(wording, thread, context) }));
}

/** Names both things that the pronoun may stand for: "Seal / hatch: replace it". */
function addCandidates({ action: { candidates }, text }, { language }) {
  const labels = candidates.map(({ tokens }) => formatLabel(removeCount(tokens), language));
  return {
    text: `${labels.join(' / ')}: ${text}`,
    addedTokens: candidates.flatMap(({ tokens }) => tokens),
    sources: candidates.map(({ sentence }) => sentence),
  };
}

/** Adds what the line is about: inside its phrase where a preposition is certain, and else beside it. */
function addSubject({ action, sentence, tokens, text }, context) {
  const subject = selectSubject(
    { tokens, text, verb: action?.verb, isIncomplete: action?.subjectPreposition },
    sentence,
    context,
  );
  if (!subject) return { text, addedTokens: [], sources: [] };
  const addedTokens = removeCount(readReferentTokens(subject, tokens));
  const attached = action && attachSubject(action, subject, context.language);
  if (attached) {
    const line = writeInstruction(
      { ...action, complement: attached.complement },
      sentence,
      context,
    );
    return { text: line.text, addedTokens, sources: [attached.source], subject };
  }
  const label = formatLabel(addedTokens, context.language);
  const labelledText = getNounTerms(tokens).length > 0 ? `${text} (${label})` : `${label}: ${text}`;
  return { text: labelledText, addedTokens, sources: [subject.sentence], subject };
}

function completeWording(wording, context) {
  return (
    quoteProblem(wording, context) ??
    (wording.action?.candidates ? addCandidates(wording, context) : addSubject(wording, context))
  );
}

/**
 * Writes the line of a task: the wording that a trained ranker prefers, with its subject. `quality`
 * is the probability that the line says what a person would have written.
 */
export function composeTitle(thread, context) {
  const { language, weights } = context;
  const wording = findBest(listThreadWordings(thread, context), ({ features }) =>
    weighFeatures(features, weights.wordings),
  );
  const { action, sentence, tokens } = wording;
  const { text, addedTokens, sources, subject } = completeWording(wording, context);
  const qualityFeatures = {
    ...wording.features,
    bias: 1,
    subjectProbability: subject?.probability ?? 0,
  };
  const hasFullVerb = action && !language.lexicon.words.lightVerb.has(action.verb);
  return {
    text: capitalizeText(limitWords(text, language.lexicon)),
    quality: toConfidence(qualityFeatures, weights.wordingQuality),
    qualityFeatures,
    statement: sentence,
    action,
    hasOwnObject:
      Boolean(action) && !action.antecedent && !action.isMissing && getNounTerms(tokens).length > 0,
    verbTerms: hasFullVerb ? action.verb.split('-').map(language.stemWord) : [],
    terms: getNounTerms([...tokens, ...(subject ? [] : addedTokens)]),
    subjectTerms: getNounTerms(addedTokens),
    sources: [action?.source, action?.personSource, ...sources].filter(Boolean),
  };
}
