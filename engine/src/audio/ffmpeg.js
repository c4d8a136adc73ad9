import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { AppError } from '@chalkline/domain/errors';

// Only self-contained formats. Playlists (hls, concat, dash) would open other files or addresses.
const ALLOWED_DEMUXERS = 'aac,aiff,amr,asf,caf,flac,matroska,mov,mp3,ogg,w64,wav';

/**
 * Runs ffmpeg on the first audio stream of an untrusted file, and yields its standard output.
 * The exit code is ignored: a truncated file yields its intact audio, and a non-audio file nothing.
 */
export async function* runFfmpeg(inputPath, outputArguments, options = {}) {
  const { ffmpegPath = process.env.FFMPEG_PATH || 'ffmpeg', startSec = 0 } = options;
  // Throws ENOENT, so that a missing file is not reported as empty audio.
  await stat(inputPath);
  const ffmpegArguments = [
    ['-nostdin', '-loglevel', 'quiet'],
    ['-protocol_whitelist', 'file', '-format_whitelist', ALLOWED_DEMUXERS],
    startSec > 0 ? ['-ss', String(startSec)] : [],
    ['-threads', '1', '-i', `file:${path.resolve(inputPath)}`, '-map', '0:a:0'],
    outputArguments,
  ].flat();
  const child = spawn(ffmpegPath, ffmpegArguments, { stdio: ['ignore', 'pipe', 'ignore'] });
  await once(child, 'spawn').catch((error) => {
    const message = `Cannot run ffmpegPath (${ffmpegPath}): install ffmpeg or set FFMPEG_PATH`;
    throw new Error(message, { cause: error });
  });
  const closed = once(child, 'close');
  try {
    yield* child.stdout;
    const [exitCode, signal] = await closed;
    // ffmpeg traps SIGINT and SIGTERM, and then exits with 255.
    if (signal || exitCode === 255) {
      throw new Error(`ffmpeg was interrupted (${signal ?? exitCode}) reading ${inputPath}`);
    }
  } finally {
    child.kill('SIGKILL');
  }
}

/** Returns the error for `parts` that gave no audio at all. */
export async function createNoAudioError(parts) {
  const statistics = await Promise.all(parts.map((part) => stat(part.path)));
  const byteCount = statistics.reduce((sum, { size }) => sum + size, 0);
  const code = byteCount === 0 ? 'AUDIO_EMPTY' : 'AUDIO_UNREADABLE';
  return new AppError(code, `parts (${parts.length}, ${byteCount} bytes) hold no decodable audio`);
}
