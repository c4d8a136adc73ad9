import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { matchLines } from '../../src/evaluation/matchLines.js';
import { measureSimilarity } from '../../src/evaluation/measureSimilarity.js';
import { readMeetingFile } from '../../src/minutes/readMeetingFile.js';

async function writeMeetingFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'chalkline-meeting-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'meeting.json');
  await writeFile(path, content);
  return path;
}

const createLine = (text, segmentIndexes = [0]) => ({ text, segmentIndexes });

test('a line needs a stem of every keyword group to match', () => {
  const { pairs } = matchLines(
    [createLine('Send the drawing')],
    [{ keywords: [['drawing'], ['stair']] }],
  );
  expect(pairs).toEqual([]);
});

test('a label matches only one of two lines that say the same', () => {
  const { spurious } = matchLines(
    [createLine('Stair drawing'), createLine('Stair plan')],
    [{ keywords: [['stair']] }],
  );
  expect(spurious).toHaveLength(1);
});

test('lines are paired so that most labels are matched', () => {
  const { missed } = matchLines(
    [createLine('Stair drawing'), createLine('Stair')],
    [{ keywords: [['stair']] }, { keywords: [['drawing']] }],
  );
  expect(missed).toEqual([]);
});

test('a label without keywords matches a line that cites a turn within two of its own', () => {
  const { pairs } = matchLines(
    [createLine('far', [13]), createLine('near', [12])],
    [{ turns: [10] }],
  );
  expect(pairs).toMatchObject([{ line: { text: 'near' } }]);
});

test('a meeting file keeps its labels apart from what the engine gets', async () => {
  const content = {
    heldAt: '2026-03-10T09:00:00Z',
    turns: [{ speaker: 'S1', text: 'Hello' }],
    expected: { decisions: [] },
  };
  const { meeting, expected } = await readMeetingFile(
    await writeMeetingFile(`\uFEFF${JSON.stringify(content)}`),
  );
  expect([meeting.expected, expected]).toEqual([undefined, { decisions: [] }]);
});

test('a meeting file without turns is refused with the name of the field', async () => {
  const path = await writeMeetingFile('{ "heldAt": "2026-03-10T09:00:00Z" }');
  await expect(readMeetingFile(path)).rejects.toThrow(/not a valid meeting file[^]*turns/);
});

test.each([
  ['Clear the outlet.', 1],
  ['Clear the gutter', 2 / 3],
  ['Outlet the clear', 1 / 3],
])('the wording of "%s" scores %d against "Clear the outlet"', (text, expected) => {
  expect(measureSimilarity(text, 'Clear the outlet')).toBeCloseTo(expected);
});
