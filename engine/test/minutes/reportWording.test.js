import { expect, test } from 'vitest';
import { parseTranscript } from '../../src/minutes/analyzeTranscript.js';
import { writeStatement } from '../../src/minutes/compose/writeStatement.js';
import { listSpans } from '../../src/minutes/reports/wording/listSpans.js';
import { applyReportStyle } from '../../src/minutes/reports/wording/applyReportStyle.js';
import { ATTENDEES, createTranscript, HELD_AT } from './draftDialogue.js';
import { draftReport } from './draftReport.js';

/** Every wording of `text` that a model may choose from. */
async function listWordings(language, text) {
  const meeting = { language, heldAt: HELD_AT, attendees: ATTENDEES };
  const context = await parseTranscript(createTranscript([`C: ${text}`]), meeting);
  const { lexicon } = context.language;
  return listSpans(applyReportStyle(context.sentences[0].tokens, lexicon), lexicon).map(
    ({ tokens }) => writeStatement(tokens, 'C', context),
  );
}

test.each([
  ['en', 'If the pump fails, the basement floods.', 'If the pump fails'],
  ['en', 'The slab is fine, as long as the props stay in.', 'as long as'],
  ['en', 'The slab is fine, so long as the props stay in.', 'fine, as long as'],
  ['en', 'Seven stones are cracked, not four.', 'not four'],
  ['en', 'The roof is finished, but the hatch leaks.', 'hatch leaks'],
  ['en', 'The joint has opened, about 12 mm.', '12 mm'],
  ['en', 'The supplier says, the doors are fire rated.', 'supplier says'],
  ['en', "I don't believe, the slab is level.", 'not believe, the slab'],
  ['en', 'Gutters, no, two downpipes.', 'no, two'],
  ['en', 'Flat 7, the reveal is wet.', 'Flat 7'],
  ['de', 'Der Estrich hält, solange die Heizung läuft.', 'hält, solange'],
  ['de', 'Wenn die Pumpe ausfällt, läuft der Keller voll.', 'ausfällt, läuft'],
  ['de', 'Es stimmt nicht, dass das Dach dicht ist.', 'stimmt nicht, dass'],
  ['de', 'Der Statiker meint, die Decke trägt.', 'Statiker meint, die Decke'],
])('no wording of the %s "%s" loses "%s"', async (language, text, expected) => {
  const wordings = await listWordings(language, text);
  expect(wordings).not.toEqual([]);
  expect(
    wordings.filter((wording) => !wording.toLowerCase().includes(expected.toLowerCase())),
  ).toEqual([]);
});

test.each([
  ['en', 'The alarm went off, and the whole street came out.', 'The alarm went off'],
  ['en', 'The side gate, it sticks.', 'The side gate sticks'],
  ['en', "The parapet, there's seven copings loose.", 'The parapet: There are seven copings loose'],
  ['en', "We haven't got a permit.", 'Norbeck Roofing does not have a permit'],
  [
    'en',
    'I have two outlets and I have five downpipes.',
    'Pia Lindqvist has two outlets and has five downpipes',
  ],
  ['en', 'No, the slab is level.', 'The slab is level'],
  ['en', 'We hit rock at the gate.', 'Norbeck Roofing hit rock at the gate'],
  ['en', 'I checked our ladders.', "Pia Lindqvist checked Norbeck Roofing's ladders"],
  ['en', 'The door is the door is too narrow.', 'The door is too narrow'],
  ['en', 'The ticket is four four seven.', 'The ticket is four four seven'],
  ['de', 'Am Tor, da fehlt der Winkel.', 'Am Tor fehlt der Winkel'],
  [
    'de',
    'Ich brauche Strom, und ich habe kein Kabel.',
    'Pia Lindqvist braucht Strom, und Lindqvist hat kein Kabel',
  ],
])('the %s "%s" can be written as "%s"', async (language, text, expected) => {
  expect(await listWordings(language, text)).toContain(expected);
});

test('the predicate of a question does not become the subject of its answer', async () => {
  const report = await draftReport(['A: Is that more money?', "C: It's three more stones."]);
  expect(report).not.toMatch(/more money is/i);
});

test('hearsay is not reported as a finding', async () => {
  const report = await draftReport(['C: Apparently the drain is blocked.']);
  expect(report).not.toContain('The drain is blocked');
});

test('a result that the reply denies is not reported', async () => {
  const report = await draftReport(['C: The slab passed the test.', 'B: No, it failed.']);
  expect(report).not.toContain('passed');
});
