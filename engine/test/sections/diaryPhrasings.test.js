import { expect, test } from 'vitest';
import { draftTurns, findValue, listValues } from './draftSections.js';

async function draftHeadCounts(language, text) {
  return listValues(await draftTurns('site_diary', language, [text]), 'workforce').join(' ');
}

async function draftFields(language, text, fieldKeys) {
  const draft = await draftTurns('site_diary', language, [text]);
  return fieldKeys.map((fieldKey) => findValue(draft, fieldKey));
}

test.each([
  ['en', 'Hale had four roofers, plus two more after lunch.', 'Hale 6'],
  ['en', 'Hale had four roofers this morning. Two more joined them after lunch.', 'Hale 6'],
  ['en', 'Hale started with four men and went up to seven after lunch.', 'Hale 7'],
  ['en', 'Hale had three men in the morning and five in the afternoon.', 'Hale 5'],
  ['en', 'Hale had five men on plot two, and a second gang came over, making eight.', 'Hale 8'],
  ['en', 'Four roofers. Three plumbers. Two more roofers came at ten.', 'Roofers 6 Plumbers 3'],
  ['en', 'hale had four men and another two came after lunch', 'Hale 6'],
  ['de', 'Firma Roth war mit vier Mann da. Nachmittags kamen noch zwei dazu.', 'Roth 6'],
  ['de', 'Vier Maurer, ab Mittag zwei weitere Maurer.', 'Maurer 6'],
  ['de', 'firma roth morgens drei mann nachmittags fünf', 'Roth 5'],
  ['de', 'Die Maler waren zu dritt, ab Mittag zu fünft.', 'Maler 5'],
  ['de', 'Die Maler waren zu dritt, später sind noch drei dazugekommen, also sechs.', 'Maler 6'],
  ['de', 'Von Roth waren fünf da, später kamen noch zwei.', 'Roth 7'],
  ['de', 'Firma Roth hatte erst vier Mann, dann sechs.', 'Roth 6'],
  ['de', 'Firma Roth mit vier Mann, ab zehn Uhr sechs Mann.', 'Roth 6'],
  ['de', 'Firma Roth war mit vier Mann da, um zehn kam noch einer dazu.', 'Roth 5'],
])('in %s, the crew grows in "%s"', async (language, text, expected) => {
  expect(await draftHeadCounts(language, text)).toBe(expected);
});

test.each([
  ['en', 'Hale had four roofers. We need two more.', 'Hale 4'],
  ['en', 'Hale had four roofers, two more tomorrow.', 'Hale 4'],
  ['en', 'Hale had four roofers and two more pallets came.', 'Hale 4'],
  ['en', 'Four joiners hung six doors, and two more after lunch.', 'Joiners 4'],
  ['en', 'Four joiners hung the doors, and fitted two more after lunch.', 'Joiners 4'],
  ['en', 'Hale had four men. One skip went and two more came.', 'Hale 4'],
  ['en', 'Hale had four men and another two men from Voltec.', 'Hale 4 Voltec 2'],
  ['de', 'Vier Maurer, wir brauchen zwei weitere.', 'Maurer 4'],
  ['de', 'Vier Maurer. Drei Paletten waren da, mittags kamen noch zwei dazu.', 'Maurer 4'],
  ['de', 'Vier Maurer, nachmittags zwölf Grad.', 'Maurer 4'],
  ['de', 'Vier Maurer, ab Mittag sechs Maler.', 'Maurer 4 Maler 6'],
  ['en', 'Four roofers. Later six men from the water board turned up.', 'Roofers 4'],
  ['en', 'Three joiners. Another two men came to read the meter.', 'Joiners 3'],
  ['en', 'Four roofers and another two on the scaffold from Apex.', 'Roofers 4 Apex 2'],
  ['de', 'Drei Maler. Nachmittags waren es sieben Mann auf der Baustelle.', 'Maler 3'],
])('in %s, the crew does not grow in "%s"', async (language, text, expected) => {
  expect(await draftHeadCounts(language, text)).toBe(expected);
});

