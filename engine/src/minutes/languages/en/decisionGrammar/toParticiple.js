import { lexicon } from '../lexicon.js';

const PREFIX = /^(?:.*-|re|un|over|under|with)/;
const SHORT_CLOSED_SYLLABLE = /^[^aeiou]*[aeiou][^aeiouwxy]$/;
const FINAL_E = /e$/;
const Y_AFTER_CONSONANT = /(?<=[^aeiou])y$/;

export function toParticiple(verb) {
  const { participle } = lexicon.maps;
  if (participle.has(verb)) return participle.get(verb);
  const [prefix = ''] = verb.match(PREFIX) ?? [];
  const stem = verb.slice(prefix.length);
  if (participle.has(stem)) return prefix + participle.get(stem);
  if (SHORT_CLOSED_SYLLABLE.test(verb)) return `${verb}${verb.at(-1)}ed`;
  return `${verb.replace(FINAL_E, '').replace(Y_AFTER_CONSONANT, 'i')}ed`;
}
