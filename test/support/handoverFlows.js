import { waitFor } from '@testing-library/react-native';
import { pressButton } from './userFlows.js';

const EXPORT_TIMEOUT_MS = 120_000;

/** Presses the button `name`, and returns the file that the share sheet then receives. */
export async function pressAndReadSharedFile(phone, name) {
  const { sharedFiles } = phone.native;
  const fileCount = sharedFiles.length;
  await pressButton(name);
  await waitFor(() => expect(sharedFiles.length).toBeGreaterThan(fileCount), {
    timeout: EXPORT_TIMEOUT_MS,
  });
  return sharedFiles.at(-1);
}
