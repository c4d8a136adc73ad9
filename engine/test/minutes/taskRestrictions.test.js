import { describe, expect, test } from 'vitest';
import { composeFirstTitle, composeLastTitle } from './composeTaskTitle.js';

const composeText = async (language, text) => (await composeLastTitle(language, [text])).text;

describe('a condition', () => {
  test.each([
    [
      'en',
      "Once the scaffold is down we'll lay the paving.",
      'Lay the paving once the scaffold is down',
    ],
    [
      'en',
      "If the client doesn't object we'll order the tiles.",
      'Order the tiles if the client does not object',
    ],
    [
      'en',
      "I'll strike the formwork, as long as the cubes pass.",
      'Strike the formwork, as long as the cubes pass',
    ],
    [
      'en',
      "I'll lay the paving, as soon as the scaffold is down.",
      'Lay the paving, as soon as the scaffold is down',
    ],
    [
      'de',
      'Ich bestelle die Türen, es sei denn, der Bauherr widerspricht.',
      'Türen bestellen, es sei denn, der Bauherr widerspricht',
    ],
    [
      'de',
      'Ich bestelle die Türen, außer, der Bauherr widerspricht.',
      'Türen bestellen, außer, der Bauherr widerspricht',
    ],
    [
      'de',
      'Ich bestelle die Türen, vorausgesetzt, der Bauherr zahlt.',
      'Türen bestellen, vorausgesetzt, der Bauherr zahlt',
    ],
    [
      'de',
      'Ich betoniere die Decke, nachdem der Statiker da war.',
      'Decke betonieren, nachdem der Statiker da war',
    ],
  ])('stays in the line, in %s: "%s"', async (language, text, expected) => {
    expect(await composeText(language, text)).toBe(expected);
  });

  test.each([
    [
      'en',
      'Can you send the drawing?',
      'Yes, if the survey comes in.',
      'Send the drawing if the survey comes in',
    ],
    [
      'de',
      'Können Sie den Plan schicken?',
      'Ja, wenn der Statiker liefert.',
      'Plan schicken, wenn der Statiker liefert',
    ],
  ])('is taken from the reply, in %s', async (language, request, reply, expected) => {
    expect((await composeFirstTitle(language, [request, reply])).text).toBe(expected);
  });

  test('that is taken from the reply is cited', async () => {
    const { sources } = await composeFirstTitle('en', [
      'Can you send the drawing?',
      'Yes, if the survey comes in.',
    ]);
    expect(sources.map(({ index }) => index)).toEqual([1]);
  });

  test.each(['If the pump breaks we stop.', 'If the pump fails the job stops.', 'If you like.'])(
    'is not taken from "%s"',
    async (nextText) => {
      const { text } = await composeFirstTitle('en', ["I'll pour the slab.", nextText]);
      expect(text).toBe('Pour the slab');
    },
  );
});

describe('a negation', () => {
  test.each([
    [
      'en',
      "I'll strike the formwork, but not the props.",
      'Strike the formwork, but not the props',
    ],
    ['en', "I'll paint all the doors but the fire door.", 'Paint all the doors but the fire door'],
    ['en', "Please don't remove the props.", 'Do not remove the props'],
    [
      'de',
      'Ich tausche nicht die Pumpe, sondern das Ventil.',
      'Nicht die Pumpe tauschen, sondern das Ventil',
    ],
  ])('stays in the line, in %s: "%s"', async (language, text, expected) => {
    expect(await composeText(language, text)).toBe(expected);
  });

  test.each([
    ['en', "Please don't remove the props before Friday.", 'Do not remove the props before Friday'],
    ['de', 'Bitte die Stützen nicht vor Freitag ausbauen.', 'Stützen nicht vor Freitag ausbauen'],
    [
      'de',
      'Ich schale die Decke aus, aber nicht vor Freitag.',
      'Decke ausschalen, nicht vor Freitag',
    ],
  ])('keeps its date, in %s: "%s"', async (language, text, expected) => {
    expect(await composeText(language, text)).toBe(expected);
  });

  test.each([
    ['en', "Can't you move the skip?", 'Move the skip'],
    ['en', "Why don't you move the skip?", 'Move the skip'],
    ['de', 'Können Sie nicht den Container umsetzen?', 'Container umsetzen'],
  ])('is dropped where it is rhetorical, in %s: "%s"', async (language, text, expected) => {
    expect(await composeText(language, text)).toBe(expected);
  });

  test('of a passive becomes a prohibition', async () => {
    const text = await composeText('en', 'The props must not be removed before Friday.');
    expect(text).toBe('Do not remove the props before Friday');
  });

  test('takes no object from an earlier sentence', async () => {
    const { text } = await composeLastTitle('en', [
      'The slab is green.',
      "Please don't remove the props.",
    ]);
    expect(text).toBe('Do not remove the props');
  });

  test('stays in a question that asks to refrain', async () => {
    const text = await composeText('de', 'Können Sie bitte nicht auf der Rampe parken?');
    expect(text).toBe('Nicht auf der Rampe parken');
  });
});

describe('a figure', () => {
  test.each([
    ['en', "I'll order 12 lintels, sorry, 14 lintels.", 'Order 14 lintels'],
    ['en', "I'll order 12 lintels, make that 14.", 'Order 14 lintels'],
    ['de', 'Ich bestelle zwölf, nein, vierzehn Stürze.', 'Vierzehn Stürze bestellen'],
    ['de', 'Ich bestelle zwölf Stürze, nee, vierzehn.', 'Vierzehn Stürze bestellen'],
  ])('counts in its corrected form, in %s: "%s"', async (language, text, expected) => {
    expect(await composeText(language, text)).toBe(expected);
  });

  test('is not corrected by the count of another thing', async () => {
    expect(await composeText('en', "I'll order 12 lintels, sorry, two pallets.")).toContain(
      '12 lintels',
    );
  });

  test('keeps its approximation', async () => {
    expect(await composeText('en', "I'll order 20 or so sheets.")).toBe('Order 20 or so sheets');
  });

  test('stays where it has the form of an article', async () => {
    expect(await composeText('de', 'Ich bestelle einen Kubikmeter Beton.')).toBe(
      'Einen Kubikmeter Beton bestellen',
    );
  });

  test('of the faulty part of a set stays with its pronoun', async () => {
    const { text } = await composeLastTitle('en', [
      'Three of the twelve panels are cracked.',
      "I'll replace them.",
    ]);
    expect(text).toBe('Replace three of the twelve panels');
  });

  test('keeps its bound', async () => {
    expect(await composeText('de', 'Ich schicke wenigstens drei Muster.')).toBe(
      'Wenigstens drei Muster schicken',
    );
  });
});

test('work that is only asked about is not the task', async () => {
  expect(await composeText('en', "I'll ask whether they can remove the tree.")).toBe(
    'Ask whether they can remove the tree',
  );
});

test('the date that work is moved to stays in the line', async () => {
  expect(await composeText('en', "I'll put the pour back to next month.")).toBe(
    'Put the pour back to next month',
  );
});
