import { describe, expect, test, vi } from 'vitest';
import { SAMPLE_RATE } from '../../src/audio/samples.js';
import { recognizeBatch } from '../../src/speech/recognizeBatch.js';
import {
  demoteToSuggestions,
  isTranscriptReliable,
  sampleSegments,
} from '../../src/speech/reliability.js';

describe('a faint turn', () => {
  async function recognizeFaintTurn(firstText, secondText) {
    const samples = new Float32Array(2 * SAMPLE_RATE);
    const end = samples.length;
    const turns = [{ start: 0, clipStart: 0, end, clipEnd: end, isFaint: true }];
    const decodeClip = vi.fn().mockResolvedValueOnce(firstText).mockResolvedValue(secondText);
    const batch = await recognizeBatch({ samples, turns, batchIndex: 0 }, decodeClip);
    return batch.turns[0].segments[0].text;
  }

  test('keeps the text on which two decodings agree', async () => {
    const actual = await recognizeFaintTurn('We need the crane.', 'we need the crane');
    expect(actual).toBe('We need the crane.');
  });

  test('has no text when two decodings differ', async () => {
    expect(await recognizeFaintTurn('We need the crane.', 'Weeding the drain.')).toBe('');
  });

  test('has no text when two decodings agree on only a short phrase', async () => {
    expect(await recognizeFaintTurn('Thank you.', 'Thank you.')).toBe('');
  });
});

test('a few changed words do not make a transcript unreliable', () => {
  expect(isTranscriptReliable([{ errorCount: 5, wordCount: 5 }])).toBe(true);
});

test('less than 3% of the segments of an hour are decoded twice', () => {
  const batches = Array(160).fill(Array(5).fill({ startSec: 0, endSec: 4.5, text: 'Text.' }));
  expect(batches.flatMap(sampleSegments).length / batches.flat().length).toBeLessThan(0.03);
});

test('demoted decisions and open items keep their content as suggestions', () => {
  const draft = demoteToSuggestions({
    decisions: [{ text: 'Use brown tiles', segmentIndexes: [0] }],
    openItems: [{ number: '1.1', title: 'Order glass', owner: 'Speaker 1', segmentIndexes: [1] }],
    suggestions: [],
  });
  expect(draft).toEqual({
    decisions: [],
    openItems: [],
    suggestions: [
      { kind: 'decision', text: 'Use brown tiles', segmentIndexes: [0] },
      { kind: 'openItem', text: 'Order glass', owner: 'Speaker 1', segmentIndexes: [1] },
    ],
  });
});

test('the section values of an unreliable transcript are only proposed', () => {
  const sectionValues = [{ fieldKey: 'maxTemperature', value: '14', isProposed: false }];
  const draft = demoteToSuggestions({
    decisions: [],
    openItems: [],
    suggestions: [],
    sectionValues,
  });

  expect(draft.sectionValues).toEqual([
    { fieldKey: 'maxTemperature', value: '14', isProposed: true },
  ]);
});
