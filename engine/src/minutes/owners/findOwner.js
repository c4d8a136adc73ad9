import { hasLikelyLabel } from '../classifier/labels.js';
import { selectChoice } from '../lines/rankChoices.js';
import { getAgentClass } from '../lines/sentenceFeatures.js';
import { getSpeakerParty, isPartyMention } from '../sentences/attendees.js';
import { listUnique } from '../text/collections.js';
import { hasMatch } from '../text/patterns.js';
import { isCapitalized, isVerb } from '../text/tokens.js';
import { splitExchanges } from '../threads/thread.js';
import { findIsolatedActor, resolveActor } from './actors.js';
import { describeName } from './describeName.js';
import { describeUnassignedTask, describeSpeaker } from './describeSpeaker.js';
import { listNames } from './listNames.js';

const LOOKBACK = 4;
const LOOKAHEAD = 2;
// A wrong owner is worse than none.
const MIN_PROBABILITY = 0.4;

/** Who was last called by name in the turn of `request`. */
function findAddressee(request, passage, parties) {
  const address = passage.findLast(
    (sentence) => sentence.turnIndex === request.turnIndex && findIsolatedActor(sentence)?.party,
  );
  return address && resolveActor(findIsolatedActor(address), address, parties);
}

/** The token that "they" or "he" stands for as the one who acts: the firm or person named last. */
function findAntecedent(exchange, passage, lexicon) {
  const sentence = exchange.find((other) => getAgentClass(other, lexicon) === 'thirdPerson');
  const tokens = passage.flatMap((other) => other.tokens);
  return (
    sentence && tokens.slice(0, tokens.indexOf(sentence.action.agent)).findLast(isPartyMention)
  );
}

function listSpeakerChoices(thread, passage, context) {
  const [first] = thread.sentences;
  const addressee = findAddressee(first, passage, context.parties);
  const answer = passage.find(({ turnIndex }) => turnIndex === first.turnIndex + 1);
  const isReply = ({ index, speaker }) => index > first.index && speaker !== first.speaker;
  // Agreeing with a request to someone else accepts no task.
  const isMereAssent = (sentence) =>
    isReply(sentence) &&
    addressee?.speaker &&
    addressee.speaker !== sentence.speaker &&
    !sentence.action &&
    !sentence.dueDate;
  return listUnique([...thread.sentences, ...passage.filter(isReply)])
    .filter((sentence) => !isMereAssent(sentence))
    .map((sentence) => {
      const party = getSpeakerParty(sentence.speaker, context.parties);
      // In a recording the one who accepts is only "Speaker 2", unless they were called by name.
      const isAddressee = addressee && !party.isPerson && sentence.speaker === answer?.speaker;
      return {
        sentence,
        owner: isAddressee ? addressee : { ...party, sentence },
        features: describeSpeaker(sentence, thread, addressee, context),
      };
    });
}

/** The choices of the `owners` model: nobody, a speaker, or a name spoken in or near the thread. */
export function listOwnerChoices(thread, context) {
  const [exchange] = splitExchanges(thread);
  const passage = context.sentences.slice(
    Math.max(0, exchange[0].index - LOOKBACK),
    exchange.at(-1).index + LOOKAHEAD + 1,
  );
  const antecedent = findAntecedent(exchange, passage, context.language.lexicon);
  const nameChoices = listUnique([...passage, ...thread.sentences])
    .flatMap((sentence) => listNames(sentence, context))
    .filter(({ isRun, owner }) => !isRun || thread.sentences.includes(owner.sentence))
    .map((name) => ({
      owner: name.owner,
      features: describeName(
        { ...name, isAntecedent: name.tokens.includes(antecedent) },
        thread,
        context,
      ),
    }));
  return [
    { features: describeUnassignedTask(thread, passage, context) },
    ...listSpeakerChoices(thread, passage, context),
    ...nameChoices,
  ];
}

/** "… and repair the gate" has the subject of the part of the sentence before it. */
function findSharedSubject(sentence, { sentences, parties, language }) {
  const previous = sentences[sentence.index - 1];
  const [conjunction, verb] = sentence.tokens;
  const isElliptical =
    conjunction.pos === 'CCONJ' &&
    !isCapitalized(conjunction) &&
    isVerb(verb) &&
    !sentence.action?.agent;
  if (!isElliptical || previous?.speaker !== sentence.speaker || !previous.action?.agent)
    return undefined;
  if (isPartyMention(previous.action.agent))
    return resolveActor(previous.action.agent, previous, parties);
  const isOwnPromise = getAgentClass(previous, language.lexicon) === 'speaker';
  return isOwnPromise ? { ...getSpeakerParty(sentence.speaker, parties), sentence } : undefined;
}

/** Whether `speaker` disclaims the task, and promises nothing: "That's not in my scope." */
function hasDisclaimed({ speaker }, thread, { sentences, language }) {
  const [exchange] = splitExchanges(thread);
  const disclaimer = sentences
    .slice(exchange[0].index + 1, exchange.at(-1).index + LOOKAHEAD + 1)
    .findLast(
      (other) =>
        other.speaker === speaker && hasMatch(other.tokens, language.lexicon.patterns.outOfScope),
    );
  const isPromise = (other) =>
    other.speaker === speaker && (other.dueDate || hasLikelyLabel(other, 'accept', 'commit'));
  return Boolean(disclaimer) && !thread.sentences.some(isPromise);
}

/** The speaker who answers another's promise with "No, leave that with me". */
function findTakeoverOwner({ remarks: [first, reply] }, { parties }) {
  if (!reply?.isTakeover || !hasLikelyLabel(first.sentence, 'commit')) return undefined;
  const { sentence } = reply;
  const isAnswer = sentence.turnIndex === first.sentence.turnIndex + 1 && !sentence.isQuestion;
  return isAnswer ? { ...getSpeakerParty(sentence.speaker, parties), sentence } : undefined;
}

/** The owner of a task, with the `sentence` that shows it, or undefined if nobody clearly is. */
export function findOwner(thread, context) {
  const explicitOwner =
    findTakeoverOwner(thread, context) ?? findSharedSubject(thread.sentences[0], context);
  if (explicitOwner) return { ...explicitOwner, probability: 1 };
  const { owner, probability } = selectChoice(
    listOwnerChoices(thread, context),
    context.weights.owners,
    (choice) => choice.owner?.name,
  );
  if (!owner || probability < MIN_PROBABILITY || hasDisclaimed(owner, thread, context))
    return undefined;
  return { ...owner, probability };
}
