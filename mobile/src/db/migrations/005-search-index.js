const markStale = (part, minutesId) =>
  `INSERT INTO staleSearchParts VALUES ('${part}', ${minutesId}) ON CONFLICT DO NOTHING;`;

/** Marks `part` of the minutes as stale when a row of `table` is added, changed or erased. */
function createTriggers(table, part) {
  return `
CREATE TRIGGER ${table}SearchInsert AFTER INSERT ON ${table} BEGIN
  ${markStale(part, 'new.minutesId')}
END;
CREATE TRIGGER ${table}SearchUpdate AFTER UPDATE ON ${table} BEGIN
  ${markStale(part, 'new.minutesId')}
END;
CREATE TRIGGER ${table}SearchDelete AFTER DELETE ON ${table} BEGIN
  ${markStale(part, 'old.minutesId')}
END;`;
}

// The triggers only note which minutes are stale, so that sync and typing do no indexing.
// db/searchIndex.js rebuilds those while Search is open. Erased text leaves the index at once.
export const CREATE_SEARCH_INDEX = `
CREATE TABLE searchLines (
  kind TEXT NOT NULL,
  heldAt TEXT NOT NULL,
  recordId TEXT NOT NULL,
  words TEXT NOT NULL,
  minutesId TEXT NOT NULL,
  PRIMARY KEY (kind, heldAt, recordId)
) WITHOUT ROWID;
CREATE INDEX searchLinesByMinutesId ON searchLines (minutesId);

CREATE TABLE searchTranscripts (minutesId TEXT PRIMARY KEY NOT NULL, words TEXT NOT NULL);

-- Apart from its transcript's words, a filter fits into one page and is quick to read.
CREATE TABLE searchFilters (
  minutesId TEXT PRIMARY KEY NOT NULL,
  heldAt TEXT NOT NULL,
  ngramFilter BLOB NOT NULL
);
CREATE INDEX searchFiltersByHeldAt ON searchFilters (heldAt);
CREATE TRIGGER searchTranscriptsDelete AFTER DELETE ON searchTranscripts BEGIN
  DELETE FROM searchFilters WHERE minutesId = old.minutesId;
END;

CREATE TABLE staleSearchParts (
  part TEXT NOT NULL,
  minutesId TEXT NOT NULL,
  PRIMARY KEY (part, minutesId)
) WITHOUT ROWID;
INSERT INTO staleSearchParts SELECT 'lines', id FROM minutes;
INSERT INTO staleSearchParts SELECT 'transcript', id FROM minutes;

${createTriggers('agendaItems', 'lines')}
${createTriggers('decisions', 'lines')}
${createTriggers('sectionValues', 'lines')}
${createTriggers('speakers', 'lines')}
${createTriggers('transcriptSegments', 'transcript')}

CREATE TRIGGER peopleSearchRename AFTER UPDATE OF name ON people WHEN new.name != old.name BEGIN
  INSERT INTO staleSearchParts SELECT 'lines', minutesId FROM speakers WHERE personId = new.id
  ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER minutesSearchInsert AFTER INSERT ON minutes BEGIN
  ${markStale('lines', 'new.id')}
END;
CREATE TRIGGER minutesSearchUpdate AFTER UPDATE ON minutes BEGIN
  ${markStale('lines', 'new.id')}
  UPDATE searchFilters SET heldAt = new.heldAt
  WHERE minutesId = new.id AND heldAt != new.heldAt;
END;
CREATE TRIGGER minutesSearchErase AFTER DELETE ON minutes BEGIN
  DELETE FROM searchLines WHERE minutesId = old.id;
END;
CREATE TRIGGER transcriptSegmentsSearchErase AFTER DELETE ON transcriptSegments BEGIN
  DELETE FROM searchTranscripts WHERE minutesId = old.minutesId;
END;
`;
