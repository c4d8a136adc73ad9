import { expect, test } from 'vitest';
import { draftTurns, findValue, listValues } from './draftSections.js';

const draftDiary = (language, text) => draftTurns('site_diary', language, [text]);

test.each([
  ['en', 'Minus three first thing, and six by lunch.', '-3', '6'],
  ['en', 'It was four below this morning.', '-4', null],
  ['en', 'Between nine and twelve degrees.', '9', '12'],
  ['en', 'About twenty-one degrees.', null, '21'],
  ['en', 'Twelve degrees. No. Fourteen.', null, '14'],
  ['en', 'Five degrees at half seven and eleven at two.', '5', '11'],
  ['en', 'it was twelve degrees yesterday only five today', null, '5'],
  ['en', 'Colder than yesterday, three degrees.', null, '3'],
  ['en', 'Eight degrees, rain from two to four, wind thirty miles an hour.', null, '8'],
  ['en', 'Nine degrees and gusting up to forty.', null, '9'],
  ['en', 'Two degrees, felt like minus four.', null, '2'],
  ['en', 'Seventy two degrees Fahrenheit.', null, '72 °F'],
  ['en', 'Sunny, 4-11°C.', '4', '11'],
  ['en', 'Sunny, 5°C-12°C.', '5', '12'],
  ['en', 'Frost, -3--1°C.', '-3', '-1'],
  ['en', 'Frost, −4 degrees overnight.', '-4', null],
  ['en', 'Low of 38, high of 65 degrees.', '38 °F', '65 °F'],
  ['en', 'All temperatures are in Fahrenheit. Low of 28, high of 41.', '28 °F', '41 °F'],
  ['en', 'A high of 20 degrees Celsius, that is 68 Fahrenheit.', null, '20'],
  ['en', 'foggy till about ten minus one first thing and five degrees later', '-1', '5'],
  ['en', 'Dry, six degrees. The lime has to stay above three degrees.', null, '6'],
  ['de', 'Nebel bis etwa elf, früh ein Grad, steigend auf sieben.', '1', '7'],
  ['en', 'Sticky one, twenty two overnight and thirty one by lunch.', '22', '31'],
  ['en', 'Miserable one. Eight degrees all day.', null, '8'],
  ['en', 'Min zero, max six.', '0', '6'],
  ['en', 'It was two degrees at the start. The river rose to nine later.', '2', null],
  ['en', 'six degrees all day voltec had two and hale roofing had four', null, '6'],
  ['en', 'The roof is at thirty degrees.', null, null],
  ['en', 'Sunny, the air con is set to twenty-one degrees.', null, null],
  ['en', 'It was thirty degrees in the loft.', null, null],
  ['en', 'The freezer is down to minus eighteen.', null, null],
  ['en', 'Two degrees, and the mortar needs five degrees.', null, '2'],
  ['en', 'Sunny, nine early and twenty by mid afternoon.', '9', '20'],
  ['en', 'Lowest six, highest fourteen.', '6', '14'],
  ['en', 'Mild, nine to fourteen.', '9', '14'],
  ['en', 'Showers, two to four.', null, null],
  ['en', 'Two below overnight, four above by noon.', '-2', '4'],
  ['de', 'Morgens zwei Minusgrade, mittags vier Plusgrade.', '-2', '4'],
  ['de', 'Sonnig, am Morgen neun, am Nachmittag zwanzig.', '9', '20'],
  ['en', 'The cold store is running and holds four degrees.', null, null],
  ['en', 'Six to nine degrees. Anchors drilled. Eight metres, fifteen degrees.', '6', '9'],
  ['en', 'It was five degrees when I arrived.', '5', null],
  ['de', 'Um sieben Uhr drei Grad.', '3', null],
  ['en', 'The heating was filled and is circulating at forty degrees.', null, null],
  ['de', 'Im Keller sind es zwölf Grad.', null, null],
  ['en', 'Screed laid on level minus one.', null, null],
  ['de', 'Minus drei bis plus vier Grad.', '-3', '4'],
  ['de', 'Nachts ein Grad, am Tag einundzwanzig.', '1', '21'],
  ['de', 'Heute Morgen null Grad.', '0', null],
  ['de', 'Drei Komma fünf Grad.', null, '3,5'],
  ['de', 'Zwischen acht und zwölf Grad, Regen bis zehn.', '8', '12'],
  ['de', 'Gestern zwölf Grad, heute nur fünf.', null, '5'],
  ['de', 'Morgen werden es dreißig Grad.', null, null],
  ['de', 'Die Dachneigung beträgt dreißig Grad.', null, null],
])('in %s, "%s" gives the low %s and the high %s', async (language, text, low, high) => {
  const draft = await draftDiary(language, text);

  expect([findValue(draft, 'minTemperature'), findValue(draft, 'maxTemperature')]).toEqual([
    low,
    high,
  ]);
});

