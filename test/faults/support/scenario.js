import { hash, randomUUID } from 'node:crypto';
import { createEmail } from '../../support/createEmail.js';
import { createPicture } from '../../../backend/test/support/files.js';
import { SPEECH_PATH } from '../../../backend/test/support/recordings.js';
import { readAdtsRange } from '../../fakes/adtsSource.js';
import { buildMinutes, buildSentVersion, TIMESTAMP } from '../../sync/support/records.js';

const ENCODING = { sampleRate: 16_000, numberOfChannels: 1, bitRate: 32_000 };
const CLIP_DURATION_SEC = 1.4;
const CLIP_COUNT = 3;
const EDIT_COUNT = 6;

export function readSpeech(startSec, endSec) {
  return readAdtsRange({ audioPath: SPEECH_PATH, startSec, endSec }, ENCODING);
}

function listRecordingSteps(projectId, random) {
  const steps = [];
  for (let clipIndex = 0; clipIndex < CLIP_COUNT; clipIndex += 1) {
    const bytes = readSpeech(clipIndex * CLIP_DURATION_SEC, (clipIndex + 1) * CLIP_DURATION_SEC);
    steps.push({ commandName: 'recordAudio', argument: { projectId, bytes } });
    if (random.drawBoolean(30)) steps.push({ commandName: 'pauseRecording' });
  }
  return [...steps, { commandName: 'stopRecording' }];
}

function listEdits(minutesId, random) {
  const decisionIds = [randomUUID(), randomUUID()];
  return Array.from({ length: EDIT_COUNT }, (_item, editIndex) => ({
    entityName: 'decision',
    record: { id: random.drawItem(decisionIds), minutesId, text: `Wording ${editIndex}` },
  }));
}

async function buildPhoto(projectId) {
  const key = randomUUID();
  const fields = { kind: 'photo', width: 16, height: 16, createdAt: TIMESTAMP };
  return {
    entityName: 'attachment',
    record: { id: randomUUID(), projectId, storageKey: key, displayKey: key, ...fields },
    file: { key, kind: 'picture', bytes: await createPicture() },
  };
}

function buildVersion(minutesId) {
  const key = randomUUID();
  const bytes = Buffer.from(`%PDF-1.7\n${key.repeat(100)}\n%%EOF`);
  const fields = { kind: 'sent', sentTo: [createEmail()], pdfSha256: hash('sha256', bytes) };
  return {
    entityName: 'sentVersion',
    record: { id: randomUUID(), ...buildSentVersion(minutesId, key), ...fields },
    file: { key, kind: 'pdf', bytes },
  };
}

const buildSaveStep = (argument) => ({ commandName: 'saveRecord', argument });

/** Returns what one user does: record, type, add a photo, sign in and send, in a random order. */
export async function createScenario({ projectId, credentials }, random) {
  const minutes = { id: randomUUID(), ...buildMinutes(projectId) };
  const edits = listEdits(minutes.id, random);
  const photo = await buildPhoto(projectId);
  const version = buildVersion(minutes.id);
  const steps = random.interleaveLists([
    listRecordingSteps(projectId, random),
    edits.map(buildSaveStep),
    [
      buildSaveStep(photo),
      { commandName: 'signIn', argument: credentials },
      buildSaveStep(version),
    ],
  ]);
  const lastEdits = new Map(edits.map((edit) => [edit.record.id, edit]));
  return {
    steps: [buildSaveStep({ entityName: 'minutes', record: minutes }), ...steps],
    speechBytes: readSpeech(0, CLIP_COUNT * CLIP_DURATION_SEC).length,
    savedItems: [...lastEdits.values(), photo, version],
    version,
  };
}
