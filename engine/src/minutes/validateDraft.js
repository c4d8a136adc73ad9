import { getSpeakerParty, listWords } from './sentences/attendees.js';

const FIGURE = /\d+(?:[.,]\d+)*/g;

function isOwnerSupported(owner, citedSentences, parties) {
  const ownerWords = listWords(owner);
  const roleWords = parties.find(({ name }) => name === owner)?.roleWords ?? [];
  return citedSentences.some(
    ({ speaker, tokens }) =>
      getSpeakerParty(speaker, parties).name === owner ||
      tokens.some(
        ({ party, firm, kind, norm }) =>
          (party ?? firm)?.name === owner ||
          ownerWords.includes(norm) ||
          (kind === 'trade' && roleWords.some((word) => word.startsWith(norm))),
      ),
  );
}

/** Removes each word with a figure that was neither spoken nor is part of a speaker's name. */
function removeUnsupportedFigures(text, citedSentences, parties) {
  const spoken = citedSentences.flatMap(({ speaker, tokens }) => {
    const { name, company } = getSpeakerParty(speaker, parties);
    return [name, company, ...tokens.map((token) => token.text)];
  });
  const figures = new Set(spoken.join(' ').match(FIGURE));
  return text
    .split(' ')
    .filter((word) => (word.match(FIGURE) ?? []).every((figure) => figures.has(figure)))
    .join(' ');
}

function validateLine(line, citedSentences, { parties, nextMeeting }) {
  const validLine = { ...line };
  for (const field of ['text', 'title'].filter((name) => name in line)) {
    validLine[field] = removeUnsupportedFigures(line[field], citedSentences, parties);
    if (!validLine[field]) return [];
  }
  if (line.owner && !isOwnerSupported(line.owner, citedSentences, parties)) validLine.owner = null;
  const givesDueDate = ({ date, rule }) =>
    (rule === 'nextMeeting' ? nextMeeting : date) === line.dueDate;
  if (line.dueDate && !citedSentences.some(({ tokens }) => tokens.some(givesDueDate))) {
    if (line.change) return [];
    Object.assign(validLine, { dueDate: null, duePhrase: null });
  }
  return line.segmentIndexes.length > 0 ? validLine : [];
}

/**
 * The last step: drops a line that cites no speech, and leaves out any owner, date or figure that
 * the cited segments do not support.
 */
export function validateDraft(draft, { sentences, parties }) {
  const sentencesBySegment = [];
  for (const sentence of sentences) {
    for (const index of sentence.segmentIndexes) (sentencesBySegment[index] ??= []).push(sentence);
  }
  const validateLines = (lines) =>
    lines.flatMap((line) => {
      const citedSentences = line.segmentIndexes.flatMap(
        (index) => sentencesBySegment[index] ?? [],
      );
      return validateLine(line, citedSentences, { parties, nextMeeting: draft.nextMeeting });
    });
  const { decisions, openItems, updates, suggestions } = draft;
  return {
    ...draft,
    decisions: validateLines(decisions),
    openItems: validateLines(openItems),
    updates: validateLines(updates),
    suggestions: validateLines(suggestions),
  };
}
