import { groupExchanges } from '../minutes/decisions/groupExchanges.js';
import { scoreExchanges } from '../minutes/decisions/scoreExchanges.js';

/** The IDs of the expected decisions that a corpus sentence proposes, accepts or restates. */
const listDecisionIds = ({ line }) => line.outcomeIds.filter((id) => id.startsWith('d'));

export const statesDecision = (sentence) =>
  listDecisionIds(sentence).length > 0 && sentence.line.label !== 'agree';

export const isSameDecision = (first, second) =>
  listDecisionIds(first).some((id) => listDecisionIds(second).includes(id));

/** The groups of `exchanges` that drafting finds in a meeting and that have an `expectedLine`. */
export function listFoundDecisions({ context, expected }) {
  return groupExchanges(scoreExchanges(context), context).flatMap((exchanges) => {
    const [segmentIndex] = exchanges[0].statement.segmentIndexes;
    const [expectedLine, ...others] = expected.decisions.filter(({ turns }) =>
      turns.includes(segmentIndex),
    );
    // A recap of several decisions has no one expected line.
    return expectedLine && others.length === 0 ? { exchanges, expectedLine, context } : [];
  });
}
