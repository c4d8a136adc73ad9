const MAX_DISTANCE = 4;
const LINKING_TAGS = ['PUNCT', 'DET', 'PRON', 'AUX'];

/** The firm that stands in apposition to the trade at `index`: "the roofers, that's Hale". */
function findApposedFirm(tokens, index) {
  return tokens.find(({ party }, position) => {
    if (!party || party.isPerson || Math.abs(position - index) > MAX_DISTANCE) return false;
    const between = tokens.slice(Math.min(position, index) + 1, Math.max(position, index));
    return between.every(
      ({ pos }, offset) =>
        LINKING_TAGS.includes(pos) || (pos === 'ADP' && between[offset + 1]?.pos === 'PUNCT'),
    );
  })?.party;
}

/** Gives each mention of a trade the `firm` that the meeting names for it anywhere. */
export function linkTrades(sentences) {
  const mentions = sentences.flatMap(({ tokens }) =>
    tokens.flatMap((token, index) =>
      token.kind === 'trade' ? { token, firm: findApposedFirm(tokens, index) } : [],
    ),
  );
  const firmsByTrade = new Map(
    mentions.filter(({ firm }) => firm).map(({ token, firm }) => [token.terms[0], firm]),
  );
  for (const { token, firm } of mentions) token.firm = firm ?? firmsByTrade.get(token.terms[0]);
  return sentences;
}
