import { readFile, writeFile } from 'node:fs/promises';

const COUNTS_URL = new URL('./ngramCounts.tsv', import.meta.url);
const MAX_NGRAM_LENGTH = 3;

export const SENTENCE_END = '.';

/** Splits into the language model's words, among which are "'s", "'ll" and punctuation. */
export function splitWords(text) {
  const normalized = text
    .toLowerCase()
    .replaceAll('’', "'")
    .replaceAll('!', SENTENCE_END)
    .replace(/[;:]/g, ',');
  return normalized.match(/'[a-z]*|[\p{L}\p{N}]+|[.,?]/gu) ?? [];
}

/** Counts the n-grams within each of `wordLists`. Trigrams that occur once are dropped. */
export function countNgrams(wordLists) {
  const counts = new Map();
  for (const words of wordLists) {
    for (let start = 0; start < words.length; start++) {
      for (let end = start + 1; end <= Math.min(start + MAX_NGRAM_LENGTH, words.length); end++) {
        const ngram = words.slice(start, end).join(' ');
        counts.set(ngram, (counts.get(ngram) ?? 0) + 1);
      }
    }
  }
  return [...counts]
    .map(([ngram, count]) => ({ words: ngram.split(' '), count }))
    .filter(({ words, count }) => words.length < MAX_NGRAM_LENGTH || count > 1);
}

export function writeNgramCounts(ngrams) {
  const lines = ngrams.map(({ words, count }) => `${words.join(' ')}\t${count}\n`);
  return writeFile(COUNTS_URL, lines.sort().join(''));
}

export async function readNgramCounts() {
  const lines = (await readFile(COUNTS_URL, 'utf8')).trimEnd().split('\n');
  return lines.map((line) => {
    const [ngram, count] = line.split('\t');
    return { words: ngram.split(' '), count: Number(count) };
  });
}
