import { expect, test } from 'vitest';
import { countTextWords, limitWords } from '../../src/minutes/compose/limitWords.js';
import { lexicon } from '../../src/minutes/languages/en/lexicon.js';
import { markNumbers } from '../../src/minutes/languages/en/markNumbers.js';
import { createToken } from '../../src/minutes/text/tokens.js';
import { draftDialogue } from './draftDialogue.js';

const LONG_TASK =
  'Strike the formwork to the first floor slab over the plant room and the loading bay and the bin store and the east stair and the lift lobby';

test.each(['if the cubes pass', 'but not the props'])(
  'a shortened line keeps "%s"',
  async (restriction) => {
    const { openItems } = await draftDialogue([`A: Action for Pia: ${LONG_TASK}, ${restriction}.`]);
    expect(openItems[0].title).toContain(`… ${restriction}`);
  },
);

test('a line that is shortened around its condition has 25 words', () => {
  expect(countTextWords(limitWords(`${LONG_TASK}, if the cubes pass`, lexicon))).toBe(25);
});

test('a line stays whole if its condition leaves no room for the task', () => {
  const text = `Pay the invoice only if they ${LONG_TASK.toLowerCase()}`;
  expect(limitWords(text, lexicon)).toBe(text);
});

test('"four thirty" and "two plumbers" in the next segment stay separate numbers', () => {
  const tokens = [
    ['four', 'thirty'],
    ['two', 'plumbers'],
  ].flatMap((words, segmentIndex) => words.map((word) => createToken(word, { segmentIndex })));
  expect(markNumbers(tokens).map(({ value }) => value)).toEqual([4, 30, 2, undefined]);
});

test('"Decision made" is not part of the decision', async () => {
  const { decisions } = await draftDialogue(['A: Decision made, the fence stays.']);
  expect(decisions[0].text).toBe('The fence stays');
});

test.each([
  ['en', "A: My old boss always said I'll get you a new rope by Friday."],
  ['de', 'A: Ich tausche das Fenster bis Montag, hat er gesagt, und dann war die Wand nass.'],
])('in %s, a promise that is quoted in a story is no open item', async (language, turn) => {
  expect((await draftDialogue([turn], { language })).openItems).toEqual([]);
});
