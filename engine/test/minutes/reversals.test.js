import { describe, expect, it } from 'vitest';
import { ASSENTS, listDecisions } from './listDecisions.js';

const OTHER_BUSINESS = {
  en: [
    'A: Next, the scaffold. Is it coming down?',
    'C: The north side comes down next week.',
    'A: And the skip is full again.',
    "C: I'll get it swapped tomorrow.",
  ],
  de: [
    'A: Nächster Punkt, das Gerüst. Kommt das weg?',
    'C: Die Nordseite kommt nächste Woche runter.',
    'A: Und der Container ist wieder voll.',
    'C: Den lasse ich morgen tauschen.',
  ],
};

/** The decisions of a meeting that agrees to `first`, does other business, and agrees to `later`. */
function listBothDecisions(language, first, later) {
  const assent = ASSENTS[language];
  return listDecisions(language, [first, assent, ...OTHER_BUSINESS[language], ...later, assent]);
}

describe('a decision counts only in its last form', () => {
  it.each([
    [
      'another colour',
      "A: Let's paint the railings black.",
      ['B: The planners have written back.', 'A: Then the railings will be green.'],
      'The railings will be green',
    ],
    [
      'a fault of the first choice',
      'A: The compound goes in the bottom meadow.',
      ['C: I have just remembered, the meadow floods.', 'A: The compound goes in the top yard.'],
      'The compound goes in the top yard',
    ],
    [
      'a removal of what was kept',
      "A: We'll keep the old chimney.",
      ['C: The engineer says the chimney is unsafe.', 'A: Right, the chimney comes down.'],
      'The chimney comes down',
    ],
    [
      'a negation',
      "A: We'll use the tower crane.",
      ['C: The beams weigh four tonnes.', 'A: Then we will not use the tower crane.'],
      'The tower crane will not be used',
    ],
  ])('in English, after %s', async (_, first, later, expected) => {
    expect(await listBothDecisions('en', first, later)).toEqual([expected]);
  });

  it.each([
    [
      'another material',
      'A: Wir nehmen Eiche im Eingang.',
      ['C: Das hält bei der Nässe nicht.', 'A: Dann nehmen wir Schiefer im Eingang.'],
      'Es wird Schiefer im Eingang gewählt',
    ],
    [
      'another method',
      'A: Wir betonieren die Platte in zwei Abschnitten.',
      ['C: Die Pumpe ist nur einen Tag frei.', 'A: Dann betonieren wir die Platte in einem Zug.'],
      'Die Platte wird in einem Zug betoniert',
    ],
    [
      'its withdrawal by name',
      'A: Wir nehmen den Marmor.',
      ['C: Der hat keine Rutschklasse.', 'A: Also kein Marmor. Wir nehmen den Quarzit ums Becken.'],
      'Der Quarzit wird ums Becken gewählt',
    ],
  ])('in German, after %s', async (_, first, later, expected) => {
    expect(await listBothDecisions('de', first, later)).toEqual([expected]);
  });
});

describe('two decisions both stand', () => {
  it.each([
    [
      'one material for two things',
      "A: We'll use oak for the doors.",
      "A: We'll use oak for the stairs.",
    ],
    [
      'a material that is ruled out for another room',
      "A: We'll use marble for the lobby floor.",
      "A: So no marble in the toilets. We'll use porcelain in the toilets.",
    ],
    [
      'the first subject as the location of the second',
      'A: The site office goes in the car park.',
      'A: The car park is full. The skips go behind the site office in the yard.',
    ],
    [
      'two things of one kind',
      'A: The front gate will be four metres wide.',
      'A: The back gate will be three metres wide.',
    ],
    [
      'two properties of one thing',
      'A: The generator goes on the north side.',
      'A: Then the generator gets an acoustic enclosure.',
    ],
    [
      'two colours for two things',
      'A: The window frames will be grey.',
      'A: The door frames will be white.',
    ],
    [
      'a part in another material',
      "A: We'll use concrete for the ramp.",
      'A: The ramp gets a steel handrail.',
    ],
  ])('with %s', async (_, first, later) => {
    expect(await listBothDecisions('en', first, [later])).toHaveLength(2);
  });
});
