import { readFileSync } from 'node:fs';
import { equalsCue } from '../../text/cues.js';
import { createWordSet } from '../../text/words.js';

// Shorter compounds are often surnames: "Rehbein", "Kronberg".
const MIN_COMPOUND_LENGTH = 9;
const MIN_MODIFIER_LENGTH = 3;
const MIN_HEAD_LENGTH = 4;

const wordSetsByPath = new Map();

function readWordSet(fileName, { meeting }) {
  const path = `../../languages/${meeting.language}/${fileName}`;
  if (!wordSetsByPath.has(path)) {
    wordSetsByPath.set(path, createWordSet(readFileSync(new URL(path, import.meta.url), 'utf8')));
  }
  return wordSetsByPath.get(path);
}

function listCompoundHeads(word) {
  if (word.length < MIN_COMPOUND_LENGTH) return [];
  return [...word]
    .map((_, index) => word.slice(index))
    .slice(MIN_MODIFIER_LENGTH, 1 - MIN_HEAD_LENGTH);
}

/** dictionary.txt holds the words of site talk, without names and regular inflections. */
export function isDictionaryWord(word, context) {
  const { vocabulary } = context;
  const dictionary = readWordSet('dictionary.txt', context);
  const isListed = (form, minStemLength = 0) =>
    vocabulary.inflections.some((ending) => {
      const stem = form.slice(0, form.length - ending.length);
      return form.endsWith(ending) && stem.length >= minStemLength && dictionary.has(stem);
    });
  const lastPart = word.split('-').at(-1);
  const heads = vocabulary.hasCompounds ? listCompoundHeads(lastPart) : [];
  return (
    equalsCue(lastPart, vocabulary.derivedForm) ||
    isListed(lastPart) ||
    heads.some((head) => isListed(head, MIN_HEAD_LENGTH))
  );
}

/** names.txt holds the surnames and firms' names that look like ordinary words. */
export function isListedName(word, context) {
  return (
    readWordSet('names.txt', context).has(word) || equalsCue(word, context.vocabulary.surnameForm)
  );
}
