import { containsCue, equalsCue, listCueMatches, startsWithCue } from '../text/cues.js';
import { countSharedWords } from '../text/sources.js';
import { FIGURE } from '../text/words.js';
import { statesDefect } from './defectCues.js';
import { findLocation } from './locations.js';

const EXPLANATION_RANGE = 4;
const MIN_REPEATED_WORDS = 2;

/** Whether `sentence` has a figure or a kind of defect that `observed` lacks. */
function addsDetail(sentence, observed, vocabulary) {
  const listMatches = (cue) => listCueMatches(sentence.text, cue).map(([text]) => text);
  const observedFigures = listCueMatches(observed.text, FIGURE).map(([figure]) => figure);
  return (
    listMatches(FIGURE).some((figure) => !observedFigures.includes(figure)) ||
    listMatches(vocabulary.defect).some(
      (text) => countSharedWords(text, observed.text, vocabulary) === 0,
    )
  );
}

/** Whether the inspection has entered another location between `observed` and `sentence`. */
function changesLocation(sentence, observed, context) {
  const [earlier, current] = [observed, sentence].map((source) => findLocation([source], context));
  return earlier?.location !== current?.location;
}

/** "The foot is loose" explains "the partition wobbles", if it is the reply. */
function explainsDefect(sentence, observed, context) {
  const { vocabulary } = context;
  const { text } = sentence;
  if (!observed || sentence.index - observed.index > EXPLANATION_RANGE) return false;
  if (startsWithCue(text, vocabulary.defectOpener)) return false;
  const sharedWordCount = countSharedWords(text, observed.text, vocabulary);
  // "We will repair the crack" repeats only one word of the defect.
  if (containsCue(text, vocabulary.remedy) && sharedWordCount > 0) return true;
  if (containsCue(text, vocabulary.additiveAdverb)) return false;
  if (changesLocation(sentence, observed, context)) return false;
  const isReply =
    sentence.speaker !== observed.speaker && startsWithCue(text, vocabulary.replyOpener);
  const isRepetition =
    sharedWordCount >= MIN_REPEATED_WORDS && !addsDetail(sentence, observed, vocabulary);
  return isReply || isRepetition || startsWithCue(text, vocabulary.pronounSubject);
}

/** A bare "Next defect" is no defect itself, but makes the next sentence one. */
export function listDefectSentences(context) {
  const { sentences, sectionSentences, vocabulary } = context;
  const isAnnouncement = (sentence) => equalsCue(sentence?.text, vocabulary.defectAnnouncement);
  const defectSentences = [];
  for (const sentence of sentences) {
    if (sectionSentences.has(sentence) || isAnnouncement(sentence)) continue;
    const isNewDefect =
      statesDefect(sentence, vocabulary) &&
      !explainsDefect(sentence, defectSentences.at(-1), context);
    if (isNewDefect || isAnnouncement(sentences[sentence.index - 1]))
      defectSentences.push(sentence);
  }
  return defectSentences;
}
