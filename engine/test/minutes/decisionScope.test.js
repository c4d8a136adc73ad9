import { describe, expect, it } from 'vitest';
import { ASSENTS, listDecisions } from './listDecisions.js';

describe('a decision', () => {
  it('omits the consequence that it avoids', async () => {
    const turns = [
      "A: We'll go with zinc for the gutters, or we'll have thieves on the roof.",
      ASSENTS.en,
    ];
    expect(await listDecisions('en', turns)).toEqual([expect.not.stringContaining('thieves')]);
  });

  it('stands when a later proposal on another matter is rejected', async () => {
    const turns = [
      "A: We're going with the grey tiles.",
      'C: Should we hire a crane for those?',
      "B: No, that's not worth it.",
    ];
    expect(await listDecisions('en', turns)).toEqual([expect.stringContaining('grey tiles')]);
  });

  it('keeps the choice inside "wir haben uns auf … geeinigt"', async () => {
    const turns = ['A: Wir haben uns auf Parkett geeinigt, der Teppich entfällt.', ASSENTS.de];
    expect(await listDecisions('de', turns)).toEqual([expect.stringContaining('Parkett')]);
  });
});
