import { sumBy } from '../../../minutes/text/collections.js';
import { applyRules } from '../../text/cues.js';
import { classifyWords } from '../words/classifyWords.js';
import { applyCountChanges } from './countChanges.js';
import { findCountProof } from './countEvidence.js';
import { listAdditions, listCountMentions } from './countMentions.js';
import { listCrewFeatures } from './crewFeatures.js';
import { listCrewNames } from './crewNames.js';
import { linkNames } from './linkNames.js';

/**
 * Lists, for each number of a diary, its proven readings as a head count: `{ mention, name, count,
 * additions, sentence, features }`. A firm's `count` includes its `additions`.
 */
export function listCrewReadings(context) {
  const { vocabulary } = context;
  const words = classifyWords(context, (text) => applyRules(text, vocabulary.countRules));
  const names = listCrewNames(words, context);
  const mentions = listCountMentions(words, names, vocabulary);
  const diary = { words, names, mentions };
  return mentions.map((mention, index) =>
    linkNames(mention, diary, vocabulary).flatMap((link) => {
      const reading = { ...link, mention };
      const proof = findCountProof(reading, words, vocabulary);
      if (!proof) return [];
      const isFirmCount = reading.position === 'before' && !reading.name.kinds.includes('trade');
      const additions = isFirmCount ? listAdditions(mentions.slice(index), words, vocabulary) : [];
      const provenReading = {
        ...reading,
        additions,
        count: sumBy([mention, ...additions], ({ count }) => count),
        sentence: words[mention.start].sentence,
        features: listCrewFeatures({ ...reading, proof }, words, vocabulary),
      };
      return applyCountChanges(provenReading, diary, vocabulary);
    }),
  );
}
