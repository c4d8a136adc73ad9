import { createToken, isVerb } from '../../../text/tokens.js';
import { lexicon } from '../lexicon.js';
import { readNounPhrase } from './readNounPhrase.js';

const { maps } = lexicon;

const readSubject = (tokens) =>
  tokens[0]?.pos === 'PRON' ? tokens.slice(0, 1) : readNounPhrase(tokens);

/** Puts the subject first and the verb second: "kann das Rohr hier laufen", "dass es hier läuft". */
export function toAssertion(clause, isQuestion) {
  const isDependent = clause[0].norm === 'dass' && isVerb(clause.at(-1));
  const [verb, ...rest] = isDependent ? [clause.at(-1), ...clause.slice(1, -1)] : clause;
  if (!isVerb(verb) || verb.form === 'participle' || (verb.isParticiple && isVerb(rest[0])))
    return clause;
  const subject = readSubject(rest);
  const settledVerb = {
    ...verb,
    text: (isQuestion && maps.settledModal.get(verb.norm)) || verb.norm,
  };
  return [
    ...(subject.length > 0 ? subject : [createToken('es')]),
    settledVerb,
    ...rest.slice(subject.length),
  ];
}
