import llamaTokenizer from 'llama-tokenizer-js';

const VOCABULARY_SIZE = 32_768;

export const START_TOKEN_ID = 1;
export const END_TOKEN_ID = 2;

/** Moonshine's vocabulary is Llama's, padded with unused ids. "▁" stands for a space. */
export const TOKENS = Array.from(
  { length: VOCABULARY_SIZE },
  (_, tokenId) => llamaTokenizer.vocabById[tokenId] ?? `<unused${tokenId}>`,
);

// Latin letters with one capital at most, an abbreviation, or a digit or mark of running text.
const ENGLISH_TOKEN = /^▁?([A-Z]?[a-z]*|[A-Z]{2,4}|[À-ž]|[\d.,?!:;'%$£€&/°-])$/u;

/** The tokens that the beam search can output. Leaving out the others saves it time. */
export const OUTPUT_TOKEN_IDS = [...TOKENS.keys()].filter(
  (tokenId) => tokenId === END_TOKEN_ID || ENGLISH_TOKEN.test(TOKENS[tokenId]),
);

function encodeToken(token) {
  const byteMatch = /^<0x([0-9A-F]{2})>$/.exec(token);
  return (byteMatch ? Buffer.from(byteMatch[1], 'hex') : Buffer.from(token)).toString('base64');
}

/** Returns the content of tokens.txt, which Moonshine's package lacks. */
export function createMoonshineTokens() {
  return TOKENS.map((token, tokenId) => `${encodeToken(token)} ${tokenId}\n`).join('');
}

/** Lists the prefixes of a lower-case `word` that end at a token boundary, capitalized or not. */
export function listTokenPrefixes(word) {
  const prefixes = new Set();
  for (const spelling of [word, word[0].toUpperCase() + word.slice(1)]) {
    let prefix = '';
    for (const tokenId of llamaTokenizer.encode(spelling, false)) {
      prefix += TOKENS[tokenId].replace('▁', '').toLowerCase();
      if (prefix) prefixes.add(prefix);
    }
  }
  return [...prefixes];
}
