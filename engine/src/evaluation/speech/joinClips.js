import { execFileSync } from 'node:child_process';
import { buffer } from 'node:stream/consumers';
import { BYTES_PER_SAMPLE, decodeAudio } from '../../audio/decodeAudio.js';
import { SAMPLE_RATE } from '../../audio/samples.js';

const BYTES_PER_SEC = BYTES_PER_SAMPLE * SAMPLE_RATE;
const PAUSE_SEC = 0.5;

/** sherpa-onnx's writeWave truncates to 16 bits, which distorts a very quiet clip. */
function writeFloatWav(sampleBytes, outputPath) {
  const ffmpegArguments = [
    ['-y', '-loglevel', 'error'],
    ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', 'pipe:0'],
    ['-codec', 'copy', outputPath],
  ].flat();
  execFileSync(process.env.FFMPEG_PATH || 'ffmpeg', ffmpegArguments, { input: sampleBytes });
}

/** Writes `clips` as one WAV file with short pauses, and returns it as a manifest entry. */
export async function joinClips(clips, outputPath) {
  const chunks = [];
  const turns = [];
  for (const clip of clips) {
    const audio = await buffer(decodeAudio(clip.path));
    const start = turns.length > 0 ? turns.at(-1).end + PAUSE_SEC : 0;
    turns.push({ speaker: clip.speaker, start, end: start + audio.length / BYTES_PER_SEC });
    chunks.push(audio, Buffer.alloc(PAUSE_SEC * BYTES_PER_SEC));
  }
  writeFloatWav(Buffer.concat(chunks), outputPath);
  return {
    path: outputPath,
    language: clips[0].language,
    text: clips
      .map((clip) => clip.text)
      .join(' ')
      .trim(),
    turns: clips.every((clip) => clip.speaker) ? turns : undefined,
  };
}
