import { expect, test } from 'vitest';
import { draftGermanReport, draftReport } from './draftReport.js';

test.each([
  ['I object to the thinner insulation.', 'Owen Tarrant objects to the thinner insulation.'],
  [
    "I won't sign off the roof without a flood test.",
    'Owen Tarrant will not sign off the roof without a flood test.',
  ],
  [
    "We'll be claiming 3 days for the crane.",
    'Owen Tarrant gave notice that Tarrant Studio will be claiming 3 days for the crane.',
  ],
])('"%s" is reported with its speaker', async (text, expected) => {
  expect(await draftReport([`B: ${text}`])).toContain(expected);
});

test.each([
  [
    'Ich melde wegen des fehlenden Gerüsts Behinderung an.',
    /Owen Tarrant meldet .*Gerüsts Behinderung an/,
  ],
  [
    'Die Attika wird 20 cm höher, das gibt einen Nachtrag.',
    /Owen Tarrant zeigt an: Die Attika wird 20 cm höher/,
  ],
])('"%s" is reported with its speaker', async (text, expected) => {
  expect(await draftGermanReport([`B: ${text}`])).toMatch(expected);
});

test('an objection that addresses someone is quoted', async () => {
  expect(await draftReport(["B: I don't accept that, you had the survey at tender."])).toContain(
    'Owen Tarrant objected: "I do not accept that, you had the survey at tender"',
  );
});

test('a notice without a subject names the decision that it answers', async () => {
  expect(
    await draftReport(['A: Decision: the gutters will be zinc.', "C: That's a variation."]),
  ).toMatch(/Pia Lindqvist gave notice that this is a variation \(re: .*gutters.*zinc\)/);
});

test.each([
  'I have no objection to the grey membrane.',
  'There is no extra cost for the outlets.',
  'The roofer says the outlet is a variation.',
])('"%s" is no objection', async (text) => {
  expect(await draftReport([`B: ${text}`])).not.toMatch(/objected|gave notice/);
});

test.each([
  'Wir haben keine Bedenken gegen die Folie.',
  'Wir melden keine Mehrkosten für die Rinne an.',
])('"%s" is no objection', async (text) => {
  expect(await draftGermanReport([`B: ${text}`])).not.toMatch(/wendet ein|zeigt an/);
});

test("an absent party's objection is not the speaker's", async () => {
  const report = await draftReport(['B: The neighbour has objected to the crane.']);
  expect(report).toContain('the neighbour has objected to the crane');
  expect(report).not.toContain('Owen Tarrant objected');
});

test("a disputed statement is written as its speaker's", async () => {
  expect(
    await draftReport(['C: The deck was handed over 3 weeks late.', 'A: I dispute that.']),
  ).toContain('Pia Lindqvist stated that the deck was handed over 3 weeks late.');
});

test('work that depends on a condition is reported with it', async () => {
  expect(await draftReport(["B: We can't start on the 16th unless the scaffold is up."])).toMatch(
    /Tarrant.* cannot start on the 16th unless the scaffold is up/,
  );
});

test('a German assent with a proviso is reported as a condition', async () => {
  expect(
    await draftGermanReport(['B: Einverstanden, sofern der Bauherr das Gerüst bezahlt.']),
  ).toMatch(/Owen Tarrant stellt eine Bedingung: .*sofern der Bauherr das Gerüst bezahlt/);
});

test('an objection that is relayed in the present tense is reported', async () => {
  expect(await draftReport(['A: The client objects to the zinc gutters.'])).toContain(
    'client objects to the zinc gutters',
  );
});

test('"would not stand under it" is no objection', async () => {
  expect(await draftReport(["B: I wouldn't stand under it."])).not.toContain('stand under');
});

test('a statement for the record is reported even without an objection', async () => {
  const turns = ['B: I have no objection, but I want it noted that the warranty is void.'];
  expect(await draftReport(turns)).toContain('the warranty is void');
});
