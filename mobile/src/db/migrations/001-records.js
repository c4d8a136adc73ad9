// The synchronized records. There are no foreign keys, because a page of changes can hold a child
// whose parent arrives in a later page.
export const CREATE_RECORD_TABLES = `
CREATE TABLE companies (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT,
  logoKey TEXT,
  accentColor TEXT,
  footerText TEXT,
  defaultCoverTitle TEXT,
  approvalText TEXT,
  authorLine TEXT,
  paperSize TEXT,
  audioRetentionDays INTEGER,
  deletedAt TEXT
);
INSERT INTO companies (id) VALUES ('00000000-0000-0000-0000-000000000000');

CREATE TABLE projects (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  clientName TEXT,
  siteAddress TEXT,
  lat REAL,
  lng REAL,
  language TEXT NOT NULL,
  glossary TEXT,
  standingAgenda TEXT,
  objectionPeriodDays INTEGER,
  firstSequenceNumbers TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  deletedAt TEXT
);

CREATE TABLE people (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL,
  name TEXT NOT NULL,
  firm TEXT,
  role TEXT,
  email TEXT,
  deletedAt TEXT
);
CREATE INDEX peopleByProjectId ON people (projectId);

CREATE TABLE minutes (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL,
  type TEXT NOT NULL,
  typeName TEXT,
  sequenceNumber INTEGER NOT NULL,
  title TEXT NOT NULL,
  heldAt TEXT NOT NULL,
  timeZone TEXT NOT NULL,
  language TEXT NOT NULL,
  place TEXT,
  coverTitle TEXT,
  approvalText TEXT,
  authorLine TEXT,
  nextMeetingDate TEXT,
  nextMeetingTime TEXT,
  status TEXT NOT NULL,
  statusReason TEXT,
  missingCreditMinutes INTEGER,
  processingStep TEXT,
  progress REAL,
  remainingSec INTEGER,
  revision INTEGER NOT NULL,
  deletedAt TEXT
);
CREATE INDEX minutesByProjectId ON minutes (projectId, deletedAt, heldAt);
CREATE INDEX minutesByStatus ON minutes (status);

CREATE TABLE attendees (
  id TEXT PRIMARY KEY NOT NULL,
  minutesId TEXT NOT NULL,
  personId TEXT NOT NULL,
  presence TEXT NOT NULL,
  "order" REAL NOT NULL,
  deletedAt TEXT
);
CREATE INDEX attendeesByMinutesId ON attendees (minutesId);
CREATE INDEX attendeesByPersonId ON attendees (personId);

CREATE TABLE speakers (
  id TEXT PRIMARY KEY NOT NULL,
  personId TEXT,
  minutesId TEXT NOT NULL,
  label TEXT NOT NULL,
  deletedAt TEXT
);
CREATE INDEX speakersByPersonId ON speakers (personId);
CREATE INDEX speakersByMinutesId ON speakers (minutesId);

CREATE TABLE recordings (
  id TEXT PRIMARY KEY NOT NULL,
  minutesId TEXT NOT NULL,
  source TEXT NOT NULL,
  consentConfirmedAt TEXT,
  durationSec INTEGER NOT NULL,
  sizeBytes INTEGER NOT NULL,
  gaps TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  measuredDurationSec REAL,
  waveform TEXT NOT NULL,
  models TEXT,
  deletedAt TEXT
);
CREATE INDEX recordingsByMinutesId ON recordings (minutesId);

CREATE TABLE markers (
  id TEXT PRIMARY KEY NOT NULL,
  minutesId TEXT NOT NULL,
  offsetSec REAL NOT NULL,
  deletedAt TEXT
);
CREATE INDEX markersByMinutesId ON markers (minutesId);

CREATE TABLE agendaItems (
  id TEXT PRIMARY KEY NOT NULL,
  minutesId TEXT NOT NULL,
  "order" REAL NOT NULL,
  heading TEXT NOT NULL,
  body TEXT NOT NULL,
  segmentIds TEXT NOT NULL,
  deletedAt TEXT
);
CREATE INDEX agendaItemsByMinutesId ON agendaItems (minutesId);

CREATE TABLE decisions (
  id TEXT PRIMARY KEY NOT NULL,
  minutesId TEXT NOT NULL,
  agendaItemId TEXT,
  "order" REAL NOT NULL,
  text TEXT NOT NULL,
  segmentIds TEXT NOT NULL,
  deletedAt TEXT
);
CREATE INDEX decisionsByMinutesId ON decisions (minutesId);

CREATE TABLE openItems (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL,
  minutesId TEXT,
  agendaItemId TEXT,
  "order" REAL NOT NULL,
  number TEXT NOT NULL,
  title TEXT NOT NULL,
  owner TEXT,
  location TEXT,
  dueDate TEXT,
  duePhrase TEXT,
  doneAt TEXT,
  createdAt TEXT NOT NULL,
  segmentIds TEXT NOT NULL,
  deletedAt TEXT
);
CREATE INDEX openItemsByProjectId ON openItems (projectId, deletedAt, doneAt, dueDate, minutesId);
CREATE INDEX openItemsByMinutesId ON openItems (minutesId);
CREATE INDEX openItemsByDueDate ON openItems (dueDate) WHERE deletedAt IS NULL AND doneAt IS NULL;

CREATE TABLE openItemEntries (
  id TEXT PRIMARY KEY NOT NULL,
  openItemId TEXT NOT NULL,
  minutesId TEXT,
  kind TEXT NOT NULL,
  previousDueDate TEXT,
  dueDate TEXT,
  previousOwner TEXT,
  note TEXT,
  createdAt TEXT NOT NULL,
  segmentIds TEXT NOT NULL,
  deletedAt TEXT
);
CREATE INDEX openItemEntriesByOpenItemId ON openItemEntries (openItemId);
CREATE INDEX openItemEntriesByMinutesId ON openItemEntries (minutesId);

CREATE TABLE suggestions (
  id TEXT PRIMARY KEY NOT NULL,
  state TEXT NOT NULL,
  minutesId TEXT NOT NULL,
  kind TEXT NOT NULL,
  agendaItemId TEXT,
  "order" REAL NOT NULL,
  text TEXT NOT NULL,
  owner TEXT,
  dueDate TEXT,
  duePhrase TEXT,
  openItemId TEXT,
  change TEXT,
  segmentIds TEXT NOT NULL,
  deletedAt TEXT
);
CREATE INDEX suggestionsByMinutesId ON suggestions (minutesId);
CREATE INDEX suggestionsByOpenItemId ON suggestions (openItemId);

CREATE TABLE attachments (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL,
  minutesId TEXT,
  agendaItemId TEXT,
  openItemId TEXT,
  kind TEXT NOT NULL,
  storageKey TEXT NOT NULL,
  displayKey TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  caption TEXT,
  annotations TEXT NOT NULL,
  offsetSec REAL,
  createdAt TEXT NOT NULL,
  deletedAt TEXT
);
CREATE INDEX attachmentsByProjectId ON attachments (projectId);
CREATE INDEX attachmentsByMinutesId ON attachments (minutesId);
CREATE INDEX attachmentsByOpenItemId ON attachments (openItemId);

CREATE TABLE sectionValues (
  id TEXT PRIMARY KEY NOT NULL,
  minutesId TEXT NOT NULL,
  sectionKey TEXT NOT NULL,
  rowKey TEXT NOT NULL,
  fieldKey TEXT NOT NULL,
  "order" REAL NOT NULL,
  value TEXT NOT NULL,
  isProposed INTEGER NOT NULL,
  segmentIds TEXT NOT NULL,
  deletedAt TEXT
);
CREATE INDEX sectionValuesByMinutesId ON sectionValues (minutesId);

CREATE TABLE signatures (
  id TEXT PRIMARY KEY NOT NULL,
  minutesId TEXT NOT NULL,
  name TEXT NOT NULL,
  capacity TEXT,
  pathData TEXT,
  contentSha256 TEXT NOT NULL,
  signedAt TEXT NOT NULL,
  deletedAt TEXT
);
CREATE INDEX signaturesByMinutesId ON signatures (minutesId);

CREATE TABLE sentVersions (
  id TEXT PRIMARY KEY NOT NULL,
  minutesId TEXT NOT NULL,
  kind TEXT NOT NULL,
  revision INTEGER NOT NULL,
  contentSha256 TEXT NOT NULL,
  pdfKey TEXT NOT NULL,
  pdfSha256 TEXT NOT NULL,
  fileName TEXT NOT NULL,
  sentTo TEXT NOT NULL,
  subject TEXT,
  message TEXT,
  calendarEvent TEXT,
  sentAt TEXT NOT NULL,
  snapshot TEXT NOT NULL,
  receivedAt TEXT,
  deletedAt TEXT
);
CREATE INDEX sentVersionsByMinutesId ON sentVersions (minutesId);

CREATE TABLE deliveries (
  id TEXT PRIMARY KEY NOT NULL,
  sentVersionId TEXT NOT NULL,
  recipient TEXT NOT NULL,
  isSenderCopy INTEGER NOT NULL,
  state TEXT NOT NULL,
  serverReply TEXT,
  attemptedAt TEXT,
  deletedAt TEXT
);
CREATE INDEX deliveriesBySentVersionId ON deliveries (sentVersionId);

CREATE TABLE objections (
  id TEXT PRIMARY KEY NOT NULL,
  minutesId TEXT NOT NULL,
  sentVersionId TEXT NOT NULL,
  reportedInMinutesId TEXT,
  raisedBy TEXT NOT NULL,
  raisedOn TEXT NOT NULL,
  point TEXT NOT NULL,
  text TEXT NOT NULL,
  outcome TEXT,
  deletedAt TEXT
);
CREATE INDEX objectionsByMinutesId ON objections (minutesId);
CREATE INDEX objectionsBySentVersionId ON objections (sentVersionId);
CREATE INDEX objectionsByReportedInMinutesId ON objections (reportedInMinutesId);

CREATE TABLE conflicts (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT,
  minutesId TEXT,
  entityName TEXT NOT NULL,
  recordId TEXT NOT NULL,
  fieldName TEXT NOT NULL,
  text TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  deletedAt TEXT
);
CREATE INDEX conflictsByProjectId ON conflicts (projectId);
CREATE INDEX conflictsByMinutesId ON conflicts (minutesId);
CREATE INDEX conflictsByRecordId ON conflicts (recordId);

CREATE TABLE transcriptSegments (
  id TEXT PRIMARY KEY NOT NULL,
  text TEXT NOT NULL,
  speakerLabel TEXT NOT NULL,
  minutesId TEXT NOT NULL,
  startSec REAL NOT NULL,
  endSec REAL NOT NULL,
  recognizedText TEXT NOT NULL,
  isUnderstood INTEGER NOT NULL,
  deletedAt TEXT
);
CREATE INDEX transcriptSegmentsByMinutesId ON transcriptSegments (minutesId, startSec);
`;
