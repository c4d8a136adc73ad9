import { applyRules } from '../../text/cues.js';

const HOUR = String.raw`([01]?\d|2[0-3])`;
const TENS = [
  'zwanzig',
  'dreißig',
  'vierzig',
  'fünfzig',
  'sechzig',
  'siebzig',
  'achtzig',
  'neunzig',
];
const GROUP_SIZES = [
  'zweit',
  'dritt',
  'viert',
  'fünft',
  'sechst',
  'siebt',
  'acht',
  'neunt',
  'zehnt',
  'elft',
  'zwölft',
];

// Both lists begin at 2.
const getListedValue = (list, word) => list.indexOf(word.toLowerCase()) + 2;

const FIGURE_RULES = [
  ['null', '0'],
  ['zwoa?', '2'],
  ['ein halbes dutzend', '6'],
  ['ein dutzend', '12'],
  ['(?<=nur )einer(?=,|$)', '1'],
  ['(?<!(?:ist|hat|nur|noch) )eins|ein(?:em|en)?(?= Grad| Uhr)', '1'],
  [
    `zu (${GROUP_SIZES.join('|')})`,
    (text, size) => `mit ${getListedValue(GROUP_SIZES, size)} Personen`,
  ],
  ['(\\d+) komma (\\d)', '$1,$2'],
  ['minus (\\d+)', '-$1'],
  ['(\\d+) (?:grad )?unter 0|(\\d+) (?:grad (?:minus|kälte)|minusgraden?)', '-$1$2 Grad'],
  ['(?<!-)([1-9]\\d?) grad frost(?=,|$| am| in)', '-$1 Grad'],
  ['(\\d+) plusgraden?', '$1 Grad'],
  [`halb ${HOUR}`, (text, hour) => `${hour - 1 || 12}:30`],
  [`(?:viertel vor|dreiviertel|3 viertel) ${HOUR}`, (text, hour) => `${hour - 1 || 12}:45`],
  [`(5|10|20) nach ${HOUR}`, (text, minute, hour) => `${hour}:${minute.padStart(2, '0')}`],
  [`viertel nach ${HOUR}`, '$1:15'],
  [`(?<!ein )viertel ${HOUR}`, (text, hour) => `${hour - 1 || 12}:15`],
  [`${HOUR} uhr ([1-5][05])(?! grad| mann| ?°)`, '$1:$2 Uhr'],
];

/** Writes numbers, signs and times of day as digits. `numbers` maps number words to digits. */
export function writeFigures(text, numbers) {
  // "Ein" is the article, unless a unit follows.
  const numberWords = [...numbers.keys()].filter((word) => !word.startsWith('ein')).join('|');
  const getDigits = (word) => numbers.get(word.toLowerCase()) ?? '1';
  return applyRules(text.replaceAll('dreissig', 'dreißig'), [
    [
      `(?:(ein|${numberWords})und)?(${TENS.join('|')})`,
      (word, ones, tens) => `${getListedValue(TENS, tens)}${ones ? getDigits(ones) : 0}`,
    ],
    [`(?!(?<=(?<!bis )zu )acht)(?:${numberWords})`, getDigits],
    ...FIGURE_RULES,
  ]);
}
