import { getProbability } from '../../classifier/labels.js';
import { prefixFeatures } from '../../classifier/features.js';
import { isLabel } from '../../sentences/findNounPhrases.js';
import { getMaximum, listUnique, sumBy } from '../../text/collections.js';
import { hasCue } from '../../text/patterns.js';
import { getTerms, includesTerm } from '../../text/terms.js';
import { isNoun, isVerb } from '../../text/tokens.js';
import { describeMeanLabels } from '../describeSentence.js';
import { getRelevance, listSubjects } from '../subjects.js';
import { hasVocabularyCue, isAgendaNoun } from '../vocabulary.js';
import { endsClause, isStandalone } from './listMentions.js';

const SUFFIX_LENGTH = 3;

function describeWords({ tokens, text }, context) {
  const { language } = context;
  const head = tokens.findLast(isNoun);
  const size = tokens.length > 1 ? 'phrase' : 'word';
  const traits = {
    [`class ${language.getNounClass(head) ?? 'none'}`]: true,
    isSiteNoun: head.isSiteNoun,
    isAgendaNoun: isAgendaNoun(head, context),
    isKeyword: listSubjects([head], context).length > 0,
    isGenericNoun: head.isGenericNoun,
    isPlaceNoun: head.isPlaceNoun,
    isVagueNoun: !head.isSubjectNoun,
    isProperNoun: head.pos === 'PROPN',
    isInflected: head.norm !== head.lemma,
    hasUnknownWord: tokens.some(({ isUnknownWord }) => isUnknownWord),
    characterCount: Math.log(text.length) - 2,
  };
  return {
    ...prefixFeatures(size, traits),
    [`wordCount ${tokens.length}`]: true,
    [`head ${head.lemma}`]: true,
    [`suffix ${head.norm.slice(-SUFFIX_LENGTH)}`]: true,
    hasLabel: tokens.some(isLabel),
  };
}

function describeFirstMention(mention, sentences, context) {
  const { phrase, sentence } = mention;
  const { tokens, phrases } = sentence;
  const position = sentences.indexOf(sentence);
  const phraseRank =
    sumBy(sentences.slice(0, position), (other) => other.phrases.length) + phrases.indexOf(phrase);
  return {
    ...describeMeanLabels([sentence]),
    isInOpening: position === 0,
    isFirstPhrase: phraseRank === 0,
    phraseRank: Math.log1p(phraseRank),
    relativePosition: position / sentences.length,
    opensTopic: sentence.opensTopic,
    opensSubtopic: sentence.opensSubtopic,
    isRaised: hasCue(sentence, 'topicLead') || hasVocabularyCue(tokens, 'raising', context),
    isInMeetingTitle: hasVocabularyCue(tokens, 'meetingTitle', context),
    isInFragment: !tokens.some(isVerb),
    standsAlone: isStandalone(mention),
    endsOpening: position === 0 && endsClause(mention),
    isAttached: phrase.isAttached,
    [`lead ${phrase.tokens[0].pos === 'DET' ? phrase.tokens[0].norm : phrase.tokens[0].pos}`]: true,
    [`preposition ${phrase.preposition?.norm ?? 'none'}`]: true,
  };
}

/** How much of the topic, and how little of the rest of the meeting, speaks of a heading. */
function describeCoverage(
  { mentions: [{ tokens }], subjects, coveredLines },
  { sentences, lines, subjectShares },
  context,
) {
  const terms = getTerms(tokens);
  const hasAllTerms = (part) => terms.every((term) => includesTerm(part.terms, term));
  const hasAnyTerm = (part) => terms.some((term) => includesTerm(part.terms, term));
  const covered = sentences.filter(hasAllTerms);
  const matchingSentences = sentences.filter(hasAnyTerm);
  const measureLocalShare = (term) =>
    matchingSentences.filter((sentence) => sentence.terms.includes(term)).length /
    (1 + (context.sentenceCountsByTerm.get(term) ?? 0));
  return {
    coveredCount: Math.log1p(sumBy(covered, getRelevance)),
    touchedCount: Math.log1p(sumBy(matchingSentences, getRelevance)),
    touchesOpening: matchingSentences[0] === sentences[0],
    span:
      (sentences.indexOf(matchingSentences.at(-1)) - sentences.indexOf(matchingSentences[0])) /
      sentences.length,
    speakerCount: Math.log1p(listUnique(matchingSentences.map(({ speaker }) => speaker)).length),
    localShare: getMaximum(terms, measureLocalShare),
    lineShare: coveredLines.length / (1 + lines.length),
    isSpokenOnce: covered.length === 1,
    hasSubject: subjects.length > 0,
    subjectShare: getMaximum(subjects, (subject) => subjectShares.get(subject) ?? 0),
  };
}

/** The features of a heading that was spoken in `topic`, once for each of its `mentions`. */
export function describePhraseHeading(heading, topic, context) {
  const { mentions } = heading;
  const [first] = mentions;
  return {
    ...describeWords(first, context),
    ...describeCoverage(heading, topic, context),
    ...prefixFeatures('first', describeFirstMention(first, topic.sentences, context)),
    ...Object.fromEntries(mentions.map(({ form }) => [`form ${form}`, true])),
    [`${context.meeting.language} wordCount ${first.tokens.length}`]: true,
    [`first form ${first.form}`]: true,
    mentionCount: Math.log(mentions.length),
    isGrammaticalSubject: mentions.some(
      ({ phrase, sentence }) => !phrase.preposition && isVerb(sentence.tokens[phrase.end]),
    ),
    topicProbability: getMaximum(mentions, ({ sentence }) => getProbability(sentence, 'topic')),
  };
}
