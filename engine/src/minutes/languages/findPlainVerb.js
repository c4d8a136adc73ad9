import { isPartyMention } from '../sentences/attendees.js';

function listObjectKeys(object, { words }, getNounClass) {
  if (isPartyMention(object)) return ['{person}'];
  const utilityKeys = words.utility.has(object.norm) ? ['{utility}'] : [];
  return [object.lemma, ...utilityKeys, `{${getNounClass(object)}}`, '{any}'];
}

/** The written verb for a spoken one, where `[map.plainVerb]` has one for it and its `object`. */
export function findPlainVerb(verb, object, lexicon, getNounClass) {
  const objectKeys = object ? listObjectKeys(object, lexicon, getNounClass) : [];
  const keys = [...objectKeys.map((key) => `${verb} ${key}`), verb];
  return keys.map((key) => lexicon.maps.plainVerb.get(key)).find(Boolean);
}
