import { isNoun } from '../../text/tokens.js';
import { isMistaggedVerb, readPrecedingTokens } from './isMistaggedVerb.js';
import { lexicon } from './lexicon.js';
import { analyzeTaskVerb } from './verbForms.js';

const { words } = lexicon;
const OPEN_CLASSES = ['NOUN', 'PROPN', 'ADJ', 'VERB', 'X'];
const POSSESSIVES = ['my', 'your', 'our', 'his', 'their', 'its'];
const HYPHENATED_PARTICIPLE = /-.+ed$/;

export function isSiteWord({ norm, lemma }) {
  const forms = [lemma, norm.replace(/s$/, ''), norm.replace(/es$/, ''), ...norm.split('-')];
  return forms.some((form) => words.siteNoun.has(form));
}

/** Whether the words before are a determiner and its adjectives. */
function isInNounPhrase(before) {
  const determiner = before.findLast(({ pos, norm }) => pos !== 'ADJ' && !norm.includes('-'));
  return (
    words.article.has(determiner?.norm) || [...POSSESSIVES, 'every'].includes(determiner?.norm)
  );
}

/** The "round" of "turn that round" and "the window round the back". */
function isMistaggedParticle({ norm }, previous) {
  return norm === 'round' && (isNoun(previous) || words.anaphor.has(previous?.norm));
}

function findFunctionWordTag(token, previous, next) {
  const isDemonstrative =
    token.norm === 'that' &&
    ['NOUN', 'ADJ'].includes(next?.pos) &&
    !isNoun(previous) &&
    !isMistaggedParticle(next, token);
  if (POSSESSIVES.includes(token.norm) || isDemonstrative) return 'DET';
  if (token.pos === 'SCONJ' && words.attachingPreposition.has(token.norm)) return 'ADP';
  const isAttribute = previous?.pos === 'DET' && OPEN_CLASSES.includes(next?.pos);
  if (token.pos === 'ADV' && isAttribute) return 'ADJ';
  return isMistaggedParticle(token, previous) ? 'ADP' : undefined;
}

function findTagInNounPhrase(token, next) {
  if (token.pos === 'VERB') return token.norm.endsWith('ed') ? 'ADJ' : 'NOUN';
  const endsPhrase = ![...OPEN_CLASSES, 'CCONJ', 'NUM'].includes(next?.pos);
  return token.pos === 'ADJ' && endsPhrase && token.isUnknownWord ? 'NOUN' : undefined;
}

/** "Glazing", and the "covers" of "manhole covers". */
function isVerbalNoun(token, previous, next) {
  if (token.pos !== 'VERB' || next?.pos === 'DET') return false;
  const isInflectedSiteNoun =
    words.siteNoun.has(token.norm) && analyzeTaskVerb(token.norm)?.form !== 'base';
  return words.nounLikeVerb.has(token.norm) || (isInflectedSiteNoun && isNoun(previous));
}

/** After a singular noun a verb would end in -s: "the scissor lift". */
function continuesCompound(token, previous, next) {
  const followsSingularNoun =
    previous?.pos === 'NOUN' &&
    !previous.norm.endsWith('s') &&
    !words.trade.has(previous.norm) &&
    !words.vagueNoun.has(previous.norm);
  return (
    followsSingularNoun &&
    analyzeTaskVerb(token.norm)?.form === 'base' &&
    !['DET', 'PRON', 'NUM'].includes(next?.pos) &&
    (isSiteWord(token) || isNoun(next))
  );
}

/** The "main" of "the water main". */
function isSiteNounHead(token, previous, next) {
  const endsPhrase = ['DET', 'NOUN', 'ADJ'].includes(previous?.pos) && !isNoun(next);
  return token.pos === 'ADJ' && endsPhrase && isSiteWord(token);
}

/** The "render" of "render is cracked". */
function isSubjectOfNext(token, previous, next) {
  return (
    token.pos === 'VERB' &&
    ['is', 'are', 'needs'].includes(next?.norm) &&
    !['PRON', 'PART'].includes(previous?.pos) &&
    Boolean(analyzeTaskVerb(token.norm))
  );
}

const NOUN_RULES = [isVerbalNoun, continuesCompound, isSiteNounHead, isSubjectOfNext];

function findContentWordTag(tokens, index) {
  const [previous, token, next] = [-1, 0, 1].map((offset) => tokens[index + offset]);
  if (!OPEN_CLASSES.includes(token.pos) || token.form) return undefined;
  if (isMistaggedVerb(tokens, index)) return 'VERB';
  const startsHeading = index === 0 && tokens.length === 2 && isNoun(next);
  if (startsHeading && token.norm.endsWith('ing')) return 'NOUN';
  if (HYPHENATED_PARTICIPLE.test(token.norm) && isNoun(token)) return 'ADJ';
  const phraseTag =
    isInNounPhrase(readPrecedingTokens(tokens, index)) && findTagInNounPhrase(token, next);
  if (phraseTag) return phraseTag;
  const isMistaggedNoun = NOUN_RULES.some((matchesRule) => matchesRule(token, previous, next));
  return isMistaggedNoun || token.pos === 'X' ? 'NOUN' : undefined;
}

/** Corrects the tagger, which was trained on prose, on construction vocabulary. */
export function correctTag(token, index, tokens) {
  return (
    findFunctionWordTag(token, tokens[index - 1], tokens[index + 1]) ??
    findContentWordTag(tokens, index) ??
    token.pos
  );
}
