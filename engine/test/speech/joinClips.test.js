import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { decodeAudio } from '../../src/audio/decodeAudio.js';
import { joinClips } from '../../src/evaluation/speech/joinClips.js';
import { convertMeeting, createTestDirectory } from '../support/audioFixtures.js';

test('joining keeps the samples of a very quiet clip', async () => {
  const clipPath = await convertMeeting('quiet.wav', ['-t', '2', '-af', 'volume=-45dB']);
  const outputPath = path.join(createTestDirectory(), 'joined.wav');
  await joinClips([{ path: clipPath }], outputPath);
  const expected = await buffer(decodeAudio(clipPath));
  const actual = await buffer(decodeAudio(outputPath));
  expect(actual.subarray(0, expected.length).equals(expected)).toBe(true);
});
