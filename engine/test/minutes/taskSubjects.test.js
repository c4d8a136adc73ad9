import { describe, expect, test } from 'vitest';
import { composeLastTitle, FIRST_PHRASE_WEIGHTS } from './composeTaskTitle.js';

// Under these, every phrase is as likely as any other.
const EQUAL_WEIGHTS = { none: -9 };

describe('an uncertain object', () => {
  const composeWithEqualObjects = async (language, texts) =>
    (await composeLastTitle(language, texts, { objects: EQUAL_WEIGHTS })).text;

  test.each([
    [
      'en',
      ['The beam has no certificate.', "I'll test it."],
      'The beam has no certificate: test it',
    ],
    ['de', ['Im Schacht steht Wasser.', 'Das pumpe ich ab.'], 'Im Schacht steht Wasser: abpumpen'],
  ])(
    'is given by the statement that names its candidates (%s)',
    async (language, texts, expected) => {
      expect(await composeWithEqualObjects(language, texts)).toBe(expected);
    },
  );

  test('is given by a quotation where that statement is in the first person', async () => {
    const texts = ['I have two ducts for five cables.', "I'll check them."];
    expect(await composeWithEqualObjects('en', texts)).toBe(
      '"I have two ducts for five cables": check them',
    );
  });

  test('keeps the condition of that statement', async () => {
    const texts = ['If it rains, the hatch is tight in the frame.', "I'll check it."];
    expect(await composeWithEqualObjects('en', texts)).toBe(
      'If it rains, the hatch is tight in the frame: check it',
    );
  });
});

describe('a subject', () => {
  const composeWithSubject = async (texts, subjects = FIRST_PHRASE_WEIGHTS) =>
    (await composeLastTitle('en', texts, { subjects })).text;

  test.each(['The treasurer is worried.', 'The sprinkler guy is worried.'])(
    'is no person: %s',
    async (report) => {
      expect(await composeWithSubject([report, "I'll move the radiators."])).toBe(
        'Move the radiators',
      );
    },
  );

  test('is left out where it is uncertain and one of two alternatives', async () => {
    const texts = ['Is it to be the oak or the steel?', "I'll move the radiators."];
    expect(await composeWithSubject(texts, {})).toBe('Move the radiators');
  });
});

describe('the action of', () => {
  test.each([
    ['en', "I'll have Gary come and check the roof.", 'Check the roof'],
    ['en', 'I need to know the door sizes.', 'Confirm the door sizes'],
    ['en', 'When would we see the estimate?', 'Provide the estimate'],
    ['en', 'What I need is a map.', 'Provide a map'],
    ['en', "I'll check the benches and let you know.", 'Check the benches'],
    [
      'en',
      'The gully has to be lowered and the kerb replaced.',
      'Lower the gully and replace the kerb',
    ],
    ['en', 'The pane is cracked.', 'Rectify: The pane is cracked'],
    ['en', 'There should be a noise study.', 'Provide a noise study'],
    ['en', "We'll extend the cable, put me down for Tuesday.", 'Extend the cable'],
    ['de', 'Die Öffnung säg ick Ihnen.', 'Öffnung sägen'],
    ['de', 'Ich müsste die Wanddicke wissen.', 'Wanddicke mitteilen'],
    ['de', 'Die Bank will eine Kostenberechnung sehen.', 'Kostenberechnung für die Bank vorlegen'],
    ['de', 'Ich sichere das Fenster mit Gurten.', 'Fenster mit Gurten sichern'],
  ])('%s "%s" is "%s"', async (language, text, expected) => {
    expect((await composeLastTitle(language, [text])).text).toBe(expected);
  });
});

test('"it" is resolved where another noun follows it', async () => {
  const { text } = await composeLastTitle('en', [
    'The switch is new.',
    "I'll reprogram it so one button works.",
  ]);
  expect(text).toMatch(/^Reprogram the switch/);
});

test.each([
  ['en', ['The cabin is leaning.', 'Somebody has to level that thing.'], 'Level the cabin'],
  ['de', ['Der Verschnitt stört.', 'Ich entsorge das Zeug.'], 'Verschnitt entsorgen'],
])('a vague noun is resolved like a pronoun (%s)', async (language, texts, expected) => {
  expect((await composeLastTitle(language, texts)).text).toBe(expected);
});
