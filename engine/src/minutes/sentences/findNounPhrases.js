import { getNounTerms } from '../text/terms.js';
import { isNoun, splitBefore } from '../text/tokens.js';

const MAX_ATTACHMENT_COUNT = 2;

const isModifier = (token) => ['DET', 'ADJ', 'NUM'].includes(token.pos) && !token.isDiscourseMarker;

/** A number or letter that names which one is meant: "plot 7", "Haus B". */
export const isLabel = (token) => token.pos === 'NUM' || /^\p{Lu}\d*$/u.test(token.text);

/** Finds `[start, end)` of each run of determiner, modifiers, nouns and label. */
function findBaseSpans(tokens) {
  const isPart = (index) => index >= 0 && (isNoun(tokens[index]) || isModifier(tokens[index]));
  const continuesRun = (index) => {
    if (!isPart(index) || !isPart(index - 1)) return false;
    // The adjective of "short four packs" belongs to the verb, unlike that of "the last four packs".
    if (tokens[index].pos === 'NUM' && tokens[index - 1].pos === 'ADJ') return isPart(index - 2);
    if (!isNoun(tokens[index - 1]))
      return tokens[index].pos !== 'DET' || tokens[index - 1].pos === 'DET';
    return isNoun(tokens[index]) || (isLabel(tokens[index]) && !isNoun(tokens[index + 1]));
  };
  return splitBefore([...tokens.keys()], (index) => !continuesRun(index)).flatMap((indexes) => {
    const headIndex = indexes.findLast((index) => isNoun(tokens[index]));
    if (headIndex === undefined) return [];
    const hasLabel = indexes.includes(headIndex + 1) && isLabel(tokens[headIndex + 1]);
    return { start: indexes[0], end: headIndex + (hasLabel ? 2 : 1) };
  });
}

/**
 * Finds the noun phrases that name a thing. `tokens` is the phrase itself, and `extendedTokens`
 * adds the prepositional phrases that follow it: "the gate" and "the gate on the loading bay".
 */
export function findNounPhrases(tokens, { words }) {
  const spans = findBaseSpans(tokens).filter(({ start, end }) =>
    tokens.slice(start, end).some(({ isSubjectNoun }) => isSubjectNoun),
  );
  return spans.map(({ start, end }, spanIndex) => {
    let extendedEnd = end;
    for (const next of spans.slice(spanIndex + 1, spanIndex + 1 + MAX_ATTACHMENT_COUNT)) {
      const isAttached =
        next.start === extendedEnd + 1 && words.attachingPreposition.has(tokens[extendedEnd].norm);
      // "Pallets in front of it" would end as "pallets in front".
      const needsPronoun =
        tokens[next.end]?.pos === 'ADP' &&
        words.attributeLead.has(tokens[next.end].norm) &&
        tokens[next.end + 1]?.pos === 'PRON';
      if (!isAttached || needsPronoun) break;
      extendedEnd = next.end;
    }
    const preposition = tokens[start - 1]?.pos === 'ADP' ? tokens[start - 1] : undefined;
    return {
      start,
      end,
      preposition,
      isAttached: Boolean(preposition) && spans[spanIndex - 1]?.end === start - 1,
      tokens: tokens.slice(start, end),
      extendedTokens: tokens.slice(start, extendedEnd),
      terms: getNounTerms(tokens.slice(start, end)),
    };
  });
}
