import * as de from './languages/de/index.js';
import * as en from './languages/en/index.js';
import { prepareSentences } from './text/prepareSentences.js';

export const VOCABULARIES = { en, de };

/** Adds the language's `vocabulary` to a drafting context, and prepares its `sentences`. */
export function createSectionContext(draftingContext) {
  const vocabulary = VOCABULARIES[draftingContext.meeting.language];
  return {
    ...draftingContext,
    vocabulary,
    sentences: prepareSentences(draftingContext, vocabulary),
  };
}
