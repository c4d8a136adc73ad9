import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const MEETING_AUDIO_PATH = path.join(
  import.meta.dirname,
  '../../test/fixtures/audio/site-meeting.opus',
);

/** Writes the spoken meeting as the WAV file that Chromium's fake microphone needs. */
export async function writeMicrophoneInput(outputDirectory) {
  const wavPath = path.join(outputDirectory, 'microphone.wav');
  await promisify(execFile)(process.env.FFMPEG_PATH || 'ffmpeg', [
    '-y',
    '-i',
    MEETING_AUDIO_PATH,
    wavPath,
  ]);
  return wavPath;
}
