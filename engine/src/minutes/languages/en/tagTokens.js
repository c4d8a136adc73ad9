import model from 'wink-eng-lite-web-model';
import winkNlp from 'wink-nlp';
import {
  createToken,
  isCapitalized,
  isNoun,
  isVerb,
  mergeTokens,
  splitBefore,
} from '../../text/tokens.js';
import { getAuxiliary } from './expandContractions.js';
import { lexicon } from './lexicon.js';
import { analyzeTaskVerb, analyzeVerb } from './verbForms.js';

const { maps, words } = lexicon;
const nlp = winkNlp(model, ['pos']);
export const isUnknownWord = nlp.readDoc('').isOOV;
const OPEN_CLASSES = ['NOUN', 'PROPN', 'ADJ', 'VERB', 'X'];
const POSSESSIVES = ['my', 'your', 'our', 'his', 'their', 'its'];
const OBJECT_PRONOUNS = ['it', 'them', 'me', 'us', 'him'];

/** Tags with wink-nlp, which may split a token further: the last part's tag then counts. */
function addPartsOfSpeech(tokens) {
  // A capital that only starts the sentence would make a name of "Lovely".
  const inputs = tokens.map(({ text, norm }, index) =>
    (index === 0 && norm !== 'i' && !isUnknownWord(norm) && !isCapitalized(tokens[1])
      ? norm
      : text
    ).replace(/(?<=\p{L})-|'s$/gu, ''),
  );
  const document = nlp.readDoc(inputs.join(' '));
  const [texts, tags, lemmas] = [nlp.its.value, nlp.its.pos, nlp.its.lemma].map((property) =>
    document.tokens().out(property),
  );
  let partIndex = -1;
  return tokens.map((token, index) => {
    for (
      let length = 0;
      length < inputs[index].replaceAll(' ', '').length && partIndex < texts.length - 1;
    ) {
      length += texts[++partIndex].length;
    }
    const lemma = texts[partIndex]?.toLowerCase() === token.norm ? lemmas[partIndex] : undefined;
    return {
      ...token,
      pos: token.pos ?? (tags[partIndex] === 'PUNCT' ? 'SYM' : tags[partIndex]),
      lemma: lemma?.toLowerCase() ?? token.norm,
      isUnknownWord: isUnknownWord(token.norm),
    };
  });
}

/** "The wall's dry" holds an auxiliary; "the client's agent" does not. */
function splitAuxiliary(token, index, tokens) {
  if (!token.norm.endsWith("'s")) return [token];
  const [next, afterNext] = tokens.slice(index + 1, index + 3);
  const isParticiple = next?.norm.endsWith('ed') || next?.norm === 'fine';
  const isModifier = (isParticiple || next?.pos === 'ADJ') && isNoun(afterNext);
  if (!next || next.pos === 'PUNCT' || isModifier || (isNoun(next) && !isParticiple)) {
    return [{ ...token, pos: 'ADJ', form: 'possessive' }];
  }
  const { segmentIndex } = token;
  const host = token.text.slice(0, -2);
  const auxiliary = getAuxiliary([next]);
  return [
    createToken(host, {
      pos: 'NOUN',
      segmentIndex,
      isUnknownWord: isUnknownWord(host.toLowerCase()),
    }),
    createToken(auxiliary, { pos: 'AUX', lemma: auxiliary === 'is' ? 'be' : 'have', segmentIndex }),
  ];
}

function isInVerbPosition({ form }, before, next) {
  const [previous, beforePrevious] = before.filter(({ pos }) => pos !== 'ADV').reverse();
  const hasObject = words.article.has(next?.norm) || OBJECT_PRONOUNS.includes(next?.norm);
  if (form !== 'base')
    return form !== 'thirdPerson' && ['be', 'need', 'want'].includes(previous?.lemma);
  if (['i', 'we', 'they', 'please', ...words.modal].includes(previous?.norm)) return true;
  if (previous?.norm === 'you' && words.modal.has(beforePrevious?.norm)) return true;
  return (
    hasObject && (!previous || previous.pos === 'PUNCT' || ['to', 'and'].includes(previous.norm))
  );
}

/** Whether the words before are a determiner and its adjectives. */
function isInNounPhrase(before) {
  const determiner = before.findLast(({ pos, norm }) => pos !== 'ADJ' && !norm.includes('-'));
  return words.article.has(determiner?.norm) || POSSESSIVES.includes(determiner?.norm);
}

/** Corrects the tagger, which was trained on prose, where site talk misleads it. */
function correctTag(token, index, tokens) {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (POSSESSIVES.includes(token.norm)) return 'DET';
  if (token.norm === 'that' && ['NOUN', 'ADJ'].includes(next?.pos) && !isNoun(previous))
    return 'DET';
  if (token.pos === 'SCONJ' && words.attachingPreposition.has(token.norm)) return 'ADP';
  if (token.pos === 'ADV' && previous?.pos === 'DET' && OPEN_CLASSES.includes(next?.pos))
    return 'ADJ';
  if (!OPEN_CLASSES.includes(token.pos) || token.form) return token.pos;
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
  if (token.pos === 'VERB' && words.nounLikeVerb.has(token.norm) && next?.pos !== 'DET')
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

function parseNumber(word) {
  if (/^20\d\d$/.test(word)) return { kind: 'year', value: Number(word) };
  const [, digits, suffix] = word.match(/^(\d+)(st|nd|rd|th)?$/) ?? [];
  if (digits) return { kind: suffix ? 'ordinal' : 'number', value: Number(digits) };
  const parts = word.split(/[- ]/);
  const values = parts.map((part) => Number(maps.number.get(part) ?? maps.ordinal.get(part)));
  if (values.some(Number.isNaN)) return undefined;
  const kind = maps.ordinal.has(parts.at(-1)) ? 'ordinal' : 'number';
  return { kind, value: values[0] + (values[1] ?? 0) };
}

/** Marks numbers and ordinals, and joins a "twenty fourth" that was written as two words. */
function markNumbers(tokens) {
  const isUnitAfterTens = (token, index) =>
    maps.number.get(tokens[index - 1].norm) >= 20 && parseNumber(token.norm)?.value < 10;
  return splitBefore(tokens, (token, index) => !isUnitAfterTens(token, index)).map((parts) => {
    const token = parts.length > 1 ? mergeTokens(parts) : parts[0];
    const number = parseNumber(token.norm);
    return number ? { ...token, ...number, pos: number.kind === 'ordinal' ? 'ADJ' : 'NUM' } : token;
  });
}

/** Adds `pos` (a Universal Dependencies tag), `lemma` and a verb's `form` to a sentence's tokens. */
export function tagTokens(untaggedTokens) {
  const tokens = addPartsOfSpeech(untaggedTokens).flatMap(splitAuxiliary);
  tokens.forEach((token, index) => {
    token.pos = correctTag(token, index, tokens);
    if (token.pos === 'VERB') Object.assign(token, analyzeVerb(token));
  });
  return markNumbers(tokens);
}

export function stemWord(word) {
  return model.addons.stem(word);
}

export function isSiteWord({ norm, lemma }) {
  const forms = [lemma, norm.replace(/s$/, ''), norm.replace(/es$/, ''), ...norm.split('-')];
  return forms.some((form) => words.siteNoun.has(form));
}
