import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const runCommand = promisify(execFile);

const SAMPLE_RATE = 16_000;
const BYTES_PER_SEC = 2 * SAMPLE_RATE;
const WAV_HEADER_BYTES = 44;
const PCM_FORMAT = ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1'];

// flite has four usable voices. Further speakers get them played faster or slower.
const VOICES = [1, 1.12, 0.9].flatMap((speed) =>
  ['rms', 'slt', 'kal16', 'awb'].map((name) => ({ name, speed })),
);

async function synthesizeTurn(text, { name, speed }, workingDirectory) {
  const wavPath = path.join(workingDirectory, 'turn.wav');
  await runCommand('flite', ['-voice', name, '-t', text.replaceAll('’', "'"), '-o', wavPath]);
  if (speed === 1) return (await readFile(wavPath)).subarray(WAV_HEADER_BYTES);
  const { stdout } = await runCommand(
    'ffmpeg',
    ['-i', wavPath, '-af', `asetrate=${Math.round(SAMPLE_RATE * speed)}`, ...PCM_FORMAT, '-'],
    { encoding: 'buffer', maxBuffer: Infinity },
  );
  return stdout;
}

/**
 * Speaks an English meeting file's `turns` with flite, one voice for each speaker, into the format
 * that the extension of `outputPath` names. Returns the turns with `start` and `end` in seconds.
 */
export async function speakMeeting({ turns }, outputPath, { pauseSec = 0.4 } = {}) {
  const speakers = [...new Set(turns.map(({ speaker }) => speaker))];
  const pause = Buffer.alloc(2 * Math.round(pauseSec * SAMPLE_RATE));
  const workingDirectory = await mkdtemp(path.join(os.tmpdir(), 'chalkline-speak-'));
  try {
    const chunks = [];
    const timedTurns = [];
    let start = 0;
    for (const turn of turns) {
      const voice = VOICES[speakers.indexOf(turn.speaker) % VOICES.length];
      const audio = await synthesizeTurn(turn.text, voice, workingDirectory);
      chunks.push(audio, pause);
      timedTurns.push({ ...turn, start, end: start + audio.length / BYTES_PER_SEC });
      start += (audio.length + pause.length) / BYTES_PER_SEC;
    }
    const pcmPath = path.join(workingDirectory, 'meeting.pcm');
    await writeFile(pcmPath, chunks);
    await runCommand('ffmpeg', ['-y', ...PCM_FORMAT, '-i', pcmPath, '-b:a', '32k', outputPath]);
    return timedTurns;
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}
