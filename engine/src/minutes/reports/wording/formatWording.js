/** Fills each `{placeholder}` of an entry of the lexicon's `[map.reportWording]` from `values`. */
export function formatWording(key, values, { language }) {
  const template = language.lexicon.maps.reportWording.get(key);
  return template.replace(/\{(\w+)\}/g, (_, name) => values[name]);
}
