import { readFile } from 'node:fs/promises';
import { encodePhonemes } from './soundSimilarity.js';

let vocabulary;

function pluralizeTerm(text) {
  if (/([^s]s|ing|[^e]ed)$/.test(text)) return text;
  if (/[^aeiou]y$/.test(text)) return `${text.slice(0, -1)}ies`;
  return /(s|x|ch|sh)$/.test(text) ? `${text}es` : `${text}s`;
}

// A near miss keeps either the start or the end of its term.
function listSoundKeys({ sounds }) {
  return [`${sounds[0]}-`, `-${sounds.slice(-3)}`];
}

function groupTerms(terms, listKeys) {
  const groups = new Map();
  for (const term of terms) {
    for (const key of listKeys(term)) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(term);
    }
  }
  return groups;
}

/** Indexes lower-case terms of one or two words, so that a phrase is compared with few of them. */
export function createTermIndex(texts) {
  const termTexts = new Set(texts);
  const terms = [...termTexts].map((text) => {
    const words = text.split(' ');
    const wordSounds = words.map(encodePhonemes);
    return { text, words, wordSounds, sounds: wordSounds.join('') };
  });
  const termsBySound = groupTerms(terms, listSoundKeys);
  const collocationsByWord = groupTerms(terms, ({ words }) => (words.length > 1 ? words : []));
  const termWords = new Set(terms.flatMap(({ words }) => words));
  return {
    hasTerm: (text) => termTexts.has(text),
    hasWord: (word) => termWords.has(word),
    listCollocations: (word) => collocationsByWord.get(word) ?? [],
    listCandidates: (sounds) =>
      [].concat(...listSoundKeys({ sounds }).map((key) => termsBySound.get(key) ?? [])),
  };
}

async function readWordList(fileName) {
  const content = await readFile(new URL(fileName, import.meta.url), 'utf8');
  return content
    .split(/\r?\n/)
    .filter((line) => line && !line.startsWith('#'))
    .flatMap((line) => line.split(', '));
}

/** Returns the English construction terms with their plurals. */
export async function readConstructionTerms() {
  const texts = await readWordList('constructionTerms.txt');
  return [...texts, ...texts.map(pluralizeTerm)];
}

async function readVocabulary() {
  return {
    termIndex: createTermIndex(await readConstructionTerms()),
    protectedWords: new Set(await readWordList('protectedWords.txt')),
  };
}

/** Returns `{ termIndex, protectedWords }` for English. */
export function loadVocabulary() {
  vocabulary ??= readVocabulary();
  return vocabulary;
}
