import { listCompoundHeads } from '../languages/createClassLookup.js';

/** The noun classes that `verb`, or else the verb after its prefix, typically takes as its object. */
export function listTypicalClasses(verb, { classes }) {
  const entries = Object.entries(classes.typicalVerb);
  for (const head of listCompoundHeads(verb.split(' ')[0])) {
    const matches = entries.filter(([, verbs]) => verbs.includes(head));
    if (matches.length > 0) return matches.map(([nounClass]) => nounClass);
  }
  return [];
}
