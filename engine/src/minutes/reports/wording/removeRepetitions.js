const PHRASE_LENGTHS = [1, 2, 3, 4];
// "That that" and "die die" are grammatical.
const OPEN_CLASS_TAGS = ['ADJ', 'NOUN', 'PROPN', 'NAME'];
const MAX_FRAGMENT_LENGTH = 2;

/** Whether the `length` tokens from `start` are said again at once. Digits may repeat: "four four". */
function isRepeated(tokens, start, length) {
  const phrase = tokens.slice(start, start + length);
  return (
    phrase.every(({ norm }, offset) => norm === tokens[start + length + offset]?.norm) &&
    phrase.every(({ pos }) => pos !== 'NUM') &&
    (length > 1 || OPEN_CLASS_TAGS.includes(phrase[0].pos))
  );
}

/** Whether a token is a broken start of the next: "si simplicity". */
function isWordFragment({ text, norm, pos, isUnknownWord }, next) {
  const isOpenClass = ['NOUN', 'PROPN', 'X', 'INTJ'].includes(pos);
  return (
    isOpenClass &&
    text !== text.toUpperCase() &&
    (isUnknownWord || norm.length === MAX_FRAGMENT_LENGTH) &&
    Boolean(next?.norm.startsWith(norm))
  );
}

/** Keeps only the second try of what a speaker started twice. */
export function removeRepetitions(tokens) {
  const result = [];
  for (let index = 0; index < tokens.length;) {
    const length = PHRASE_LENGTHS.find((candidate) => isRepeated(tokens, index, candidate));
    if (!length && !isWordFragment(tokens[index], tokens[index + 1])) result.push(tokens[index]);
    index += length ?? 1;
  }
  return result;
}
