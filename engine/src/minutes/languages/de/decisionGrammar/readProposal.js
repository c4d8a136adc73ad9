import { isNoun, isVerb } from '../../../text/tokens.js';
import { lexicon } from '../lexicon.js';

const { words } = lexicon;

const isAgent = ({ norm, text, pos }, index, clause) =>
  ['wir', 'ich', 'man', 'ma'].includes(norm) ||
  (pos === 'PRON' && isVerb(clause[index - 1]) && ['Sie', 'ihr', 'du'].includes(text));

/**
 * Reads "dann ziehen wir das Dach vor" as `{ verb, forefield, complement }`. A clause without an
 * agent is a proposal if it is an imperative, or continues one: "und bauen es neu".
 */
export function readProposal(clause) {
  const agent = clause.find(isAgent);
  // In "keine lauten Arbeiten", the tagger takes the adjective for a verb.
  const isAttribute = (index) => clause[index - 1]?.pos === 'DET' && isNoun(clause[index + 1]);
  const verbs = clause.filter((candidate, index) => isVerb(candidate) && !isAttribute(index));
  const token =
    verbs.findLast(({ pos, lemma }) => pos === 'VERB' && lemma !== 'lassen') ?? verbs.at(-1);
  if (!token) return undefined;
  const isInfinitive =
    token.form === 'zuInfinitive' || clause[clause.indexOf(token) - 1]?.norm === 'zu';
  const isImperative =
    clause[0] === token &&
    token.pos === 'VERB' &&
    token.form !== 'participle' &&
    clause.length > 1 &&
    verbs.length === 1 &&
    (token.form === 'firstPerson' || !words.activeOnlyVerb.has(token.lemma));
  const isBareInfinitive =
    verbs.length === 1 &&
    token.form === 'base' &&
    token === clause.at(-1) &&
    !words.activeOnlyVerb.has(token.lemma);
  const isPast =
    (verbs[0].form === 'past' && !words.modal.has(verbs[0].lemma)) ||
    (verbs.length > 1 &&
      token.isParticiple &&
      verbs.some(({ lemma }) => ['haben', 'sein'].includes(lemma)));
  if (isPast || !(agent || isInfinitive || isImperative || isBareInfinitive)) return undefined;
  const particle = clause.findLast(
    ({ text }, index) =>
      words.particle.has(text) &&
      index > clause.indexOf(token) &&
      ['ADP', undefined].includes(clause[index + 1]?.pos),
  );
  const isKept = (candidate, index) =>
    !verbs.includes(candidate) &&
    ![agent, particle].includes(candidate) &&
    !(candidate.norm === 'zu' && isVerb(clause[index + 1]));
  return {
    // "Ich hätte gern" is a wish.
    verb:
      token.lemma === 'haben' && token.form === 'subjunctive'
        ? 'wollen'
        : (particle?.norm ?? '') + token.lemma,
    isLeft: token.lemma !== 'lassen' && verbs.some(({ lemma }) => lemma === 'lassen'),
    complement: clause.filter(isKept),
  };
}
