import { createSumReplacement } from '../statedSum.js';
import { trade } from './trades.js';

const WORD = String.raw`\p{L}+`;
const COUNT = String.raw`(\d+)`;
const CREW = '(?:gang|crew|team)';
const MEN = '(?:men|lads|guys|boys|blokes|people|operatives)';
const PROMISED = '(?:promised|booked|planned|due)';
const NOT_AFTER_COUNT = String.raw`(?<!\d(?: ${WORD}){0,2} )`;
const COMPANIONS = String.raw`(?:that is \S+ )?(?:and|plus|with) (?:his|her|an?|\d+)(?! second ${CREW})(?: \d+)?[^,\d]{0,50}`;
const STATED_SUM = `(?:(?:so that is|so|that is|that makes|making) ${COUNT}|${COUNT} (?:in all|altogether))`;
const SUM_END = String.raw`(?: men| of them|(?=,|$| (?:on|in|at|today|there|~ing)\b))`;

const replaceWithSum = createSumReplacement((count) => `with ${count} men`);

// Each rule rewrites a count that is given indirectly, as `[cue, replacement]`.
export const countRules = [
  ['(?:a )?couple of', '2'],
  [`(?:another )?${COUNT} (?:more|extra|additional)(?! than| or)`, 'another $1'],
  ['m and e', 'M&E'],
  [`${COUNT}[ -](?:man|person) ${CREW}`, '$1 men'],
  [`${COUNT}(?: ${MEN})? in (the ${WORD} ${CREW})`, '$1 men from $2'],
  [`${COUNT}(?: ${MEN})? (?:on|doing) (traffic management|security|logistics)`, '$1 men from $2'],
  [`${COUNT} (${WORD}) (?:from|off) (?:the|an) agency`, '$1 agency $2'],
  [`${COUNT} of (${WORD})'s ${MEN}`, '$1 men from $2'],
  [`${COUNT} of (?:us|ours|our own|our|my own|my)`, '$1 own'],
  [`(?:our|my) own ${COUNT}(?= (?:${trade})(?!\\p{L}))`, '$1 own'],
  [
    `(${WORD}) and (${WORD}(?: ${WORD})?) had ${COUNT}(?: ${MEN})? each`,
    '$1 had $3 men, $2 had $3 men',
  ],
  ['on (?:his|her) own|by (?:him|her)self|single[ -]handed', 'with 1 man'],
  // "Roofers x 4".
  [`(?<!\\d )(?:x ?|times )${COUNT}`, ', $1,'],

  // These add a person who is named, and not counted.
  [
    `${COUNT}( ${WORD}) and an? (?:supervisor|foreman|ganger|apprentice|mate)(?= from)`,
    (text, count, trade) => `${Number(count) + 1}${trade}`,
  ],
  [
    `${COUNT}(?: ${MEN})? plus (?:the|their|an?) (?:supervisor|foreman|ganger|apprentice)`,
    (text, count) => `${Number(count) + 1} men`,
  ],
  // "Kev and his 2 lads, so 3".
  [`${NOT_AFTER_COUNT}${COMPANIONS},? ${STATED_SUM}${SUM_END}`, replaceWithSum],
  [
    `${NOT_AFTER_COUNT}(?:and|with) (?:his|her) (?:mate|lad|boy|apprentice|labou?rer)`,
    'with 2 men',
  ],
  [`and ${COUNT} of (?:his|her) ${MEN}`, (text, count) => `with ${Number(count) + 1} men`],

  // These drop the count that was only promised.
  [`(?:instead of|rather than)(?: ${WORD}){0,2} #(?=,? (?:only |just )?\\d)`, ''],
  [`\\d+( ${WORD})? ${PROMISED}(?: in)?,? but (?:only )?${COUNT}`, '$2$1'],
  [
    `${PROMISED}(?: us| me)? \\d+( ~s)?(?:,? ${WORD}){0,4} (?:sent|got|had|only) ${COUNT}`,
    'had $2$1',
  ],
];
