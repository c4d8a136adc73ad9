import { describe, expect, test } from 'vitest';
import { composeLastTitle, FIRST_PHRASE_WEIGHTS } from './composeTaskTitle.js';

describe('a spoken task becomes an instruction', () => {
  test.each([
    [
      'an empty verb before a document',
      "I'll do the method statement.",
      'Prepare the method statement',
    ],
    ['an empty verb before a test', "I'll do the air test.", 'Carry out the air test'],
    ['a phrasal verb', "I'll put the permit application in.", 'Submit the permit application'],
    ['an idiom', "I'll have a word with the roofer.", 'Speak to the roofer'],
    ['an idiom around its object', "I'll give the supplier a ring.", 'Call the supplier'],
    ['a request for a price', 'Can you get me a number for the oak doors?', 'Price the oak doors'],
    ['a wish', 'I want to see the lifting plan.', 'Provide the lifting plan'],
    ['two participles', 'The kerbs have to be lifted and rebedded.', 'Lift the kerbs and rebed'],
    ['a verb of two words', 'We need to pressure test the main.', 'Pressure-test the main'],
    [
      'a particle of direction',
      "I'll move the skip round behind the cabin.",
      'Move the skip round behind the cabin',
    ],
    ['padding before the subject', 'Either way the pane needs replacing.', 'Replace the pane'],
    ['a state of removal', 'The scaffold will be down by Friday.', 'Take down the scaffold'],
    ['a utility', "I'll have the power off.", 'Turn off the power'],
    ['a person who is to come', "I'll have the surveyor out.", 'Call out the surveyor'],
    ['a document that goes out', "I'll get the tender out.", 'Issue the tender'],
    ['a state for a verb', "I'll get a pump on hire.", 'Hire a pump'],
    ['two particles', 'The sign has to go back up.', 'Put the sign back up'],
    [
      'a particle after a comparative',
      "I'll move the sensors higher up.",
      'Move the sensors higher up',
    ],
    ['someone who is awaited', "I'm waiting on the lab.", 'Chase the lab'],
    [
      'an object as an afterthought',
      "I'll send it, the drainage drawing.",
      'Send the drainage drawing',
    ],
    [
      'a remark after "and"',
      "I'll call the insurer and he only does mornings.",
      'Call the insurer',
    ],
    ["the speaker's own day", "I'll order the lintels when I'm back.", 'Order the lintels'],
  ])('in English, with %s', async (_, text, expected) => {
    expect((await composeLastTitle('en', [text])).text).toBe(expected);
  });

  test.each([
    ['an empty verb before a document', 'Ich mache einen Ablaufplan.', 'Ablaufplan erstellen'],
    [
      'an empty verb before a test',
      'Wir machen die Dichtheitsprüfung.',
      'Dichtheitsprüfung durchführen',
    ],
    ['a spoken particle', 'Ich such die Statik raus.', 'Statik heraussuchen'],
    [
      'an adjective after its article',
      'Ich schicke die geänderten Pläne.',
      'Geänderte Pläne schicken',
    ],
    ['a wish', 'Ich will einen Verlegeplan sehen.', 'Verlegeplan vorlegen'],
    ['a particle for a verb', 'Die Paletten kommen morgen weg.', 'Paletten entfernen'],
    ['a firm that is not listed', 'Das Institut Wendt soll eine Probe nehmen.', 'Probe nehmen'],
    ['a late object', 'Ich schreibe für das Dach ein Angebot.', 'Angebot für das Dach schreiben'],
    [
      'an afterthought',
      'Ich informiere die Anwohner, mit einem Brief.',
      'Anwohner mit einem Brief informieren',
    ],
    [
      'a second verb that no dictionary has',
      'Ich suche die Statik raus und maile sie.',
      'Statik heraussuchen und mailen',
    ],
    [
      'a firm that comes out',
      'Die kommen raus und beproben die Auffüllung.',
      'Auffüllung beproben',
    ],
    ['an object as an afterthought', 'Dann messe ich neu, die Höhen.', 'Höhen neu messen'],
    [
      'a question in an aside',
      'Das Schloss muss getauscht werden, keine Ahnung, wer das bezahlt.',
      'Schloss tauschen',
    ],
    [
      'a literal adverb',
      'Ich verlege die Platten parallel zur Wand.',
      'Platten parallel zur Wand verlegen',
    ],
    [
      'a firm of several words',
      'Die Firma Reinhardt Saugtechnik saugt den Schutt ab.',
      'Schutt absaugen',
    ],
    ['a recipient', 'Ich sag der Schule Bescheid.', 'Der Schule Bescheid geben'],
    [
      'a question as its object',
      'Ich prüfe, ob der Steg ein Geländer braucht.',
      'Prüfen, ob der Steg ein Geländer braucht',
    ],
  ])('in German, with %s', async (_, text, expected) => {
    expect((await composeLastTitle('de', [text])).text).toBe(expected);
  });
});

test.each([
  ['en', "I'll send the coordinates, not the PDF.", 'not the PDF'],
  [
    'de',
    'Wir öffnen die Wand, von Hand, auf keinen Fall mit der Flex.',
    'auf keinen Fall mit der Flex',
  ],
])('in %s, a negation after a comma stays in the line', async (language, text, expected) => {
  expect((await composeLastTitle(language, [text])).text).toContain(expected);
});

