import { expect, test } from 'vitest';
import { loadLanguage } from '../../../src/minutes/createContext.js';
import { VOCABULARIES } from '../../../src/sections/sectionContext.js';
import { parseAnnotatedDiary } from '../../../src/training/diary/parseAnnotatedDiary.js';

async function listTaggedWords(languageCode, line) {
  const context = {
    language: await loadLanguage(languageCode),
    vocabulary: VOCABULARIES[languageCode],
  };
  return parseAnnotatedDiary(line, context)
    .filter(({ tag }) => tag !== 'none')
    .map(({ text, tag }) => `${text} ${tag}`);
}

test.each([
  [
    'en',
    '[Hale Roofing|c] had [six|n<].',
    ['Hale crew', 'Roofing crewContinued', '6 countAfterCrew'],
  ],
  ['en', 'It was [three|l] below this morning.', ['-3 lowTemperature']],
  ['en', 'We left at [half past four|e].', ['4:30 endTime']],
  ['en', '[Dave|c] was [on his own|n<].', ['Dave crew', 'own countAfterCrew']],
  ['de', 'Die [Maler|c] waren zu [dritt|n<].', ['Maler crew', '3 countAfterCrew']],
])('in %s, "%s" tags %j', async (languageCode, line, expected) => {
  expect(await listTaggedWords(languageCode, line)).toEqual(expected);
});

test('an unknown mark is named in the error', async () => {
  await expect(listTaggedWords('en', '[six|q] roofers')).rejects.toThrow('mark (q)');
});
