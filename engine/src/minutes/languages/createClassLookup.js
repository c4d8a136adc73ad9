const MIN_HEAD_LENGTH = 3;
const MIN_MODIFIER_LENGTH = 2;

/** A word, and then each of its endings that could be the last part of a compound, longest first. */
export function listCompoundHeads(word) {
  const endings = [...word].map((_, start) => word.slice(start));
  return [word, ...endings.slice(MIN_MODIFIER_LENGTH, 1 - MIN_HEAD_LENGTH)];
}

/** Returns a function from candidate keys to the class of the first one that `wordsByClass` lists. */
export function createClassLookup(wordsByClass, toKey = (word) => word) {
  const classesByKey = new Map(
    Object.entries(wordsByClass).flatMap(([name, words]) =>
      words.map((word) => [toKey(word), name]),
    ),
  );
  return (keys) => classesByKey.get(keys.find((key) => classesByKey.has(key)));
}
