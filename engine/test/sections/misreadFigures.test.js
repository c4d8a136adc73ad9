import { expect, test } from 'vitest';
import { draftTurns, findValue, listValues } from './draftSections.js';

const draftDiary = (language, text) => draftTurns('site_diary', language, [text]);
const listCrews = async (language, text) =>
  listValues(await draftDiary(language, text), 'workforce');
const listCounts = async (language, text) =>
  (await listCrews(language, text)).map(Number).filter(Boolean);

async function listTemperatures(language, text) {
  const draft = await draftDiary(language, text);
  return [findValue(draft, 'minTemperature'), findValue(draft, 'maxTemperature')];
}

test.each([
  ['en', 'Humid, twenty degrees, with a thunderstorm about four.'],
  ['en', 'Twenty degrees, and hail around two.'],
  ['en', 'Twenty degrees, the rain set in about three.'],
  ['en', 'Sunny, twenty degrees, clouded over around one.'],
  ['en', 'Twenty degrees, a storm came through round about five.'],
  ['en', 'Twenty degrees, showers about two in the afternoon.'],
  ['en', 'Twenty degrees, the mist burnt off about nine.'],
  ['en', 'Twenty degrees, it started raining towards four.'],
  ['en', 'Twenty degrees, the heavens opened about three.'],
  ['en', 'Twenty degrees, it went dark about four.'],
  ['de', 'Schwül, zwanzig Grad, Gewitter so gegen drei.'],
  ['de', 'Zwanzig Grad, ein Schauer kurz nach zwei.'],
  ['de', 'Zwanzig Grad, kurz vor vier ein Gewitter.'],
  ['de', 'Zwanzig Grad, Regen so um drei rum.'],
  ['de', 'Zwanzig Grad, trocken bis etwa drei.'],
])('the time of a weather event is no temperature (%s): %s', async (language, text) => {
  expect(await listTemperatures(language, text)).toEqual([null, '20']);
});

test.each([
  ['en', 'Minus two overnight, sunny all day.'],
  ['en', 'minus two overnight dry all day'],
  ['en', 'Minus two first thing and a dry afternoon.'],
  ['en', 'Frost overnight, minus two, afternoon was bright.'],
  ['en', 'Overnight the thermometer at the gate showed minus two.'],
  ['en', 'It reached minus two overnight, then a dry day.'],
  ['en', 'Dry all day, minus two at dawn.'],
  ['de', 'Nachts minus zwei Grad, tagsüber bedeckt.'],
  ['de', 'morgens minus zwei grad mittags regen'],
  ['de', 'In der Nacht Frost, minus zwei Grad, nachmittags Sonne.'],
  ['de', 'Tagsüber trocken, früh minus zwei Grad.'],
  ['de', 'Heute früh hatten wir hier draußen noch minus zwei Grad.'],
])(
  'a night temperature beside the weather of the day is the low (%s): %s',
  async (language, text) => {
    expect(await listTemperatures(language, text)).toEqual(['-2', null]);
  },
);

test.each([
  ['en', 'Low of four, high of twelve, actually the thermometer says ten.'],
  ['en', 'Four degrees early, twelve by noon, no, that was yesterday, today ten.'],
  ['en', 'Four to twelve degrees. Sorry, that was Monday, ten.'],
  ['en', 'Four to twelve degrees, no, my mistake, ten.'],
  ['de', 'Früh vier Grad, mittags zwölf, nein, das war gestern, heute waren es zehn.'],
  ['de', 'Vier bis zwölf Grad, Moment, das Thermometer zeigt zehn.'],
  ['de', 'vier bis zwölf grad nee verlesen zehn'],
])('a temperature is corrected across a reason (%s): %s', async (language, text) => {
  expect(await listTemperatures(language, text)).toEqual(['4', '10']);
});

test.each([
  ['en', 'Hale Roofing had five men, actually the sheet says four.'],
  ['en', 'Five roofers, no, that was yesterday, today four.'],
  ['de', 'Firma Roth mit fünf Mann, Quatsch, das war gestern, heute vier.'],
  ['de', 'Fünf Maurer, nein, laut Liste vier.'],
])('a head count is corrected across a reason (%s): %s', async (language, text) => {
  expect(await listCounts(language, text)).toEqual([4]);
});

test.each([
  ['en', 'Hale Roofing with six men and Voltec with two fitters, eight in all.', [6, 2]],
  ['en', 'Hale Roofing with three men and Voltec with two fitters, so five men.', [3, 2]],
  ['en', 'Nine roofers. Voltec were here with two fitters, that makes eleven.', [9, 2]],
  ['de', 'Firma Roth mit drei Mann und Elektro Lang mit zwei Leuten, zusammen fünf.', [3, 2]],
  ['de', 'Neun Maurer. Elektro Lang mit vier Monteuren, insgesamt dreizehn Mann.', [9, 4]],
  ['de', 'Sechs Maler, Firma Roth mit zwei Mann, macht acht Leute.', [6, 2]],
])("the site's total is not the last crew's count (%s): %s", async (language, text, expected) => {
  expect(await listCounts(language, text)).toEqual(expected);
});

test.each([
  ['en', 'Our own three joiners on the stairs.', 'Own joiners'],
  ['en', 'We had our own three labourers tidying up.', 'Own labourers'],
  ['de', 'Unsere eigenen drei Maurer waren am Giebel.', 'Eigene Maurer'],
])('own staff keep their trade (%s): %s', async (language, text, expected) => {
  expect(await listCrews(language, text)).toEqual([expected, '3']);
});

test.each([
  ['en', 'worked till 7 at night chilly out between 2 and 8 degrees and dull'],
  ['en', 'finished at five dry between two and eight degrees'],
  ['de', 'feierabend um fünf kalt draußen zwischen zwei und acht grad'],
])('a range after the working hours keeps its low (%s): %s', async (language, text) => {
  expect(await listTemperatures(language, text)).toEqual(['2', '8']);
});

test.each([
  ['en', 'showers all day nine degrees started half seven'],
  ['en', 'dull nine degrees we started at seven and finished at four'],
  ['en', 'Nine degrees and we started at seven.'],
  ['en', 'Nine degrees and dry after a very wet start.'],
  ['de', 'bedeckt neun grad beginn sieben uhr'],
])(
  'the start of the day after a temperature does not make it the low (%s): %s',
  async (language, text) => {
    expect(await listTemperatures(language, text)).toEqual([null, '9']);
  },
);

test.each([
  ['en', 'Started off at about four and got up to twelve degrees.'],
  ['en', 'Chilly start, about four, then twelve degrees by noon.'],
  ['en', 'Cold morning, only four, and twelve degrees after lunch.'],
  ['en', 'Rain about four first thing, twelve degrees later.'],
  ['de', 'Von vier in der Früh auf zwölf Grad.'],
  ['de', 'Bei Arbeitsbeginn vier, später zwölf Grad.'],
  ['de', 'Angefangen bei vier, nachmittags dann zwölf Grad.'],
])('a low without a unit is read (%s): %s', async (language, text) => {
  expect(await listTemperatures(language, text)).toEqual(['4', '12']);
});
