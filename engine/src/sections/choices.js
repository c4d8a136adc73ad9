import { containsCue, getTextAround, listCueMatches } from './text/cues.js';

/** A "not" in the clause voids a cue, unless it is part of that cue. */
function isAffirmed(text, cue, { verbNegation }) {
  return listCueMatches(text, cue).some((match) => {
    const { before, after } = getTextAround(match);
    const clause = before.split(',').at(-1) + match[0] + after.split(',')[0];
    return containsCue(cue, verbNegation) || !containsCue(clause, verbNegation);
  });
}

/** Returns the last option that was stated, and not merely asked about or considered. */
function findChoice({ options }, { sentences, meeting, vocabulary }) {
  const statements = sentences
    .filter(({ isQuestion, text }) => !isQuestion && !containsCue(text, vocabulary.hypothetical))
    .map((sentence) => ({
      sentence,
      option: options.findLast(({ cues }) =>
        cues[meeting.language].some((cue) => isAffirmed(sentence.text, cue, vocabulary)),
      ),
    }))
    .filter(({ option }) => option);
  const lastOption = statements.at(-1)?.option;
  // A closing "so it is accepted" does not take back an earlier "accepted with defects".
  const refinement = statements.find(({ option }) => option.refines === lastOption.value)?.option;
  return {
    value: (refinement ?? lastOption)?.value,
    sentences: statements.map(({ sentence }) => sentence),
  };
}

export function extractChoices({ fields }, context) {
  return fields.map((field) => ({ fieldKey: field.key, ...findChoice(field, context) }));
}
