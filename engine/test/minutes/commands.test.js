import { expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

test.each([
  ['A: Action for Pia: reseal the outlet by Friday.'],
  ['A: Action for Pia, reseal the outlet by Friday.'],
  ['A: action for pia reseal the outlet by friday'],
  ['A: Okay, action for Pia to reseal the outlet by Friday.'],
  ['A: Action for Pia.', 'A: Reseal the outlet.', 'A: By Friday.'],
  ['A: The deck is dry now, action for Pia: reseal the outlet by Friday.'],
])('"%s" yields an open item', async (...turns) => {
  const { openItems } = await draftDialogue(turns);
  expect(openItems).toMatchObject([
    { title: 'Reseal the outlet', owner: 'Pia Lindqvist', dueDate: '2026-03-13' },
  ]);
});

test.each([
  ['Gary', 'A: Action for Gary: photos of the trench.'],
  ['Mark', 'A: Action for Mark: photos of the trench.'],
  ['Hale Roofing', 'A: Action for Hale Roofing, photos of the trench.'],
  ['Plumber', 'A: Action for the plumber: photos of the trench.'],
  ['Nora Quill', 'A: Action for me: photos of the trench.'],
  [null, 'A: Action: photos of the trench.'],
])('an action can be given to %s', async (owner, turn) => {
  expect((await draftDialogue([turn])).openItems).toMatchObject([
    { title: 'Photos of the trench', owner },
  ]);
});

test.each([
  ['A: Decision: the fence stays where it is.'],
  ['A: decision the fence stays where it is'],
  ['A: Decision.', 'A: The fence stays where it is.'],
])('"%s" yields a decision', async (...turns) => {
  expect((await draftDialogue(turns)).decisions).toMatchObject([
    { text: 'The fence stays where it is' },
  ]);
});

test.each([
  ['A: Next item: roof.'],
  ['A: next item roof'],
  ['A: Next item.', 'A: Roof.'],
  ['A: Okay, next item is the roof.'],
])('"%s" opens an agenda item', async (...turns) => {
  const { agendaItems } = await draftDialogue([
    'C: The drains were tested on Monday and passed.',
    ...turns,
  ]);
  expect(agendaItems.at(-1).heading).toBe('Roof');
});

test('several commands in one unpunctuated segment are told apart', async () => {
  const draft = await draftDialogue([
    'A: next item roof decision the tiles are grey action for pia order the tiles',
  ]);
  expect(draft).toMatchObject({
    agendaItems: [{ heading: 'Roof' }],
    decisions: [{ text: 'The tiles are grey' }],
    openItems: [{ title: 'Order the tiles' }],
  });
});

test('talk about a decision is no command', async () => {
  expect(
    (await draftDialogue(['A: The client has made no decision on the fence.'])).decisions,
  ).toEqual([]);
});

test('the German commands yield an agenda item, a decision and an open item', async () => {
  const draft = await draftGermanDialogue([
    'A: Nächster Punkt: Dach.',
    'A: Beschluss: Die Attika bleibt unverändert.',
    'A: Aufgabe für Herrn Brenner: Ablauf bis Freitag abdichten.',
  ]);
  expect(draft).toMatchObject({
    agendaItems: [{ heading: 'Dach' }],
    decisions: [{ text: 'Die Attika bleibt unverändert' }],
    openItems: [{ title: 'Ablauf abdichten', owner: 'Herr Brenner', dueDate: '2026-03-13' }],
  });
});

test('a German owner is told from the noun after it without punctuation', async () => {
  const { openItems } = await draftGermanDialogue([
    'A: Aufgabe für Gary Sand bis Freitag bestellen',
  ]);
  expect(openItems).toMatchObject([{ title: 'Sand bestellen', owner: 'Gary' }]);
});
