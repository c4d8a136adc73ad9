import { resolveSpeakerLabels, SPEAKER_LABEL_PATTERN } from './speakers.js';

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}_]/u;

/** Returns the range of `originalText` that an edit replaced. */
function findEditedRange(originalText, editedText) {
  const maxLength = Math.min(originalText.length, editedText.length);
  let start = 0;
  while (start < maxLength && originalText[start] === editedText[start]) start += 1;
  let suffixLength = 0;
  while (
    suffixLength < maxLength - start &&
    originalText.at(-1 - suffixLength) === editedText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return { start, end: originalText.length - suffixLength };
}

function hasWordAt(text, word, index) {
  if (!text.startsWith(word, index)) return false;
  return !WORD_CHARACTER_PATTERN.test(text.charAt(index - 1) + text.charAt(index + word.length));
}

/**
 * Reverses `resolveSpeakerLabels` for `editedText`, an edit of the resolved `storedText`. Each name
 * that stood for a label and is still intact becomes that label again. A typed name stays a name.
 */
export function restoreSpeakerLabels({ storedText, editedText, speakerNames, language }) {
  const resolveText = (text) => resolveSpeakerLabels(text, speakerNames, language);
  const displayedText = resolveText(storedText);
  const range = findEditedRange(displayedText, editedText);
  const lengthChange = editedText.length - displayedText.length;

  function findNameIndex(name, displayedIndex, minIndex) {
    if (displayedIndex >= range.end) return displayedIndex + lengthChange;
    if (displayedIndex + name.length <= range.start) return displayedIndex;
    const fromIndex = Math.max(minIndex, Math.min(displayedIndex, range.start));
    const nameIndex = editedText.indexOf(name, fromIndex);
    return nameIndex < range.end + lengthChange ? nameIndex : -1;
  }

  let restoredText = '';
  let copiedLength = 0;
  for (const match of storedText.matchAll(SPEAKER_LABEL_PATTERN)) {
    const [label] = match;
    const name = resolveText(label);
    const displayedIndex = resolveText(storedText.slice(0, match.index)).length;
    const nameIndex = findNameIndex(name, displayedIndex, copiedLength);
    if (nameIndex < copiedLength || !hasWordAt(editedText, name, nameIndex)) continue;
    restoredText += editedText.slice(copiedLength, nameIndex) + label;
    copiedLength = nameIndex + name.length;
  }
  return restoredText + editedText.slice(copiedLength);
}
