import { equalsCue, replaceCues } from './cues.js';
import { FIGURE, isContentWord, splitWords } from './words.js';

/** Turns "5 men, no, sorry, 6" into "6 men". */
function correctFigures(text, vocabulary) {
  const { correction, correctionLeadIn, correctionReason, opener, person, presenceVerb } =
    vocabulary;
  const marker = `[ ,–—-]+(?:(?:${correction})[ ,:]+)+(?:(?:${correctionReason})[ ,:]+){0,2}(?:(?:${correctionLeadIn}) ){0,3}`;
  // In "6, no, 1 was ill, so 5", a reason precedes the corrected figure.
  const reason = `(?:[^, ]+ (?:${presenceVerb}) [^,\\d]+, (?:(?:${opener}) )?(?=${FIGURE}(?: (?:${person}))?$))?`;
  const cue = `${FIGURE}((?:,? [\\p{L}°']+){0,6}?)${marker}${reason}(${FIGURE})( \\p{L}+)?`;
  return replaceCues(text, cue, (spokenText, keptWords, figure, nextText = '') => {
    const [unit] = splitWords(keptWords);
    const nextWord = nextText.trim();
    const isUnitRepeated =
      nextWord === unit || [unit, nextWord].every((word) => equalsCue(word, person));
    if (isUnitRepeated) return figure + keptWords;
    // In "4 men. Actually 2 lorries came", the second figure counts something else.
    if (unit && isContentWord(nextWord, vocabulary)) return spokenText;
    return figure + keptWords + nextText;
  });
}

/** Applies spoken corrections of figures. A correcting sentence is merged into the one before. */
export function applyFigureCorrections(sentences, vocabulary) {
  const corrected = [];
  for (const sentence of sentences) {
    const previous = corrected.at(-1);
    const text = correctFigures(sentence.text, vocabulary);
    const joinedText = `${previous?.text}, ${text}`;
    const mergedText = correctFigures(joinedText, vocabulary);
    if (previous && mergedText !== joinedText) {
      previous.text = mergedText;
      previous.segmentIndexes = [...previous.segmentIndexes, ...sentence.segmentIndexes];
    } else corrected.push({ ...sentence, text });
  }
  return corrected;
}

/** Joins a lone "No." or "Sorry." to the sentence that it introduces. */
export function joinCorrectionMarkers(sentences, { correction }) {
  const isMarker = (index) =>
    equalsCue(sentences[index]?.text, `(?:${correction})(?:,? (?:${correction}))*`) &&
    sentences[index].speaker === sentences[index + 1]?.speaker;
  return sentences.flatMap((sentence, index) => {
    if (isMarker(index)) return [];
    if (!isMarker(index - 1)) return sentence;
    return { ...sentence, text: `${sentences[index - 1].text}, ${sentence.text}` };
  });
}
