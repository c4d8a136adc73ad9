import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { assignSpeakers } from '../../src/diarization/assignSpeakers.js';
import { encodeVector, normalizeVector } from '../../src/diarization/vectors.js';

const TURN_SEC = 6;

function createDirection(seed) {
  const bytes = createHash('sha512').update(seed).digest();
  return normalizeVector(Float32Array.from(bytes, (byte) => byte - 127.5));
}

/** Two windows of one speaker have a cosine similarity of about 0.67, as with CAM++. */
function createTurn(speakerIndex, turnIndex) {
  const centre = createDirection(`speaker ${speakerIndex}`);
  const windows = [0, 1, 2].map((windowIndex) => {
    const noise = createDirection(`window ${turnIndex}.${windowIndex}`);
    const vector = normalizeVector(centre.map((value, index) => value + 0.7 * noise[index]));
    return { weight: 1.5, vector: encodeVector(vector) };
  });
  const startSec = turnIndex * TURN_SEC;
  return {
    voice: { windows },
    segments: [{ startSec, endSec: startSec + TURN_SEC, text: 'Yes.' }],
  };
}

function findSpeakerIndexes(speakerIndexes) {
  const segments = assignSpeakers(speakerIndexes.map(createTurn));
  return segments.map(({ speaker }) => Number(speaker.replace('Speaker ', '')) - 1);
}

function createRotation(speakerCount, durationSec) {
  return Array.from({ length: durationSec / TURN_SEC }, (_, index) => index % speakerCount);
}

test.each([1, 2, 5, 12])('estimates a speaker count of %i', (speakerCount) => {
  const expected = createRotation(speakerCount, 600);
  expect(findSpeakerIndexes(expected)).toEqual(expected);
});

test('labels stay the same from the first minute to the fourth hour', () => {
  const expected = createRotation(7, 4 * 3600);
  expect(findSpeakerIndexes(expected)).toEqual(expected);
});

test('someone who speaks only twice in an hour is a speaker', () => {
  const expected = [...createRotation(3, 3600), 3, 0, 3];
  expect(findSpeakerIndexes(expected)).toEqual(expected);
});

test('there are never more than twelve speakers', () => {
  expect(new Set(findSpeakerIndexes(createRotation(15, 600))).size).toBe(12);
});

test('turns that may be noise do not become a speaker', () => {
  const turns = createRotation(2, 600).map((speakerIndex, turnIndex) => {
    const turn = createTurn(speakerIndex, turnIndex);
    return { ...turn, voice: { ...turn.voice, mayBeNoise: speakerIndex === 1 } };
  });
  expect(new Set(assignSpeakers(turns).map(({ speaker }) => speaker)).size).toBe(1);
});

test('a segment with no text is marked as not understood', () => {
  const turn = { ...createTurn(0, 0), segments: [{ startSec: 1, endSec: 2, text: '' }] };
  expect(assignSpeakers([turn])).toEqual([
    { speaker: 'Speaker 1', startSec: 1, endSec: 2, text: '', isUnderstood: false },
  ]);
});
