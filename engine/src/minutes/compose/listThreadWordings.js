import { describeWording } from './describeWording.js';
import { listActionWordings, listWordings } from './listWordings.js';
import { isTaskVerb } from './selectAction.js';

const MAX_LOOKBACK = 4;
const MAX_LOOKAHEAD = 1;

const hasFullTaskVerb = ({ action }, lexicon) =>
  Boolean(action) &&
  isTaskVerb(action.verb, lexicon) &&
  !lexicon.words.lightVerb.has(action.verb) &&
  !lexicon.words.minutingVerb.has(action.verb);

/** "I'll do that" and "Friday" stand for an action that was spelled out nearby. */
function listNearbyWordings({ statements }, context) {
  const [first, last] = [statements[0], statements.at(-1)].map(({ sentence }) => sentence);
  // The argument of a spoken command is only a part of its sentence, and stands for itself.
  if (context.sentences[first.index] !== first) return [];
  return context.sentences
    .slice(Math.max(0, first.index - MAX_LOOKBACK), last.index + 1 + MAX_LOOKAHEAD)
    .filter(
      (sentence) => sentence.action && !statements.some((other) => other.sentence === sentence),
    )
    .flatMap((sentence) => listActionWordings(sentence, context))
    .map((wording) => ({ ...wording, isNearby: true }));
}

/** Every line that a thread could give, each with its `features`. */
export function listThreadWordings(thread, context) {
  const wordings = thread.statements.flatMap((statement) => listWordings(statement, context));
  const isExplicit = wordings.some((wording) => hasFullTaskVerb(wording, context.language.lexicon));
  const candidates = isExplicit
    ? wordings.filter(
        ({ action }) =>
          action &&
          !action.isMissing &&
          !context.language.lexicon.words.minutingVerb.has(action.verb),
      )
    : [...wordings, ...listNearbyWordings(thread, context)];
  return candidates.map((wording) => ({
    ...wording,
    features: describeWording(wording, thread, context),
  }));
}
