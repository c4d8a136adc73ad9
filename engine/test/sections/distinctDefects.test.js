import { expect, test } from 'vitest';
import { draftTurns } from './draftSections.js';

async function listTitles(language, ...turns) {
  const { openItems } = await draftTurns('acceptance', language, turns);
  return openItems.map(({ title }) => title);
}

test.each([
  ['en', 'The floor is uneven', 'That is not within tolerance.'],
  ['en', 'The floor is uneven', 'Is that within tolerance?'],
  ['en', 'The mirror is cracked', "I can't live with that."],
  ['en', 'The mirror is cracked', "We can't leave it as it is."],
  ['en', 'The mirror is cracked', "The window opens. That's fine."],
  ['de', 'Der Estrich ist uneben', 'Das ist nicht mehr in der Toleranz.'],
  ['de', 'Der Estrich ist uneben', 'Ist das in der Toleranz?'],
  ['de', 'Der Spiegel ist gesprungen', 'Den haben wir schon bestellt.'],
])('in %s, "%s" is not dismissed by "%s"', async (language, title, reply) => {
  expect(await listTitles(language, ['A', `${title}.`], ['B', reply])).toEqual([title]);
});

test.each([
  ['en', 'The handrail shown on the drawing is missing'],
  ['en', 'The tap leaks after 5 minutes'],
  ['en', 'The knee rail is loose'],
  ['en', 'The screws used to fix the rail are loose'],
  ['de', 'Der Handlauf laut Plan fehlt'],
])('in %s, "%s" is a defect', async (language, title) => {
  expect(await listTitles(language, `${title}.`)).toEqual([title]);
});

test.each([
  ['en', 'The socket in flat 1 is loose.', 'The socket in flat 2 is loose.'],
  ['en', 'Now the kitchen. The handle is loose.', 'Now the bathroom. The handle is loose.'],
  ['en', 'The bedroom door is scratched.', 'The bedroom door handle is loose.'],
  ['en', 'The door is scratched.', 'That window is cracked.'],
  ['de', 'In der Küche fehlt die Sockelleiste.', 'Im Flur fehlt die Sockelleiste.'],
  ['de', 'Die Tür klemmt.', 'Das Fenster ist undicht.'],
])('in %s, "%s" and "%s" are two defects', async (language, firstText, secondText) => {
  expect(await listTitles(language, ['A', firstText], ['B', secondText])).toHaveLength(2);
});

test('a second defect of the same part names that part', async () => {
  const titles = await listTitles('en', 'The door is scratched. It is also loose.');

  expect(titles).toContain('The door is scratched, it is also loose');
});

test('"Next defect" lists the sentence after it', async () => {
  const titles = await listTitles('en', 'Next defect. The grout is darker than the sample.');

  expect(titles).toEqual(['The grout is darker than the sample']);
});
