// State that stays on the device: what waits to be sent, and what was last fetched.
export const CREATE_SYNC_TABLES = `
CREATE TABLE outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  idempotencyKey TEXT NOT NULL,
  entityName TEXT NOT NULL,
  recordId TEXT NOT NULL,
  operation TEXT NOT NULL,
  fields TEXT NOT NULL,
  previous TEXT NOT NULL,
  isAttempted INTEGER NOT NULL DEFAULT 0,
  errorCode TEXT,
  errorDetails TEXT
);
CREATE INDEX outboxByRecordId ON outbox (recordId);

-- The server's copy of each record that arrived while it had outbox entries.
CREATE TABLE serverRecords (
  recordId TEXT NOT NULL,
  entityName TEXT NOT NULL,
  record TEXT NOT NULL,
  PRIMARY KEY (recordId, entityName)
);

-- Pictures and PDFs that wait for their upload or download.
CREATE TABLE fileTransfers (
  key TEXT PRIMARY KEY NOT NULL,
  direction TEXT NOT NULL,
  kind TEXT,
  retryCount INTEGER NOT NULL DEFAULT 0,
  errorCode TEXT
);

CREATE TABLE recordingUploads (
  recordingId TEXT PRIMARY KEY NOT NULL,
  uploadedBytes INTEGER NOT NULL DEFAULT 0,
  isFinished INTEGER NOT NULL DEFAULT 0,
  isSubmitted INTEGER NOT NULL DEFAULT 0,
  errorCode TEXT
);

CREATE TABLE recordingChunks (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  recordingId TEXT NOT NULL,
  partIndex INTEGER NOT NULL,
  path TEXT NOT NULL,
  offsetBytes INTEGER NOT NULL,
  sizeBytes INTEGER NOT NULL,
  UNIQUE (recordingId, offsetBytes)
);

CREATE TABLE cachedValues (
  key TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
);
`;
