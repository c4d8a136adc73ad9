import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { isAnaphor } from '../compose/cleanTokens.js';
import { hasCue } from '../text/patterns.js';
import { getCoverage } from '../text/terms.js';
import { splitBefore } from '../text/tokens.js';
import { createProfile, getSubjects, measureSimilarity } from './subjects.js';
import { hasVocabularyCue } from './vocabulary.js';

const WINDOW_LENGTH = 12;
const NEAR_LENGTH = 4;
export const REVIEW_GAP_LENGTH = 6;
const MAX_RESPONSE_PROBABILITY = 0.6;
const RESPONSE_LABELS = ['accept', 'agree', 'reject', 'commit', 'correct', 'propose', 'object'];
const MIN_NEW_SUBJECT_WEIGHT = 1.5;
const SPONTANEITY_WINDOW_FACTOR = 2;
const CLOSING_SHARE = 0.125;

/** The sentences at which a topic may start: each announcement, and else one for each segment. */
function listCandidates(sentences) {
  return splitBefore(
    sentences,
    ({ segmentIndexes }, index) => segmentIndexes[0] !== sentences[index - 1].segmentIndexes[0],
  ).flatMap((segment) => {
    const openings = segment.filter(({ opensSubtopic }) => opensSubtopic);
    if (openings.length > 0) return openings;
    return (
      segment.find(
        (sentence) => sentence.nounTerms.length > 0 || hasLikelyLabel(sentence, 'topic'),
      ) ?? []
    );
  });
}

function mayStartTopic(sentence) {
  return (
    sentence.opensTopic || getProbability(sentence, ...RESPONSE_LABELS) < MAX_RESPONSE_PROBABILITY
  );
}

function countWordsBySpeaker(sentences) {
  const counts = new Map();
  for (const { speaker, terms } of sentences)
    counts.set(speaker, (counts.get(speaker) ?? 0) + terms.length);
  return counts;
}

function describeCohesion(sentence, context) {
  const { sentences, spontaneity } = context;
  const { index } = sentence;
  const windowLength = Math.round(WINDOW_LENGTH * (1 + SPONTANEITY_WINDOW_FACTOR * spontaneity));
  const before = sentences.slice(Math.max(0, index - windowLength), index);
  const after = sentences.slice(index, index + windowLength);
  const [earlier, later] = [before, after].map((part) => createProfile(part, context));
  return {
    // In spontaneous speech, a new topic is mostly a new main speaker.
    speakerShift:
      spontaneity *
      (1 - measureSimilarity(countWordsBySpeaker(before), countWordsBySpeaker(after))),
    spontaneity,
    similarity: measureSimilarity(earlier, later),
    termOverlap: getCoverage(
      sentence.nounTerms,
      before.slice(-WINDOW_LENGTH).flatMap(({ terms }) => terms),
    ),
    introducesSubject: getSubjects(sentence, context).some(
      (subject) => !earlier.has(subject) && later.get(subject) > MIN_NEW_SUBJECT_WEIGHT,
    ),
  };
}

function describeLines({ index }, lines) {
  const getStart = (line) => line.sentences[0].index;
  const getEnd = (line) => line.sentences.at(-1).index;
  const updates = lines.filter(({ kind }) => kind === 'update');
  const followsUpdate = updates.some(
    (line) => getStart(line) < index && index - getEnd(line) <= REVIEW_GAP_LENGTH,
  );
  const precedesUpdate = updates.some(
    (line) => getStart(line) >= index && getStart(line) - index < NEAR_LENGTH,
  );
  return {
    isWithinLine: lines.some((line) => getStart(line) < index && index <= getEnd(line)),
    followsLine: lines.some((line) => getEnd(line) < index && index - getEnd(line) <= NEAR_LENGTH),
    precedesCorrection: lines.some(
      ({ correction }) => correction?.index >= index && correction.index - index < NEAR_LENGTH,
    ),
    startsReview: precedesUpdate && !followsUpdate,
    isWithinReview: precedesUpdate && followsUpdate,
    endsReview: followsUpdate && !precedesUpdate,
  };
}

function describeDialogue(sentence, context) {
  const { sentences, language } = context;
  const { index, tokens } = sentence;
  const previous = sentences[index - 1];
  return {
    topicProbability: getProbability(sentence, 'topic'),
    opensTopic: sentence.opensTopic,
    hasLead: hasCue(sentence, 'topicLead', 'otherBusiness'),
    raisesSubject: hasVocabularyCue(tokens, 'raising', context),
    hasHandoverCue: hasVocabularyCue(tokens, 'handover', context) ? context.spontaneity : 0,
    responseProbability: getProbability(sentence, ...RESPONSE_LABELS),
    isAnswer: Boolean(previous?.isQuestion) && previous.speaker !== sentence.speaker,
    startsWithAnaphor: isAnaphor(tokens, 0, language.lexicon),
    resumesTopic: sentences
      .slice(Math.max(0, index - 1), index + NEAR_LENGTH)
      .some((other) => hasCue(other, 'reversal', 'interruption')),
    isNearEnd: sentences.length - index < Math.min(WINDOW_LENGTH, sentences.length * CLOSING_SHARE),
  };
}

/** Lists `{ sentence, features }` for each sentence at which a topic may start. */
export function describeBoundaries(lines, context) {
  return listCandidates(context.sentences)
    .filter(mayStartTopic)
    .map((sentence) => ({
      sentence,
      features: {
        bias: 1,
        ...describeDialogue(sentence, context),
        ...describeCohesion(sentence, context),
        ...describeLines(sentence, lines),
      },
    }));
}
