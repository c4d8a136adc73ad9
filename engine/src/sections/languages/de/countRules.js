import { createSumReplacement } from '../statedSum.js';
import { trade } from './trades.js';

const WORD = String.raw`\p{L}+`;
const COUNT = String.raw`(\d+)`;
const FOREMAN = '(?:ein~|1) (?:polier|vorarbeiter|obermonteur)';
const MORE_TRADES = String.raw`(?:(?:,| und)? (?:ein~|\d+) ${WORD})+(?: da| hier)?`;
const NOT_AFTER_COUNT = String.raw`(?<!\d(?: ${WORD}){0,2} )`;
const COMPANIONS = String.raw`(?:das (?:ist|sind) (?:\S+ ){1,2})?(?:und|plus|mit) (?:sein~|ihr~|ein~|\d+)(?: \d+)?[^,\d]{0,50}`;
const STATED_SUM = `(?:also|macht|das sind|zusammen|insgesamt) (?:mit )?${COUNT}`;
const SUM_END = '(?: mann| personen| leuten?|(?=,|$| (?:a[mn]|i[mn]|auf|beim?|die) ))';
const OWN_STAFF = [
  String.raw`(?<=^|\d (?:mann |leute |personen )?)von uns(?:eren(?: leuten)?)?`,
  String.raw`wir (?:selbst|selber)|wir(?= waren (?:heute )?(?:nur )?mit \d)`,
  'unsere(?= leute| kolonne| truppe| jungs)',
];

const replaceWithSum = createSumReplacement((count) => `mit ${count} Mann`);

// Each rule rewrites a count that is given indirectly, as `[cue, replacement]`.
export const countRules = [
  ['die beiden', '2'],
  ['(?<=(?:war|kam)(?: nur| noch| auch| heute)* )einer (da|dazu|hier|vor ort)', '1 Mann $1'],
  [`${COUNT} stück`, '$1'],
  [`${COUNT}-mann-(?:kolonne|truppe?|partie)`, '$1 Mann'],
  [`${COUNT} (?:weitere|zusätzliche)n?`, 'weitere $1'],
  [
    `(?:noch )?(?<!weitere )${COUNT}(?=(?: ${WORD})? (?:(?:dazu|hinzu|nach)ge(?:kommen|stoßen)|(?:dazu|hinzu|mehr)(?:,|$| also)))`,
    'weitere $1',
  ],
  [`(?<=kamen )noch ${COUNT}(?=(?: mann| leute)?(?:,|$))`, 'weitere $1'],
  [`(?:unsere|meine|die|den)n? eigenen? ${COUNT}(?= (?:${trade})(?!\\p{L}))`, '$1 eigene'],
  [OWN_STAFF, 'eigene'],
  ['(?<=(?:war|kam|heute) )alleine?', 'mit 1 Mann'],
  [`und (${WORD}(?: ${WORD})?) mit (?:je|jeweils) (\\d+ ${WORD})`, 'mit $2, $1 mit $2'],
  // In "Firma Roth, Erdbau, 7", the trade only describes the firm.
  [`(firma ${WORD}), ${WORD}, ${COUNT}`, '$1, $2'],

  // These add a person who is named, and not counted: "Sepp mit 2 Helfern, also 3".
  [
    `${COUNT} (?:mann|leuten?|personen) plus (?:de[mnr] )?(?:polier|vorarbeiter|obermonteur|lehrling|azubi)`,
    (text, count) => `${Number(count) + 1} Mann`,
  ],
  [`${FOREMAN}${MORE_TRADES},? ${STATED_SUM}(?: mann)?`, replaceWithSum],
  [`${NOT_AFTER_COUNT}${COMPANIONS},? ${STATED_SUM}${SUM_END}`, replaceWithSum],
  [
    `${NOT_AFTER_COUNT}(?:mit seinem|und sein) (?:lehrling|azubi|helfer|gesellen?|sohn)`,
    'mit 2 Mann',
  ],
  [
    `(?<=der (?:${trade})(?: war)? )mit ${COUNT} (?:gesellen|helfern|lehrlingen|azubis)`,
    (text, count) => `mit ${Number(count) + 1} Mann`,
  ],

  // These drop the count that was only promised.
  [`(?:an)?statt(?: ${WORD}){0,2} #(?=,? (?:nur )?(?:mit )?\\d)`, ''],
  [
    `\\d+( ${WORD})?(?: waren)? (?:zugesagt|versprochen|angekündigt|sollten kommen),?(?: aber)? (?:geschickt|gekommen|da|es)(?: ${WORD}){1,4} ${COUNT}`,
    '$2$1',
  ],
];
