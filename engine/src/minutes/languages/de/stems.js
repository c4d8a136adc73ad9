import { lexicon } from './lexicon.js';

const { words } = lexicon;
const MIN_PART_LENGTH = 3;
const COMBINING_MARKS = /\p{M}/gu;
const SUFFIX = /(?<=.{3})(?:ungen|ung|ern|en|er|es|e|(?<=el)n|(?<!s)s)$/;

export const ADJECTIVE_ENDING = /e[mnrs]?$/;

export const removeUmlauts = (word) => word.normalize('NFD').replace(COMBINING_MARKS, '');

export function stemWord(word) {
  return removeUmlauts(word).replaceAll('ß', 'ss').replace(SUFFIX, '');
}

export const siteStems = new Set([...words.siteNoun].map(stemWord));

/** Whether a noun, or the first or last part of a compound, belongs to building work. */
export function isSiteWord({ terms }) {
  return terms.some((term) => {
    const splitIndexes = [...term]
      .map((_, index) => index)
      .slice(MIN_PART_LENGTH, 1 - MIN_PART_LENGTH);
    return (
      siteStems.has(term) ||
      splitIndexes.some(
        (index) =>
          siteStems.has(term.slice(index)) ||
          (index > MIN_PART_LENGTH && siteStems.has(term.slice(0, index))),
      )
    );
  });
}
