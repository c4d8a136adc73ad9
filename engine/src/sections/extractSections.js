import { getMinutesType } from '@chalkline/domain/minutesTypes';
import { isSectionOmitted } from '@chalkline/domain/sections';
import { extractChoices } from './choices.js';
import { extractHeadCounts } from './diary/headCounts.js';
import { extractWeather } from './diary/weather.js';
import { extractWorkingHours } from './diary/workingHours.js';
import { listDefects } from './inspection/defects.js';
import { extractScope } from './inspection/scope.js';
import { extractWarranty } from './inspection/warranty.js';
import { reviewDecisions } from './reviewDecisions.js';
import { createSectionContext } from './sectionContext.js';
import { extractStatements } from './statements.js';
import { listRepeatedSentences, mergeSegmentIndexes } from './text/sources.js';

// Each takes a section and the context, and returns findings: `{ fieldKey, value, sentences }`.
const FIELD_EXTRACTORS = {
  choices: extractChoices,
  headCounts: extractHeadCounts,
  scope: extractScope,
  warranty: extractWarranty,
  weather: extractWeather,
  workingHours: extractWorkingHours,
};

const TAGGED_EXTRACTORS = ['headCounts', 'weather', 'workingHours'];

/** Loads the tagger only for a type that needs it, since its runtime takes time and memory. */
async function addTaggedWords(context, sections) {
  if (!sections.some(({ speech }) => TAGGED_EXTRACTORS.includes(speech?.extractor))) return context;
  const { tagWords } = await import('./diary/tagger/tagWords.js');
  return { ...context, words: await tagWords(context) };
}

function hasLegalForce({ section, fieldKey }) {
  return Boolean(section.fields.find(({ key }) => key === fieldKey).hasLegalForce);
}

const collectSentences = (findings) => new Set(findings.flatMap(({ sentences }) => sentences));

function extractFields(sections, context) {
  return sections
    .filter(({ speech }) => speech?.extractor in FIELD_EXTRACTORS)
    .flatMap((section) =>
      FIELD_EXTRACTORS[section.speech.extractor](section, context).map((finding) => ({
        ...finding,
        section,
      })),
    )
    .filter(({ value }) => value);
}

function extractTexts(sections, { fieldFindings, draft }, context) {
  const valuesBySentence = new Map();
  for (const { sentences, value } of fieldFindings) {
    for (const sentence of sentences) {
      valuesBySentence.set(sentence, [...(valuesBySentence.get(sentence) ?? []), value]);
    }
  }
  const legalSentences = collectSentences(fieldFindings.filter(hasLegalForce));
  const sentences = context.sentences.filter((sentence) => !legalSentences.has(sentence));
  const lines = [...draft.decisions, ...draft.openItems];
  const lineSentences = new Set(listRepeatedSentences(lines, context));
  const textSections = sections.filter(({ speech }) => speech?.extractor === 'statements');
  // No list of cues covers every wording of a legal statement, so any text may contain one.
  const isProposed = sections.some(({ fields }) => fields.some((field) => field.hasLegalForce));
  return extractStatements(textSections, valuesBySentence, {
    ...context,
    sentences,
    lines,
    lineSentences,
  })
    .filter(({ value }) => value)
    .map((finding) => ({ ...finding, isProposed }));
}

function formatSectionValues(findings) {
  const sectionValues = findings.map((finding) => ({
    sectionKey: finding.section.key,
    rowKey: finding.rowKey ?? '',
    fieldKey: finding.fieldKey,
    order: finding.order ?? 0,
    value: finding.value,
    isProposed: finding.isProposed ?? hasLegalForce(finding),
    segmentIndexes: mergeSegmentIndexes(finding.sentences),
  }));
  return sectionValues.filter(
    (value, index) => !isSectionOmitted(findings[index].section, sectionValues),
  );
}

/**
 * Adds the `sectionValues` of the meeting's type to `draft`. A decision or suggestion that only
 * repeats a section gets `isInSection`. `draftingContext` is the result of `analyzeTranscript`.
 */
export async function extractSections(draft, draftingContext) {
  const { sections, defectsLabel } = getMinutesType(draftingContext.meeting.type);
  if (sections.length === 0) return draft;

  const context = await addTaggedWords(createSectionContext(draftingContext), sections);
  const fieldFindings = extractFields(sections, context);
  const textFindings = extractTexts(sections, { fieldFindings, draft }, context);
  const findings = [...fieldFindings, ...textFindings];
  const fieldSentences = collectSentences(fieldFindings);
  const sectionSentences = collectSentences(findings);
  // A sentence that only gave a figure to a field is not stored with its wording.
  const storedSentences = collectSentences([
    ...fieldFindings.filter(hasLegalForce),
    ...textFindings,
  ]);
  const contractor = fieldFindings.find(({ fieldKey }) => fieldKey === 'contractor')?.value;

  return {
    ...draft,
    ...reviewDecisions(draft, { sections, storedSentences }, context),
    openItems: defectsLabel
      ? listDefects(draft.openItems, { ...context, fieldSentences, sectionSentences, contractor })
      : draft.openItems,
    sectionValues: formatSectionValues(findings),
  };
}
