const MIN_DRAFT_CONFIDENCE = 0.5;

/** Whether a line goes into the draft, as opposed to being a suggestion. */
export const isConfident = ({ confidence }) => confidence >= MIN_DRAFT_CONFIDENCE;

export const compareByPosition = (first, second) =>
  first.sentences[0].index - second.sentences[0].index;
