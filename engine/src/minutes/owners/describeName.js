import { prefixFeatures } from '../classifier/features.js';
import {
  describeLabels,
  getAgentClass,
  getBucket,
  getWordClass,
  toPrefixedFlags,
} from '../lines/sentenceFeatures.js';
import { isPartyMention } from '../sentences/attendees.js';
import { findCue } from '../text/patterns.js';
import { isVerb, isWord } from '../text/tokens.js';
import { splitExchanges } from '../threads/thread.js';
import { findIsolatedActor } from './actors.js';

/** The syntactic role of a name in its sentence: subject, form of address, or one of a list. */
function describeSyntax({ tokens: name, owner: { sentence }, isAntecedent }, { words }) {
  const { tokens, action } = sentence;
  const start = tokens.indexOf(name[0]);
  const next = tokens[start + name.length];
  const determiner = tokens[start - 1]?.pos === 'DET' ? tokens[start - 1] : undefined;
  const previous = tokens[start - (determiner ? 2 : 1)];
  const assignment = findCue(sentence, 'partyAssignment');
  const getTag = (token) => (token && isWord(token) ? token.pos : 'border');
  // The name that a pronoun stands for has the pronoun's role, wherever it stood itself.
  if (isAntecedent) return { isAgent: true, isAntecedent };
  return {
    [`after ${getWordClass(previous)}`]: true,
    [`before ${getWordClass(next)}`]: true,
    [`between ${getTag(previous)} ${getTag(next)}`]: true,
    [`determiner ${getWordClass(determiner)}`]: true,
    isAgent: name.includes(action?.agent),
    hasOtherAgent: Boolean(action?.agent) && !name.includes(action.agent),
    isInComplement: Boolean(action?.complement.includes(name[0])),
    isPassiveSubject: Boolean(action?.isPassive) && (isVerb(next) || isVerb(previous)),
    isIsolated: name.includes(findIsolatedActor(sentence)),
    isAssigned: start >= assignment?.start && start < assignment.end,
    isOwnStaff: [words.speakerPronoun, words.groupPronoun].some((list) =>
      list.has(tokens[start - 1]?.norm),
    ),
  };
}

function describeWords({ tokens }, { meeting, language, sentenceCountsByTerm }) {
  const head = tokens.at(-1);
  return prefixFeatures(`words ${meeting.language}`, {
    [`length ${tokens.length}`]: true,
    hasActor: tokens.some(isPartyMention),
    hasFirmWord: tokens.some(({ norm }) => language.lexicon.words.firmWord.has(norm)),
    isUnknown: tokens.some(({ isUnknownWord }) => isUnknownWord),
    isCommonNoun: head.isSiteNoun || head.isGenericNoun || head.isPlaceNoun,
    isVague: head.terms.length === 0 && !head.party,
    isRepeated: sentenceCountsByTerm.get(head.terms[0]) > 1,
    opensSentence: tokens[0].isSentenceStart,
  });
}

/** The features of the choice that a name spoken in or near a thread is its owner. */
export function describeName(name, thread, context) {
  const { lexicon } = context.language;
  const { sentence } = name.owner;
  const [first] = thread.sentences;
  const syntax = describeSyntax(name, lexicon);
  const shared = {
    [`kind ${name.kind}`]: true,
    isIsolated: syntax.isIsolated,
    isAssigned: syntax.isAssigned,
    isAntecedent: name.isAntecedent,
    isMonologue: context.isMonologue,
  };
  const partOfRun = { [`isPartOfRun ${context.meeting.language}`]: Boolean(name.isPartOfRun) };
  if (!thread.sentences.includes(sentence))
    return {
      ...partOfRun,
      ...prefixFeatures('nearby', {
        ...shared,
        ...describeLabels(syntax.isIsolated ? 'addressed' : 'mentioned', first),
        ...toPrefixedFlags(
          'agent',
          thread.sentences.map((other) => getAgentClass(other, lexicon)),
        ),
        [`offset ${getBucket(sentence.index - first.index, [-3, -2, -1])}`]: true,
        isSameTurn: sentence.turnIndex === first.turnIndex,
        isBare: sentence.terms.length === 0,
      }),
    };
  return {
    ...partOfRun,
    ...prefixFeatures('name', {
      ...shared,
      ...syntax,
      ...describeLabels(syntax.isIsolated ? 'addressed' : 'mentioned', sentence),
      [`${name.kind} isolated`]: syntax.isIsolated,
      isInFirstSentence: sentence === first,
      [`later ${syntax.isIsolated ? 'addressed' : 'mentioned'}`]:
        !splitExchanges(thread)[0].includes(sentence),
    }),
    ...(name.isRun && describeWords(name, context)),
  };
}
