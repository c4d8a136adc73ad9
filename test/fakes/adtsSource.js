import { execFileSync } from 'node:child_process';

const SAMPLES_PER_FRAME = 1024;
const ROOM_TONE_INPUT = ['-f', 'lavfi', '-i', 'anoisesrc=duration=4:amplitude=0.001:seed=1'];
const framesByCommand = new Map();

function splitFrames(stream) {
  const frames = [];
  for (let offset = 0; offset < stream.length; offset += frames.at(-1).length) {
    // Bits 30 to 42 of an ADTS header hold the frame's length.
    const frameLength = (stream.readUIntBE(offset + 3, 3) >> 5) & 0x1fff;
    frames.push(stream.subarray(offset, offset + frameLength));
  }
  return frames;
}

function encodeFrames(inputArguments, { sampleRate, numberOfChannels, bitRate }) {
  const outputArguments = ['-ar', sampleRate, '-ac', numberOfChannels, '-b:a', bitRate];
  const command = ['-v', 'error', ...inputArguments, ...outputArguments, '-f', 'adts', '-'];
  const cacheKey = command.join(' ');
  if (!framesByCommand.has(cacheKey)) {
    const ffmpegPath = process.env.FFMPEG_PATH ?? 'ffmpeg';
    const stream = execFileSync(ffmpegPath, command.map(String), { maxBuffer: Infinity });
    framesByCommand.set(cacheKey, splitFrames(stream));
  }
  return framesByCommand.get(cacheKey);
}

/**
 * Returns the ADTS frames from `startSec` to `endSec` of the audio file at `audioPath`.
 * Room tone follows the end of the file, and replaces it if `audioPath` is null.
 */
export function readAdtsRange({ audioPath, startSec, endSec }, encoding) {
  const getFrameIndex = (timeSec) =>
    Math.floor((timeSec * encoding.sampleRate) / SAMPLES_PER_FRAME);
  const endIndex = getFrameIndex(endSec);
  const fileFrames = audioPath ? encodeFrames(['-i', audioPath], encoding) : [];
  const roomTone = endIndex > fileFrames.length ? encodeFrames(ROOM_TONE_INPUT, encoding) : [];
  const frames = [];
  for (let index = getFrameIndex(startSec); index < endIndex; index += 1) {
    frames.push(fileFrames[index] ?? roomTone[index % roomTone.length]);
  }
  return Buffer.concat(frames);
}
