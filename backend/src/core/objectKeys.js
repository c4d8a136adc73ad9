// Object keys name the record and not its owner, so that merging accounts moves no object.

export const getRecordingPrefix = (recordingId) => `recordings/${recordingId}/`;

export const getFilePrefix = (fileKey) => `files/${fileKey.slice(0, 2)}/${fileKey}/`;

/** The hash is part of the key, so that a concurrent upload of other bytes overwrites nothing. */
export const getFileObjectKey = (file) => `${getFilePrefix(file.key)}${file.sha256}`;
