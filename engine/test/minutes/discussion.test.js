import { describe, expect, it } from 'vitest';
import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

const FILLER_TURNS = [
  'B: I mean, I think the playground is sort of, you know, tired.',
  'C: Yeah, I guess the parents maybe find it kind of boring.',
  'B: I think my nephew basically lives on the slide, you know.',
  'C: I mean, maybe the weather is sort of the problem.',
  'B: I do not know, I suppose the older children probably stay indoors.',
  'C: Yeah, I think the survey kind of showed that, you know.',
  'B: I mean, maybe the school has basically the same sort of trouble.',
  'C: I guess the caretaker probably knows, I think.',
];
const SUMMARY = [
  'A: Okay, so to sum up, we have to decide on the surface and the fence.',
  'A: So we are going to use, like, rubber tiles for the surface, because the bark is expensive.',
  'B: Yeah, agreed.',
  'A: Right, so we stick with rubber tiles.',
  'C: Yes.',
];
const HANDOUT = [
  'A: Okay, so that is the end of this meeting, and the next meeting is after the holidays.',
  'A: In the meantime, Owen, you are going to work on the drainage layout, and Pia will prepare the cost plan so you know what to do.',
  'B: Okay.',
];

const draftDiscussion = (...passages) =>
  draftDialogue([...FILLER_TURNS, ...FILLER_TURNS, ...passages.flat()], { type: 'meeting' });
const listTexts = ({ decisions }) => decisions.map(({ text }) => text);

describe('open discussion', () => {
  it('yields no line if nothing is settled or handed out', async () => {
    const { decisions, openItems } = await draftDiscussion([
      'A: I mean, maybe we could build a zip wire or something.',
      'B: Yeah. I think I will get a coffee, you know.',
    ]);

    expect([...decisions, ...openItems]).toEqual([]);
  });

  it.each([
    ['the cost plan, except the travel costs', 'except the travel costs'],
    ['the cost plan, without tax', 'without tax'],
    ['the cost plan, but not before the survey', 'but not before the survey'],
  ])('keeps the restriction of "%s"', async (object, expected) => {
    const { openItems } = await draftDiscussion(SUMMARY, [
      HANDOUT[0],
      `A: In the meantime, Pia will prepare ${object}.`,
      'B: Okay.',
    ]);

    expect(openItems.map(({ title }) => title)).toEqual([expect.stringContaining(expected)]);
  });

  it('keeps the restriction of a German task', async () => {
    const fillerTurns = Array.from(
      { length: 16 },
      (_, index) =>
        `${'BC'[index % 2]}: Ich meine, der Spielplatz ist halt irgendwie alt, glaube ich.`,
    );
    const { openItems } = await draftGermanDialogue(
      [
        ...fillerTurns,
        'A: Gut, das war es für heute. Bis zum nächsten Treffen erstellt Pia den Kostenplan, ohne die Steuer.',
        'B: Okay.',
      ],
      { type: 'meeting' },
    );

    expect(openItems.map(({ title }) => title)).toEqual([
      expect.stringContaining('ohne die Steuer'),
    ]);
  });

  it('states a settled matter once', async () => {
    expect(listTexts(await draftDiscussion(SUMMARY, HANDOUT))).toEqual([
      expect.stringMatching(/^Rubber tiles (will be used|were chosen)/),
    ]);
  });

  it('cites the other passages on a settled matter', async () => {
    const { decisions } = await draftDiscussion(SUMMARY, HANDOUT);

    expect(decisions[0].segmentIndexes).toEqual(expect.arrayContaining([17, 19]));
  });

  it('takes no decision from a supposition', async () => {
    const supposition =
      'A: So if we are going to use rubber tiles for the surface, we are over budget.';

    expect(listTexts(await draftDiscussion([SUMMARY[0], supposition, 'B: Yeah.']))).toEqual([]);
  });

  it('drops a decision whose matter is later ruled out', async () => {
    const reversal = ['A: Okay, so we are not going to use rubber tiles.', 'B: Yeah, agreed.'];

    expect(listTexts(await draftDiscussion(SUMMARY, FILLER_TURNS, reversal))).toEqual([
      'Rubber tiles will not be used',
    ]);
  });

  it('gives each task of a closing handout to its owner', async () => {
    const { openItems } = await draftDiscussion(SUMMARY, HANDOUT);

    expect(openItems.map(({ title, owner }) => [title, owner])).toEqual([
      ['Work on the drainage layout', 'Owen Tarrant'],
      ['Prepare the cost plan', 'Pia Lindqvist'],
    ]);
  });

  it('lists a task once that is handed out again', async () => {
    const repetition = ['A: So, Pia will prepare the cost plan.'];
    const { openItems } = await draftDiscussion(SUMMARY, HANDOUT, repetition);

    expect(openItems.filter(({ title }) => title === 'Prepare the cost plan')).toHaveLength(1);
  });

  it('keeps a new task beside the update of an earlier item', async () => {
    const previousOpenItems = [{ number: '1.1', title: 'Order the cost survey' }];
    const review = [
      'A: Item one point one, the cost survey?',
      'C: I ordered the cost survey last week, that is done.',
    ];
    const draft = await draftDialogue([...review, ...FILLER_TURNS, ...FILLER_TURNS, ...HANDOUT], {
      type: 'meeting',
      previousOpenItems,
    });

    expect(draft.updates).toMatchObject([{ number: '1.1', change: 'done' }]);
    expect(draft.openItems.map(({ title }) => title)).toContain('Work on the drainage layout');
  });

  it('keeps a promise with a deadline, wherever it is made', async () => {
    const promise = ["B: I'll send the drainage layout to the council by Friday."];
    const { openItems } = await draftDiscussion(promise, FILLER_TURNS);

    expect(openItems).toMatchObject([{ owner: 'Owen Tarrant', dueDate: '2026-03-13' }]);
  });
});
