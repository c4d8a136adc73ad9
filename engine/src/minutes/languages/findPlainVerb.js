/** The written verb for a spoken one, where `[map.plainVerb]` has one for it and its `object`. */
export function findPlainVerb(verb, object, { maps }, getNounClass) {
  const objectKeys = object ? [object.lemma, `{${getNounClass(object)}}`, '{any}'] : [];
  const keys = [...objectKeys.map((key) => `${verb} ${key}`), verb];
  return keys.map((key) => maps.plainVerb.get(key)).find(Boolean);
}
