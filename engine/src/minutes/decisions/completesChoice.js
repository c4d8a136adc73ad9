import { isConfident } from '../lines/confidence.js';
import { countSharedTerms, getNounTerms } from '../text/terms.js';

const MAX_DISTANCE = 3;

/** Whether `later` states in full what was just chosen: "The middle one." "The middle panel is approved." */
export function completesChoice(earlier, later, { words }) {
  if (earlier.wording?.form !== 'choice' || !isConfident(later)) return false;
  if (later.statement.index - earlier.statement.index > MAX_DISTANCE) return false;
  const { tokens } = earlier.wording;
  const hasProForm = tokens.some(
    ({ norm }, index) => words.proForm.has(norm) && tokens[index - 2]?.pos === 'DET',
  );
  if (hasProForm) return countSharedTerms(earlier.terms, later.terms) > 0;
  // "Oak for the doors" and "oak for the stairs" are two decisions.
  return [earlier.terms[0], ...getNounTerms(tokens)].every((term) => later.terms.includes(term));
}
