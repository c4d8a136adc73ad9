import { bytesToHex } from '@noble/hashes/utils.js';

// A Bloom filter over the substrings of 2 to 5 characters in a text's words. A text can contain a
// search word only if the filter has all of that word's bits, so most texts are never read.

const MAX_NGRAM_LENGTH = 5;
const FILTER_BYTE_COUNT = 3967;
// SQLite reads a byte as a number only through unicode(), which needs it to be ASCII.
const BITS_PER_BYTE = 7;
const HASH_MULTIPLIER = 131;
// A search for two letters tests a single bit, which no longer substring may share.
const BIGRAM_BIT_COUNT = 26 * HASH_MULTIPLIER;
const SHARED_BIT_COUNT = FILTER_BYTE_COUNT * BITS_PER_BYTE - BIGRAM_BIT_COUNT;

function listBitIndexes(word) {
  const bitIndexes = [];
  for (let start = 0; start < word.length; start += 1) {
    const end = Math.min(start + MAX_NGRAM_LENGTH, word.length);
    let hash = word.charCodeAt(start);
    for (let index = start + 1; index < end; index += 1) {
      hash = (hash * HASH_MULTIPLIER + word.charCodeAt(index)) % SHARED_BIT_COUNT;
      const isBigram = index === start + 1;
      bitIndexes.push(isBigram ? hash % BIGRAM_BIT_COUNT : BIGRAM_BIT_COUNT + hash);
    }
  }
  return bitIndexes;
}

const getByteIndex = (bitIndex) => Math.floor(bitIndex / BITS_PER_BYTE);
const getBitMask = (bitIndex) => 1 << (bitIndex % BITS_PER_BYTE);

/** Returns the filter of `words` as hexadecimal text, for SQL's unhex(). */
export function buildNgramFilter(words) {
  const bytes = new Uint8Array(FILTER_BYTE_COUNT);
  for (const word of words) {
    for (const bitIndex of listBitIndexes(word)) {
      bytes[getByteIndex(bitIndex)] |= getBitMask(bitIndex);
    }
  }
  return bytesToHex(bytes);
}

// More tests reject hardly any more texts, and SQLite limits the depth of an expression.
const MAX_TESTED_BIT_COUNT = 64;

/** Lists SQL conditions on `ngramFilter` that hold for each text containing all `searchWords`. */
export function listNgramConditions(searchWords) {
  return searchWords
    .flatMap(listBitIndexes)
    .slice(0, MAX_TESTED_BIT_COUNT)
    .map(
      (bitIndex) =>
        `unicode(substr(ngramFilter, ${getByteIndex(bitIndex) + 1}, 1)) & ${getBitMask(bitIndex)}`,
    );
}
