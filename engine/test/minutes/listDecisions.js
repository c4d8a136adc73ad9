import { draftDialogue } from './draftDialogue.js';

export const ASSENTS = { en: 'B: Agreed.', de: 'B: Einverstanden.' };
export const GUTTERS = "A: We'll go with zinc for the gutters.";
export const GERMAN_GUTTERS = 'A: Wir nehmen Zink für die Rinnen.';

export async function listDecisions(language, turns) {
  const { decisions } = await draftDialogue(turns, { language });
  return decisions.map(({ text }) => text);
}
