/** Returns the name of what minutes that are not ready are doing, or waiting for. */
export function getProcessingState({
  minutes,
  upload,
  isRecording,
  isOnline,
  isServerUrlMissing,
  needsWifi,
}) {
  if (isRecording) return 'recording';
  if (minutes.status === 'failed') return 'failed';
  if (minutes.statusReason === 'INSUFFICIENT_CREDIT') return 'credit';
  if (minutes.statusReason === 'LANGUAGE_UNAVAILABLE') return 'language';
  if (upload?.uploadState === 'failed') return 'uploadFailed';
  if (isServerUrlMissing) return 'server';
  if (!isOnline) return 'offline';
  if (minutes.status === 'processing' || upload?.uploadState === 'uploaded') return 'processing';
  if (!upload) return 'otherDevice';
  return needsWifi ? 'wifi' : 'uploading';
}
