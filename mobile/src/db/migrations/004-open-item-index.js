// openItemIndex holds what SQL cannot compute: resolved owners, folded text and natural order.
// The triggers only note which rows are stale. db/openItemIndex.js rebuilds those before a read.
export const CREATE_OPEN_ITEM_INDEX = `
CREATE TABLE openItemIndex (
  projectId TEXT NOT NULL,
  numberKey TEXT NOT NULL,
  openItemId TEXT NOT NULL UNIQUE,
  isDone INTEGER NOT NULL,
  dueDate TEXT,
  ownerKey TEXT,
  firmKey TEXT,
  ownerName TEXT,
  firm TEXT,
  searchText TEXT NOT NULL,
  displayTitle TEXT NOT NULL,
  PRIMARY KEY (projectId, numberKey, openItemId)
) WITHOUT ROWID;
CREATE INDEX openItemIndexByOwner ON openItemIndex (ownerKey, projectId, isDone, ownerName);
CREATE INDEX openItemIndexByFirm ON openItemIndex (firmKey, projectId, isDone, firm);

CREATE TABLE staleOpenItems (openItemId TEXT PRIMARY KEY NOT NULL);
INSERT INTO staleOpenItems SELECT id FROM openItems;

CREATE TRIGGER indexInsertedOpenItem AFTER INSERT ON openItems BEGIN
  INSERT INTO staleOpenItems VALUES (new.id) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER indexUpdatedOpenItem AFTER UPDATE ON openItems BEGIN
  INSERT INTO staleOpenItems VALUES (new.id) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER unindexErasedOpenItem AFTER DELETE ON openItems BEGIN
  DELETE FROM openItemIndex WHERE openItemId = old.id;
END;

CREATE TRIGGER indexItemsOfInsertedPerson AFTER INSERT ON people BEGIN
  INSERT INTO staleOpenItems SELECT id FROM openItems WHERE projectId = new.projectId
  ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER indexItemsOfUpdatedPerson AFTER UPDATE OF name, firm, deletedAt ON people BEGIN
  INSERT INTO staleOpenItems SELECT id FROM openItems WHERE projectId = new.projectId
  ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER indexItemsOfInsertedSpeaker AFTER INSERT ON speakers BEGIN
  INSERT INTO staleOpenItems SELECT id FROM openItems WHERE minutesId = new.minutesId
  ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER indexItemsOfUpdatedSpeaker AFTER UPDATE ON speakers BEGIN
  INSERT INTO staleOpenItems SELECT id FROM openItems WHERE minutesId = new.minutesId
  ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER indexItemsOfTranslatedMinutes AFTER UPDATE OF language ON minutes
WHEN new.language != old.language BEGIN
  INSERT INTO staleOpenItems SELECT id FROM openItems WHERE minutesId = new.id
  ON CONFLICT DO NOTHING;
END;
`;
