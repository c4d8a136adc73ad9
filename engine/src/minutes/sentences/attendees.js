import { distance } from 'fastest-levenshtein';
import { isWord, tokenizeText } from '../text/tokens.js';

const MIN_NICKNAME_LENGTH = 3;
const MIN_FUZZY_LENGTH = 5;

export function listWords(text) {
  return tokenizeText(text ?? '')
    .filter(isWord)
    .map(({ norm }) => norm);
}

/** Lists the people and firms of a meeting as parties: `{ name, speaker, words, keywords }`. */
export function listKnownParties(meeting, { words: lists }) {
  const attendees = (meeting.attendees ?? []).filter(({ name }) => name);
  const previousOpenItems = meeting.previousOpenItems ?? [];
  const createParty = (name, properties) => {
    const words = listWords(name);
    const keywords = words.filter(
      (word) =>
        word.length > 1 &&
        ![lists.firmWord, lists.honorific, lists.trade, lists.article].some((list) =>
          list.has(word),
        ),
    );
    return { name, words, keywords, ...properties };
  };
  const people = attendees.map(({ name, speaker, role, company }) =>
    createParty(name, { speaker, company, roleWords: listWords(role), isPerson: true }),
  );
  const firms = attendees
    .filter(({ company }) => company)
    .map(({ company }) => createParty(company, { company }));
  const owners = previousOpenItems
    .filter(({ owner }) => owner)
    .map(({ owner }) => createParty(owner));
  const parties = [...people, ...firms, ...owners];
  return parties.filter((party) => parties.find(({ name }) => name === party.name) === party);
}

/** Whether a word is a short form of the party's first name, or one letter off one of its names. */
export function isNameVariant(word, { keywords, isPerson }) {
  if (isPerson && word.length >= MIN_NICKNAME_LENGTH && keywords[0]?.startsWith(word)) return true;
  return (
    word.length >= MIN_FUZZY_LENGTH &&
    keywords.some((keyword) => keyword[0] === word[0] && distance(keyword, word) <= 1)
  );
}

/** The party behind a speaker label: the attendee where known, and else the label itself. */
export function getSpeakerParty(speaker, parties) {
  return parties.find((party) => party.speaker === speaker) ?? { name: speaker, speaker };
}

/** The one attendee whose role is called by these words: "the architect". */
export function findPartyByRole(words, parties) {
  const matching = parties.filter(({ roleWords }) =>
    words.every((word) =>
      roleWords?.some(
        (roleWord) => roleWord === word || (roleWord.startsWith(word) && !roleWord.endsWith("'s")),
      ),
    ),
  );
  return matching.length === 1 ? matching[0] : undefined;
}

export function isSameParty(first, second) {
  if (!first || !second) return false;
  return first.name === second.name || Boolean(first.company && first.company === second.company);
}

/** Whether a token names a person or firm, by name or by trade. */
export const isPartyMention = ({ kind }) => kind === 'party' || kind === 'trade';
