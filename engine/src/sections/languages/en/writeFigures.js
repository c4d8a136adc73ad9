import { applyRules } from '../../text/cues.js';
import { airCondition, condition, measure } from './diary.js';
import { person } from './general.js';
import { trade } from './trades.js';

const HOUR = String.raw`([01]?\d|2[0-3])`;
const PRONOUN_ONE = String.raw`(?<=\b(?:no|(?<!just |only )the|this|that|which|other|cold|hot|wet|warm|good|quiet|busy) )one|one(?= of)|(?<=\b(?:${airCondition}|${condition}|miserable|filthy|grim|rough|long|short|quick|bad) )one(?=,|$| today)`;
const COMPOUND_ORDINAL = '~ty[ -](?:first|second|third|(?:four|fif|six|seven|eigh|nin)th)';

const FIGURE_RULES = [
  ['zero|nought', '0'],
  ['half a dozen', '6'],
  ['a dozen', '12'],
  ['a pair of', '2'],
  ['a hundred', '1 hundred'],
  ['(?<![:.])([2-9])0[ -]([1-9])(?![:.]\\d)', '$1$2'],
  ['(?:oh|0) (\\d) hundred', '0$1:00'],
  [
    '(\\d\\d?) hundred(?: and)?(?: (\\d\\d?))?',
    (text, hundreds, rest = 0) => hundreds * 100 + Number(rest),
  ],
  ['(\\d+)[ -]?ish', '$1'],
  ['(\\d+) point (\\d)', '$1.$2'],
  ['(?:minus|negative) (\\d+)', '-$1'],
  [
    '(\\d+) (?:degrees? )?below(?: zero| freezing|(?=,|$| at| this| first| when| in| overnight| by| early| and))',
    '-$1 degrees',
  ],
  ['(\\d+) above(?: 0| freezing|(?=,|$| at| by| in))', '$1 degrees'],
  [`half (?:past )?${HOUR}`, '$1:30'],
  [`(?:a )?quarter past ${HOUR}`, '$1:15'],
  [`(?:a )?quarter to ${HOUR}`, (text, hour) => `${hour - 1}:45`],
  [`(5|10|20|25) past ${HOUR}`, (text, minute, hour) => `${hour}:${minute.padStart(2, '0')}`],
  [`(?<=at )(5|10|20|25) to ([1-9])`, (text, minute, hour) => `${hour - 1 || 12}:${60 - minute}`],
  ['(\\d+) (\\d+[ -](?:tons?|tonnes?|met(?:re|er)s?|yards?|foot|mil))', '$1 × $2'],
  [
    `(?<![-:.])${HOUR} ([1-5][05])(?! (?:degrees|men|in total|altogether|(?!hours)(?:${measure}))\\b)`,
    '$1:$2',
  ],
  ['(\\d+)[ -]handed(?! back| over| to)', '$1 strong'],
  // Recognition writes some numbers as their homophones.
  [`(?<=\\b(?:had|with|plus|there were) )for(?= (?:${trade}|${person}|from)\\b)`, '4'],
  [
    `(?:too|(?<=\\b(?:had|with|plus|there were) )to)(?= (?:${trade}|men|lads|from)(?<=s|men|from)\\b)`,
    '2',
  ],
  // "We'd 2 roofers" has been expanded to "would".
  ['(we|they|i) would(?= \\d)', '$1 had'],
  ['to day', 'today'],
];

/** Writes numbers, signs and times of day as digits. `numbers` maps number words to digits. */
export function writeFigures(text, numbers) {
  const numberRule = [
    `${PRONOUN_ONE}|${COMPOUND_ORDINAL}|(${[...numbers.keys()].join('|')})`,
    (word, numberWord) => (numberWord ? numbers.get(word.toLowerCase()) : word),
  ];
  return applyRules(text, [numberRule, ...FIGURE_RULES]);
}
