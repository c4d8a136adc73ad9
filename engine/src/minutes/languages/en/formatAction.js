import { isAnaphor } from '../../compose/cleanTokens.js';
import { findMatches } from '../../text/patterns.js';
import { createToken, isCapitalized, isNoun, isVerb, joinTokens } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { maps, words } = lexicon;

/** Lower-cases a word that only had its capital from starting a sentence. */
export function toMidSentence(token, index, tokens) {
  const isName =
    token.party ||
    (isCapitalized(tokens[index + 1]) && isNoun(token) && isNoun(tokens[index + 1])) ||
    /^\p{Lu}(?:$|.*[\p{Lu}\d])/u.test(token.text) ||
    token.pos === 'DATE' ||
    ['weekday', 'month'].includes(token.kind);
  return token.isSentenceStart && !isName ? { ...token, text: token.norm } : token;
}

/** Writes "that wall" and "my drawing" as "the wall" and "the drawing". */
export function neutralizeDeterminer(token, index, tokens) {
  return token.pos === 'DET' &&
    !isAnaphor(tokens, index, lexicon) &&
    !['own', 'more'].includes(tokens[index + 1]?.norm) &&
    words.determinerToReplace.has(token.norm) &&
    !words.questionWord.has(token.norm)
    ? { ...token, text: 'the' }
    : token;
}

/** Fits a noun phrase from an earlier sentence into the position of an object. */
export function toObjectPhrase(tokens) {
  return tokens.map((token) =>
    token.pos === 'DET' && !words.quantifier.has(token.norm) ? { ...token, text: 'the' } : token,
  );
}

/** Whether a pronoun agrees in number with a noun phrase. */
export function canReferTo(anaphor, { tokens }) {
  const isPlural = /[^s]s$/.test(tokens.findLast(({ isSubjectNoun }) => isSubjectNoun).norm);
  return isPlural === words.pluralAnaphor.has(anaphor.norm);
}

function findParticleIndex(complement) {
  return complement.findIndex(
    (token, index) =>
      words.particle.has(token.norm) &&
      (index === 0 ||
        ['ADP', 'PUNCT', 'CCONJ', 'PART', undefined].includes(complement[index + 1]?.pos)),
  );
}

/** Writes an action as an instruction: verb first. */
export function formatAction({ verb, complement, dependentClause = [] }) {
  const tokens = [...complement, ...dependentClause].map(toMidSentence).map(neutralizeDeterminer);
  const particleIndex = findParticleIndex(tokens);
  const phrasalVerb = `${verb} ${tokens[particleIndex]?.norm}`;
  const isMovable =
    particleIndex >= 0 &&
    !tokens.slice(0, particleIndex).some(({ pos }) => pos === 'VERB' || pos === 'AUX');
  if (isMovable && maps.phrasalReplacement.has(phrasalVerb)) {
    return `${maps.phrasalReplacement.get(phrasalVerb)} ${joinTokens(tokens.toSpliced(particleIndex, 1))}`.trim();
  }
  const ordered =
    isMovable &&
    particleIndex > 1 &&
    particleIndex !== tokens.length - 2 &&
    !['get', 'have'].includes(verb)
      ? [tokens[particleIndex], ...tokens.toSpliced(particleIndex, 1)]
      : tokens;
  return `${maps.verbReplacement.get(verb) ?? verb} ${joinTokens(ordered)}`.trim();
}

/** Writes what was chosen, after the `subject` that it was chosen for, if that was spoken. */
export function formatChoice(chosen, subject) {
  const choice = `proceed with ${joinTokens(chosen.map(neutralizeDeterminer))}`;
  return subject.length > 0 ? `${joinTokens(subject)}, ${choice}` : choice;
}

export function toLabelPhrase(tokens) {
  return tokens.slice(
    Math.max(
      0,
      tokens.findIndex(
        ({ pos, norm }) =>
          pos !== 'DET' &&
          !(pos === 'ADJ' && words.stopAdjective.has(norm) && !maps.ordinal.has(norm)),
      ),
    ),
  );
}

/** Turns "could the pipe run here" into "the pipe is to run here", and "let us not" into "do not". */
export function toAssertion(tokens, isQuestion) {
  const [prohibition] = findMatches(tokens, lexicon.patterns.prohibition);
  if (prohibition?.start === 0) return [createToken('do not'), ...tokens.slice(prohibition.end)];
  if (!isQuestion || tokens[0]?.pos !== 'AUX') return tokens;
  const verbIndex = tokens.findIndex(
    (token, index) =>
      index > 1 &&
      (isVerb(token) ||
        (index > 2 &&
          words.taskVerb.has(token.norm) &&
          !isNoun(tokens[index + 1]) &&
          !isVerb(tokens[index + 1]))),
  );
  if (verbIndex < 0) return tokens;
  const isModal = words.modal.has(tokens[0].norm);
  const link = isModal
    ? `${/[^s]s$|^they$/.test(tokens[verbIndex - 1].norm) ? 'are' : 'is'} to`
    : tokens[0].norm;
  return [...tokens.slice(1, verbIndex), createToken(link), ...tokens.slice(verbIndex)];
}
