import { beforeAll, describe, expect, test } from 'vitest';
import { scoreSpeakers } from '../../src/evaluation/speech/speakerTime.js';
import {
  convertMeeting,
  createAudio,
  getFixturePath,
  MEETING_PATH,
  MEETING_SCRIPT,
  writeTestFile,
} from '../support/audioFixtures.js';
import { computeMeetingErrorRate, setUpEngine } from '../support/testEngine.js';

const transcribeFiles = setUpEngine();

const listTurns = (speaker) => MEETING_SCRIPT.turns.filter((turn) => turn.speaker === speaker);

function createAttenuationFilter(speaker) {
  return listTurns(speaker)
    .map(({ start, end }) => `volume=-30dB:enable='between(t,${start},${end})'`)
    .join();
}

function createNoisyMeeting(speechFilter, noiseAmplitude) {
  const filters = [
    `${speechFilter}[speech]`,
    `anoisesrc=color=pink:seed=1:amplitude=${noiseAmplitude}[noise]`,
    '[speech][noise]amix=duration=first',
  ];
  return convertMeeting('noisy.wav', ['-filter_complex', filters.join(';')]);
}

describe('the spoken meeting', () => {
  let result;
  beforeAll(async () => {
    result = await transcribeFiles([MEETING_PATH]);
  });

  test('has a word error rate below 10%', () => {
    expect(computeMeetingErrorRate(result.transcript)).toBeLessThan(0.1);
  });

  test('has segments in order that do not overlap', () => {
    const times = result.transcript.flatMap(({ startSec, endSec }) => [startSec, endSec]);
    expect(times).toEqual(times.toSorted((first, second) => first - second));
  });

  test('is reliable', () => {
    expect(result.isReliable).toBe(true);
  });

  test('records a model for each job', () => {
    expect(Object.keys(result.models)).toEqual(['voiceActivity', 'speech', 'speakerEmbedding']);
  });

  test('has a waveform of 200 levels up to 100', () => {
    expect([result.waveform.length, Math.max(...result.waveform)]).toEqual([200, 100]);
  });
});

test('a speaker 30 dB quieter than the others is transcribed', async () => {
  const { transcript } = await transcribeFiles([
    await convertMeeting('quiet.wav', ['-af', createAttenuationFilter('S2')]),
  ]);
  expect(computeMeetingErrorRate(transcript)).toBeLessThan(0.1);
});

test('most speech of a speaker quieter than the room noise is within a segment', async () => {
  const filePath = await createNoisyMeeting(createAttenuationFilter('S3'), 0.015);
  const { transcript } = await transcribeFiles([filePath]);
  const expectedTurns = listTurns('S3').map(({ speaker, start, end }) => ({
    speaker,
    startSec: start,
    endSec: end,
  }));
  expect(scoreSpeakers(expectedTurns, transcript).coverage).toBeGreaterThan(0.5);
});

test('muffled English in noise is reliable', async () => {
  const filePath = await createNoisyMeeting('lowpass=3000', 0.1);
  expect((await transcribeFiles([filePath])).isReliable).toBe(true);
});

test('German speech marked as English is unreliable', async () => {
  const filePath = getFixturePath('german-meeting.opus');
  expect((await transcribeFiles([filePath])).isReliable).toBe(false);
});

test.each([
  ['silence', 'anullsrc'],
  ['wind', 'anoisesrc=color=brown:seed=1'],
  ['a hammer drill', 'anoisesrc=color=pink:seed=1,tremolo=f=14:d=1'],
  ['an engine', "aevalsrc='mod(90*t+3*sin(t),1)-0.5+0.1*random(0)'"],
])('%s yields no text', async (_, source) => {
  const filePath = await createAudio('noise.wav', ['-f', 'lavfi', '-i', source, '-t', '20']);
  await expect(transcribeFiles([filePath])).rejects.toMatchObject({ code: 'NO_SPEECH' });
});

test('a recording of a few milliseconds has no speech', async () => {
  const filePath = await convertMeeting('short.wav', ['-t', '0.005']);
  await expect(transcribeFiles([filePath])).rejects.toMatchObject({ code: 'NO_SPEECH' });
});

test('a file that is not audio is unreadable', async () => {
  const filePath = await writeTestFile('notes.mp3', 'These are notes.');
  await expect(transcribeFiles([filePath])).rejects.toMatchObject({ code: 'AUDIO_UNREADABLE' });
});

test('a language with no active model is refused', async () => {
  const transcribing = transcribeFiles([MEETING_PATH], { meeting: { language: 'fr' } });
  await expect(transcribing).rejects.toMatchObject({ code: 'LANGUAGE_UNAVAILABLE' });
});
