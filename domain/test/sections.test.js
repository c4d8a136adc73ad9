import { describe, expect, test } from 'vitest';
import { listMissingDays } from '../src/diaryDays.js';
import { LANGUAGES } from '../src/languages.js';
import { getMinutesType, MINUTES_TYPES } from '../src/minutesTypes.js';
import { listUnconfirmedLabels } from '../src/sections.js';
import { describeSections } from '../src/sectionSnapshots.js';
import { isSignatureDrawn } from '../src/signatures.js';

const id = '3f2b8c1e-6d4a-4e1b-9c7d-5a6b7c8d9e0f';
const diary = { id, type: 'site_diary', language: 'en' };
const inspection = { id, type: 'acceptance', language: 'en' };

function createValues(sectionKey, values, fields = {}) {
  return Object.entries(values).map(([fieldKey, value]) => ({
    sectionKey,
    rowKey: '',
    fieldKey,
    value,
    ...fields,
  }));
}

function describeSection(minutes, sectionValues) {
  return describeSections(minutes, sectionValues).find(
    (section) => section.id === sectionValues[0].sectionKey,
  );
}

test.each(MINUTES_TYPES)('the type %s has every text in every language', (type) => {
  const { name, hint, capacities, sections } = getMinutesType(type);
  const fields = sections.flatMap((section) => section.fields);
  const labelled = [...sections, ...fields, ...fields.flatMap(({ options = [] }) => options)];
  const texts = [name, hint, ...capacities, ...labelled.flatMap(({ label }) => label ?? [])];

  expect(texts.filter((text) => LANGUAGES.some((language) => !text[language]))).toEqual([]);
});

describe('the end of the warranty', () => {
  test.each([
    ['2026-03-10', '60', '10 March 2031'],
    ['2028-02-29', '24', '28 February 2030'],
    ['2026-03-10', 'five', ''],
    ['', '60', ''],
  ])('from "%s" and "%s" months is "%s"', (startDate, periodMonths, expected) => {
    const { rows } = describeSection(
      inspection,
      createValues('warranty', { startDate, periodMonths }),
    );

    expect(rows[0].at(-1)).toBe(expected);
  });

  test('is not printed for refused work', () => {
    const sectionValues = [
      ...createValues('warranty', { periodMonths: '60' }),
      ...createValues('result', { outcome: 'refused' }),
    ];

    expect(describeSection(inspection, sectionValues)).toBeUndefined();
  });
});

test('a proposal is not printed', () => {
  const sectionValues = createValues('result', { outcome: 'accepted' }, { isProposed: true });

  expect(describeSection(inspection, sectionValues).rows).toEqual([]);
});

test.each([
  ['en', ['Result']],
  ['de', ['Ergebnis', 'Bekannte Mängel', 'Vertragsstrafe']],
])('an empty inspection in %s cannot be signed without %j', (language, expected) => {
  expect(listUnconfirmedLabels({ ...inspection, language }, [])).toEqual(expected);
});

test.each([
  ['-3', '−3 °C'],
  [' + 4,5°c ', '4,5 °C'],
  ['72 F', '72 °F'],
  ['around freezing', 'around freezing'],
])('the typed temperature "%s" is printed as "%s"', (maxTemperature, expected) => {
  expect(describeSection(diary, createValues('weather', { maxTemperature })).rows[0].at(-1)).toBe(
    expected,
  );
});

test('a head count that is no number leaves the total out', () => {
  const sectionValues = ['4', '2-3'].flatMap((headCount) =>
    createValues('workforce', { headCount }, { rowKey: headCount }),
  );

  expect(describeSection(diary, sectionValues).total).toBeNull();
});

test('only weekdays between the first diary and today are missing', () => {
  const period = { fromDate: '2026-03-01', toDate: '2026-03-31', today: '2026-03-17' };

  expect(listMissingDays(['2026-03-11', '2026-03-13'], period)).toEqual([
    '2026-03-12',
    '2026-03-16',
  ]);
});

test('a tap is no signature', () => {
  expect(
    isSignatureDrawn([
      [
        { x: 50, y: 50 },
        { x: 53, y: 51 },
      ],
    ]),
  ).toBe(false);
});
