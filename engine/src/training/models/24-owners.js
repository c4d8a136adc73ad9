import { listOwnerChoices } from '../../minutes/owners/findOwner.js';
import { fitRanker } from '../fitWeights.js';
import { listFoundThreads } from '../listFoundThreads.js';

function isExpectedOwner(owner, spellings) {
  return owner
    ? spellings.some((name) => name.toLowerCase() === owner.name.toLowerCase())
    : spellings.length === 0;
}

export function trainWeights(documents) {
  return fitRanker(
    listFoundThreads(documents)
      .filter(({ label }) => label?.owner)
      .map(({ thread, context, label }) =>
        listOwnerChoices(thread, context).map(({ owner, features }) => ({
          features,
          isExpected: isExpectedOwner(owner, label.owner),
        })),
      ),
  );
}
