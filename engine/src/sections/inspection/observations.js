import { capitalizeText, splitBefore } from '../../minutes/text/tokens.js';
import { applyRules, containsCue, startsWithCue } from '../text/cues.js';
import { listContentWords, removeOpeners } from '../text/words.js';
import { statesDefect } from './defectCues.js';
import { listDefectSentences } from './defectSentences.js';

// How many sentences after a defect may still be about it.
const DISCUSSION_LENGTH = 8;
const SUBJECT_RANGE = 4;
const MIN_CONTENT_WORDS = 2;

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
  const predicate = statement.charAt(0).toLowerCase() + statement.slice(1);
  const joinedText = `${writeDefect(subject.text, vocabulary)}, ${predicate}`;
  // After a whole clause, the pronoun has to stay: "The door is scratched, it is also loose".
  const text = statesDefect(subject, vocabulary) ? joinedText : writeDefect(joinedText, vocabulary);
  return { text: capitalizeText(text), sources: [subject, sentence] };
}

/**
 * Lists the defects that were pointed out, as `{ sentence, text, sources, discussion }`. `text` is
 * null if the speaker never named the defective part.
 */
export function listObservations(context) {
  const { sentences, vocabulary } = context;
  const defectSentences = listDefectSentences(context);
  // What follows another finding answers that one, even if it is no defect.
  const raisesDefect = (sentence) =>
    defectSentences.includes(sentence) ||
    ((sentence.isQuestion || containsCue(sentence.text, vocabulary.earlierVisit)) &&
      containsCue(sentence.text, vocabulary.defect));
  return defectSentences.map((sentence) => {
    const [discussion] = splitBefore(
      sentences.slice(sentence.index, sentence.index + DISCUSSION_LENGTH),
      raisesDefect,
    );
    return { sentence, discussion, ...describeDefect(sentence, context) };
  });
}
