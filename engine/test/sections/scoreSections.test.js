import { expect, test } from 'vitest';
import { listSectionFigures } from '../../src/evaluation/sections/formatSectionReport.js';
import { scoreSections } from '../../src/evaluation/sections/scoreSections.js';

function reportScore(values, expectedSections) {
  const sectionValues = values.map((value) => ({ ...value, segmentIndexes: [] }));
  const sections = scoreSections({ sectionValues }, expectedSections, 'site_diary');
  return listSectionFigures([{ sections }]).join().replace(/ +/g, ' ');
}

function reportHeadCounts(countsByName, workforce) {
  const values = Object.entries(countsByName).flatMap(([name, count]) => [
    { sectionKey: 'workforce', rowKey: name, fieldKey: 'firm', value: name },
    { sectionKey: 'workforce', rowKey: name, fieldKey: 'headCount', value: String(count) },
  ]);
  return reportScore(values, { workforce });
}

const APEX = { firm: ['apex', 'roofer'], headCount: 6 };

test.each(['Apex', 'Roofers'])('the row "%s" matches a label by one of its stems', (name) => {
  expect(reportHeadCounts({ [name]: 6 }, [APEX])).toContain('1 of 1 in the right field');
});

test('a second row for the same label is invented', () => {
  expect(reportHeadCounts({ Apex: 6, Roofers: 6 }, [APEX])).toContain('invented 1');
});

test('labels that share a stem each get the row with their count', () => {
  const labels = [APEX, { firm: ['hale', 'roofer'], headCount: 2 }];

  expect(reportHeadCounts({ Roofers: 2, Apex: 6 }, labels)).toContain('2 of 2');
});

test('another count under a labelled name is wrong', () => {
  expect(reportHeadCounts({ Apex: 5 }, [APEX])).toContain('wrong 1 invented 0');
});

test('a labelled count under another name is invented', () => {
  expect(reportHeadCounts({ Trusses: 6 }, [APEX])).toContain('wrong 0 invented 1');
});

test('a label without a name matches the row with its count', () => {
  expect(reportHeadCounts({ Hale: 5, Voltec: 3 }, [{ firm: [], headCount: 3 }])).toBe(
    'head counts 1 of 1 in the right field wrong 0 invented 1',
  );
});

test('a temperature without a label is invented', () => {
  const value = { sectionKey: 'weather', rowKey: '', fieldKey: 'maxTemperature', value: '9' };

  expect(reportScore([value], {})).toContain('invented 1');
});

test('an invented figure that is only proposed is counted, and named as a proposal', () => {
  const values = [
    {
      sectionKey: 'weather',
      rowKey: '',
      fieldKey: 'maxTemperature',
      value: '41',
      isProposed: true,
    },
  ];

  expect(reportScore(values, {})).toContain(
    'invented 1 (of these only proposed: right 0 wrong 0 invented 1)',
  );
});
