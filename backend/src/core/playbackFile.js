import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { decodeAudio } from '@chalkline/engine/audio/decodeAudio';
import { SAMPLE_RATE } from '@chalkline/engine/audio/samples';

const COMMON_ARGUMENTS = '-y -loglevel quiet -protocol_whitelist pipe';
const REMUX_ARGUMENTS = '-f aac -i pipe:0 -codec copy';
const ENCODE_ARGUMENTS = `-f f32le -ar ${SAMPLE_RATE} -ac 1 -i pipe:0 -aac_coder fast -b:a 40k`;
const OUTPUT_ARGUMENTS = '-movflags +faststart -f ipod';

async function writeMp4(source, inputArguments, { outputPath, ffmpegPath, signal }) {
  const ffmpegArguments = [COMMON_ARGUMENTS, inputArguments, OUTPUT_ARGUMENTS].join(' ').split(' ');
  const stdio = ['pipe', 'ignore', 'ignore'];
  const child = spawn(ffmpegPath, [...ffmpegArguments, outputPath], { stdio, signal });
  const [[exitCode]] = await Promise.all([once(child, 'close'), pipeline(source, child.stdin)]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with ${exitCode} writing ${outputPath}`);
}

async function isAdtsFile(filePath) {
  const header = await buffer(createReadStream(filePath, { end: 1 }));
  return header[0] === 0xff && (header[1] & 0xf6) === 0xf0;
}

async function* decodeParts(parts, ffmpegPath) {
  for (const part of parts) yield* decodeAudio(part.path, { ffmpegPath });
}

/**
 * Joins `parts` into one M4A file, which players can seek exactly. A phone's single ADTS stream is
 * copied. Anything else is decoded as for the transcript, so that the times agree.
 */
export async function writePlaybackFile(parts, options) {
  if (parts.length === 1 && (await isAdtsFile(parts[0].path))) {
    await writeMp4(createReadStream(parts[0].path), REMUX_ARGUMENTS, options);
  } else {
    await writeMp4(decodeParts(parts, options.ffmpegPath), ENCODE_ARGUMENTS, options);
  }
}
