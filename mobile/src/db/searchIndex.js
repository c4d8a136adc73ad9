import { formatMinutesName } from '@chalkline/domain/pdf/titles';
import { listDistinctWords } from '@chalkline/domain/searchText';
import { resolveSpeakerLabels } from '@chalkline/domain/speakers';
import { buildNgramFilter } from './ngramFilter.js';
import { getSpeakerNames } from './speakerNames.js';

/** For each kind in searchLines: a query for `{ id, minutesId, heading, text }` of its live rows. */
export const LINE_QUERIES = {
  minutes: `SELECT id, id AS minutesId, title AS heading, concat_ws(char(10), place,
      (SELECT group_concat(value, char(10)) FROM sectionValues
       WHERE minutesId = minutes.id AND deletedAt IS NULL AND NOT isProposed)) AS text
    FROM minutes`,
  agendaItem:
    'SELECT id, minutesId, heading, body AS text FROM agendaItems WHERE deletedAt IS NULL',
  decision: "SELECT id, minutesId, '' AS heading, text FROM decisions WHERE deletedAt IS NULL",
};

const SELECT_LINES_OF_MINUTES = Object.entries(LINE_QUERIES)
  .map(([kind, sql]) => `SELECT '${kind}' AS kind, * FROM (${sql})`)
  .join(' UNION ALL ');

async function indexLines(transaction, minutes) {
  const { speakerNames, language } = await getSpeakerNames(transaction, minutes.id);
  const lines = await transaction.getAll(
    `SELECT * FROM (${SELECT_LINES_OF_MINUTES}) WHERE minutesId = ?`,
    [minutes.id],
  );
  const rows = lines.map(({ kind, id, heading, text }) => {
    const name = kind === 'minutes' ? formatMinutesName(minutes) : '';
    const displayText = resolveSpeakerLabels(`${name} ${heading} ${text}`, speakerNames, language);
    return [kind, id, listDistinctWords(displayText).join(' ')];
  });
  await transaction.run('DELETE FROM searchLines WHERE minutesId = ?', [minutes.id]);
  await transaction.run(
    `INSERT OR REPLACE INTO searchLines (kind, recordId, words, heldAt, minutesId)
     SELECT value ->> 0, value ->> 1, value ->> 2, ?, ? FROM json_each(?)`,
    [minutes.heldAt, minutes.id, JSON.stringify(rows)],
  );
}

async function indexTranscript(transaction, minutes) {
  const { text } = await transaction.getFirst(
    `SELECT group_concat(text, ' ') AS text FROM transcriptSegments
     WHERE minutesId = ? AND deletedAt IS NULL`,
    [minutes.id],
  );
  await transaction.run('DELETE FROM searchTranscripts WHERE minutesId = ?', [minutes.id]);
  if (!text) return;
  const words = listDistinctWords(text);
  await transaction.run('INSERT INTO searchTranscripts (minutesId, words) VALUES (?, ?)', [
    minutes.id,
    words.join(' '),
  ]);
  await transaction.run(
    'INSERT INTO searchFilters (minutesId, heldAt, ngramFilter) VALUES (?, ?, unhex(?))',
    [minutes.id, minutes.heldAt, buildNgramFilter(words)],
  );
}

// Each batch is one short transaction, so that indexing does not block a recording's writes.
const PARTS = {
  lines: { batchSize: 50, indexMinutes: indexLines },
  transcript: { batchSize: 10, indexMinutes: indexTranscript },
};

// A child can arrive before its minutes. Its mark then stays until they do.
const STALE_MINUTES = 'staleSearchParts CROSS JOIN minutes ON minutes.id = minutesId';

async function indexPartBatch(transaction, part) {
  const { batchSize, indexMinutes } = PARTS[part];
  const staleMinutes = await transaction.getAll(
    `SELECT minutes.* FROM ${STALE_MINUTES} WHERE part = ? ORDER BY heldAt DESC LIMIT ?`,
    [part, batchSize],
  );
  for (const minutes of staleMinutes) await indexMinutes(transaction, minutes);
  await transaction.run(
    'DELETE FROM staleSearchParts WHERE part = ? AND minutesId IN (SELECT value FROM json_each(?))',
    [part, JSON.stringify(staleMinutes.map(({ id }) => id))],
  );
  transaction.markChanged('searchIndex');
}

export async function countUnindexedMinutes(reader) {
  const sql = `SELECT COUNT(DISTINCT minutesId) AS minutesCount FROM ${STALE_MINUTES}`;
  return (await reader.getFirst(sql)).minutesCount;
}

/** Indexes a batch of the newest stale minutes, and returns how many remain. */
export async function indexNextBatch(database) {
  for (const { part } of await database.getAll(`SELECT DISTINCT part FROM ${STALE_MINUTES}`)) {
    await database.runTransaction((transaction) => indexPartBatch(transaction, part));
  }
  return countUnindexedMinutes(database);
}
