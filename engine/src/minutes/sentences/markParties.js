import { findBest } from '../text/collections.js';
import { findMatches, replaceMatches } from '../text/patterns.js';
import { isCapitalized, isNoun, joinTokens, mergeTokens } from '../text/tokens.js';
import { isNameVariant } from './attendees.js';

const NAME_TAGS = ['NOUN', 'PROPN', 'ADJ', 'VERB', 'INTJ', 'ADV', 'AUX'];

/** The run of tokens from `start` that names `party`, if it holds a word that tells it apart. */
function matchParty(tokens, start, party) {
  let end = start;
  while (party.words.includes(tokens[end]?.norm)) end++;
  while (end > start && !NAME_TAGS.includes(tokens[end - 1].pos)) end--;
  const run = tokens.slice(start, end);
  const isWrittenAsName = (token) => isCapitalized(token) || token.isUnknownWord || run.length > 1;
  const isNamed = run.some(
    (token) => party.keywords.includes(token.norm) && isWrittenAsName(token),
  );
  return isNamed ? { start, end, party } : undefined;
}

function findPartyAt(tokens, start, parties) {
  const token = tokens[start];
  if (!NAME_TAGS.includes(token.pos)) return undefined;
  const matches = parties
    .filter(({ words }) => words.includes(token.norm))
    .map((party) => matchParty(tokens, start, party))
    .filter(Boolean);
  if (matches.length > 0) return findBest(matches, ({ end }) => end);
  const isUnknownName =
    isCapitalized(token) &&
    isNoun(token) &&
    (token.isUnknownWord || (start > 0 ? token.pos === 'PROPN' : tokens[1]?.text === ','));
  const party = isUnknownName && parties.find((candidate) => isNameVariant(token.norm, candidate));
  return party ? { start, end: start + 1, party } : undefined;
}

function markKnownParties(tokens, parties, { words, patterns }) {
  const candidates = tokens.map((_, start) => findPartyAt(tokens, start, parties)).filter(Boolean);
  if (candidates.length === 0) return tokens;
  const excluded = findMatches(tokens, patterns.notName);
  const matches = candidates
    .filter(
      ({ start, end }) =>
        end - start > 1 || !excluded.some((span) => span.start <= start && start < span.end),
    )
    .map((match) => ({
      ...match,
      start: words.honorific.has(tokens[match.start - 1]?.norm) ? match.start - 1 : match.start,
    }));
  return replaceMatches(tokens, matches, (name, { party }) => [
    mergeTokens(name, { pos: 'NAME', kind: 'party', party }),
  ]);
}

/** Finds the people and firms that are spoken of but not on the attendee list. */
function discoverParties(sentences, { lexicon, findNames }) {
  const { honorific, firmWord } = lexicon.words;
  const names = findNames(sentences);
  const parties = new Map();
  for (const tokens of names.sort((first, second) => second.length - first.length)) {
    const words = tokens.map(({ norm }) => norm);
    const keywords = words.filter((word) => !honorific.has(word) && !firmWord.has(word));
    if (keywords.length === 0 || parties.has(keywords[0])) continue;
    parties.set(keywords[0], {
      name: joinTokens(tokens)
        .replace(/^Herrn /, 'Herr ')
        .replace(/^(?:Firma|Fa\.) /, ''),
      words,
      keywords,
    });
  }
  return [...parties.values()];
}

/** Merges each mention of a person or firm into one NAME token that carries its `party`. */
export function markParties(sentences, { parties, language }) {
  const markSentences = (unmarked, candidates) =>
    unmarked.map((sentence) => ({
      ...sentence,
      tokens: markKnownParties(sentence.tokens, candidates, language.lexicon),
    }));
  const marked = markSentences(sentences, parties);
  return markSentences(marked, discoverParties(marked, language));
}
