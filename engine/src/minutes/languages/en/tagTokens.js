import model from 'wink-eng-lite-web-model';
import winkNlp from 'wink-nlp';
import { createToken, isCapitalized, isNoun, isVerb } from '../../text/tokens.js';
import { correctTag } from './correctTag.js';
import { getAuxiliary } from './expandContractions.js';
import { readPunctuatedPart } from './isMistaggedVerb.js';
import { lexicon } from './lexicon.js';
import { markNumbers } from './markNumbers.js';
import { analyzeVerb } from './verbForms.js';

const HYPHEN_OR_CLITIC = /(?<=\p{L})-|'s$/gu;

const nlp = winkNlp(model, ['pos']);
export const isUnknownWord = nlp.readDoc('').isOOV;

/** Tags with wink-nlp, which may split a token further: the last part's tag then counts. */
function addPartsOfSpeech(tokens) {
  // A capital that only starts the sentence would make a name of "Lovely".
  const inputs = tokens.map(({ text, norm }, index) =>
    (index === 0 && norm !== 'i' && !isUnknownWord(norm) && !isCapitalized(tokens[1])
      ? norm
      : text
    ).replace(HYPHEN_OR_CLITIC, ''),
  );
  const document = nlp.readDoc(inputs.join(' '));
  const [texts, tags, lemmas] = [nlp.its.value, nlp.its.pos, nlp.its.lemma].map((property) =>
    document.tokens().out(property),
  );
  let partIndex = -1;
  return tokens.map((token, index) => {
    let remainingLength = inputs[index].replaceAll(' ', '').length;
    while (remainingLength > 0 && partIndex < texts.length - 1) {
      partIndex += 1;
      remainingLength -= texts[partIndex].length;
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
  // In "the edging's lifting at the corner", no other word can be the verb.
  const isProgressive =
    next?.norm.endsWith('ing') &&
    !readPunctuatedPart(tokens, index).some((other) => other !== next && isVerb(other));
  const isParticiple = next?.norm.endsWith('ed') || next?.norm === 'fine' || isProgressive;
  const isModifier = (isParticiple || next?.pos === 'ADJ') && isNoun(afterNext);
  // "Your map's Monday" gives a date.
  const isPossessed = isNoun(next) && !isParticiple && !lexicon.maps.weekday.has(next.norm);
  if (!next || next.pos === 'PUNCT' || isModifier || isPossessed) {
    return [{ ...token, pos: 'ADJ', form: 'possessive' }];
  }
  const { segmentIndex } = token;
  const host = token.text.slice(0, -2);
  const hasObject = next.norm.endsWith('ed') && ['DET', 'PRON'].includes(afterNext?.pos);
  const auxiliary = hasObject ? 'has' : getAuxiliary([next]);
  return [
    createToken(host, {
      pos: 'NOUN',
      segmentIndex,
      isUnknownWord: isUnknownWord(host.toLowerCase()),
    }),
    createToken(auxiliary, { pos: 'AUX', lemma: auxiliary === 'is' ? 'be' : 'have', segmentIndex }),
  ];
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
