import { getNounTerms } from '../../text/terms.js';
import { findRaisedSubject } from '../wording/addAntecedent.js';
import { isClause, isDependent } from '../wording/contextDependence.js';

const MIN_CONTINUATION_CONFIDENCE = 0.06;
const MAX_GROUP_SIZE = 2;

/** A note such as "About three thousand" needs a noun of its own, or the subject of its question. */
function isStandalone({ sentence, tokens }, context) {
  const hasSubject =
    isClause(tokens) || getNounTerms(tokens).length > 0 || findRaisedSubject(sentence, context);
  return Boolean(hasSubject) && !isDependent(tokens, context.language.lexicon);
}

/** Joins a fact that cannot stand alone to the one that its speaker gave just before, or drops it. */
export function groupFacts(facts, context) {
  const groups = [];
  for (const fact of facts) {
    const group = groups.at(-1) ?? [];
    const previous = group.at(-1);
    const isContinuation =
      (fact.confidence >= MIN_CONTINUATION_CONFIDENCE || fact.sentence.siteNounCount > 0) &&
      previous?.sentence.index === fact.sentence.index - 1 &&
      previous.sentence.turnIndex === fact.sentence.turnIndex &&
      previous.after.length + fact.before.length === 0;
    const isAfterthought = previous?.tokens.includes(fact.tokens.at(-1));
    if (isAfterthought) continue;
    if (isStandalone(fact, context)) groups.push([fact]);
    else if (isContinuation && group.length < MAX_GROUP_SIZE) group.push(fact);
  }
  return groups;
}
