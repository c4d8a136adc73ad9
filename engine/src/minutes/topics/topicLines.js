/** The lines that start in one of `sentences`. */
export function selectLines(lines, sentences) {
  const members = new Set(sentences);
  return lines.filter((line) => members.has(line.sentences[0]));
}

/** Whether a topic goes through several earlier items, or holds little else than one. */
export function isReview(sentences, lines) {
  const updates = lines.filter(({ kind }) => kind === 'update');
  if (updates.length > 1) return updates.length >= lines.length / 2;
  return lines.length === 1 && updates[0]?.sentences.length >= sentences.length / 2;
}
