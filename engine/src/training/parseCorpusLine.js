import { LABELS } from '../minutes/classifier/labels.js';

export const splitList = (field = '') => field.split(',').filter(Boolean);

/** Reads the optional fourth field, `OBJECT;SUBJECT`: earlier words that the sentence leaves unsaid. */
function parseReferents(field) {
  const [objectWords, subjectWords = []] = field.split(';').map(splitList);
  return { objectWords, subjectWords };
}

/** Parses `SPEAKER|label|sentence|referents|outcome IDs`. The last two fields are optional. */
export function parseCorpusLine(line, location) {
  const [speaker, label, text, referents, outcomeIds] = line.split('|');
  if (!LABELS.includes(label) || !text) {
    throw new Error(
      `${location}: line (${line}) must be SPEAKER|label|sentence with a known label`,
    );
  }
  return {
    speaker,
    label,
    text,
    referents: referents ? parseReferents(referents) : undefined,
    outcomeIds: splitList(outcomeIds),
  };
}
