import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { isListenerPronoun } from '../compose/cleanTokens.js';
import { isTaskVerb } from '../compose/selectAction.js';
import { findPartyByRole, getSpeakerParty } from '../sentences/attendees.js';
import { findBest } from '../text/collections.js';
import { findCue, hasCue } from '../text/patterns.js';
import { capitalizeText, isNoun, isWord, joinTokens, splitClauses } from '../text/tokens.js';

const MAX_LOOKBACK = 4;
const MAX_TRADE_MODIFIERS = 2;
const MAX_REQUEST_PROBABILITY = 0.75;

// A firm's name is preferred to a bare trade that was spoken up to this many sentences later.
const NAME_PREFERENCE = 2.5;

export const isActor = (token) => token.kind === 'party' || token.kind === 'trade';

export function getSpeakerOwner(sentence, parties) {
  return { ...getSpeakerParty(sentence.speaker, parties), sentence };
}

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
    .find((clause) => clause.length === 1 && isActor(clause[0]))?.[0];
}

/** Whether a sentence only names who is to act, and perhaps when: "Plumber, Friday." */
export function isBareActor({ tokens, isQuestion }) {
  return (
    !isQuestion &&
    tokens.some(isActor) &&
    tokens.every((token) => isActor(token) || ['DET', 'DATE', 'PUNCT'].includes(token.pos))
  );
}

/** Whether a trade is the speaker's own: "my fitter", "our joiner". */
function isOwnStaff(token, { tokens }, { words }) {
  const determiner = tokens[tokens.indexOf(token) - 1]?.norm;
  return (
    !token.party &&
    !token.firm &&
    (words.speakerPronoun.has(determiner) || words.groupPronoun.has(determiner))
  );
}

/** Who "they" or "he" is: the firm or person named last. */
export function findMentionedParty(anchor, { sentences, parties, language }, pronoun) {
  const earlier = sentences.slice(Math.max(0, anchor.index - MAX_LOOKBACK), anchor.index);
  const mentions = [...earlier, anchor].flatMap((sentence) =>
    sentence.tokens
      .slice(0, sentence === anchor && pronoun ? anchor.tokens.indexOf(pronoun) : undefined)
      .filter(
        (token, index) =>
          isActor(token) &&
          !['in', 'at', 'nach', 'aus'].includes(sentence.tokens[index - 1]?.norm) &&
          sentence.tokens[index - 2]?.lemma !== 'come' &&
          !(token.party?.isPerson && token === findIsolatedActor(sentence)),
      )
      .map((token) =>
        isOwnStaff(token, sentence, language.lexicon)
          ? getSpeakerOwner(sentence, parties)
          : resolveActor(token, sentence, parties),
      ),
  );
  return findBest(
    mentions.reverse(),
    ({ sentence, isTrade }) => sentence.index - (isTrade ? NAME_PREFERENCE : 0),
  );
}

function findAgentOwner(agent, sentence, context) {
  const { lexicon } = context.language;
  const { words } = lexicon;
  if (isActor(agent)) {
    const determiner =
      agent.party || agent.firm
        ? undefined
        : sentence.tokens[sentence.tokens.indexOf(agent) - 1]?.norm;
    if (isOwnStaff(agent, sentence, lexicon)) return getSpeakerOwner(sentence, context.parties);
    const firm =
      words.thirdPersonPossessive.has(determiner) && findMentionedParty(sentence, context, agent);
    return firm || resolveActor(agent, sentence, context.parties);
  }
  const isThirdPerson =
    words.thirdPersonPronoun.has(agent.norm) && !isListenerPronoun(agent, lexicon);
  if (isThirdPerson) return findMentionedParty(sentence, context, agent);
  const isOffer =
    words.speakerPronoun.has(agent.norm) &&
    getProbability(sentence, 'request') < MAX_REQUEST_PROBABILITY;
  return isOffer ? getSpeakerOwner(sentence, context.parties) : undefined;
}

/** The owner that one sentence names or implies by itself, with the `sentence` that shows it. */
export function findStatementOwner({ sentence, action }, context) {
  const { parties, language } = context;
  const assignment = findCue(sentence, 'partyAssignment');
  if (assignment)
    return resolveActor(
      sentence.tokens.slice(assignment.start, assignment.end).find(isActor),
      sentence,
      parties,
    );
  if (hasCue(sentence, 'selfAssignment')) return getSpeakerOwner(sentence, parties);
  const agent = action?.agent;
  const agentOwner = agent && findAgentOwner(agent, sentence, context);
  // "I'll get the joiner to do it" names no firm, so the speaker remains responsible.
  const isDelegated =
    agentOwner?.isTrade && hasLikelyLabel(sentence, 'commit') && !context.isMonologue;
  if (agentOwner) return isDelegated ? getSpeakerOwner(sentence, parties) : agentOwner;
  const isOwnPromise =
    getProbability(sentence, 'commit', 'accept', 'moved') >
      Math.max(getProbability(sentence, 'request'), getProbability(sentence, 'assign')) &&
    !(
      agent &&
      (isListenerPronoun(agent, language.lexicon) ||
        (language.lexicon.words.thirdPersonPronoun.has(agent.norm) &&
          isTaskVerb(action.verb, language.lexicon)))
    );
  if (isOwnPromise && !isBareActor(sentence)) return getSpeakerOwner(sentence, parties);
  const actor =
    findIsolatedActor(sentence) ??
    sentence.tokens.slice(0, action ? 2 : undefined).find(({ party }) => party);
  if (actor) return resolveActor(actor, sentence, parties);
  // "That's down to Hale" often comes just before the task is spelled out.
  const previous = context.sentences[sentence.index - 1];
  const isAssignedBefore =
    previous?.turnIndex === sentence.turnIndex &&
    hasCue(previous, 'partyAssignment') &&
    !previous.dueDate &&
    !sentence.opensSubtopic;
  return isAssignedBefore ? findStatementOwner({ sentence: previous }, context) : undefined;
}
