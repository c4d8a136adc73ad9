export const CREATE_RECORDER_TABLES = `
CREATE TABLE activeRecordings (
  recordingId TEXT PRIMARY KEY NOT NULL,
  checkpoint TEXT NOT NULL
);
`;
