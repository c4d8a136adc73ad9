// Fast speech reaches about 25 characters a second.
const MAX_CHARACTERS_PER_SEC = 35;

// People repeat themselves too ("no, no, no"), but less often than a decoder that loops.
const LOOP_PATTERNS = [
  / (\S+ )\1{5}/u, // a word six times
  / ((?:\S+ ){2,3})\1{3}/u, // a short phrase four times
  / ((?:\S+ ){4,20})\1{2}/u, // a longer phrase three times
  /(\p{L}{1,6})\1{5}/u, // a syllable six times within a word
];

/** Returns false for recognizer output that is empty, loops, or is too long for its clip. */
export function isPlausibleText(text, durationSec) {
  const words = text.toLowerCase().match(/[\p{L}\p{N}']+/gu);
  if (!words || text.length > MAX_CHARACTERS_PER_SEC * durationSec) return false;
  const normalizedText = ` ${words.join(' ')} `;
  return !LOOP_PATTERNS.some((pattern) => pattern.test(normalizedText));
}
