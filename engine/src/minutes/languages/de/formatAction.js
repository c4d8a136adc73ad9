import { findObjectHead } from '../../compose/actionParts.js';
import { isNoun, joinTokens, splitBefore } from '../../text/tokens.js';
import { findPlainVerb } from '../findPlainVerb.js';
import { lexicon } from './lexicon.js';
import { neutralizeDeterminer, toBareObject, toMidSentence } from './nounPhrases.js';
import { getNounClass } from './wordClasses.js';

const { maps, words } = lexicon;

/** Writes "rausschneiden" as "herausschneiden". */
function toWrittenParticle(verb) {
  const particle = [...maps.writtenParticle.keys()].find((spoken) => verb.startsWith(spoken));
  const isParticle = particle && !words.inseparableVerb.has(verb.split(' ')[0]);
  return isParticle ? verb.replace(particle, maps.writtenParticle.get(particle)) : verb;
}

function selectVerb(spokenVerb, tokens) {
  const [verb, ...auxiliaries] = spokenVerb.split(' ');
  // "Neu machen" and "dicht machen" need their verb as it is.
  if (verb === 'machen' && tokens.at(-1)?.pos === 'ADJ') return spokenVerb;
  const plainVerb = findPlainVerb(verb, findObjectHead(tokens, lexicon), lexicon, getNounClass);
  return [plainVerb ?? toWrittenParticle(verb), ...auxiliaries].join(' ');
}

/** Writes "für das Dach einen Plan" as "einen Plan für das Dach". */
function putObjectFirst(tokens) {
  const start = tokens.findIndex(
    ({ pos, norm }, index) =>
      pos === 'DET' && isNoun(tokens[index - 1]) && !['der', 'des', 'dem'].includes(norm),
  );
  const end = tokens.findIndex((token, index) => index > start && isNoun(token)) + 1;
  return tokens[0]?.pos === 'ADP' && start > 0 && end === tokens.length
    ? [...tokens.slice(start), ...tokens.slice(0, start)]
    : tokens;
}

function formatStep(verb, complement) {
  // An instruction needs no "das" or "die" for its object: "nachkleben".
  const isPronounObject = (token, index) =>
    token.pos === 'PRON' &&
    (words.anaphor.has(token.norm) || words.personAnaphor.has(token.norm)) &&
    complement[index - 1]?.pos !== 'ADP';
  const neutral = complement
    .filter((token, index) => !isPronounObject(token, index))
    .map(toMidSentence)
    .flatMap(neutralizeDeterminer);
  const tokens = toBareObject(putObjectFirst(neutral));
  return `${joinTokens(tokens)} ${selectVerb(verb, tokens)}`.trim();
}

/** Writes an action as an instruction: infinitive last, and no article first. */
export function formatAction({ verb, complement, dependentClause }) {
  const tokens = [...complement, { text: verb }];
  const text = splitBefore(tokens, (_, index) => tokens[index - 1].endsStep)
    .map((step) => formatStep(step.at(-1).text, step.slice(0, -1)))
    .join(' und ');
  return dependentClause ? `${text}, ${joinTokens(dependentClause.map(toMidSentence))}` : text;
}
