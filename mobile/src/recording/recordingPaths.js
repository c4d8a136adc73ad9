export function getRecordingDirectory(mediaDirectory, recordingId) {
  return `${mediaDirectory}/recordings/${recordingId}`;
}

export function getChunkPath(mediaDirectory, recordingId, chunkIndex) {
  return `${getRecordingDirectory(mediaDirectory, recordingId)}/${chunkIndex}`;
}