test.each([
  ['en', 'Hale had four plus the foreman.', 'Hale 5'],
  ['de', 'Firma Roth mit vier Mann plus Polier.', 'Roth 5'],
  ['de', 'Die Maler waren zu viert, nee, der Lehrling war auch dabei, also fünf.', 'Maler 5'],
  ['de', 'Der Fliesenleger war mit zwei Gesellen da.', 'Fliesenleger 3'],
])('in %s, an uncounted member is added in "%s"', async (language, text, expected) => {
  expect(await draftHeadCounts(language, text)).toBe(expected);
});

test.each([
  [
    'en',
    'Dry. Voltec were on the second floor pulling cables through the risers and fixing tray along the corridor. There were five of them.',
    'Voltec 5',
  ],
  ['en', 'Dry. Corran, nine on the slab. Two roofers.', 'Corran 9 Roofers 2'],
  [
    'de',
    'Die Maler haben im zweiten Stock die Decken gespachtelt und danach im Flur alle Wände gestrichen. Sie waren zu viert.',
    'Maler 4',
  ],
  ['de', 'Trocken. Von Kostka waren statt der geplanten acht nur fünf Mann da.', 'Kostka 5'],
])('in %s, the count is linked to its name in "%s"', async (language, text, expected) => {
  expect(await draftHeadCounts(language, text)).toBe(expected);
});

test.each([
  ['en', 'Hale had three men on the roof and two men on the gutters.', 'Hale 5'],
  ['de', 'Firma Roth hatte drei Mann am Kanal und zwei an der Zufahrt.', 'Roth 5'],
])('in %s, the groups of a firm are summed in "%s"', async (language, text, expected) => {
  expect(await draftHeadCounts(language, text)).toBe(expected);
});

test.each([
  ['en', 'Two scaffolders from the job next door blocked our gate.'],
  ['de', 'Drei Gerüstbauer von der Nachbarbaustelle standen am Tor.'],
  ['en', 'The client came round with two surveyors.'],
  ['en', 'The quarry had three drivers off and ran late.'],
  ['en', 'Two plumbers are on holiday.'],
  ['de', 'Die Bauherrin war mit zwei Gärtnern da.'],
  ['de', 'Drei Lehrerinnen waren da.'],
  ['de', 'Zwei Maurer sind im Urlaub.'],
])('in %s, "%s" mentions no crew', async (language, text) => {
  expect(await draftHeadCounts(language, text)).toBe('');
});

test.each([
  [
    'en',
    'Dry, 9 to 15 degrees. The concrete in the big base was at 41 degrees when we checked it at the break and has since come down to 33.',
    '9',
    '15',
  ],
  ['en', 'Hot, twenty at pre-start, top of thirty-one.', '20', '31'],
  [
    'de',
    'Trocken, 9 bis 15 Grad. Der Beton im großen Fundament hatte bei der ersten Messung nach der Pause noch 41 Grad und ist später runter auf 33.',
    '9',
    '15',
  ],
])('in %s, only the air temperatures are read from "%s"', async (language, text, low, high) => {
  expect(await draftFields(language, text, ['minTemperature', 'maxTemperature'])).toEqual([
    low,
    high,
  ]);
});

test.each([
  ['en', 'cloudy all day on from eight till half four', '08:00', '16:30'],
  ['en', 'Started at seven. We were rained off at two.', '07:00', '14:00'],
  ['en', 'Hale had six men but two left at dinner.', null, null],
  ['de', 'Ab sieben waren wir draußen.', '07:00', null],
  ['de', 'die mulde ist getauscht schluss war um vier', null, '16:00'],
  [
    'de',
    'sonst nichts besonderes kein unfall die mulde ist getauscht und der zaun ist wieder zu feierabend um vier',
    null,
    '16:00',
  ],
])('in %s, only the hours of the site are read from "%s"', async (language, text, start, end) => {
  expect(await draftFields(language, text, ['startTime', 'endTime'])).toEqual([start, end]);
});
