import llamaTokenizer from 'llama-tokenizer-js';

const VOCABULARY_SIZE = 32_768;

function encodeToken(token) {
  const byteMatch = /^<0x([0-9A-F]{2})>$/.exec(token);
  return (byteMatch ? Buffer.from(byteMatch[1], 'hex') : Buffer.from(token)).toString('base64');
}

/** Moonshine's package has no tokens.txt. Its vocabulary is Llama's, padded with unused ids. */
export function createMoonshineTokens() {
  const lines = Array.from({ length: VOCABULARY_SIZE }, (_, tokenId) => {
    const token = llamaTokenizer.vocabById[tokenId] ?? `<unused${tokenId}>`;
    return `${encodeToken(token)} ${tokenId}\n`;
  });
  return lines.join('');
}
