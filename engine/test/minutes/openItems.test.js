import { describe, expect, test } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

const OTHER_TOPIC = [
  'A: Right, moving on to the car park.',
  'B: The kerbs are laid along the whole of the north edge.',
  'A: The tarmac arrived at seven and the base course is down.',
];

describe('the owner', () => {
  test('of a request is whoever accepts it', async () => {
    const { openItems } = await draftDialogue([
      'A: Can you send me the revised window schedule?',
      'B: Sure, Friday.',
    ]);
    expect(openItems).toMatchObject([
      {
        title: 'Send the revised window schedule',
        owner: 'Owen Tarrant',
        dueDate: '2026-03-13',
        segmentIndexes: [0, 1],
      },
    ]);
  });

  test('of a dictated task is the firm that is named', async () => {
    const { openItems } = await draftDialogue([
      'A: Hale Glazing to replace the cracked pane by Friday.',
    ]);
    expect(openItems).toMatchObject([{ title: 'Replace the cracked pane', owner: 'Hale Glazing' }]);
  });

  test('of a German task is the firm that is named', async () => {
    const { openItems } = await draftGermanDialogue([
      'A: Die Firma Brenner tauscht die gerissene Scheibe bis Freitag aus.',
    ]);
    expect(openItems).toMatchObject([{ title: 'Gerissene Scheibe austauschen', owner: 'Brenner' }]);
  });

  test('stays empty where nobody is named', async () => {
    const { openItems } = await draftDialogue(['A: Somebody needs to repair the site gate.']);
    expect(openItems).toMatchObject([
      { title: 'Repair the site gate', owner: null, dueDate: null },
    ]);
  });

  test('is the speaker label where the speaker has no name', async () => {
    const { openItems } = await draftDialogue(["Speaker 2: I'll order the lintels tomorrow."]);
    expect(openItems[0].owner).toBe('Speaker 2');
  });

  test('is the person who was asked by name, where the speaker has no name', async () => {
    const { openItems } = await draftDialogue([
      'Speaker 1: Owen, can you send me the window schedule?',
      'Speaker 2: Sure, Friday.',
    ]);
    expect(openItems[0].owner).toBe('Owen Tarrant');
  });

  test('is recognised when the name is transcribed with one wrong letter', async () => {
    const { openItems } = await draftDialogue(['A: Norbek to reseal the outlet by Friday.']);
    expect(openItems[0].owner).toBe('Norbeck Roofing');
  });
});

describe('the title', () => {
  test('names what a pronoun stands for', async () => {
    const { openItems } = await draftDialogue([
      'A: The roof outlet is blocked.',
      "C: I'll clear it tomorrow.",
    ]);
    expect(openItems[0].title).toBe('Clear the roof outlet');
  });

  test('puts a German separable verb together again', async () => {
    const { openItems } = await draftGermanDialogue([
      'A: Der Dachablauf ist undicht.',
      'C: Den tausche ich morgen aus.',
    ]);
    expect(openItems[0].title).toBe('Dachablauf austauschen');
  });

  test('turns a passive into an instruction', async () => {
    const { openItems } = await draftDialogue([
      'A: The temporary props have to be removed by Friday.',
    ]);
    expect(openItems[0].title).toBe('Remove the temporary props');
  });

  test.each([
    "C: I'll strike the formwork on Friday if the cubes pass.",
    "C: If the cubes pass, I'll strike the formwork on Friday.",
  ])('keeps the condition of "%s"', async (turn) => {
    const { openItems, suggestions } = await draftDialogue([turn], { markerOffsetsSec: [5] });
    expect(openItems[0]?.title ?? suggestions[0].text).toBe(
      'Strike the formwork if the cubes pass',
    );
  });

  test('has at most 25 words', async () => {
    const parts = Array.from({ length: 8 }, (_, index) => `the door for room ${index + 1}`).join(
      ' and ',
    );
    const { openItems } = await draftDialogue([`A: Action for Pia: order ${parts}.`]);
    expect(openItems[0].title.split(' ')).toHaveLength(25);
  });

  test('is whole where a pause split its sentence', async () => {
    const { openItems } = await draftDialogue([
      "B: I'll send you the.",
      'B: revised window schedule by Friday.',
    ]);
    expect(openItems).toMatchObject([
      { title: 'Send the revised window schedule', segmentIndexes: [0, 1] },
    ]);
  });

  test('leaves out fillers and stutters', async () => {
    const { openItems } = await draftDialogue([
      "B: So, um, I'll, I'll send the, uh, the window schedule by Friday.",
    ]);
    expect(openItems[0].title).toBe('Send the window schedule');
  });
});