test.each([
  ['en', 'We worked 7 a.m. to 5 p.m.', '07:00', '17:00'],
  ['en', 'Night shift, 8pm to 5am.', '20:00', '05:00'],
  ['en', 'Night shift, started at ten and finished at six.', '22:00', '06:00'],
  ['de', 'Nachtschicht von zehn bis sechs.', '22:00', '06:00'],
  ['en', 'We started at one and finished at five.', '13:00', '17:00'],
  ['en', 'We worked 4 p.m. to 12 a.m.', '16:00', '00:00'],
  ['de', 'Gearbeitet von 16 bis 24 Uhr.', '16:00', '00:00'],
  ['de', 'Von viertel acht bis vier gearbeitet.', '07:15', '16:00'],
  ['en', 'Hours 0730 to 1630.', '07:30', '16:30'],
  ['en', 'We finished at five.', null, '17:00'],
  ['en', 'The pour started at nine and finished at two.', null, null],
  ['en', 'Site hours were between 7 and 5.', '07:00', '17:00'],
  ['en', "Half seven start and a five o'clock finish.", '07:30', '17:00'],
  ['en', 'Six in the morning to six at night.', '06:00', '18:00'],
  ['en', '4 degrees at 7 up to 12 later started 7:30 finished 4:30', '07:30', '16:30'],
  ['en', 'He arrived at ten and left at eleven.', null, null],
  ['de', 'Von acht bis fünfzehn Uhr hat es geregnet.', null, null],
  ['en', 'The mobile crane, on at half seven, away at three.', null, null],
  ['en', 'We finished four walls.', null, null],
  ['en', 'We finished two of the flats.', null, null],
  ['en', 'No work from ten to twelve because of the wind.', null, null],
  ['de', 'Von dreiviertel acht bis halb fünf gearbeitet.', '07:45', '16:30'],
  ['de', 'Um sieben angefangen, um vier Feierabend.', '07:00', '16:00'],
  ['de', 'Um neun haben wir mit dem Betonieren angefangen.', null, null],
])('in %s, "%s" gives the start %s and the finish %s', async (language, text, start, end) => {
  const draft = await draftDiary(language, text);

  expect([findValue(draft, 'startTime'), findValue(draft, 'endTime')]).toEqual([start, end]);
});

