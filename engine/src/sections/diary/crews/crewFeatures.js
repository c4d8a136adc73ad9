import { equalsCue } from '../../text/cues.js';
import { getMagnitude, getSymbol, listNumberFeatures } from '../verifier/numberFeatures.js';
import { hasKind } from '../words/spans.js';

const CUE_NAMES = [
  'notAttendance',
  'workforceTopic',
  'inventoryTopic',
  'otherTopic',
  'total',
  'negation',
  'countChange',
];
// How far another crew may be to count as a neighbour.
const NEIGHBOR_WORD_COUNT = 12;

function listMentionFeatures({ mention }, { words, mentions }, vocabulary) {
  const neighbors = mentions.filter(
    (other) =>
      other !== mention &&
      other.hasPersonNoun &&
      Math.abs(other.start - mention.start) <= NEIGHBOR_WORD_COUNT,
  );
  return [
    ...listNumberFeatures(mention, words, CUE_NAMES, vocabulary),
    `count ${hasKind(words[mention.start], 'number') ? getMagnitude(mention.count) : 'article'}`,
    `neighbors ${getMagnitude(neighbors.length)}`,
  ];
}

function describeCountedNoun({ countedName, hasPersonNoun }, { genericRole }) {
  if (!countedName) return hasPersonNoun ? 'person' : 'none';
  return equalsCue(countedName.text, genericRole) ? 'role' : 'trade';
}

/** Lists the features by which the verifier judges that a number is the head count of a name. */
export function listCrewFeatures(reading, diary, vocabulary) {
  const { mention, name, position, linkWords, proof } = reading;
  const { words, mentions } = diary;
  const link = linkWords.map(getSymbol);
  const nameKinds = [...new Set(name.kinds)].sort().join('+');
  const noun = describeCountedNoun(mention, vocabulary);
  const isCountedElsewhere = mentions.some(
    (other) => other !== mention && other.countedName === name,
  );
  const pairFeatures = [
    `proof ${proof}`,
    `proof ${proof} ${noun} ${reading.isAdjacent} ${reading.hasConstruction}`,
    `nameEnding ${nameKinds} ${words[name.end - 1].norm.endsWith('s')} ${proof}`,
    `opensDiary ${words[name.start].sentence.index === 0} ${nameKinds}`,
    `additions ${reading.additions.length > 0}`,
    `name ${nameKinds}`,
    `name ${nameKinds} ${proof} ${noun}`,
    `name ${nameKinds} ${words[name.start].isCased}`,
    ...name.kinds.map((kind) => `nameKind ${kind} ${noun}`),
    `nameAfter ${getSymbol(words[name.start - 1])}`,
    `nameAfter ${getSymbol(words[name.start - 2])} ${getSymbol(words[name.start - 1])}`,
    `nameBefore ${getSymbol(words[name.end])}`,
    `countedElsewhere ${isCountedElsewhere}`,
    `link ${link.join(' ')}`,
    `link ${link.join(' ')} ${noun}`,
    `linkEnd ${link.at(-1)} ${noun}`,
    `linkLength ${getMagnitude(link.length)} ${proof}`,
    ...link.map((symbol) => `linkHas ${symbol}`),
    `last ${getSymbol(words[mention.start - 1])}`,
    `next ${getSymbol(words[mention.end])} ${proof}`,
  ];
  return [
    ...listMentionFeatures(reading, diary, vocabulary),
    ...pairFeatures.map((feature) => `${position} ${feature}`),
  ];
}
