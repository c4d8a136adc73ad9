import fc from 'fast-check';
import { expect, test } from 'vitest';
import { restoreSpeakerLabels } from '../src/speakerEdits.js';
import { resolveSpeakerLabels } from '../src/speakers.js';

const speakerNames = { 'Speaker 1': 'Anna', 'Speaker 2': 'Ben Özil', 'Speaker 3': 'Anna' };

function restoreLabels(storedText, editedText, language = 'en') {
  return restoreSpeakerLabels({ storedText, editedText, speakerNames, language });
}

test.each([
  ['text after a name', 'Speaker 1 calls', 'Anna calls today', 'Speaker 1 calls today'],
  ['text before a name', 'Ask Speaker 2', 'Please ask Ben Özil', 'Please ask Speaker 2'],
  ['text on both sides', 'Ask Speaker 2 now', 'Tell Ben Özil later', 'Tell Speaker 2 later'],
  ['two labels of one person', 'Speaker 1, Speaker 3', 'Anna and Anna', 'Speaker 1 and Speaker 3'],
  ['a removed first mention', 'Speaker 1 met: Speaker 3', 'met: Anna', 'met: Speaker 3'],
])('labels survive an edit with %s', (name, storedText, editedText, expected) => {
  expect(restoreLabels(storedText, editedText)).toBe(expected);
});

test('a name that the user typed stays a name', () => {
  expect(restoreLabels('Speaker 1 calls', 'Anna calls Anna')).toBe('Speaker 1 calls Anna');
});

test('a name that the user changed is no longer a label', () => {
  expect(restoreLabels('Speaker 1 calls', 'Annabel calls')).toBe('Annabel calls');
});

test('an unmapped label that is shown in German is stored untranslated', () => {
  expect(restoreLabels('Speaker 4 prüft', 'Sprecher 4 prüft das', 'de')).toBe(
    'Speaker 4 prüft das',
  );
});

test('the stored text always displays as what was typed', () => {
  const joinTokens = (tokens) =>
    fc.array(fc.constantFrom(...tokens)).map((parts) => parts.join(''));
  const storedTexts = joinTokens([' ', 'x', ...Object.keys(speakerNames)]);
  const editedTexts = joinTokens([' ', 'x', '1', 'ä', ...Object.values(speakerNames)]);
  fc.assert(
    fc.property(storedTexts, editedTexts, (storedText, editedText) => {
      const restoredText = restoreLabels(storedText, editedText);
      expect(resolveSpeakerLabels(restoredText, speakerNames, 'en')).toBe(editedText);
    }),
  );
});
