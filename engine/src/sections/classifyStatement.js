import { findBest } from '../minutes/text/collections.js';
import { isAside, isCoveredByLine, isSuperseded } from './omissions.js';
import { containsCue, replaceCues, startsWithCue } from './text/cues.js';
import { hasFigure, listContentWords } from './text/words.js';

// The words that a sentence needs to fill a field.
const FIELD_CUE_NAMES = [
  'trade',
  'temperatureTopic',
  'weatherTopic',
  'temperatureWord',
  'degreeUnit',
  'generalSubject',
];
const MIN_CONTENT_WORDS = 2;
const MIN_CONTENT_WORDS_BESIDE_WEATHER = 4;

/** Of equal priorities, the later section wins. */
function findCuedSection(spokenText, sections, { meeting: { language }, vocabulary }) {
  const text = replaceCues(spokenText, vocabulary.falseCue, '');
  const cuedSections = sections.filter(({ speech }) => containsCue(text, speech.cues[language]));
  return findBest(cuedSections.toReversed(), ({ speech }) => speech.priority ?? 0);
}

/** Returns the section for a sentence that has filled a field, if it also reports something else. */
export function classifyRemainder(sentence, fieldValues, sections, context) {
  const { vocabulary } = context;
  const usedWords = fieldValues
    .join(' ')
    .toLowerCase()
    .split(/[ ,()]+/);
  const isUnused = (word) => !usedWords.includes(word.toLowerCase().replace(/[,:]$/, ''));
  const remainder = sentence.todayText.split(' ').filter(isUnused).join(' ');
  const contentWords = listContentWords(
    replaceCues(
      remainder,
      FIELD_CUE_NAMES.map((name) => vocabulary[name]),
      '',
    ),
    vocabulary,
  );
  const hasSiteNoun = sentence.tokens.some(
    ({ text, isSiteNoun }) => isSiteNoun && contentWords.includes(text),
  );
  const sentenceSection = findCuedSection(sentence.todayText, sections, context);
  if (sentenceSection?.speech.isExceptional) return sentenceSection;
  const cuedSection = findCuedSection(remainder, sections, context);
  const isAboutWeather =
    sentence.text.includes('°') ||
    containsCue(sentence.text, [vocabulary.condition, vocabulary.wind, vocabulary.degreeUnit]);
  const reportsMore = isAboutWeather
    ? hasSiteNoun && contentWords.length >= MIN_CONTENT_WORDS_BESIDE_WEATHER
    : hasSiteNoun || contentWords.length >= MIN_CONTENT_WORDS;
  return reportsMore ? (cuedSection ?? sections.find(({ speech }) => speech.isDefault)) : null;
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
function findEventSection(sentence, sections, context) {
  const { sentences, hasDefaultHeading } = context;
  // Unless the work done has its own heading, the other sentences may be reporting that.
  if (!hasDefaultHeading) return undefined;
  const segmentText = sentences
    .filter(({ segmentIndexes }) => segmentIndexes.includes(sentence.segmentIndexes[0]))
    .map(({ text }) => text)
    .join('. ');
  const eventSections = sections.filter(({ speech }) => speech.isExceptional);
  return findCuedSection(segmentText, eventSections, context);
}

export function classifySentence(sentence, previous, sections, context) {
  const { vocabulary } = context;
  const findSection = (flag) => sections.find(({ speech }) => speech[flag]);
  const cuedSection = findCuedSection(sentence.text, sections, context);
  const headedSection = findHeadedSection(sentence, cuedSection, previous);
  const isHeadedEntry = headedSection && (!previous.text || hasFigure(sentence.text));
  if (!isHeadedEntry && !cuedSection && isAside(sentence, context)) return null;
  if (!cuedSection?.speech.isExceptional && isSuperseded(sentence, context)) return null;
  if (headedSection) return { section: headedSection, isHeaded: true };
  if (!cuedSection && isCoveredByLine(sentence, context)) return null;
  if (sentence.isOtherDay && !cuedSection?.speech.isExceptional) {
    return { section: findSection('isFallback') };
  }
  const continuesPrevious =
    previous?.sentence.index === sentence.index - 1 &&
    startsWithCue(sentence.text, vocabulary.anaphor);
  // "Except 3 of those are bent" stays under the heading of the deliveries.
  if (continuesPrevious && previous.section && !cuedSection) {
    return { section: previous.section, isHeaded: previous.isHeaded };
  }
  const eventSection = findEventSection(sentence, sections, context);
  if (eventSection && (!cuedSection || cuedSection.speech.isDefault)) {
    return { section: eventSection };
  }
  if (cuedSection) return { section: cuedSection };
  const reportsWork = sentence.siteNounCount > 0 && !context.hasDefaultHeading;
  return { section: findSection(reportsWork ? 'isDefault' : 'isFallback') };
}
