import { expect, test } from 'vitest';
import { parseTranscript } from '../../src/minutes/analyzeTranscript.js';
import { isDisfluent } from '../../src/minutes/reports/wording/isDisfluent.js';
import { createTranscript, HELD_AT } from './draftDialogue.js';

test.each([
  ['The hall needs a second exit.', false],
  ['The hall needs a fr second exit.', true],
  ['We have to find our find a cheaper roof.', true],
  ['The budget for the hall is about the.', true],
])('"%s" is disfluent: %s', async (text, expected) => {
  const { sentences, language } = await parseTranscript(createTranscript([`A: ${text}`]), {
    language: 'en',
    heldAt: HELD_AT,
  });
  expect(isDisfluent(sentences[0].tokens, language.lexicon)).toBe(expected);
});
