import { createToken, isVerb, isWord } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { readCausative, RECIPIENTS } from './readCausative.js';
import { readComplement } from './readComplement.js';
import { readSubject } from './readPassive.js';

const { maps, words } = lexicon;

/** "The stair needs a handrail" is "provide a handrail for the stair". */
function readRequirement(verb, complement, subject) {
  const causative = readCausative(verb, complement);
  if (causative.verb !== 'have') return causative;
  const hasPurpose = subject.some(({ isSubjectNoun }) => isSubjectNoun) && complement.every(isWord);
  const purpose = hasPurpose ? [createToken('for', { pos: 'ADP' }), ...subject] : [];
  return { verb: 'provide', isImplied: true, complement: [...complement, ...purpose] };
}

/** Drops the recipient of "send me the plan" and "let us know the size". */
function readDitransitive({ agent, verb, complement: [, ...object] }) {
  const isReport = verb === 'let' && object[0]?.norm === 'know';
  // "Give me till Friday" only asks for time.
  const isDelay =
    verb === 'give' && !object.some((word) => word.isSubjectNoun || word.pos === 'PRON');
  const hasOnlyRecipient = [undefined, 'PUNCT', 'CCONJ'].includes(object[0]?.pos);
  if (hasOnlyRecipient && !words.taskVerb.has(verb)) return undefined;
  if (isDelay || (verb === 'let' && !isReport)) return undefined;
  return {
    agent,
    verb: maps.ditransitiveVerb.get(verb) ?? verb,
    complement: isReport ? object.slice(1) : object,
  };
}

/** "Let the screed dry" and "let the water out" say what is allowed, and "let the curve" does not. */
const completesLet = (token) =>
  isVerb(token) || words.particle.has(token.norm) || words.taskVerb.has(token.norm);

/** Reads the action of the active `verb` at `tokens[index]`. */
export function readActive(tokens, index, { verb, agent }) {
  const complement = readComplement(tokens, index + 1);
  if (['need', 'want'].includes(verb)) {
    if (!agent) return readRequirement(verb, complement, readSubject(tokens, index));
    // Whoever needs a thing is not the one who provides it, so the action has no agent.
    const action = readCausative(verb, complement);
    return { ...action, isImplied: action.verb === 'have' };
  }
  if (['have', 'get'].includes(verb)) return { agent, ...readCausative(verb, complement) };
  if (RECIPIENTS.includes(complement[0]?.norm))
    return readDitransitive({ agent, verb, complement });
  if (verb === 'let' && !complement.some(completesLet)) return undefined;
  return { agent, verb, complement };
}
