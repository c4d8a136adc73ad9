const PUNCTUATION = /[,.:;!?](?= |$)/g;

// The shares of punctuation marks that recognition changes.
const MISSING_MARK_RATE = 0.5;
const PAUSE_RATE = 0.15;

/** Lists a diary as written, and with the punctuation and capitals that recognition may give it. */
export function listTranscriptions(line, getRandomNumber) {
  const removeSomeMarks = () =>
    line.replace(PUNCTUATION, (mark) => (getRandomNumber() < MISSING_MARK_RATE ? '' : mark));
  const keepOnlyPauses = () =>
    line
      .replace(PUNCTUATION, (mark) => (mark === '.' && getRandomNumber() < PAUSE_RATE ? mark : ''))
      .toLowerCase();
  return [line, removeSomeMarks(), keepOnlyPauses()];
}
