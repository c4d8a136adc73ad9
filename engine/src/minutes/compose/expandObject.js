import { isNoun } from '../text/tokens.js';

const MAX_LOOKBACK = 10;

/** The words of a phrase in `sentence` that names `noun` more fully, from its first noun on. */
function findFullForm(noun, sentence, includesAttachments) {
  const phrase = sentence.phrases.find(({ tokens }) => tokens.at(-1).norm.endsWith(noun.norm));
  if (!phrase) return undefined;
  const start = phrase.tokens.findIndex(({ isSubjectNoun }) => isSubjectNoun);
  const tokens = (includesAttachments ? phrase.extendedTokens : phrase.tokens).slice(start);
  return tokens.length > 1 || tokens[0].norm !== noun.norm ? tokens : undefined;
}

/** Gives a shortened noun its full form again: "the heap" was "the spoil heap by the gate". */
export function expandObject(action, anchor, { sentences }) {
  const { complement } = action;
  const index = complement.findIndex(({ isSubjectNoun }) => isSubjectNoun);
  const next = complement[index + 1];
  if (index < 0 || isNoun(next) || next?.pos === 'NUM') return action;
  const isLastNoun = !complement.slice(index + 1).some(isNoun);
  const earlierSentences = sentences.slice(Math.max(0, anchor.index - MAX_LOOKBACK), anchor.index);
  for (const sentence of earlierSentences.reverse()) {
    const tokens = findFullForm(complement[index], sentence, isLastNoun);
    if (tokens)
      return { ...action, source: sentence, complement: complement.toSpliced(index, 1, ...tokens) };
    if (sentence.opensTopic) break;
  }
  return action;
}
