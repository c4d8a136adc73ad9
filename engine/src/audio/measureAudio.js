import { text } from 'node:stream/consumers';
import { createNoAudioError, runFfmpeg } from './ffmpeg.js';

// Reads every packet without decoding it. Headers can't be used: ADTS and a streamed WebM have no
// duration, and a truncated file has a wrong one.
const COPY_ARGUMENTS = ['-codec', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'];

async function measurePart(part, ffmpegPath) {
  const progress = await text(runFfmpeg(part.path, COPY_ARGUMENTS, { ffmpegPath }));
  const lastMatch = [...progress.matchAll(/^out_time_us=(\d+)/gm)].at(-1);
  return lastMatch ? Number(lastMatch[1]) / 1e6 : 0;
}

/** Returns the parts' total duration. A part that was truncated before its first frame counts as 0. */
export async function measureAudio(parts, { ffmpegPath } = {}) {
  let durationSec = 0;
  for (const part of parts) durationSec += await measurePart(part, ffmpegPath);
  if (durationSec === 0) throw await createNoAudioError(parts);
  return { durationSec };
}
