import { findBest } from '../minutes/text/collections.js';
import { containsCue, replaceCues, startsWithCue } from './text/cues.js';
import { hasFigure, listContentWords } from './text/words.js';

const MIN_CONTENT_WORDS = 2;
// A dictation's opening line names the project and the speaker. A longer one reports something.
const MAX_FRAMING_WORDS = 8;
const MAX_SMALL_TALK_SITE_NOUNS = 1;
const MAX_CHAT_PROBABILITY = 0.4;

/** Of equal priorities, the later section wins. */
function findCuedSection(text, sections, language) {
  const cuedSections = sections.filter(({ speech }) => containsCue(text, speech.cues[language]));
  return findBest(cuedSections.toReversed(), ({ speech }) => speech.priority ?? 0);
}

/** Returns the section for a sentence that has filled a field, if it also reports something else. */
export function classifyRemainder(sentence, fieldValues, sections, { meeting, vocabulary }) {
  const usedWords = fieldValues
    .join(' ')
    .toLowerCase()
    .split(/[ ,()]+/);
  const isUnused = (word) => !usedWords.includes(word.toLowerCase().replace(/[,:]$/, ''));
  const remainder = sentence.todayText.split(' ').filter(isUnused).join(' ');
  const contentWords = listContentWords(
    replaceCues(
      remainder,
      [vocabulary.trade, vocabulary.temperatureTopic, vocabulary.weatherTopic],
      '',
    ),
    vocabulary,
  );
  const hasSiteNoun = sentence.tokens.some(
    ({ text, isSiteNoun }) => isSiteNoun && contentWords.includes(text),
  );
  const sentenceSection = findCuedSection(sentence.todayText, sections, meeting.language);
  if (sentenceSection?.speech.isExceptional) return sentenceSection;
  const cuedSection = findCuedSection(remainder, sections, meeting.language);
  const isAboutWeather = containsCue(sentence.text, [
    vocabulary.condition,
    vocabulary.degreeUnit,
    vocabulary.temperatureWord,
  ]);
  const reportsMore = hasSiteNoun || (contentWords.length >= MIN_CONTENT_WORDS && !isAboutWeather);
  return reportsMore ? (cuedSection ?? sections.find(({ speech }) => speech.isDefault)) : null;
}

/** Small talk, speculation and the dictation's opening line. */
function isOmitted(sentence, { vocabulary }) {
  const { text, tokens, siteNounCount, probabilities } = sentence;
  const isSubstantial = siteNounCount > 0 || hasFigure(text);
  const contentWordCount = listContentWords(text, vocabulary).length;
  return (
    containsCue(text, vocabulary.speculation) ||
    (containsCue(text, vocabulary.framing) && contentWordCount <= MAX_FRAMING_WORDS) ||
    (containsCue(text, vocabulary.smallTalk) && siteNounCount <= MAX_SMALL_TALK_SITE_NOUNS) ||
    tokens.every(({ pos }) => ['DATE', 'PUNCT'].includes(pos)) ||
    contentWordCount < (siteNounCount > 0 ? 1 : MIN_CONTENT_WORDS) ||
    (!isSubstantial && probabilities.chat > MAX_CHAT_PROBABILITY)
  );
}

/** A heading covers the sentence after it, and those that follow without a pause or other cue. */
function findHeadedSection(sentence, cuedSection, previous) {
  if (!previous?.isHeaded) return null;
  if (!previous.text) return previous.section;
  const isSameSegment = previous.sentence.segmentIndexes.includes(sentence.segmentIndexes[0]);
  const isOverruled = cuedSection && cuedSection.speech.priority > previous.section.speech.priority;
  const isRoutine =
    cuedSection && !cuedSection.speech.isExceptional && !previous.section.speech.isDefault;
  return cuedSection === previous.section || (isSameSegment && !isOverruled && !isRoutine)
    ? previous.section
    : null;
}

/** A delay, instruction or incident is told in several sentences, of which few have a cue. */
function findEventSection(sentence, sections, { sentences, meeting, hasDefaultHeading }) {
  // Unless the work done has its own heading, the other sentences may be reporting that.
  if (!hasDefaultHeading) return undefined;
  const segmentText = sentences
    .filter(({ segmentIndexes }) => segmentIndexes.includes(sentence.segmentIndexes[0]))
    .map(({ text }) => text)
    .join('. ');
  const eventSections = sections.filter(({ speech }) => speech.isExceptional);
  return findCuedSection(segmentText, eventSections, meeting.language);
}

export function classifySentence(sentence, previous, sections, context) {
  const { meeting, vocabulary } = context;
  const findSection = (flag) => sections.find(({ speech }) => speech[flag]);
  const cuedSection = findCuedSection(sentence.text, sections, meeting.language);
  const headedSection = findHeadedSection(sentence, cuedSection, previous);
  const isHeadedEntry = headedSection && (!previous.text || hasFigure(sentence.text));
  if (!isHeadedEntry && !cuedSection && isOmitted(sentence, context)) return null;
  if (headedSection) return { section: headedSection, isHeaded: true };
  // The draft has it as a decision or an open item.
  if (!cuedSection && context.lineSentences.has(sentence)) return null;
  if (sentence.isOtherDay && !cuedSection?.speech.isExceptional)
    return { section: findSection('isFallback') };
  const eventSection = findEventSection(sentence, sections, context);
  if (eventSection && (!cuedSection || cuedSection.speech.isDefault))
    return { section: eventSection };
  if (cuedSection) return { section: cuedSection };
  const continuesPrevious =
    previous?.sentence.index === sentence.index - 1 &&
    startsWithCue(sentence.text, vocabulary.anaphor);
  if (continuesPrevious && previous.section) return { section: previous.section };
  const reportsWork = sentence.siteNounCount > 0 && !context.hasDefaultHeading;
  return { section: findSection(reportsWork ? 'isDefault' : 'isFallback') };
}
