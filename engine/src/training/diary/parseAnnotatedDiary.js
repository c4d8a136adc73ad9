import { diffArrays } from 'diff';
import { tokenizeSegment } from '../../minutes/sentences/splitSentences.js';
import { joinTokens } from '../../minutes/text/tokens.js';
import { splitTextWords } from '../../sections/diary/tagger/splitDiaryWords.js';
import { TAGS_BY_MARK } from '../../sections/diary/tagger/tags.js';
import { isFigure } from '../../sections/text/words.js';

const ANNOTATION = /(\[[^[\]|]+\|[^[\]|]+\])/;
const NAME_TAGS = ['crew', 'crewContinued', 'otherFirm'];

/** Prepares `text` as drafting prepares a sentence, without the parsing that the tagger does not read. */
function splitSpokenText(text, { language, vocabulary }) {
  const spokenText = joinTokens(tokenizeSegment({ text }, 0, language));
  return splitTextWords(
    vocabulary.writeFigures(spokenText, language.lexicon.maps.number),
    vocabulary,
  );
}

/** A name's tag is on each of its words, and a figure's on its number, or else on its last word. */
function listTags(words, tag) {
  if (tag === 'crew') return words.map((_, index) => (index === 0 ? tag : 'crewContinued'));
  if (tag === 'otherFirm') return words.map(() => tag);
  const taggedWord = words.find(({ norm }) => isFigure(norm)) ?? words.at(-1);
  return words.map((word) => (word === taggedWord ? tag : 'none'));
}

/** Reads plain text, or `[text|mark]`. */
function parsePart(part) {
  if (!part.startsWith('[')) return { text: part, tag: 'none' };
  const [text, mark] = part.slice(1, -1).split('|');
  if (!(mark in TAGS_BY_MARK)) throw new Error(`mark (${mark}) of ${part} is not in TAGS_BY_MARK`);
  return { text, tag: TAGS_BY_MARK[mark] };
}

function tagPart({ text, tag }, context) {
  const words = splitSpokenText(text, context);
  const tags = listTags(words, tag);
  return words.map((word, index) => ({ ...word, tag: tags[index] }));
}

/**
 * Gives `words` the tags of `taggedWords`. The lists differ where a figure was rewritten with words
 * outside its annotation, as "[3|l] below" is to "-3 degrees".
 */
function transferTags(taggedWords, words) {
  const [sourceNorms, targetNorms] = [taggedWords, words].map((list) =>
    list.map(({ norm }) => norm),
  );
  const sourceTags = taggedWords.map(({ tag }) => tag);
  const tags = [];
  let removedTags = [];
  for (const { added, removed, value } of diffArrays(sourceNorms, targetNorms)) {
    if (added) {
      tags.push(...value.map((norm) => (isFigure(norm) && removedTags.shift()) || 'none'));
    } else if (removed) {
      removedTags = sourceTags
        .splice(0, value.length)
        .filter((tag) => tag !== 'none' && !NAME_TAGS.includes(tag));
    } else {
      tags.push(...sourceTags.splice(0, value.length));
      removedTags = [];
    }
  }
  return words.map((word, index) => ({ ...word, tag: tags[index] }));
}

/** Turns a line of the diary corpus into the words that the tagger reads, each with its `tag`. */
export function parseAnnotatedDiary(line, context) {
  const parts = line.split(ANNOTATION).map(parsePart);
  const text = parts.map((part) => part.text).join('');
  return transferTags(
    parts.flatMap((part) => tagPart(part, context)),
    splitSpokenText(text, context),
  );
}
