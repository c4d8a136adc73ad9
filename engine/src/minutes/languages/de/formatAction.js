import { removeMatches } from '../../text/patterns.js';
import { isNoun, isVerb, joinTokens, splitClauses } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { maps, patterns, words } = lexicon;
const ARTICLE_BY_ENDING = { e: 'die', en: 'den', em: 'dem', er: 'der', es: 'das' };

/** Lower-cases a word that only had its capital from starting a sentence. */
export function toMidSentence(token) {
  return token.isSentenceStart && !isNoun(token) && !token.party && token.pos !== 'DATE'
    ? { ...token, text: token.norm }
    : token;
}

/** Writes "unsere Pläne" as "die Pläne". "Unser Plan" shows no gender, and loses the word. */
export function neutralizeDeterminer(token) {
  if (token.pos !== 'DET' || !words.determinerToReplace.has(token.norm)) return [token];
  const ending = token.norm.match(/^(?:dies|welch|[mds]ein|unser|eur|ihr)(e[mnrs]?)$/)?.[1];
  return ending ? [{ ...token, text: ARTICLE_BY_ENDING[ending] }] : [];
}

/** Drops the words before `start`, and with "den" the ending of the dative plural: "den Bädern". */
function removeArticle(tokens, start) {
  const [noun, ...rest] = tokens.slice(start);
  const isDativePlural =
    tokens[0].norm === 'den' &&
    noun.norm.endsWith('ern') &&
    !/(?:leiter|mauer|nummer|ammer)n$/.test(noun.norm);
  return [isDativePlural ? { ...noun, text: noun.text.slice(0, -1) } : noun, ...rest];
}

/** Fits a noun phrase from an earlier sentence into the position of an accusative object. */
export function toObjectPhrase(tokens, isPrepositional = false) {
  const nounIndex = tokens.findIndex((token) => isNoun(token) || token.pos === 'NUM');
  if (
    isPrepositional ||
    (tokens[0]?.pos === 'DET' && nounIndex === 1 && !words.quantifier.has(tokens[0].norm))
  )
    return removeArticle(tokens, nounIndex);
  const isNominative =
    tokens[0]?.pos === 'DET' &&
    (tokens[0].norm === 'der' || (tokens[0].norm === 'ein' && tokens[1]?.norm.endsWith('er')));
  if (!isNominative) return tokens;
  return tokens.map((token, index) =>
    index < nounIndex ? { ...token, text: token.norm.replace(/(?:er|e)?$/, 'en') } : token,
  );
}

/** Whether a pronoun can agree with a noun phrase, as far as its article and ending show. */
export function canReferTo({ norm }, { tokens, preposition }) {
  const [first] = tokens;
  const hasArticle = first.pos === 'DET' && !preposition;
  const isFeminineOrPlural =
    first.pos === 'NUM' ||
    (hasArticle
      ? first.norm.endsWith('e')
      : /(?:e|en|ung|ern|ln)$/.test(tokens.findLast(isNoun).norm));
  if (words.pluralAnaphor.has(norm)) return isFeminineOrPlural;
  return !(
    words.masculineAnaphor.has(norm) &&
    hasArticle &&
    (isFeminineOrPlural || first.norm === 'das')
  );
}

/** Writes an action as an instruction: infinitive last, and no article first. */
export function formatAction({ verb, complement, dependentClause }) {
  // An instruction needs no "das" or "die" for its object: "nachkleben".
  const isPronounObject = (token, index) =>
    index === 0 && token.pos === 'PRON' && words.anaphor.has(token.norm);
  const neutral = complement
    .filter((token, index) => !isPronounObject(token, index))
    .map(toMidSentence)
    .flatMap(neutralizeDeterminer);
  const object = verb === 'kümmern' ? neutral.filter(({ norm }) => norm !== 'um') : neutral;
  const tokens = words.negativeDeterminer.has(object[0]?.norm) ? object : toObjectPhrase(object);
  // "Neu machen" and "dicht machen" need their verb as it is.
  const isResultative = verb === 'machen' && tokens.at(-1)?.pos === 'ADJ';
  const isDocument = verb === 'machen' && tokens.some(({ isGenericNoun }) => isGenericNoun);
  const replacement = isDocument ? 'erstellen' : maps.verbReplacement.get(verb);
  const text = `${joinTokens(tokens)} ${(!isResultative && replacement) || verb}`.trim();
  return dependentClause ? `${text}, ${joinTokens(dependentClause)}` : text;
}

/** Writes what was chosen, after the `subject` that it was chosen for, if that was spoken. */
export function formatChoice(chosen, subject) {
  const [choice, ...details] = splitClauses(chosen);
  const complement = removeMatches([...subject, ...choice], patterns.taskPadding);
  return (
    formatAction({ verb: 'verwenden', complement }) +
    joinTokens(details.flat()).replace(/^(?=\p{L})/u, ' ')
  );
}

/** Adjectives go with the article, since their endings would be wrong without it. */
export function toLabelPhrase(tokens) {
  const isInflected = tokens[0].pos === 'DET' || /e[mn]$/.test(tokens[0].norm);
  const start = tokens.findIndex(
    (token) => isNoun(token) || token.pos === 'NUM' || token.kind === 'ordinal',
  );
  const label = isInflected && start > 0 ? removeArticle(tokens, start) : tokens;
  return label.map((token, index) =>
    index === 0 && token.kind === 'ordinal'
      ? { ...token, text: `${token.value}.`, norm: `${token.value}.` }
      : token,
  );
}

/** Puts the subject first: "kann das Rohr hier laufen", "dann läuft das Rohr hier". */
export function toAssertion(tokens, isQuestion) {
  const isFronted = words.frontedAdverb.has(tokens[0]?.norm);
  const [verb, ...rest] = isFronted ? tokens.slice(1) : tokens;
  const headIndex = rest.findIndex(({ pos }) => !['DET', 'ADJ', 'NUM'].includes(pos));
  const isSimpleSubject =
    isNoun(rest[headIndex]) && !isNoun(rest[headIndex + 1]) && rest[headIndex + 1]?.pos !== 'NUM';
  if (!(isQuestion || isFronted) || !isVerb(verb) || !isSimpleSubject) return tokens;
  return rest.toSpliced(headIndex + 1, 0, toMidSentence(verb));
}
