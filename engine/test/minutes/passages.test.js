import { expect, test } from 'vitest';
import { trimSmallTalk } from '../../src/minutes/topics/smallTalk.js';
import { getTypicalLength } from '../../src/minutes/topics/splitPassages.js';

const createContext = (sentenceCount, spontaneity) => ({
  sentences: new Array(sentenceCount),
  spontaneity,
});

test('the topics of a long businesslike meeting do not grow with its length', () => {
  expect(getTypicalLength(createContext(2000, 0))).toBe(getTypicalLength(createContext(300, 0)));
});

test('an open discussion has longer topics than a businesslike meeting', () => {
  expect(getTypicalLength(createContext(900, 1))).toBeGreaterThan(
    getTypicalLength(createContext(900, 0)),
  );
});

test('a closing objection is kept even if it is classified as small talk', () => {
  const passage = [
    { probabilities: { report: 1 }, cues: [] },
    { probabilities: { chat: 1 }, cues: [{ name: 'formalObjection' }] },
  ];
  expect(trimSmallTalk(passage)).toEqual(passage);
});
