import { isNoun } from '../text/tokens.js';

/** The last noun of an action's direct object, if the object comes before any preposition. */
export function findObjectHead(tokens) {
  const start = tokens.findIndex(({ isSubjectNoun }) => isSubjectNoun);
  if (start < 0 || tokens.slice(0, start).some(({ pos }) => pos === 'ADP')) return undefined;
  return tokens.find((_, index) => index >= start && !isNoun(tokens[index + 1]));
}

/** The written verb for a spoken one, where `[map.plainVerb]` has one for it and its `object`. */
export function findPlainVerb(verb, object, { maps }, getNounClass) {
  const objectKeys = object ? [object.lemma, `{${getNounClass(object)}}`, '{any}'] : [];
  const keys = [...objectKeys.map((key) => `${verb} ${key}`), verb];
  return keys.map((key) => maps.plainVerb.get(key)).find(Boolean);
}
