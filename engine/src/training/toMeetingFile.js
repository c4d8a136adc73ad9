import { splitList } from './parseCorpusLine.js';

const selectAnnotations = ({ annotations }, kind) =>
  annotations.filter((annotation) => annotation.kind === kind);

const listFields = (corpusFile, kind) =>
  selectAnnotations(corpusFile, kind).map(({ fields }) => fields);

function listLineIndexes({ lines }, outcomeId) {
  return lines.flatMap(({ outcomeIds }, index) => (outcomeIds.includes(outcomeId) ? index : []));
}

/** An attendee is the right owner under their full name, a part of it, or their firm. */
function listOwnerSpellings(owners, attendees) {
  const owningAttendees = attendees.filter(
    ({ name, company }) => owners.includes(name) || owners.includes(company),
  );
  return [
    ...owners,
    ...owningAttendees.flatMap(({ name, company }) => [name, ...name.split(' '), company]),
  ].filter(Boolean);
}

function readExpectedMinutes(corpusFile, attendees) {
  const readOutcome = (outcomeId, text, keywords) => ({
    text,
    turns: listLineIndexes(corpusFile, outcomeId),
    keywords: keywords.split(';').map(splitList),
  });
  return {
    topics: selectAnnotations(corpusFile, 'topic').map(({ fields: [heading], lineCount }) => ({
      heading,
      firstTurn: lineCount,
    })),
    facts: selectAnnotations(corpusFile, 'fact').map(({ fields: [text], lineCount }) => ({
      text,
      turns: [lineCount - 1],
    })),
    decisions: listFields(corpusFile, 'decision').map((fields) => readOutcome(...fields)),
    openItems: listFields(corpusFile, 'task').map(([id, text, keywords, owners, dueDate]) => ({
      ...readOutcome(id, text, keywords),
      owner: listOwnerSpellings(splitList(owners), attendees),
      dueDate: dueDate || null,
    })),
    updates: listFields(corpusFile, 'update').map(([id, number, change, dueDate]) => ({
      number,
      change,
      dueDate,
      turns: listLineIndexes(corpusFile, id),
    })),
    nextMeeting: listFields(corpusFile, 'next')[0]?.[0] ?? null,
  };
}

/** Converts a parsed corpus meeting to the content of a meeting file, with one turn a sentence. */
export function toMeetingFile(corpusFile) {
  const [[language, type, heldAt, timeZone] = []] = listFields(corpusFile, 'meeting');
  const attendees = listFields(corpusFile, 'attendee').map(([speaker, name, role, company]) => ({
    speaker,
    name,
    role,
    company,
  }));
  return {
    language,
    type,
    heldAt,
    timeZone,
    attendees,
    previousOpenItems: listFields(corpusFile, 'earlier').map(([number, title, owner, dueDate]) => ({
      number,
      title,
      owner,
      dueDate: dueDate || null,
    })),
    turns: corpusFile.lines.map(({ speaker, text }) => ({ speaker, text })),
    expected: readExpectedMinutes(corpusFile, attendees),
  };
}
