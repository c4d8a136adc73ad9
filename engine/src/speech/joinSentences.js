const MAX_PAUSE_SEC = 1.5;
const MAX_SEGMENT_SEC = 30;

function continuesSentence(previous, segment) {
  return (
    previous.speaker === segment.speaker &&
    previous.isUnderstood &&
    segment.isUnderstood &&
    (previous.text.endsWith(',') || /^\p{Ll}/u.test(segment.text)) &&
    segment.startSec - previous.endSec <= MAX_PAUSE_SEC &&
    segment.endSec - previous.startSec <= MAX_SEGMENT_SEC
  );
}

/** Joins a speaker's consecutive segments where the cut fell within a sentence. */
export function joinSentences(segments) {
  const joined = [];
  for (const segment of segments) {
    const previous = joined.at(-1);
    if (previous && continuesSentence(previous, segment)) {
      previous.endSec = segment.endSec;
      previous.text += ` ${segment.text}`;
    } else {
      joined.push({ ...segment });
    }
  }
  return joined;
}
