import { findPartyByRole, isPartyMention } from '../sentences/attendees.js';
import { capitalizeText, isNoun, isWord, joinTokens, splitClauses } from '../text/tokens.js';

const MAX_TRADE_MODIFIERS = 2;

/** The party that a name or a trade ("the structural engineer") in `sentence` stands for. */
export function resolveActor(token, sentence, parties) {
  const end = sentence.tokens.indexOf(token);
  const party = token.party ?? token.firm;
  if (party) return { ...party, sentence };
  const start = sentence.tokens
    .slice(0, end)
    .findLastIndex((other) => !(isNoun(other) || other.pos === 'ADJ') || other.terms.length === 0);
  const tokens = sentence.tokens.slice(Math.max(start + 1, end - MAX_TRADE_MODIFIERS), end + 1);
  const attendee = findPartyByRole(
    tokens.map(({ norm }) => norm),
    parties,
  );
  return { ...(attendee ?? { name: capitalizeText(joinTokens(tokens)), isTrade: true }), sentence };
}

/** A name that stands alone between commas: who is addressed, or who a dictated task is for. */
export function findIsolatedActor({ tokens }) {
  return splitClauses(tokens)
    .map((clause) =>
      clause.filter(
        (token) =>
          isWord(token) &&
          !token.isDiscourseMarker &&
          !['DATE', 'DET'].includes(token.pos) &&
          token.norm !== 'as',
      ),
    )
    .find((clause) => clause.length === 1 && isPartyMention(clause[0]))?.[0];
}
