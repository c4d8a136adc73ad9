import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

export function getFixturePath(fileName) {
  return fileURLToPath(new URL(`../../../test/fixtures/audio/${fileName}`, import.meta.url));
}

export const MEETING_PATH = getFixturePath('site-meeting.opus');
export const MEETING_SCRIPT = JSON.parse(readFileSync(getFixturePath('site-meeting.json')));

/** Returns a directory that is removed after the running test. */
export function createTestDirectory() {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'chalkline-engine-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function writeTestFile(fileName, content) {
  const filePath = path.join(createTestDirectory(), fileName);
  await writeFile(filePath, content);
  return filePath;
}

export async function createAudio(fileName, ffmpegArguments) {
  const outputPath = path.join(createTestDirectory(), fileName);
  await promisify(execFile)(process.env.FFMPEG_PATH || 'ffmpeg', [...ffmpegArguments, outputPath]);
  return outputPath;
}

export function convertMeeting(fileName, ffmpegArguments = []) {
  return createAudio(fileName, ['-i', MEETING_PATH, ...ffmpegArguments, '-ar', '16000']);
}