describe('the object', () => {
  test.each([
    ['en', 'The gullies are blocked.', 'They need clearing.', 'Clear the gullies'],
    ['en', 'The padlock is broken.', "I'll order a new one.", 'Order a new padlock'],
    ['en', 'The brackets are short.', "I'll order another one.", 'Order another bracket'],
    ['de', 'An den Glaswänden klebt Mörtel.', 'Die reinige ich.', 'Glaswände reinigen'],
    ['en', 'There is a sensor pointing at the ledge.', "I'll move it.", 'Move the sensor'],
    ['en', "It's not the pump, it's the fan.", "I'll replace it.", 'Replace the fan'],
    ['en', 'The rep has the sample.', "I'll collect it.", 'Collect the sample'],
    ['de', 'Da sind richtige Kiesnester.', 'Die spachtle ich.', 'Kiesnester spachteln'],
    ['de', 'Die richtigen Rinnen fehlen.', 'Die bestelle ich.', 'Richtige Rinnen bestellen'],
    ['en', 'The engineer has not replied.', "I'll ring him.", 'Call the engineer'],
    ['de', 'Der alte Ablauf ist undicht.', 'Den tausche ich aus.', 'Alten Ablauf austauschen'],
    [
      'de',
      'Der Statiker weiß nichts.',
      'Ich schicke ihm die Fotos.',
      'Dem Statiker die Fotos schicken',
    ],
  ])('is named, in %s, after "%s"', async (language, report, task, expected) => {
    expect((await composeLastTitle(language, [report, task])).text).toBe(expected);
  });

  test('is not asserted where two are equally likely', async () => {
    const texts = ['The pump is noisy.', 'The valve is old.', "I'll replace it."];
    expect((await composeLastTitle('en', texts)).text).toBe('Replace it (pump or valve)');
  });

  test('is asserted where only the likelier of two suits the verb', async () => {
    const texts = ['The video is sharp.', 'The pile is split.', "I'll upload it."];
    const { text } = await composeLastTitle('en', texts, { objects: { isTypicalObject: 9 } });
    expect(text).toBe('Upload the video');
  });

  test('does not replace the "one" of "one of those"', async () => {
    const texts = ['The holes are open.', "I'll hire one of those cameras."];
    expect((await composeLastTitle('en', texts)).text).toBe('Hire one of the cameras');
  });

  test('is left to the reader where one defect names both candidates', async () => {
    const texts = ['The board is loose near the hatch.', "I'll replace it."];
    const { text } = await composeLastTitle('en', texts, { objects: {} });
    expect(text).toBe('The board is loose near the hatch: replace it');
  });

  test('has no count that was not said of the faulty ones', async () => {
    const { text } = await composeLastTitle('en', ['We fitted twenty dampers.', "I'll test them."]);
    expect(text).toBe('Test the dampers');
  });
});

describe('the subject', () => {
  const composeWithSubject = (language, texts) =>
    composeLastTitle(language, texts, { subjects: FIRST_PHRASE_WEIGHTS });

  test.each([
    [
      'en',
      'The pinnacle is loose.',
      "I'll write to the architect.",
      'Write to the architect about the pinnacle',
    ],
    ['en', 'The canopy has changed.', "I'll send a drawing.", 'Send a drawing for the canopy'],
    ['en', 'The strainers are dirty.', "I'll look.", 'Look at the strainers'],
    ['en', 'The joist is notched.', "I'll send a photo of it.", 'Send a photo of the joist'],
    ['en', 'It leaks in the kitchen.', "I'll seal the gully.", 'Seal the gully in the kitchen'],
    [
      'de',
      'Der Kran kommt später.',
      'Ich schreibe dafür einen Nachtrag.',
      'Nachtrag für den Kran schreiben',
    ],
    [
      'de',
      'Die Zufahrt ist zu eng.',
      'Ich frage den Statiker.',
      'Statiker wegen der Zufahrt fragen',
    ],
    [
      'de',
      'Der dritte Stock ist dunkel.',
      'Ich tausche die Lampen.',
      'Lampen im dritten Stock tauschen',
    ],
    [
      'de',
      'Wohnung sieben ist nass.',
      'Ich klebe das Band in der Sieben nach.',
      'Band in Wohnung sieben nachkleben',
    ],
    ['de', 'Der Keller ist dunkel.', 'Ich tausche die Lampen.', 'Lampen im Keller tauschen'],
  ])('is worked in, in %s, after "%s"', async (language, report, task, expected) => {
    expect((await composeWithSubject(language, [report, task])).text).toBe(expected);
  });

  test('stands in brackets where no preposition is certain', async () => {
    const { text } = await composeWithSubject('en', ['The hoist is dark.', "I'll move the cable."]);
    expect(text).toBe('Move the cable (hoist)');
  });

  test('stands in brackets where it is itself uncertain', async () => {
    const texts = ['The canopy has changed.', "I'll send a drawing."];
    const { text } = await composeLastTitle('en', texts, { subjects: { none: 1 } });
    expect(text).toBe('Send a drawing (canopy)');
  });

  test('is left out where it is uncertain and of an earlier subtopic', async () => {
    const texts = ['The canopy has changed.', 'Next item.', "I'll send a drawing."];
    const { text } = await composeLastTitle('en', texts, { subjects: { none: 1 } });
    expect(text).toBe('Send a drawing');
  });

  test('keeps an ordinal as the word that was spoken', async () => {
    const { text } = await composeWithSubject('de', [
      'Die dritte Lage ist offen.',
      'Ich stopfe Wolle rein.',
    ]);
    expect(text).toBe('Wolle einstopfen (dritte Lage)');
  });

  test('is cited', async () => {
    const { sources } = await composeWithSubject('en', [
      'The canopy has changed.',
      "I'll send a drawing.",
    ]);
    expect(sources.map(({ index }) => index)).toEqual([0]);
  });
});

test.each(['Can I have till Friday?', "We'll let the curve."])(
  '"%s" states no action',
  async (text) => {
    const { statement } = await composeLastTitle('en', [text]);
    expect(statement.action).toBeUndefined();
  },
);
