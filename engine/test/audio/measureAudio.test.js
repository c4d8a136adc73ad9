import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { measureAudio } from '../../src/audio/measureAudio.js';
import { convertMeeting, MEETING_PATH, writeTestFile } from '../support/audioFixtures.js';
import { startLocalServer } from '../../../test/support/localServer.js';

async function measureFiles(...paths) {
  return (await measureAudio(paths.map((filePath) => ({ path: filePath })))).durationSec;
}

function createPlaylist(target) {
  return `#EXTM3U\n#EXT-X-TARGETDURATION:10\n#EXTINF:10,\n${target}\n#EXT-X-ENDLIST\n`;
}

test.each(['aac', 'webm', 'm4a', 'mp3', 'wav', 'flac', 'ogg'])(
  'measures a .%s file',
  async (extension) => {
    const filePath = await convertMeeting(`audio.${extension}`, ['-t', '10']);
    expect(await measureFiles(filePath)).toBeCloseTo(10, 0);
  },
);

test('measures a truncated file by its packets, not by its header', async () => {
  const bytes = await readFile(await convertMeeting('audio.wav', ['-t', '10']));
  const filePath = await writeTestFile('cut.wav', bytes.subarray(0, bytes.length / 2));
  expect(await measureFiles(filePath)).toBeCloseTo(5, 0);
});

test('sums the durations of the parts', async () => {
  const filePath = await convertMeeting('audio.aac', ['-t', '10']);
  expect(await measureFiles(filePath, filePath)).toBeCloseTo(20, 0);
});

test('counts an empty part as 0 seconds', async () => {
  const filePath = await convertMeeting('audio.aac', ['-t', '10']);
  const emptyPath = await writeTestFile('empty.aac', '');
  expect(await measureFiles(filePath, emptyPath, filePath)).toBeCloseTo(20, 0);
});

test('reads a file whose name looks like an option or a protocol', async () => {
  const filePath = await convertMeeting('-i concat:Büro 1.aac', ['-t', '3']);
  expect(await measureFiles(filePath)).toBeCloseTo(3, 0);
});

test.each([
  ['AUDIO_EMPTY', ''],
  ['AUDIO_UNREADABLE', 'These are notes, not audio.'],
])('rejects with %s for the content "%s"', async (code, content) => {
  await expect(measureFiles(await writeTestFile('audio.m4a', content))).rejects.toMatchObject({
    code,
  });
});

test('names the setting when ffmpeg is missing', async () => {
  const measuring = measureAudio([{ path: MEETING_PATH }], { ffmpegPath: '/missing/ffmpeg' });
  await expect(measuring).rejects.toThrow('FFMPEG_PATH');
});

describe('an uploaded playlist', () => {
  test('makes no request', async () => {
    const server = await startLocalServer((request, response) => response.end());
    const filePath = await writeTestFile('list.m3u8', createPlaylist(`${server.url}/audio.aac`));
    await expect(measureFiles(filePath)).rejects.toMatchObject({ code: 'AUDIO_UNREADABLE' });
    expect(server.requestedPaths).toEqual([]);
  });

  test.each([
    ['list.m3u8', createPlaylist('other.aac')],
    ['list.ffconcat', 'ffconcat version 1.0\nfile other.aac\n'],
  ])('named %s opens no other file', async (fileName, content) => {
    const otherPath = await convertMeeting('other.aac', ['-t', '3']);
    const filePath = path.join(path.dirname(otherPath), fileName);
    await writeFile(filePath, content);
    await expect(measureFiles(filePath)).rejects.toMatchObject({ code: 'AUDIO_UNREADABLE' });
  });
});
