import { getProbability } from '../classifier/labels.js';
import { isListenerPronoun } from '../compose/cleanTokens.js';
import { findPartyByRole, getSpeakerParty } from '../sentences/attendees.js';
import { findBest } from '../text/collections.js';
import { findCue, hasCue } from '../text/patterns.js';
import { capitalizeText, isNoun, isWord, joinTokens, splitClauses } from '../text/tokens.js';

const MAX_LOOKBACK = 4;

const isActor = (token) => token.kind === 'party' || token.kind === 'trade';

/** The party that a name or a trade ("the structural engineer") in `sentence` stands for. */
export function resolveActor(token, sentence, parties) {
  if (token.party) return { ...token.party, sentence };
  const end = sentence.tokens.indexOf(token);
  const start = sentence.tokens
    .slice(0, end)
    .findLastIndex((other) => !(isNoun(other) || other.pos === 'ADJ') || other.terms.length === 0);
  const tokens = sentence.tokens.slice(Math.max(start + 1, end - 2), end + 1);
  const attendee = findPartyByRole(
    tokens.map(({ norm }) => norm),
    parties,
  );
  return { ...(attendee ?? { name: capitalizeText(joinTokens(tokens)), isTrade: true }), sentence };
}

/** A name that stands alone between commas: who is addressed, or who a dictated task is for. */
function findIsolatedActor({ tokens }) {
  return splitClauses(tokens)
    .map((clause) =>
      clause.filter(
        (token) =>
          isWord(token) && !token.isDiscourseMarker && !['DATE', 'DET'].includes(token.pos),
      ),
    )
    .find((clause) => clause.length === 1 && isActor(clause[0]))?.[0];
}

/** Who "they" or "he" is: the firm or person named last, in preference to a bare trade. */
function findMentionedParty(pronoun, anchor, { sentences, parties }) {
  const mentions = sentences
    .slice(Math.max(0, anchor.index - MAX_LOOKBACK), anchor.index + 1)
    .flatMap((sentence) => {
      const tokens =
        sentence === anchor
          ? anchor.tokens.slice(0, anchor.tokens.indexOf(pronoun))
          : sentence.tokens;
      return tokens
        .filter(
          (token) =>
            isActor(token) && !(token.party?.isPerson && token === findIsolatedActor(sentence)),
        )
        .map((token) => resolveActor(token, sentence, parties));
    });
  return findBest(
    mentions.reverse(),
    ({ sentence, isTrade }) => sentence.index - (isTrade ? 2.5 : 0),
  );
}

/** The owner that one sentence names or implies by itself. */
export function findStatementOwner({ sentence, action }, context) {
  const {
    parties,
    language: { lexicon },
  } = context;
  const { words } = lexicon;
  const speaker = { ...getSpeakerParty(sentence.speaker, parties), sentence };
  const assignment = findCue(sentence, 'partyAssignment');
  if (assignment)
    return resolveActor(
      sentence.tokens.slice(assignment.start, assignment.end).find(isActor),
      sentence,
      parties,
    );
  if (hasCue(sentence, 'selfAssignment')) return speaker;
  const agent = action?.agent;
  if (agent?.party) return resolveActor(agent, sentence, parties);
  if (agent?.kind === 'trade') {
    const determiner = sentence.tokens[sentence.tokens.indexOf(agent) - 1]?.norm;
    if (words.speakerPronoun.has(determiner) || words.groupPronoun.has(determiner)) return speaker;
    const firm =
      words.thirdPersonPossessive.has(determiner) && findMentionedParty(agent, sentence, context);
    return firm || resolveActor(agent, sentence, parties);
  }
  const [commit, request, assign] = [['commit', 'accept'], ['request'], ['assign']].map((labels) =>
    getProbability(sentence, ...labels),
  );
  if (words.speakerPronoun.has(agent?.norm) && commit > request / 4) return speaker;
  if (words.thirdPersonPronoun.has(agent?.norm) && !isListenerPronoun(agent, lexicon)) {
    const mentioned = findMentionedParty(agent, sentence, context);
    if (mentioned) return mentioned;
  }
  if (commit > Math.max(request, assign) && !(agent && isListenerPronoun(agent, lexicon)))
    return speaker;
  const actor =
    findIsolatedActor(sentence) ??
    (request > assign ? sentence.tokens.slice(0, 2).find(({ party }) => party) : undefined);
  return actor && resolveActor(actor, sentence, parties);
}

/** Who a request was put to, where nobody is heard to accept it. */
function findAddressee({ sentence }, { sentences, parties }) {
  const turn = sentences
    .slice(Math.max(0, sentence.index - MAX_LOOKBACK), sentence.index)
    .filter(({ turnIndex }) => turnIndex === sentence.turnIndex);
  const addressing = turn.findLast((other) => findIsolatedActor(other)?.party);
  return addressing && resolveActor(findIsolatedActor(addressing), addressing, parties);
}

/** The owner of a task, with the sentence that shows it, or undefined if nobody was named. */
export function findOwner(thread, context) {
  const { statements, replies } = thread;
  const request = statements.find(
    ({ sentence }) =>
      getProbability(sentence, 'request') > getProbability(sentence, 'commit', 'assign'),
  );
  const assigned = thread.sentences
    .filter(
      (sentence) =>
        hasCue(sentence, 'selfAssignment', 'partyAssignment') ||
        (sentence.terms.length === 0 &&
          sentence.dueDate &&
          sentence.speaker === thread.sentences[0].speaker &&
          findIsolatedActor(sentence)),
    )
    .map((sentence) => ({
      probability: 1,
      owner: hasCue(sentence, 'selfAssignment', 'partyAssignment')
        ? findStatementOwner({ sentence }, context)
        : resolveActor(findIsolatedActor(sentence), sentence, context.parties),
    }));
  const stated = findBest(
    [...assigned, ...statements].filter((statement) => statement.owner && statement !== request),
    ({ probability, sentence }) => probability + getProbability(sentence, 'commit', 'accept'),
  )?.owner;
  const acceptance = findBest(
    replies.filter(({ speaker }) => speaker !== statements[0].sentence.speaker),
    (reply) => getProbability(reply, 'accept', 'commit') + (reply.dueDate ? 0.3 : 0),
    request ? 0.1 : 0.6,
  );
  const acceptor = acceptance && {
    ...getSpeakerParty(acceptance.speaker, context.parties),
    sentence: acceptance,
  };
  const addressee = request && (request.owner ?? findAddressee(request, context));
  const owner = stated ?? acceptor;
  // In a recording the one who accepts is only "Speaker 2", unless the request called them by name.
  const isUnnamed =
    !owner || (owner.name === owner.speaker && owner.speaker !== request?.sentence.speaker);
  return isUnnamed ? (addressee ?? owner) : owner;
}
