import { capitalizeText, splitBefore } from '../../minutes/text/tokens.js';
import { applyRules, containsCue, startsWithCue } from '../text/cues.js';
import { countSharedWords } from '../text/sources.js';
import { listContentWords, removeOpeners } from '../text/words.js';

// How many sentences after a defect may still be about it.
const DISCUSSION_LENGTH = 8;
const EXPLANATION_RANGE = 4;
const SUBJECT_RANGE = 4;
const MIN_CONTENT_WORDS = 2;

/** Whether `sentence` says that something is wrong with the work now. */
export function statesDefect({ text, isQuestion }, vocabulary) {
  const { defect, malfunction, negation, hypothetical, earlierVisit, personalMatter, paperwork } =
    vocabulary;
  if (isQuestion || containsCue(text, [hypothetical, earlierVisit, personalMatter, paperwork]))
    return false;
  const affirmsDefect = (clause) => containsCue(clause, defect) && !containsCue(clause, negation);
  return containsCue(text, malfunction) || text.split(',').some(affirmsDefect);
}

/** "The foot is loose" explains "the partition wobbles", if it is the reply. */
function explainsDefect(sentence, observed, vocabulary) {
  if (!observed || sentence.index - observed.index > EXPLANATION_RANGE) return false;
  if (startsWithCue(sentence.text, vocabulary.defectOpener)) return false;
  const isReply =
    sentence.speaker !== observed.speaker && startsWithCue(sentence.text, vocabulary.replyOpener);
  // "We will repair the crack" repeats only one word of the defect.
  const minSharedWordCount = containsCue(sentence.text, vocabulary.remedy) ? 1 : 2;
  return (
    isReply ||
    startsWithCue(sentence.text, vocabulary.pronounSubject) ||
    countSharedWords(sentence.text, observed.text, vocabulary) >= minSharedWordCount
  );
}

function writeDefect(spokenText, vocabulary) {
  return applyRules(removeOpeners(spokenText, vocabulary), vocabulary.defectRules);
}

/** "It is loose" takes its subject from the last sentence that named a part of the building. */
function describeDefect(sentence, { sentences, vocabulary }) {
  const statement = writeDefect(sentence.text, vocabulary);
  const wordCount = listContentWords(statement, vocabulary).length;
  const lacksSubject =
    wordCount < MIN_CONTENT_WORDS || startsWithCue(statement, vocabulary.pronounSubject);
  const subject = sentences
    .slice(Math.max(0, sentence.index - SUBJECT_RANGE), sentence.index)
    .findLast(
      ({ siteNounCount, isQuestion, turnIndex }) =>
        siteNounCount > 0 &&
        !isQuestion &&
        (turnIndex === sentence.turnIndex || wordCount <= MIN_CONTENT_WORDS),
    );
  if (!lacksSubject || !subject) {
    return {
      text: wordCount < MIN_CONTENT_WORDS ? null : capitalizeText(statement),
      sources: [sentence],
    };
  }
  const text = `${writeDefect(subject.text, vocabulary)}, ${statement[0].toLowerCase()}${statement.slice(1)}`;
  return { text: capitalizeText(writeDefect(text, vocabulary)), sources: [subject, sentence] };
}

/**
 * Lists the defects that were pointed out, as `{ sentence, text, sources, discussion }`. `text` is
 * null if the speaker never named the defective part.
 */
export function listObservations(context) {
  const { sentences, sectionSentences, vocabulary } = context;
  const observed = [];
  for (const sentence of sentences) {
    const isObservation = statesDefect(sentence, vocabulary) && !sectionSentences.has(sentence);
    if (isObservation && !explainsDefect(sentence, observed.at(-1), vocabulary))
      observed.push(sentence);
  }
  // What follows another finding answers that one, also if it is no defect.
  const raisesDefect = (sentence) =>
    observed.includes(sentence) ||
    ((sentence.isQuestion || containsCue(sentence.text, vocabulary.earlierVisit)) &&
      containsCue(sentence.text, vocabulary.defect));
  return observed.map((sentence) => {
    const [discussion] = splitBefore(
      sentences.slice(sentence.index, sentence.index + DISCUSSION_LENGTH),
      raisesDefect,
    );
    return { sentence, discussion, ...describeDefect(sentence, context) };
  });
}
