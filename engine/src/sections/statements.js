import { capitalizeText } from '../minutes/text/tokens.js';
import { classifyRemainder, classifySentence } from './classifyStatement.js';
import { listCueMatches, replaceCues, startsWithCue } from './text/cues.js';
import { removeOpeners } from './text/words.js';

// "Ticket 4 4 7 1".
const SPELLED_NUMBER = /(?<![\d.,:])\d(?: \d){2,}(?![\d:]|[.,]\d)/g;

/** Reads a dictated heading, as in "Deliveries: 12 pallets", and returns the text after it. */
function readHeading(text, sections, { meeting, vocabulary }) {
  for (const section of sections.filter(({ speech }) => speech.headings)) {
    const headings = section.speech.headings[meeting.language].join('|');
    const [match] = listCueMatches(text, `^(?:${headings})(?: (?:${vocabulary.headingSuffix}))*`);
    if (!match) continue;
    const remainder = text.slice(match[0].length);
    const isSubject = startsWithCue(remainder, `(?<=^ )(?:${vocabulary.afterSubject})`);
    if (!isSubject) return { section, text: remainder.replace(/^[ ,:–-]+/, '') };
  }
  return null;
}

function listStatements(sections, fieldValuesBySentence, context) {
  const entries = context.sentences
    .map((sentence) => ({ sentence, text: removeOpeners(sentence.text, context.vocabulary) }))
    .map((entry) => ({ ...entry, heading: readHeading(entry.text, sections, context) }))
    .filter(({ sentence, heading }) => !sentence.isQuestion || heading?.text === '');
  // A speaker who announces the default section has said all that belongs in it there.
  const hasDefaultHeading = entries.some(({ heading }) => heading?.section.speech.isDefault);

  function classifyEntry({ sentence, heading }, previous) {
    const fieldValues = fieldValuesBySentence.get(sentence);
    if (heading) return { ...heading, isHeaded: true };
    if (fieldValues) {
      return { section: classifyRemainder(sentence, fieldValues, sections, context) };
    }
    return classifySentence(sentence, previous, sections, { ...context, hasDefaultHeading });
  }

  const statements = [];
  for (const entry of entries) {
    const classification = classifyEntry(entry, statements.at(-1));
    if (classification) statements.push({ ...entry, ...classification });
  }
  return statements.filter(({ section, text }) => section && text);
}

function formatStatement(text, { hesitation }) {
  const writtenText = replaceCues(text, `(?:${hesitation}), (\\S+)`, '$1')
    .replace(SPELLED_NUMBER, (digits) => digits.replaceAll(' ', ''))
    .replaceAll('° C', '°C');
  return `${capitalizeText(writtenText).replace(/\.$/, '')}.`;
}

/**
 * Files each sentence under at most one of the text `sections`. `fieldValuesBySentence` holds what
 * other extractors took from a sentence.
 */
export function extractStatements(sections, fieldValuesBySentence, context) {
  const statements = listStatements(sections, fieldValuesBySentence, context);
  return sections.map((section) => {
    const ownStatements = statements.filter((statement) => statement.section === section);
    return {
      section,
      fieldKey: section.fields[0].key,
      value: ownStatements.map(({ text }) => formatStatement(text, context.vocabulary)).join('\n'),
      sentences: ownStatements.map(({ sentence }) => sentence),
    };
  });
}
