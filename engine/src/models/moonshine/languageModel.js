import { sumBy } from '../../minutes/text/collections.js';
import { estimateGeneralShares } from './generalEnglish.js';
import { listTokenPrefixes } from './tokens.js';

// The share of general English in the site model, so that no word is ruled out.
const GENERAL_SHARE = 0.3;
// Absolute discounting: the count that moves from each n-gram to the next shorter context.
const DISCOUNT = 0.8;

function addValue(map, key, value) {
  map.set(key, (map.get(key) ?? 0) + value);
}

function computeShares(entries) {
  const totalCount = sumBy(entries, ({ count }) => count);
  return new Map(entries.map(({ word, count }) => [word.toLowerCase(), count / totalCount]));
}

/** Words are scored after each token, so a word also counts for each of its prefixes. */
function sumByKey(shares, keysByWord) {
  const sums = new Map();
  for (const [word, share] of shares) {
    for (const key of keysByWord.get(word)) addValue(sums, key, share);
  }
  return sums;
}

/**
 * Builds a unigram model of general spoken English, and an interpolated trigram model of site talk
 * from `ngrams`. A key is the text so far, in which a space ends a word: "floor jo", "floor joist ".
 * P(key | context) = `site`(context + key) + `backoff`(context) * P(key | shorter context), and
 * the empty context backs off to `general`(key).
 */
export function createLanguageModel(ngrams) {
  const unigrams = ngrams.filter(({ words }) => words.length === 1);
  const siteShares = computeShares(unigrams.map(({ words: [word], count }) => ({ word, count })));
  const generalShares = estimateGeneralShares(siteShares);
  const keysByWord = new Map(
    [...generalShares.keys()].map((word) => [word, [...listTokenPrefixes(word), `${word} `]]),
  );

  const site = sumByKey(
    [...siteShares].map(([word, share]) => [word, (1 - GENERAL_SHARE) * share]),
    keysByWord,
  );
  const backoff = new Map([['', GENERAL_SHARE]]);
  const counts = new Map(ngrams.map(({ words, count }) => [`${words.join(' ')} `, count]));
  for (const { words, count } of ngrams.filter((ngram) => ngram.words.length > 1)) {
    const context = `${words.slice(0, -1).join(' ')} `;
    const probability = (count - DISCOUNT) / counts.get(context);
    for (const key of keysByWord.get(words.at(-1))) addValue(site, context + key, probability);
    backoff.set(context, (backoff.get(context) ?? 1) - probability);
  }
  return { general: sumByKey(generalShares, keysByWord), site, backoff };
}
