import { findBest } from '../../minutes/text/collections.js';
import { listMentionChoices } from '../../minutes/updates/findItemMentions.js';
import { fitRanker } from '../fitWeights.js';
import { isLabelledBy } from '../listFoundThreads.js';
import { selectMeetings } from '../parseDocument.js';

function createExamples(context, { updates }) {
  return listMentionChoices(context).map(({ item, choices }) => {
    const label = updates.find(({ number }) => number === item.number);
    const expectedChoice = choices.find(({ sentence }) =>
      label ? sentence && isLabelledBy(label, sentence) : !sentence,
    );
    return choices.map((choice) => ({ ...choice, isExpected: choice === expectedChoice }));
  });
}

function removeLongestWord(item) {
  const word = findBest(item.title.split(' '), ({ length }) => length);
  return { ...item, title: item.title.replace(word, '') };
}

/** The context as a new recording has it: no speaker has a name, and some words are misheard. */
function imitateRecording({ parties, meeting, ...context }) {
  const previousOpenItems = meeting.previousOpenItems.map((item, index) =>
    index % 2 === 0 ? item : removeLongestWord(item),
  );
  return {
    ...context,
    meeting: { ...meeting, previousOpenItems },
    parties: parties.map((party) => ({ ...party, speaker: undefined })),
  };
}

export function trainWeights(documents) {
  return fitRanker(
    selectMeetings(documents).flatMap(({ context, expected }) => [
      ...createExamples(context, expected),
      ...createExamples(imitateRecording(context), expected),
    ]),
  );
}
