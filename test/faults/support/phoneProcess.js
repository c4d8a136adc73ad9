import { enqueueFileUpload, getFilePath } from '../../../mobile/src/db/files.js';
import { listEntries } from '../../../mobile/src/db/outbox.js';
import { listUploads } from '../../../mobile/src/db/recordingUploads.js';
import { createRecord, getRecord, listRecords } from '../../../mobile/src/db/records.js';
import { countUnsentWork } from '../../../mobile/src/db/unsentWork.js';
import { createRecorder } from '../../../mobile/src/recording/recorder.js';
import { createNodeSession } from '../../support/nodeSession.js';
import { createPersistentDevice } from './persistentDevice.js';

// Runs the app's recorder, database and sync for phone.js, which kills this process at any moment.

const [directory, serverUrl, initialClockOffsetMs] = process.argv.slice(2);
let clockOffsetMs = Number(initialClockOffsetMs);
let recorder;
let recorderState;

globalThis.Date = class OffsetDate extends Date {
  constructor(...values) {
    super(...(values.length > 0 ? values : [OffsetDate.now()]));
  }

  static now() {
    return super.now() + clockOffsetMs;
  }
};

const device = createPersistentDevice(directory);
const session = createNodeSession(device, serverUrl, {
  onOpen({ database, mediaDirectory }) {
    const onChange = (state) => (recorderState = state);
    recorder = createRecorder({ database, mediaDirectory, device, onChange });
    return recorder.recoverRecordings();
  },
  onClose: () => recorder.dispose(),
});

// Each takes the account's context and one argument, and can be repeated after a failure.
const COMMANDS = {
  setClock: (_context, offsetMs) => (clockOffsetMs = offsetMs),
  fillDisk: (_context, writeCounts) => device.fillDisk(writeCounts),

  requestCode: ({ server }, email) => server.requestCode({ email, language: 'en' }),
  signIn: (_context, credentials) => session.signIn(credentials),

  /** After a kill this starts a new recording, as the user would. */
  async recordAudio(_context, { projectId, bytes }) {
    await recorder.startRecording({ projectId, type: 'meeting', notificationTexts: {} });
    await recorder.resumeRecording();
    device.microphone.appendAudio(recorderState.minutesId, bytes);
  },
  pauseRecording: () => recorder.pauseRecording(),
  stopRecording: () => recorder.stopRecording(),

  async saveRecord({ database, mediaDirectory }, { entityName, record, file }) {
    if (file && (await getRecord(database, entityName, record.id))) return;
    if (file) await device.files.writeBytes(getFilePath(mediaDirectory, file.key), file.bytes);
    await database.runTransaction(async (transaction) => {
      if (file) await enqueueFileUpload(transaction, file);
      await createRecord(transaction, entityName, record);
    });
  },

  flushSync: ({ sync }) => sync.flush(),
  listRecords: ({ database }, entityName) => listRecords(database, entityName),
  getStatus: async ({ database }) => ({
    unsentCounts: await countUnsentWork(database),
    entries: await listEntries(database),
    uploads: await listUploads(database),
    minutes: await listRecords(database, 'minutes'),
    versions: await listRecords(database, 'sentVersion'),
    deliveries: await listRecords(database, 'delivery'),
  }),
};

process.on('disconnect', () => process.exit());
await session.startSession();
process.on('message', async ({ commandName, argument }) => {
  try {
    const result = await COMMANDS[commandName](await session.getAccountContext(), argument);
    process.send({ result });
  } catch (error) {
    process.send({ errorText: `${error.code} ${error.stack}` });
  }
});
process.send({});
