import { analyzeTranscript } from '../../src/minutes/analyzeTranscript.js';
import { composeTitle } from '../../src/minutes/tasks/composeTitle.js';
import { readStatement } from '../../src/minutes/tasks/readStatement.js';
import { ATTENDEES, createTranscript, HELD_AT } from './draftDialogue.js';

// These replace trained weights, so that a test of grammar does not depend on one probability.
export const FIRST_PHRASE_WEIGHTS = { isFirstPhrase: 9 };
const NO_PHRASE_WEIGHTS = { none: 9 };

async function composeTitleAt(sentenceIndex, language, texts, weights) {
  const transcript = createTranscript(texts.map((text) => `C: ${text}`));
  const analyzed = await analyzeTranscript(transcript, {
    language,
    heldAt: HELD_AT,
    attendees: ATTENDEES,
  });
  const context = {
    ...analyzed,
    weights: {
      ...analyzed.weights,
      objects: FIRST_PHRASE_WEIGHTS,
      subjects: NO_PHRASE_WEIGHTS,
      ...weights,
    },
  };
  return composeTitle(
    { statements: [readStatement(context.sentences.at(sentenceIndex), context)] },
    context,
  );
}

/** The title of the task that the first of `texts` states. */
export const composeFirstTitle = (language, texts, weights) =>
  composeTitleAt(0, language, texts, weights);

/** The title of the task that the last of `texts` states. */
export const composeLastTitle = (language, texts, weights) =>
  composeTitleAt(-1, language, texts, weights);
