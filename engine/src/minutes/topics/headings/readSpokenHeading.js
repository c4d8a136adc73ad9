import { cleanTokens } from '../../compose/cleanTokens.js';
import { readArgument } from '../../lines/readCommands.js';
import { findCue } from '../../text/patterns.js';
import { isVerb, splitClauses } from '../../text/tokens.js';

const MAX_HEADING_LENGTH = 6;

/** The heading that a command or a standard word gives: "Next item: roof", "Deliveries". */
export function readSpokenHeading([opening], context) {
  const cue = findCue(opening, 'topicCommand');
  const standard = findCue(opening, 'standardHeading');
  if (standard && !cue) return opening.tokens.slice(standard.start, standard.end);
  const argument = cue && readArgument(opening, cue.end, context).argument;
  if (!argument) return undefined;
  const tokens = cleanTokens(argument.tokens, context.language.lexicon);
  const isHeading = (candidate) =>
    candidate?.length > 0 &&
    candidate.length <= MAX_HEADING_LENGTH &&
    !candidate.slice(1).some(isVerb);
  return [tokens, splitClauses(tokens)[0]].find(isHeading);
}
