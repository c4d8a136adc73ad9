import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const CAPTURE_DIRECTORY_NAME = 'captures';

// Each capture has a hard link here, which keeps its bytes after the app has deleted the file.
function createReferenceDirectory(deviceDirectory, minutesId) {
  const directory = path.join(deviceDirectory, 'reference', minutesId);
  fs.mkdirSync(directory, { recursive: true });
  return directory;
}

/** Returns every byte that the microphone wrote for the minutes. */
export function readCapturedAudio(deviceDirectory, minutesId) {
  const directory = createReferenceDirectory(deviceDirectory, minutesId);
  const readCapture = (_name, index) => fs.readFileSync(path.join(directory, String(index)));
  return Buffer.concat(fs.readdirSync(directory).map(readCapture));
}

/** Has the interface of device/microphone.js. `appendAudio` writes to the running capture. */
export function createFakeMicrophone(deviceDirectory) {
  fs.mkdirSync(path.join(deviceDirectory, CAPTURE_DIRECTORY_NAME), { recursive: true });
  let capturePath;

  return {
    // A twentieth of the real rate, so that a few seconds of speech make several chunks.
    bytesPerSecond: 200,
    requestPermission: async () => ({ isGranted: true, canRecordInBackground: false }),
    async acquireWakeLock() {},
    async releaseWakeLock() {},

    async prepareCapture() {
      capturePath = `${CAPTURE_DIRECTORY_NAME}/${randomUUID()}.aac`;
      const getState = () => ({ status: 'recording', durationSec: 0, levelDb: -20 });
      return { path: capturePath, getState, start() {}, async close() {} };
    },

    appendAudio(minutesId, bytes) {
      const filePath = path.join(deviceDirectory, capturePath);
      if (!fs.existsSync(filePath)) {
        const directory = createReferenceDirectory(deviceDirectory, minutesId);
        fs.writeFileSync(filePath, '');
        fs.linkSync(filePath, path.join(directory, String(fs.readdirSync(directory).length)));
      }
      fs.appendFileSync(filePath, bytes);
    },
  };
}
