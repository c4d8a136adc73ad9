import { expect, test } from 'vitest';
import { parseTranscript } from '../../src/minutes/analyzeTranscript.js';
import { listExcerpts } from '../../src/minutes/decisions/listExcerpts.js';
import { capitalizeText, joinTokens } from '../../src/minutes/text/tokens.js';
import { createTranscript, HELD_AT } from './draftDialogue.js';

/** Every statement that a sentence can yield, before a trained model chooses one. */
async function listStatementTexts(languageCode, text) {
  const { sentences, language } = await parseTranscript(createTranscript([`A: ${text}`]), {
    language: languageCode,
    heldAt: HELD_AT,
  });
  const [sentence] = sentences;
  return listExcerpts(sentence, language.lexicon).map(({ tokens }) =>
    capitalizeText(joinTokens(language.toDecisionStatement(tokens, sentence.isQuestion).tokens)),
  );
}

test.each([
  ["We'd run the pumps off a generator.", 'The pumps will be run off a generator'],
  ["Let's take out the kerb.", 'The kerb will be taken out'],
  ['Could we not omit the skirting?', 'The skirting will be omitted'],
  ["Let's not strip the roof.", 'The roof will not be stripped'],
  ["We'll lift the slab and relay it.", 'The slab will be lifted and relaid'],
  ["I'd like the fence painted.", 'The fence will be painted'],
  ['We need a guard on the gate.', 'There will be a guard on the gate'],
  ['We could carry on downstream.', 'It was decided to carry on downstream'],
  [
    "Let's move the skip by the gate to the yard.",
    'It was decided to move the skip by the gate to the yard',
  ],
  ['No drilling before eight.', 'There will be no drilling before eight'],
  ['We do want latex on the floor.', 'There will be latex on the floor'],
  ['We should be getting the roof leak tested.', 'The roof will be leak tested'],
  ["We'll never use the lift for materials.", 'The lift will not be used for materials'],
  ["I don't think we should paint the soffit.", 'The soffit will not be painted'],
  ['The roundabout moves three metres.', 'The roundabout moves three metres'],
  ["We won't replace all the windows.", 'It was decided not to replace all the windows'],
  ["We don't need to replace the membrane.", 'The membrane will not be replaced'],
  ['So sample two is approved.', 'Sample two is approved'],
])('"%s" is stated as "%s"', async (text, expected) => {
  expect(await listStatementTexts('en', text)).toEqual([expected]);
});

test.each([
  ['Dann stellen wir den großen Kran in den Hof.', 'Der große Kran wird in den Hof gestellt'],
  ['Wir ziehen das Dach vor.', 'Das Dach wird vorgezogen'],
  ['Ich würde die Leitungen dämmen.', 'Die Leitungen werden gedämmt'],
  ['Wir bauen einen neuen Schacht ein.', 'Es wird ein neuer Schacht eingebaut'],
  ['Ich schlage vor, die Wand nicht zu streichen.', 'Die Wand wird nicht gestrichen'],
  [
    'Fällt die Prüfung durch, tauschen wir die Abdichtung.',
    'Fällt die Prüfung durch, wird die Abdichtung getauscht',
  ],
  ['Den Aufzug können wir nicht nutzen.', 'Der Aufzug wird nicht genutzt'],
  ['Können wir die Wand nicht dämmen?', 'Die Wand wird gedämmt'],
  ['Wir tauschen nicht die ganze Abdichtung.', 'Es wird nicht die ganze Abdichtung getauscht'],
  ['Wir lassen die Mauer stehen.', 'Die Mauer bleibt stehen'],
  ['Ich möchte, dass die Wand täglich gemessen wird.', 'Die Wand wird täglich gemessen'],
  ['Dann läuft das Rohr unter der Decke.', 'Das Rohr läuft unter der Decke'],
])('"%s" is stated as "%s"', async (text, expected) => {
  expect(await listStatementTexts('de', text)).toEqual([expected]);
});

test.each([
  [
    'en',
    "We won't cut the bridge unless the forecast is good, it's a big lift.",
    'unless the forecast',
  ],
  ['en', 'If the cubes pass, we strike the bridge formwork.', 'If the cubes pass'],
  ['en', "We'll close the bridge, from six in the morning.", 'from six'],
  ['en', "We'll lift the bridge on Friday, weather permitting.", 'weather permitting'],
  ['en', "The test is on Monday, and if it fails, we'll close the bridge.", 'it fails'],
  ['en', "If not, we'll close the bridge.", 'If not'],
  ['de', 'Ich glaube nicht, dass wir die Brücke sperren sollten.', 'nicht'],
  ['de', 'Wir sperren die Brücke, sobald die Umleitung steht.', 'sobald die Umleitung'],
])('in %s, no statement of "%s" loses its restriction', async (languageCode, text, restriction) => {
  const texts = (await listStatementTexts(languageCode, text)).filter((statement) =>
    /bridge|Brücke/.test(statement),
  );
  expect(new Set(texts.map((statement) => statement.includes(restriction)))).toEqual(
    new Set([true]),
  );
});

test('a statement that starts like a question keeps its negation', async () => {
  expect(await listStatementTexts('en', "Can't use the blue pipe.")).toEqual([
    expect.stringMatching(/not/),
  ]);
});
