import { convertToLocalDateTime } from './localDateTime.js';
import { formatNextMeeting } from './pdf/closing.js';
import { getLabels } from './pdf/labels.js';
import { formatMinutesName } from './pdf/titles.js';
import { joinParts } from './text.js';

function describeFields(snapshot, labels) {
  const { projectName, clientName, title, place, coverTitle, approvalText, authorLine } = snapshot;
  const heldAt = convertToLocalDateTime(snapshot.heldAt, snapshot.timeZone);
  return {
    coverTitle,
    name: formatMinutesName(snapshot),
    title,
    projectName,
    clientName,
    heldAt: labels.formatWeekdayDateTime(heldAt),
    place,
    nextMeeting: formatNextMeeting(snapshot, labels),
    approvalText,
    authorLine,
  };
}

const ENTRY_FORMATTERS = {
  attendees: ({ name, firm, role, presence }, labels) =>
    joinParts(name, firm, role, labels.presences[presence]),
  objections: ({ raisedBy, raisedOn, point, text, outcome }, labels) =>
    joinParts(raisedBy, labels.formatShortDate(raisedOn), point, text, outcome),
  sections: ({ label, rows }) => [label, ...rows.map((texts) => joinParts(...texts))].join('\n'),
  agendaItems: ({ heading, body }) => `${heading}\n${body}`.trim(),
  decisions: ({ text }) => text,
  openItems({ number, title, owner, location, dueDate, status, note }, labels) {
    const dueText = dueDate && labels.formatDueDate(labels.formatShortDate(dueDate));
    return joinParts(number, title, owner, location, dueText, labels.itemStatuses[status], note);
  },
  attachments: ({ kind, caption }, labels) => joinParts(labels.attachmentKinds[kind], caption),
};

/** Maps a key for each field and list entry of `snapshot` to its `{ fieldName, text }`. */
function describeSnapshot(snapshot, language) {
  const labels = getLabels(language);
  const fields = Object.entries(describeFields({ ...snapshot, language }, labels)).map(
    ([fieldName, text]) => [fieldName, { fieldName, text }],
  );
  const entries = Object.entries(ENTRY_FORMATTERS).flatMap(([fieldName, formatEntry]) =>
    (snapshot[fieldName] ?? []).map((entry) => [
      entry.id,
      { fieldName, text: formatEntry(entry, labels) },
    ]),
  );
  return new Map([...fields, ...entries]);
}

/**
 * Lists the texts that differ between two snapshots, as `{ key, fieldName, before, after }` in
 * `language`. `before` is empty for an addition, and `after` for a removal.
 */
export function listSnapshotChanges(sentSnapshot, currentSnapshot, language) {
  const sentTexts = describeSnapshot(sentSnapshot, language);
  const currentTexts = describeSnapshot(currentSnapshot, language);
  return [...new Map([...currentTexts, ...sentTexts])]
    .map(([key, { fieldName }]) => ({
      key,
      fieldName,
      before: sentTexts.get(key)?.text ?? '',
      after: currentTexts.get(key)?.text ?? '',
    }))
    .filter(({ before, after }) => before !== after);
}
