import { equalsCue } from '../../text/cues.js';
import { getMagnitude, getSymbol, listNumberFeatures } from '../verifier/numberFeatures.js';
import { hasKind } from '../words/spans.js';

const CUE_NAMES = [
  'notAttendance',
  'workforceTopic',
  'inventoryTopic',
  'otherTopic',
  'total',
  'countChange',
];

function describeCountedNoun({ countedName, hasPersonNoun }, { genericRole }) {
  if (!countedName) return hasPersonNoun ? 'person' : 'none';
  return equalsCue(countedName.text, genericRole) ? 'role' : 'trade';
}

/** Lists the features by which the verifier judges that a number is the head count of a name. */
export function listCrewFeatures(
  { mention, name, position, linkWords, ...reading },
  words,
  vocabulary,
) {
  const { proof, isAdjacent, hasConstruction } = reading;
  const getSymbolAt = (index) => getSymbol(words[index]);
  const link = linkWords.map(getSymbol);
  const nameKinds = [...new Set(name.kinds)].sort().join('+');
  const noun = describeCountedNoun(mention, vocabulary);
  const pairFeatures = [
    `proof ${proof}`,
    `proof ${proof} ${noun} ${isAdjacent} ${hasConstruction}`,
    `name ${nameKinds}`,
    `name ${nameKinds} ${proof} ${noun}`,
    `name ${nameKinds} ${words[name.start].isCased}`,
    `nameAfter ${getSymbolAt(name.start - 1)}`,
    `nameAfter ${getSymbolAt(name.start - 2)} ${getSymbolAt(name.start - 1)}`,
    `nameBefore ${getSymbolAt(name.end)}`,
    `link ${link.join(' ')}`,
    `link ${link.join(' ')} ${noun}`,
    `linkEnd ${link.at(-1)} ${noun}`,
    `linkLength ${getMagnitude(link.length)} ${proof}`,
    ...link.map((symbol) => `linkHas ${symbol}`),
    `last ${getSymbolAt(mention.start - 1)}`,
    `next ${getSymbolAt(mention.end)} ${proof}`,
  ];
  return [
    ...listNumberFeatures(mention, words, CUE_NAMES, vocabulary),
    `count ${hasKind(words[mention.start], 'number') ? getMagnitude(mention.count) : 'article'}`,
    ...pairFeatures.map((feature) => `${position} ${feature}`),
  ];
}