test.each([
  ['en', 'Voltec had two fitters and an apprentice.', 'Voltec 3'],
  ['en', 'Hale Roofing were here. They had four men.', 'Hale Roofing 4'],
  ['en', 'Hale had four men. Correction, Hale had five, not four.', 'Hale 5'],
  ['en', 'Hale had four men today, down from six yesterday.', 'Hale 4'],
  ['en', 'Four joiners. Trusses, twenty-six.', 'Joiners 4'],
  ['en', 'four joiners today fixed steel on plinth two plant one dumper', 'Joiners 4'],
  ['en', 'tilers six cleaners three plumbers two', 'Tilers 6 Cleaners 3 Plumbers 2'],
  ['en', 'six tilers three cleaners two plumbers', 'Tilers 6 Cleaners 3 Plumbers 2'],
  ['en', 'We had for scaffolders.', 'Scaffolders 4'],
  ['de', 'Sprinklerbauer vier. Konvektoren, sechs, hängen.', 'Sprinklerbauer 4'],
  ['de', 'Die Asphaltkolonne mit sechs Mann ist abbestellt.', ''],
  ['de', 'sturm bau war mit sieben mann da', 'Sturm Bau 7'],
  ['en', 'Kelso, cold start, but we had thirteen. Four roofers.', 'Roofers 4'],
  ['en', 'Twelve men on site.', ''],
  ['en', 'Smith had three men. Smith Electrical had three men.', 'Smith 3 Smith Electrical 3'],
  ['en', 'Hale had four men. Skips, two.', 'Hale 4'],
  ['en', 'Hale had five, they brought an apprentice.', 'Hale 5'],
  ['en', 'Kev and two labourers, so three, digging for the drain.', 'Kev 3'],
  ['en', 'Hale and Voltec had three men each.', 'Hale 3 Voltec 3'],
  ['en', 'voltec 4 men hale 6 men', 'Voltec 4 Hale 6'],
  ['en', "The three plumbers didn't turn up.", ''],
  ['de', 'Der Elektriker war allein da.', 'Elektriker 1'],
  ['en', 'Three steel fixers and one crane driver.', 'Steel fixers 3 Crane driver 1'],
  ['en', 'Six Corran operatives on the drains.', 'Corran 6'],
  ['en', 'Hale were on the north roof with a gang of five.', 'Hale 5'],
  ['en', 'Four men for Hale and two for Voltec.', 'Hale 4 Voltec 2'],
  ['en', 'Two scaffolders were off sick.', ''],
  ['en', 'The roofers had two deliveries.', ''],
  ['en', 'The roofers left at three.', ''],
  ['en', 'The plasterers finished flats four and five.', ''],
  ['en', 'I spoke with an engineer.', ''],
  ['en', 'Three upholsterers working in the lobby.', 'Upholsterers 3'],
  ['en', 'Two fire alarm engineers on level two.', 'Fire alarm engineers 2'],
  ['en', 'Baker steel erection had five on the frame.', 'Baker Steel Erection 5'],
  ['en', 'Smith and Jones had four men.', 'Smith and Jones 4'],
  ['en', 'Hale finished the roof and we had two jointers in.', 'Jointers 2'],
  ['en', 'Six roofers and two dumpers.', 'Roofers 6'],
  ['en', 'Four joiners fitted six dividers.', 'Joiners 4'],
  ['de', 'Roth mit vier Mann und zwei Vergolder.', 'Roth 4 Vergolder 2'],
  ['de', 'Blitzschutz, zwei Monteure.', 'Blitzschutz 2'],
  ['de', 'Besprechung mit zwei Monteuren.', ''],
  ['en', 'Four roofers. A roofer did the valley.', 'Roofers 4'],
  ['en', 'Four roofers. A driver reversed into the gate.', 'Roofers 4'],
  ['en', 'Four roofers. Power cut, six men stood for an hour.', 'Roofers 4'],
  ['en', 'Groundworks, one foreman, two drivers and three labourers, six in all.', 'Groundworks 6'],
  ['de', 'Vier Maurer. Regie, zwei Mann drei Stunden.', 'Maurer 4'],
  ['de', 'Drei Mann Elektro, zwei Mann Sanitär.', 'Elektro 3 Sanitär 2'],
  ['en', 'Upstairs two plasterers skimmed the bedrooms.', 'Plasterers 2'],
  ['en', 'Block B had three painters.', 'Painters 3'],
  ['de', 'Die Maler waren zu viert.', 'Maler 4'],
  ['de', 'Firma Roth mit drei Maurern und einem Lehrling.', 'Roth 4'],
  ['de', 'Vier Mann Firma Roth, zwei Mann Firma Pohl.', 'Roth 4 Pohl 2'],
  ['de', 'Firma Roth mit fünf Mann, davon zwei Helfer.', 'Roth 5'],
  ['de', 'Roth war mit einem Mann da.', 'Roth 1'],
  ['de', 'Firma Roth hat zwei Wände gemauert.', ''],
  ['de', 'Estrich in Haus zwei.', ''],
  ['de', 'Zwei Maurer sind krank.', ''],
  ['en', 'Four roofers. Anchor twelve is grouted.', 'Roofers 4'],
  ['en', 'Four roofers. Kitchens came for six and seven.', 'Roofers 4'],
  ['en', 'Four roofers. Plant, a hoist and two mast climbers.', 'Roofers 4'],
  ['en', 'Four roofers. Deliveries, radiators 12, basins 6.', 'Roofers 4'],
  ['en', 'Labour. Hale, four. Voltec, six.', 'Hale 4 Voltec 6'],
  ['en', 'Four roofers. One finisher felt dizzy.', 'Roofers 4'],
  ['en', 'The inspector passed plot 9 for tiling.', ''],
  ['en', 'Plot 7 bricklayers are behind.', ''],
  ['en', 'Two engineers from the insurer came round.', ''],
  ['de', 'Die Aufzüge folgen nach Pfingsten, mit drei Monteuren.', ''],
  ['de', 'Die Maler waren zu dritt und haben gespachtelt, zusammen 90 Quadratmeter.', 'Maler 3'],
  ['de', 'Vier Maurer. Wandstärke 24.', 'Maurer 4'],
  ['de', 'Vier Maurer, DN 400.', 'Maurer 4'],
  ['de', 'Vier Maurer. Decke, Takt zwei, ausgeschalt.', 'Maurer 4'],
  ['de', 'Roth mit vier Mann, vereinbart waren sechs.', 'Roth 4'],
  ['de', 'Firma Roth, Erdbau, sieben.', 'Roth 7'],
  ['de', 'Maurer drei. Bei den Maurern waren es vier.', 'Maurer 4'],
])('in %s, "%s" gives the head counts "%s"', async (language, text, expected) => {
  expect(listValues(await draftDiary(language, text), 'workforce').join(' ')).toBe(expected);
});

test('a crew cites both its name and its count', async () => {
  const draft = await draftTurns('site_diary', 'en', [
    'Hale Roofing were on the east side.',
    'They had six men.',
  ]);

  expect(draft.sectionValues.find(({ fieldKey }) => fieldKey === 'firm').segmentIndexes).toEqual([
    0, 1,
  ]);
});

test('a firm gets its name from the project', async () => {
  const draft = await draftTurns('site_diary', 'en', ['hale had four men'], {
    glossary: ['Hale Roofing Ltd'],
  });

  expect(findValue(draft, 'firm')).toBe('Hale Roofing Ltd');
});

test('a diary without speech has no section value', async () => {
  expect((await draftTurns('site_diary', 'en', [])).sectionValues).toEqual([]);
});
