// Renews the audio and its timings in media/ after a meeting's turns were changed. It needs flite.
import { execFileSync } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { speakMeeting } from '../../test/support/speakMeeting.js';
import { getMediaUrl, listTurns, MEETINGS } from './project.js';

const WAVEFORM_LEVEL_COUNT = 200;

const runFfmpeg = (...args) =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { maxBuffer: Infinity });

function measureWaveform(audioPath) {
  const samples = new Int8Array(runFfmpeg('-i', audioPath, '-f', 's8', '-'));
  const windowLength = Math.floor(samples.length / WAVEFORM_LEVEL_COUNT);
  const levels = Array.from({ length: WAVEFORM_LEVEL_COUNT }, (_, index) =>
    Math.hypot(...samples.subarray(index * windowLength, (index + 1) * windowLength)),
  );
  return levels.map((level) => Math.round((100 * level) / Math.max(...levels)));
}

for (const meeting of MEETINGS) {
  const getPath = (extension) => fileURLToPath(getMediaUrl(`${meeting.name}.${extension}`));
  const turns = await speakMeeting({ turns: listTurns(meeting) }, getPath('wav'));
  runFfmpeg('-i', getPath('wav'), '-b:a', '14k', getPath('opus'));
  const timings = {
    turnRangesSec: turns.map(({ start, end }) =>
      [start, end].map((timeSec) => Number(timeSec.toFixed(2))),
    ),
    waveform: measureWaveform(getPath('wav')),
  };
  await writeFile(getPath('json'), JSON.stringify(timings));
  await rm(getPath('wav'));
}
