import { expect, test } from 'vitest';
import { draftTurns, findValue, listValues } from './draftSections.js';

const draftInspection = (language, ...turns) => draftTurns('acceptance', language, turns);

test.each([
  ['en', 'We accept the works.', 'accepted'],
  ['en', "I'll certify practical completion subject to the snags.", 'acceptedWithDefects'],
  ['en', "I can't accept the works like this.", 'refused'],
  ['en', 'Practical completion has not been achieved.', 'refused'],
  ['en', 'If the leak is fixed we accept the works.', null],
  ['en', 'Do you accept the works?', null],
  ['en', "I'm accepting the building.", 'accepted'],
  ['en', "I'm not accepting the building.", 'refused'],
  ['en', 'The works are practically complete.', 'accepted'],
  ['en', 'The works are not yet practically complete.', 'refused'],
  ['en', 'I accept the building control comments.', null],
  ['de', 'Wir nehmen die Leistung ohne Mängel ab.', 'accepted'],
  ['de', 'Die Abnahme erfolgt mit Mängeln. Damit ist abgenommen.', 'acceptedWithDefects'],
  ['de', 'Wir nehmen die Arbeiten so nicht ab.', 'refused'],
  ['de', 'Die Abnahme wird nicht verweigert.', null],
])('in %s, "%s" proposes the result %s', async (language, text, expected) => {
  expect(findValue(await draftInspection(language, text), 'outcome')).toBe(expected);
});

test.each([
  ['de', 'Wir behalten uns die Vertragsstrafe vor.', 'reserved'],
  ['de', 'Auf die Vertragsstrafe verzichten wir.', 'notReserved'],
  ['de', 'Auf die Vertragsstrafe verzichten wir nicht.', null],
  ['en', 'We reserve the right to liquidated damages.', 'reserved'],
  ['en', "We won't be claiming liquidated damages.", 'notReserved'],
  ['en', 'We do not waive liquidated damages.', null],
])('in %s, "%s" proposes the penalty as %s', async (language, text, expected) => {
  expect(findValue(await draftInspection(language, text), 'penalty')).toBe(expected);
});

test.each([
  ['en', 'The rectification period is twelve months from today.', ['2026-03-10', '12']],
  ['en', 'There is a two year warranty.', ['24']],
  [
    'de',
    'Die Gewährleistung beginnt am ersten April. Sie dauert vier, nein, fünf Jahre.',
    ['2026-04-01', '60'],
  ],
  ['de', 'Die Abnahme wird verweigert. Die Gewährleistung beträgt fünf Jahre.', []],
])('in %s, "%s" proposes the warranty %j', async (language, text, expected) => {
  expect(listValues(await draftInspection(language, text), 'warranty')).toEqual(expected);
});

test('the result is a proposal, unlike the contractor', async () => {
  const { sectionValues } = await draftInspection(
    'en',
    'The contractor is Hale Roofing.',
    'We accept the works.',
  );

  expect(sectionValues).toMatchObject([
    { fieldKey: 'contractor', isProposed: false },
    { fieldKey: 'outcome', isProposed: true },
  ]);
});

test('the announcement of the result is no open item', async () => {
  const { openItems } = await draftInspection('en', "I'll certify practical completion today.");

  expect(openItems).toEqual([]);
});

test.each([
  ['en', 'Keys handed over and we sign it off.'],
  ['en', 'Keys handed over, so the building is ours now.'],
  ['de', 'Schlüssel übergeben, damit ist die Sache für uns erledigt.'],
])('in %s, the remark "%s" is only proposed', async (language, text) => {
  const { sectionValues } = await draftInspection(language, text);

  expect(sectionValues).toMatchObject([{ sectionKey: 'remarks', isProposed: true }]);
});

test('a dismissed finding is kept as a remark', async () => {
  const draft = await draftInspection('en', 'The fall of the floor is within tolerance.');

  expect(listValues(draft, 'remarks')).toEqual(['The fall of the floor is within tolerance.']);
});

test.each([
  ['en', 'Decision: we accept the works.'],
  ['en', 'Decision: we sign the roof off.'],
  ['en', 'Decision: we waive our claim for the delay.'],
  ['de', 'Beschluss: Wir nehmen das Dach so ab.'],
  ['de', 'Beschluss: Die Pönale wird gezogen.'],
])('in %s, "%s" is not stored as a decision', async (language, text) => {
  const { decisions } = await draftInspection(language, text);

  expect(decisions.filter(({ isInSection }) => !isInSection)).toEqual([]);
});

test('a decision in legal terms that fills no field becomes a suggestion', async () => {
  const { suggestions } = await draftInspection('en', 'Decision: we sign the roof off.');

  expect(suggestions).toMatchObject([{ kind: 'decision', isInSection: false }]);
});
