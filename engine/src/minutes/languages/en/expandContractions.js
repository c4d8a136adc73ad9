import { createToken } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const CLITIC = /^(.+?)(n't|'ll|'re|'ve|'m|'d|'s)$/i;
const { maps, words } = lexicon;

/** The auxiliary that "'s" stands for, judged by the words after it. */
export function getAuxiliary(followingTokens) {
  return followingTokens.slice(0, 2).some(({ norm }) => words.perfectMarker.has(norm))
    ? 'has'
    : 'is';
}

function expandToken({ text, norm }, followingTokens) {
  if (maps.contraction.has(norm)) return maps.contraction.get(norm).split(' ');
  // Recognition writes "roof-light" and "man-hole".
  if (words.siteNoun.has(norm.replace('-', '').replace(/s$/, ''))) return [text.replace('-', '')];
  const [, host, clitic] = text.match(CLITIC) ?? [];
  if (!host) return [text];
  if (clitic.toLowerCase() !== "'s") return [host, maps.clitic.get(clitic.toLowerCase())];
  return words.cliticHost.has(host.toLowerCase()) ? [host, getAuxiliary(followingTokens)] : [text];
}

/** Writes contractions out. An "'s" after a noun may be a possessive, and is left to the tagger. */
export function expandContractions(tokens) {
  return tokens.flatMap((token, index) =>
    expandToken(token, tokens.slice(index + 1, index + 3)).map((text) =>
      createToken(text, { segmentIndex: token.segmentIndex }),
    ),
  );
}
