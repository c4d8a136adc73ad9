// English spellings and the letter that stands for their sound, applied in this order.
const SPELLING_RULES = [
  [/[^a-z]/g, ''],
  [/[cst]i(?=on|al)|t?ch|sh/g, 'C'],
  [/th/g, 'T'],
  [/ph/g, 'f'],
  [/gh|^k(?=n)|^w(?=r)|(?<=w)h/g, ''],
  [/c(?=[eiy])/g, 's'],
  [/d?g(?=e(?!t))/g, 'j'],
  [/qu/g, 'kw'],
  [/x/g, 'ks'],
  [/[cq]/g, 'k'],
  [/(?<=[^aeioulr])([lr])e(?=s?$)/g, 'e$1'],
  [/(?<=[aeiouy].*[^aeiouy])e(?=[sd]?$)/g, ''],
  [/(?<=[aeo])w(?![aeiou])/g, 'u'],
  [/(?<=.)y/g, 'i'],
  [/(.)\1+/g, '$1'],
];
const VOWELS = 'aeiou';
const CONFUSABLE_SOUNDS = [VOWELS, 'bp', 'dtT', 'gk', 'fv', 'sz', 'Cj', 'mn'];
const SOUND_CLASSES = new Map(
  CONFUSABLE_SOUNDS.flatMap((sounds) => [...sounds].map((sound) => [sound, sounds])),
);
const MINOR_EDIT_COST = 0.5;

/** Respells a lower-case word by its sound: "kerb" and "curb" become "kerb" and "kurb". */
export function encodePhonemes(word) {
  return SPELLING_RULES.reduce((sounds, [pattern, sound]) => sounds.replace(pattern, sound), word);
}

/** Returns whether two results of encodePhonemes differ in their vowels only. */
export function hasSameConsonants(first, second) {
  const removeVowels = (sounds) => sounds.replace(/[aeiou]w?/g, '');
  return removeVowels(first) === removeVowels(second);
}

function getGapCost(sound) {
  return SOUND_CLASSES.get(sound) === VOWELS || sound === 'h' ? MINOR_EDIT_COST : 1;
}

function getSubstitutionCost(first, second) {
  if (first === second) return 0;
  return SOUND_CLASSES.get(first)?.includes(second) ? MINOR_EDIT_COST : 1;
}

/** Compares two results of encodePhonemes, from 0 to 1, by an edit distance with cheaper vowels. */
export function measureSoundSimilarity(first, second) {
  let costs = [0];
  for (const sound of second) costs.push(costs.at(-1) + getGapCost(sound));
  for (const sound of first) {
    const nextCosts = [costs[0] + getGapCost(sound)];
    for (let index = 0; index < second.length; index++) {
      nextCosts.push(
        Math.min(
          costs[index] + getSubstitutionCost(sound, second[index]),
          costs[index + 1] + getGapCost(sound),
          nextCosts[index] + getGapCost(second[index]),
        ),
      );
    }
    costs = nextCosts;
  }
  return 1 - costs.at(-1) / Math.max(first.length, second.length);
}
