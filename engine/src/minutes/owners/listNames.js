import { getSpeakerParty, isPartyMention } from '../sentences/attendees.js';
import { isCoveredBy } from '../text/patterns.js';
import { isCapitalized, splitBefore } from '../text/tokens.js';
import { resolveActor } from './actors.js';

const NAME_TAGS = ['NOUN', 'PROPN', 'NAME', 'ADJ'];
const MAX_NAME_LENGTH = 3;
// "That's Kestrel Fuels's" names the firm. A single word such as "Murphy's" may be the name.
const POSSESSIVE_ENDING = /(?<= \S+)'s$/;

const isNamePart = (token) =>
  isCapitalized(token) &&
  !token.isDiscourseMarker &&
  (NAME_TAGS.includes(token.pos) || token.isUnknownWord);

function getActorKind({ kind }, { name, isPerson, isTrade }, parties) {
  if (kind === 'trade') return isTrade ? 'trade' : 'knownTrade';
  if (isPerson) return 'attendee';
  return parties.some((party) => party.name === name) ? 'knownFirm' : 'stranger';
}

/** The runs of capitalized words that are not already one known name. */
function listRuns({ tokens }, { words }) {
  // "Somebody" has its capital only from starting the sentence.
  const isVagueNoun = ([first, second]) =>
    !second && first.isSentenceStart && words.vagueNoun.has(first.norm);
  const isKnownName = (run) =>
    run.length === 1 ? isPartyMention(run[0]) : run.some(({ party }) => party?.isPerson);
  return splitBefore(tokens, (token, index) => !isNamePart(token) || !isNamePart(tokens[index - 1]))
    .filter((run) => isNamePart(run[0]) && run.length <= MAX_NAME_LENGTH)
    .filter((run) => !isKnownName(run) && !isVagueNoun(run));
}

/**
 * Lists whatever in a sentence could name an owner, as `{ owner, tokens, kind }`. A firm that is not
 * on the attendee list may be any run of capitalized words.
 */
export function listNames(sentence, { parties, language }) {
  const runs = listRuns(sentence, language.lexicon);
  const actors = sentence.tokens.filter(isPartyMention).map((token) => {
    const owner = resolveActor(token, sentence, parties);
    const isPartOfRun = runs.some((run) => run.includes(token));
    // The speaker is responsible for "my joiner".
    const isOwnStaff =
      owner.isTrade && isCoveredBy(token, sentence.tokens, language.lexicon.patterns.ownStaff);
    return {
      owner: isOwnStaff ? { ...getSpeakerParty(sentence.speaker, parties), sentence } : owner,
      tokens: [token],
      kind: getActorKind(token, owner, parties),
      isPartOfRun,
    };
  });
  const getSpelling = ({ party, text }) => (party && text.includes(party.name) ? party.name : text);
  return [
    ...actors,
    ...runs.map((tokens) => ({
      owner: { name: tokens.map(getSpelling).join(' ').replace(POSSESSIVE_ENDING, ''), sentence },
      tokens,
      kind: tokens.some(({ party }) => party) ? 'stranger' : 'words',
      isRun: true,
    })),
  ];
}
