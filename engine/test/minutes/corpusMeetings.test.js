import { expect, test } from 'vitest';
import { parseCorpusFile } from '../../src/training/parseCorpusFile.js';
import { toMeetingFile } from '../../src/training/toMeetingFile.js';

const CORPUS_MEETING = `
@meeting en|site_meeting|2027-03-09T09:00:00+00:00|Europe/London
@attendee A|Tom Reed|Roofer|Apex
A|chat|Morning.
@topic Roof
A|report|The outlet's blocked again.
@fact The outlet is blocked.
A|commit|I'll clear it tomorrow.|outlet;|t1
@task t1|Clear the outlet|outlet;clear,unblock|Tom Reed|2027-03-10
`;

const { expected } = toMeetingFile(parseCorpusFile(CORPUS_MEETING, 'roof.txt'));

test('a topic starts at the sentence after its annotation', () => {
  expect(expected.topics).toEqual([{ heading: 'Roof', firstTurn: 1 }]);
});

test('a fact cites the sentence before its annotation', () => {
  expect(expected.facts).toEqual([{ text: 'The outlet is blocked.', turns: [1] }]);
});

test('a task cites the sentences that carry its ID', () => {
  expect(expected.openItems[0].turns).toEqual([2]);
});

test("an attendee's firm is accepted as the owner of their task", () => {
  expect(expected.openItems[0].owner).toContain('Apex');
});

test('a row with an unknown label is rejected with its file and row number', () => {
  expect(() => parseCorpusFile('\nA|greeting|Morning.', 'roof.txt')).toThrow('roof.txt:2');
});
