import { AppError } from '@chalkline/domain/errors';

export function assertNotAborted(signal) {
  if (signal.aborted) throw new AppError('NETWORK_UNAVAILABLE', 'signal is aborted');
}

/** `files` is `device.files`. */
export async function assertFreeSpace(files, requiredBytes) {
  const freeBytes = await files.getFreeBytes();
  if (requiredBytes > freeBytes) {
    const message = `requiredBytes (${requiredBytes}) exceeds freeBytes (${freeBytes})`;
    throw new AppError('DEVICE_STORAGE_FULL', message);
  }
}
