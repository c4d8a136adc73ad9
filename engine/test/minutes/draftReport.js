import { draftDialogue, draftGermanDialogue } from './draftDialogue.js';

export const FACT = 'The membrane is down on two thirds of the deck.';

export const joinBodies = ({ agendaItems }) => agendaItems.map(({ body }) => body).join(' ');

/** The reports of a meeting about a roof, in which `turns` follow `FACT`. */
export async function draftReport(turns) {
  return joinBodies(await draftDialogue(["A: Let's start with the roof.", `C: ${FACT}`, ...turns]));
}

export async function draftGermanReport(turns) {
  return joinBodies(
    await draftGermanDialogue(['A: Zum Dach.', 'C: Die Dämmung ist zur Hälfte verlegt.', ...turns]),
  );
}
