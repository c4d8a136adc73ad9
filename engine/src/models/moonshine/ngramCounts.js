import { readFile, writeFile } from 'node:fs/promises';

const COUNTS_URL = new URL('./ngramCounts.tsv', import.meta.url);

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

/** Counts the runs of one to three words within each of `wordLists`. Single trigrams are dropped. */
export function countNgrams(wordLists) {
  const counts = new Map();
  for (const words of wordLists) {
    for (let start = 0; start < words.length; start++) {
      for (let end = start + 1; end <= Math.min(start + 3, words.length); end++) {
        const ngram = words.slice(start, end).join(' ');
        counts.set(ngram, (counts.get(ngram) ?? 0) + 1);
      }
    }
  }
  return [...counts]
    .map(([ngram, count]) => ({ words: ngram.split(' '), count }))
    .filter(({ words, count }) => words.length < 3 || count > 1);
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
