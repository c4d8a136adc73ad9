import { resolveSpeakerLabels } from './speakers.js';

// A whole speaker label, or else one character.
const TOKEN_PATTERN = /\bSpeaker \d+\b|[^]/g;

/**
 * The user edits `storedText` with its speaker labels resolved to names. Returns `editedText` with
 * the labels outside the edited range put back, so that they follow a later change of the mapping.
 */
export function restoreSpeakerLabels(editedText, storedText, speakerNames, language) {
  const tokens = storedText.match(TOKEN_PATTERN) ?? [];
  const displayedTokens = tokens.map((token) =>
    token.length > 1 ? resolveSpeakerLabels(token, speakerNames, language) : token,
  );
  let changedText = editedText;

  let startIndex = 0;
  while (startIndex < tokens.length && changedText.startsWith(displayedTokens[startIndex])) {
    changedText = changedText.slice(displayedTokens[startIndex].length);
    startIndex += 1;
  }
  let endIndex = tokens.length;
  while (endIndex > startIndex && changedText.endsWith(displayedTokens[endIndex - 1])) {
    changedText = changedText.slice(0, -displayedTokens[endIndex - 1].length);
    endIndex -= 1;
  }
  return [...tokens.slice(0, startIndex), changedText, ...tokens.slice(endIndex)].join('');
}
