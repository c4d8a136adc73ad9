import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listProjectDecisions } from '../../mobile/src/db/decisions.js';
import { createRecord, deleteRecord, updateRecord } from '../../mobile/src/db/records.js';
import { searchRecords } from '../../mobile/src/db/search.js';
import { indexNextBatch } from '../../mobile/src/db/searchIndex.js';
import { useProjectDatabase } from '../support/useProjectDatabase.js';

const project = useProjectDatabase();

async function findMatches(searchText, kind = null) {
  await project.runQuery(indexNextBatch);
  const { groups } = await project.runQuery(searchRecords, { searchText, kind, limit: 20 });
  return groups.flatMap((group) => group.matches.map((match) => ({ ...match, kind: group.kind })));
}

async function addDecision(text, week = 1) {
  const minutesId = await project.addMinutes(week);
  return {
    minutesId,
    id: await project.runMutation(createRecord, 'decision', { minutesId, text }),
  };
}

async function addTranscript(texts, week = 1) {
  const minutesId = await project.addMinutes(week);
  const segmentIds = [];
  for (const [startSec, text] of texts.entries()) {
    const fields = { text, recognizedText: text, speakerLabel: 'Speaker 1', startSec, endSec: 9 };
    segmentIds.push(await project.addServerRecord('transcriptSegment', { minutesId, ...fields }));
  }
  return segmentIds;
}

const SPELLINGS = [
  ['Facade', 'Clean the Façade'],
  ['façade', 'Clean the FACADE'],
  ['dämmung', 'Die Wärmedämmung fehlt'],
  ['dämmung'.normalize('NFD'), 'Die Wärmedämmung fehlt'],
  ['O’Brien', "Ask O'Brien"],
  ["O'Brien", 'Ask O’Brien'],
  ['strasse', 'Zufahrt Hafenstraße'],
  ['„tiles“, brown', 'Use brown tiles.'],
  ['04.02', 'See item 04.02.'],
];

test.each(SPELLINGS)('"%s" finds the decision "%s"', async (searchText, text) => {
  await addDecision(text);

  expect(await findMatches(searchText)).toMatchObject([{ kind: 'decision', text }]);
});

test.each(SPELLINGS)('"%s" finds the spoken words "%s"', async (searchText, text) => {
  await addTranscript(['Good morning', text]);

  expect(await findMatches(searchText)).toMatchObject([{ kind: 'transcript', text }]);
});

test('every part of a spoken word is found', async () => {
  const [segmentId] = await addTranscript(['']);
  const partArbitrary = fc.stringMatching(/^[a-zäöüçłA-Z0-9]{2,9}$/);
  const partsArbitrary = fc.tuple(partArbitrary, partArbitrary, partArbitrary);

  await fc.assert(
    fc.asyncProperty(partsArbitrary, async (parts) => {
      await project.runMutation(updateRecord, 'transcriptSegment', segmentId, {
        text: parts.join(''),
      });
      expect(await findMatches(parts[1], 'transcript')).toHaveLength(1);
    }),
  );
});

test('one search covers every kind of record', async () => {
  const { minutesId } = await addDecision('Use zinc');
  await project.runMutation(updateRecord, 'project', project.id, { name: 'Zinc works' });
  await project.runMutation(updateRecord, 'minutes', minutesId, { title: 'Zinc review' });
  await project.runMutation(createRecord, 'agendaItem', { minutesId, body: 'The zinc is late' });
  await project.addItem({ title: 'Order zinc' });
  await addTranscript(['Where is the zinc?'], 2);

  const kinds = (await findMatches('zinc')).map(({ kind }) => kind);

  expect(kinds).toEqual(['project', 'minutes', 'decision', 'openItem', 'agendaItem', 'transcript']);
});

test('the latest meeting comes first', async () => {
  for (const week of [2, 3, 1]) await addDecision(`Zinc ${week}`, week);

  const texts = (await findMatches('zinc')).map(({ text }) => text);

  expect(texts).toEqual(['Zinc 3', 'Zinc 2', 'Zinc 1']);
});

test('a transcript is shown by the segment with the most search words', async () => {
  await addTranscript(['The gutter leaks', 'A zinc gutter lasts', 'Zinc is dear']);

  expect(await findMatches('gutter zinc')).toMatchObject([{ text: 'A zinc gutter lasts' }]);
});

test('a decision is found by the name of its speaker', async () => {
  const { minutesId } = await addDecision('Speaker 2 approves the sample');
  await project.runQuery(indexNextBatch);
  const personId = await project.addPerson({ name: 'Jürgen Weiß' });
  await project.addServerRecord('speaker', { minutesId, label: 'Speaker 2', personId });

  expect(await findMatches('jurgen')).toMatchObject([{ text: 'Jürgen Weiß approves the sample' }]);
});

test.each([
  [
    'is edited',
    ({ id }) => project.runMutation(updateRecord, 'decision', id, { text: 'Use lead' }),
  ],
  ['is deleted', ({ id }) => project.runMutation(deleteRecord, 'decision', id)],
  ['loses its minutes', ({ minutesId }) => project.runMutation(deleteRecord, 'minutes', minutesId)],
  ['loses its project', () => project.runMutation(deleteRecord, 'project', project.id)],
])('a decision that %s is no longer found', async (description, changeDecision) => {
  const decision = await addDecision('Use zinc');
  await project.runQuery(indexNextBatch);

  await changeDecision(decision);

  expect(await findMatches('zinc')).toEqual([]);
});

test('an erased transcript leaves the index without another search', async () => {
  await addTranscript(['Off the record']);
  await project.runQuery(indexNextBatch);

  await project.runMutation((transaction) => transaction.run('DELETE FROM transcriptSegments'));

  const rows = await project.runQuery((reader) =>
    reader.getAll('SELECT words FROM searchTranscripts'),
  );
  expect(rows).toEqual([]);
});

test('minutes beyond the first batch are reported as not indexed', async () => {
  for (let week = 1; week <= 12; week += 1) await addTranscript(['Zinc'], week);
  await project.runQuery(indexNextBatch);

  const { unindexedCount } = await project.runQuery(searchRecords, {
    searchText: 'zinc',
    limit: 3,
  });

  expect(unindexedCount).toBe(2);
});

test.each(['z%c', 'z_nc', "zinc' OR 1=1 --", 'long '.repeat(2000)])(
  'search text %# is matched as plain text',
  async (searchText) => {
    await addDecision('Use zinc');

    expect(await findMatches(searchText)).toEqual([]);
  },
);

test('a project lists its decisions, the latest meeting first', async () => {
  await addDecision('Use zinc', 1);
  await addDecision('Use lead', 2);

  const decisions = await project.runQuery(listProjectDecisions, project.id);

  expect(decisions.map(({ text }) => text)).toEqual(['Use lead', 'Use zinc']);
});
