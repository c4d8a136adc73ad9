import { containsCue } from './text/cues.js';

/** Returns the last option that was stated, and not merely asked about or considered. */
function findChoice({ options }, { sentences, meeting, vocabulary }) {
  const statements = sentences
    .filter(({ isQuestion, text }) => !isQuestion && !containsCue(text, vocabulary.hypothetical))
    .map((sentence) => ({
      sentence,
      option: options.findLast(({ cues }) => containsCue(sentence.text, cues[meeting.language])),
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
