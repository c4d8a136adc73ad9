import { findBest } from '../minutes/text/collections.js';
import { capitalizeText } from '../minutes/text/tokens.js';
import { containsCue, equalsCue, listCueMatches, replaceCues, startsWithCue } from './text/cues.js';
import { listContentWords, removeOpeners } from './text/words.js';

/** Reads a dictated heading, as in "Deliveries: 12 pallets", and returns the text after it. */
function readHeading(text, sections, { meeting, vocabulary }) {
  for (const section of sections.filter(({ speech }) => speech.headings)) {
    const headings = section.speech.headings[meeting.language].join('|');
    const [match] = listCueMatches(text, `^(?:${headings})(?: (?:${vocabulary.headingSuffix}))*`);
    if (!match) continue;
    const remainder = text.slice(match[0].length);
    const isSubject = startsWithCue(remainder, `(?<=^ )(?:${vocabulary.afterSubject})`);
    if (!isSubject) return { section, text: remainder.replace(/^[ ,:–-]+/, '') };
  }
  return null;
}

/** Of equal priorities, the later section wins. */
function findCuedSection(text, sections, language) {
  const cuedSections = sections.filter(({ speech }) => containsCue(text, speech.cues[language]));
  return findBest(cuedSections.toReversed(), ({ speech }) => speech.priority ?? 0);
}

/** Returns the section for a sentence that has filled a field, if it also reports something else. */
function classifyRemainder(sentence, fieldValues, sections, { meeting, vocabulary }) {
  const usedWords = fieldValues
    .join(' ')
    .toLowerCase()
    .split(/[ ,()]+/);
  const isUnused = (word) => !usedWords.includes(word.toLowerCase().replace(/[,:]$/, ''));
  const remainder = sentence.todayText.split(' ').filter(isUnused).join(' ');
  const contentWords = listContentWords(
    replaceCues(
      remainder,
      [...vocabulary.trade, vocabulary.temperatureTopic, vocabulary.weatherTopic],
      '',
    ),
    vocabulary,
  );
  const hasSiteNoun = sentence.tokens.some(
    ({ text, isSiteNoun }) => isSiteNoun && contentWords.includes(text),
  );
  const cuedSection = findCuedSection(remainder, sections, meeting.language);
  if (cuedSection?.speech.isExceptional) return cuedSection;
  return hasSiteNoun ? (cuedSection ?? sections.find(({ speech }) => speech.isDefault)) : null;
}

function classifySentence(sentence, { sections, headedSection, previousSection }, context) {
  const { meeting, vocabulary } = context;
  const { text, isOtherDay, siteNounCount } = sentence;
  const findSection = (flag) => sections.find(({ speech }) => speech[flag]);
  const cuedSection = findCuedSection(text, sections, meeting.language);
  if (listContentWords(text, vocabulary).length === 0) return null;
  if (cuedSection?.speech.isExceptional) return cuedSection;
  if (!cuedSection && containsCue(text, vocabulary.framing)) return null;
  if (isOtherDay) return findSection('isFallback');
  if (headedSection ?? cuedSection) return headedSection ?? cuedSection;
  if (sentence.tokens.every(({ pos }) => ['DATE', 'PUNCT'].includes(pos))) return null;
  if (previousSection && findSection('isFallback') && startsWithCue(text, vocabulary.anaphor))
    return previousSection;
  return findSection(siteNounCount > 0 ? 'isDefault' : 'isFallback');
}

function listStatements(sections, fieldValuesBySentence, context) {
  const { vocabulary } = context;
  const statements = [];
  let heading = null;
  for (const sentence of context.sentences.filter(({ isQuestion }) => !isQuestion)) {
    const text = removeOpeners(sentence.text, vocabulary);
    const ownHeading = readHeading(text, sections, context);
    const fieldValues = fieldValuesBySentence.get(sentence);
    const previous = statements.at(-1);
    const isFirstUnderHeading = heading && !heading.text && previous?.sentence === heading.sentence;
    if (ownHeading) {
      heading = { ...ownHeading, sentence };
      statements.push(heading);
    } else if (isFirstUnderHeading || (heading && equalsCue(text, vocabulary.denial))) {
      statements.push({ section: heading.section, text, sentence });
    } else if (fieldValues) {
      heading = null;
      statements.push({
        section: classifyRemainder(sentence, fieldValues, sections, context),
        text,
        sentence,
      });
    } else {
      // A heading lasts until a sentence clearly belongs elsewhere.
      const cuedSection = findCuedSection(text, sections, context.meeting.language);
      if (cuedSection && cuedSection !== heading?.section && !heading?.section.speech.isDefault)
        heading = null;
      const state = {
        sections,
        headedSection: heading?.section,
        previousSection: previous?.section,
      };
      statements.push({ section: classifySentence(sentence, state, context), text, sentence });
    }
  }
  return statements.filter(({ section, text }) => section && text);
}

/**
 * Files each sentence under at most one of the text `sections`. `fieldValuesBySentence` holds what
 * other extractors took from a sentence.
 */
export function extractStatements(sections, fieldValuesBySentence, context) {
  const statements = listStatements(sections, fieldValuesBySentence, context);
  return sections.map((section) => {
    const ownStatements = statements.filter((statement) => statement.section === section);
    return {
      section,
      fieldKey: section.fields[0].key,
      value: ownStatements
        .map(({ text }) => `${capitalizeText(text).replace(/\.$/, '')}.`)
        .join('\n'),
      sentences: ownStatements.map(({ sentence }) => sentence),
    };
  });
}
