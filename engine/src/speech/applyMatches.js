function removeOverlaps(matches) {
  const accepted = [];
  for (const match of matches) {
    const { start, end } = match.phrase;
    if (accepted.every(({ phrase }) => phrase.end <= start || end <= phrase.start)) {
      accepted.push(match);
    }
  }
  return accepted;
}

/** Replaces each match's `phrase` by its `term`. Of overlapping `matches`, the first one wins. */
export function applyMatches(text, matches) {
  // From the end, so that a replacement leaves the earlier positions valid.
  const accepted = removeOverlaps(matches).sort(
    (first, second) => second.phrase.start - first.phrase.start,
  );
  let corrected = text;
  for (const { phrase, term } of accepted) {
    const phraseText = text.slice(phrase.start, phrase.end);
    if (phraseText.toLowerCase() === term.text.toLowerCase()) continue;
    const initial = /^\p{Lu}/u.test(phraseText) ? term.text[0].toUpperCase() : term.text[0];
    const replacement = initial + term.text.slice(1);
    corrected = corrected.slice(0, phrase.start) + replacement + corrected.slice(phrase.end);
  }
  return corrected;
}
