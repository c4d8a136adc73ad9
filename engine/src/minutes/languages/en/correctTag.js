import { isNoun, isVerb, isWord, splitBefore } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { analyzeTaskVerb } from './verbForms.js';

const { maps, words } = lexicon;
const OPEN_CLASSES = ['NOUN', 'PROPN', 'ADJ', 'VERB', 'X'];
const POSSESSIVES = ['my', 'your', 'our', 'his', 'their', 'its'];
const OBJECT_PRONOUNS = ['it', 'them', 'me', 'us', 'him'];

export function isSiteWord({ norm, lemma }) {
  const forms = [lemma, norm.replace(/s$/, ''), norm.replace(/es$/, ''), ...norm.split('-')];
  return forms.some((form) => words.siteNoun.has(form));
}

function isInVerbPosition({ form }, before, next) {
  const [previous, beforePrevious] = before.filter(({ pos }) => pos !== 'ADV').reverse();
  const hasObject =
    words.article.has(next?.norm) ||
    [...OBJECT_PRONOUNS, 'both', 'those', 'these'].includes(next?.norm);
  if (form !== 'base')
    return form !== 'thirdPerson' && ['be', 'need', 'want'].includes(previous?.lemma);
  if (['i', 'we', 'they', 'please', ...words.modal].includes(previous?.norm)) return true;
  const followsInvertedSubject =
    words.modal.has(before[0]?.norm) &&
    before[1]?.pos === 'DET' &&
    isNoun(previous) &&
    !before.slice(1).some(isVerb);
  if (followsInvertedSubject && !isNoun(next) && !isVerb(next)) return true;
  if (previous?.norm === 'you' && words.modal.has(beforePrevious?.norm)) return true;
  return (
    hasObject && (!previous || previous.pos === 'PUNCT' || ['to', 'and'].includes(previous.norm))
  );
}

/** Whether the words before are a determiner and its adjectives. */
function isInNounPhrase(before) {
  const determiner = before.findLast(({ pos, norm }) => pos !== 'ADJ' && !norm.includes('-'));
  return (
    words.article.has(determiner?.norm) || [...POSSESSIVES, 'every'].includes(determiner?.norm)
  );
}

/** The tokens between the punctuation marks on both sides of `index`. */
export function readPunctuatedPart(tokens, index) {
  return splitBefore(tokens, (token) => !isWord(token)).find((part) =>
    part.includes(tokens[index]),
  );
}

/** Whether a noun is really the only verb of its clause: "the cable stops at unit ten". */
function isMistaggedPredicate(tokens, index) {
  const [previous, token, next] = [-1, 0, 1].map((offset) => tokens[index + offset]);
  if (previous?.norm === 'is')
    return (
      token.norm.endsWith('ing') && ['ADP', 'ADV'].includes(next?.pos) && isNoun(tokens[index - 2])
    );
  const followsLabel = previous?.pos === 'NUM' && isNoun(tokens[index - 2]) && isNoun(next);
  return (
    words.predicateVerb.has(token.lemma) &&
    (isNoun(previous) || followsLabel || words.pluralAnaphor.has(previous?.norm)) &&
    /s$|se$/.test(previous.norm) !== token.norm.endsWith('s') &&
    Boolean(next) &&
    isWord(next) &&
    next.norm !== 'of' &&
    !readPunctuatedPart(tokens, index).some((other) => isVerb(other) && !other.norm.endsWith('ing'))
  );
}

/** The "pointing" of "a sensor pointing at the ledge" is no masonry. */
function isMistaggedParticiple({ norm }, previous, next) {
  return (
    words.directionParticiple.has(norm) && isNoun(previous) && words.directionLead.has(next?.norm)
  );
}

/** The "round" of "turn that round" and "the window round the back". */
function isMistaggedParticle({ norm }, previous) {
  return norm === 'round' && (isNoun(previous) || words.anaphor.has(previous?.norm));
}

/** Corrects the tagger, which was trained on prose, on construction vocabulary. */
export function correctTag(token, index, tokens) {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (POSSESSIVES.includes(token.norm)) return 'DET';
  if (
    token.norm === 'that' &&
    ['NOUN', 'ADJ'].includes(next?.pos) &&
    !isNoun(previous) &&
    !isMistaggedParticle(next, token)
  )
    return 'DET';
  if (token.pos === 'SCONJ' && words.attachingPreposition.has(token.norm)) return 'ADP';
  if (token.pos === 'ADV' && previous?.pos === 'DET' && OPEN_CLASSES.includes(next?.pos))
    return 'ADJ';
  if (isMistaggedParticle(token, previous)) return 'ADP';
  if (!OPEN_CLASSES.includes(token.pos) || token.form) return token.pos;
  if (isMistaggedPredicate(tokens, index) || isMistaggedParticiple(token, previous, next))
    return 'VERB';
  const taskVerb = analyzeTaskVerb(token.norm);
  const before = tokens.slice(Math.max(0, index - 4), index);
  if (taskVerb && isInVerbPosition(taskVerb, before, next)) return 'VERB';
  if (
    index === 0 &&
    (OBJECT_PRONOUNS.includes(next?.norm) || next?.norm === 'the') &&
    !isVerb(tokens[2]) &&
    !words.discourseMarker.has(token.norm) &&
    (token.pos !== 'ADJ' || taskVerb) &&
    !words.vagueNoun.has(token.norm) &&
    !maps.weekday.has(token.norm)
  )
    return 'VERB';
  if (index === 0 && tokens.length === 2 && token.norm.endsWith('ing') && isNoun(next))
    return 'NOUN';
  if (/-.+ed$/.test(token.norm) && isNoun(token)) return 'ADJ';
  if (isInNounPhrase(before)) {
    const isLast = !OPEN_CLASSES.includes(next?.pos) && !['CCONJ', 'NUM'].includes(next?.pos);
    if (token.pos === 'VERB') return token.norm.endsWith('ed') ? 'ADJ' : 'NOUN';
    if (token.pos === 'ADJ' && isLast && token.isUnknownWord) return 'NOUN';
  }
  if (
    token.pos === 'VERB' &&
    (words.nounLikeVerb.has(token.norm) ||
      (taskVerb?.form !== 'base' && isNoun(previous) && words.siteNoun.has(token.norm))) &&
    next?.pos !== 'DET'
  )
    return 'NOUN';
  // After a singular noun a verb would end in -s: "the scissor lift".
  const continuesCompound =
    previous?.pos === 'NOUN' &&
    !previous.norm.endsWith('s') &&
    taskVerb?.form === 'base' &&
    !words.trade.has(previous.norm) &&
    !words.vagueNoun.has(previous.norm);
  if (
    continuesCompound &&
    !['DET', 'PRON', 'NUM'].includes(next?.pos) &&
    (isSiteWord(token) || isNoun(next))
  )
    return 'NOUN';
  if (
    token.pos === 'ADJ' &&
    isSiteWord(token) &&
    !isNoun(next) &&
    ['DET', 'NOUN', 'ADJ'].includes(previous?.pos)
  )
    return 'NOUN';
  const isSubject = token.pos === 'VERB' && ['is', 'are', 'needs'].includes(next?.norm);
  if (isSubject && taskVerb && previous?.pos !== 'PRON' && previous?.pos !== 'PART') return 'NOUN';
  return token.pos === 'X' ? 'NOUN' : token.pos;
}
