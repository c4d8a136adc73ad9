import { findMatches, replaceMatches } from '../text/patterns.js';
import { createToken } from '../text/tokens.js';
import { markCalendarWords } from './annotateTokens.js';

/** Reads "send it buy thirsty" as "send it by Thursday", where only that makes sense. */
export function correctRecognitionErrors(spokenTokens, { lexicon, tagTokens }) {
  const tokens = markCalendarWords(spokenTokens, lexicon);
  const matches = findMatches(tokens, lexicon.recognitionErrors);
  if (matches.length === 0) return tokens;
  const repaired = replaceMatches(tokens, matches, ([first, ...rest], { name }) => [
    { ...first, text: name },
    ...rest,
  ]);
  const untagged = repaired.map(({ text, segmentIndex }) => createToken(text, { segmentIndex }));
  return correctRecognitionErrors(tagTokens(untagged), { lexicon, tagTokens });
}
