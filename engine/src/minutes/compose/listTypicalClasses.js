import { listCompoundHeads } from '../languages/createClassLookup.js';
import { memoizeByObject } from '../text/memoize.js';

const indexClassesByVerb = memoizeByObject((verbsByClass) => {
  const classesByVerb = new Map();
  for (const [nounClass, verbs] of Object.entries(verbsByClass)) {
    for (const verb of verbs)
      classesByVerb.set(verb, [...(classesByVerb.get(verb) ?? []), nounClass]);
  }
  return classesByVerb;
});

/** The noun classes that `verb`, or else the verb after its prefix, typically takes as its object. */
export function listTypicalClasses(verb, { classes }) {
  const classesByVerb = indexClassesByVerb(classes.typicalVerb);
  const head = listCompoundHeads(verb.split(' ')[0]).find((key) => classesByVerb.has(key));
  return classesByVerb.get(head) ?? [];
}
