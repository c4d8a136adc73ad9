import { hasMatch } from '../../text/patterns.js';
import { isVerb } from '../../text/tokens.js';
import { isClause } from './contextDependence.js';
import { isFigure } from './wordClasses.js';
import { isCoordinated, isSubordinate, startsWithMatch, trimConnectives } from './splitParts.js';

const isConditional = (part, { patterns }) => hasMatch(part, patterns.conditionMarker);

/** Whether a part gives the place or size of the clause beside it: "Flat 7, …", "…, about 20 mm". */
function isDetail(part, lexicon) {
  return !part.some(isVerb) && part.some((token) => token.isSiteNoun || isFigure(token, lexicon));
}

/** Whether the parts before `index` can go without taking a condition, source or place along. */
export function canStartAt(parts, index, lexicon) {
  if (index === 0) return true;
  const [dropped, first] = [parts.slice(0, index), parts[index]];
  const tokens = trimConnectives(first, lexicon);
  const isNewStatement = isCoordinated(first, lexicon)
    ? !isVerb(tokens[0]) && !startsWithMatch(tokens, lexicon.patterns.subordinateStart)
    : isClause(tokens) && !isSubordinate(first, lexicon) && !isDetail(dropped.at(-1), lexicon);
  const governsRest = (part) =>
    isConditional(part, lexicon) || hasMatch(part, lexicon.patterns.reporting);
  return isNewStatement && !dropped.some(governsRest);
}

/** Whether the parts before `index` are complete, and no later part limits what they say. */
export function canEndAt(parts, index, lexicon) {
  if (index === parts.length) return true;
  const { reporting, restriction } = lexicon.patterns;
  const [kept, dropped] = [parts.slice(0, index), parts.slice(index)];
  const startsStatement = (part) => isCoordinated(part, lexicon);
  const statement = kept.slice(Math.max(0, kept.findLastIndex(startsStatement)));
  const remainder = dropped.slice(0, [...dropped.map(startsStatement), true].indexOf(true));
  const isComplete =
    statement.some((part) => isClause(part) && !isSubordinate(part, lexicon)) &&
    kept.at(-1).at(-1).pos !== 'AUX' &&
    !hasMatch(kept.at(-1), reporting);
  const isLimited =
    isDetail(dropped[0], lexicon) ||
    startsWithMatch(dropped[0], restriction) ||
    [kept.at(-1), ...remainder].some((part) => isConditional(part, lexicon));
  return isComplete && !isLimited;
}