describe('one task', () => {
  test('takes the date that its speaker corrects at once', async () => {
    const { openItems } = await draftDialogue([
      "B: I'll send the window schedule on Wednesday. No, sorry, Thursday.",
    ]);
    expect(openItems).toMatchObject([{ dueDate: '2026-03-12' }]);
  });

  test('takes the date that is corrected after other business', async () => {
    const { openItems } = await draftDialogue([
      "B: I'll send the window schedule on Wednesday.",
      ...OTHER_TOPIC,
      'B: Hang on, the window schedule, I said Wednesday. Make that Monday.',
    ]);
    expect(openItems).toMatchObject([{ dueDate: '2026-03-16', segmentIndexes: [0, 4] }]);
  });

  test('is not duplicated by a recap', async () => {
    const { openItems } = await draftDialogue([
      "B: I'll send the window schedule on Friday.",
      ...OTHER_TOPIC,
      'A: So, to recap, Owen will send the window schedule by Friday.',
    ]);
    expect(openItems).toHaveLength(1);
  });
});

test('two tasks in one sentence become two items', async () => {
  const { openItems } = await draftDialogue([
    "A: I'll order the skip today, and Pia will clear the roof by Friday.",
  ]);
  expect(openItems).toMatchObject([
    { owner: 'Nora Quill', dueDate: '2026-03-10' },
    { owner: 'Pia Lindqvist', dueDate: '2026-03-13' },
  ]);
});

test('speech without punctuation or capitals still yields its task', async () => {
  const { openItems } = await draftDialogue([
    "C: the scaffold is up on the north side now okay i'll order the ridge tiles tomorrow",
  ]);
  expect(openItems).toMatchObject([
    { title: expect.stringContaining('Order the ridge tiles'), dueDate: '2026-03-11' },
  ]);
});

test.each([
  ['a rejected proposal', ['C: Should we hire a second hoist?', 'A: No, no need, one is enough.']],
  ['a hypothetical', ['C: If it had rained, we would have had to cover the whole deck.']],
  ['finished work', ['C: We replaced the damaged gutter yesterday.']],
  ['something done on the spot', ["A: I'll put the kettle on.", 'B: Can you pass me that pen?']],
  [
    'a task that is taken back',
    ["C: I'll order a second skip tomorrow.", 'A: No, forget the skip, we have no room for it.'],
  ],
])('%s is no open item', async (_, turns) => {
  expect((await draftDialogue(turns)).openItems).toEqual([]);
});

test('items of a series are numbered by their meeting', async () => {
  const { openItems } = await draftDialogue(["B: I'll send the window schedule on Friday."], {
    sequenceNumber: 7,
  });
  expect(openItems[0].number).toBe('07.01');
});

test('other items are numbered by their agenda item', async () => {
  const { openItems } = await draftDialogue([
    ...OTHER_TOPIC,
    'A: Next item: windows.',
    "B: I'll send the window schedule on Friday.",
  ]);
  expect(openItems[0]).toMatchObject({ number: '2.1', agendaItemIndex: 1 });
});

test.each([
  ['en', "C: I'll order the skip today and repair the gate on Friday."],
  ['de', 'C: Ich bestelle heute den Container, und am Freitag repariere ich das Tor.'],
])(
  'in %s, two dated tasks of one speaker in one sentence become two items',
  async (language, turn) => {
    expect((await draftDialogue([turn], { language })).openItems).toMatchObject([
      { owner: 'Pia Lindqvist', dueDate: '2026-03-10' },
      { owner: 'Pia Lindqvist', dueDate: '2026-03-13' },
    ]);
  },
);

test('a date is corrected by a remark of several sentences', async () => {
  const { openItems } = await draftDialogue([
    "B: I'll send the window schedule on Wednesday.",
    ...OTHER_TOPIC,
    ...OTHER_TOPIC,
    'B: Just on that schedule, my technician is on another job. Could we say the sixteenth?',
  ]);
  expect(openItems).toMatchObject([{ dueDate: '2026-03-16' }]);
});

test("an undated task does not take the next meeting's date", async () => {
  const { openItems } = await draftDialogue([
    "C: I'll repair the handrail on the landing.",
    'A: Next meeting is on Thursday, same time.',
  ]);
  expect(openItems).toMatchObject([{ dueDate: null }]);
});
