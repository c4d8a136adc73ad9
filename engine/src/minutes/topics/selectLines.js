/** The lines that start in one of `sentences`. */
export function selectLines(lines, sentences) {
  return lines.filter((line) => sentences.includes(line.sentences[0]));
}
