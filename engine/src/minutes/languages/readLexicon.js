import { readdirSync, readFileSync } from 'node:fs';
import { mapValues } from '@chalkline/domain/collections';
import { compilePatterns } from '../text/patterns.js';

function parseSections(content) {
  const groups = {};
  for (const section of content.replace(/^#.*$/gm, '').split(/^\[/m).slice(1)) {
    const [, group, name, body] = section.match(/^(\w+)\.(\w+)\]([^]*)$/);
    if (groups[group]?.[name]) throw new Error(`section (${group}.${name}) is defined twice`);
    const entries = body.split(/[,\n]/).map((entry) => entry.trim());
    groups[group] = { ...groups[group], [name]: entries.filter(Boolean) };
  }
  return groups;
}

/**
 * Parses a lexicon. Its sections are `[words.NAME]` (a set), `[map.NAME]` (`key = value`),
 * `[pattern.NAME]` (matched on demand), `[cue.NAME]` (matched on every sentence, and a feature of
 * the classifier), `[date.RULE]` (resolved by that rule of dateRules.js) and `[misheard.WORD]` (the
 * first word of a match is read as WORD). A match of `[idiom.VERB]` is written as VERB.
 * `[noun.CLASS]`, `[verb.CLASS]` and `[gender.CLASS]` list the words of a class.
 *
 * A pattern is a list of elements: `word`, `lemma~`, `{TAG}` (part of speech, verb form or token
 * kind), `a|b` (either), `a?` (optional), `*` (up to five words), `^` and `$` (clause boundaries).
 * The elements before a `<` or after a `>` have to be there, and are not part of the match.
 */
function parseLexicon(content) {
  const {
    words,
    map,
    pattern = {},
    cue,
    date = {},
    misheard = {},
    idiom = {},
    ...classes
  } = parseSections(content);
  return {
    words: mapValues(words, (entries) => new Set(entries)),
    maps: mapValues(map, (entries) => new Map(entries.map((entry) => entry.split(' = ')))),
    patterns: mapValues(pattern, (entries) => compilePatterns({ match: entries })),
    cues: compilePatterns(cue),
    dates: compilePatterns(date),
    classes,
    idioms: compilePatterns(idiom),
    recognitionErrors: compilePatterns(misheard),
  };
}

export function readLexicon(url) {
  return parseLexicon(readFileSync(url, 'utf8'));
}

/** Reads all files of a directory as one lexicon. Run `npm run train` after changing one. */
export function readLexiconDirectory(directoryUrl) {
  const contents = readdirSync(directoryUrl)
    .sort()
    .map((fileName) => readFileSync(new URL(fileName, directoryUrl), 'utf8'));
  return parseLexicon(contents.join('\n'));
}
