// Each rule rewrites a count that is given indirectly, as `[cue, replacement]`.
export const countRules = [
  ['(\\d+)-mann-(?:kolonne|trupp|truppe|partie)', '$1 Mann'],
  [
    '(\\d+)( \\p{L}+) und ein~ (?:polier|vorarbeiter|obermonteur|lehrling|azubi)(?= vo[nm] )',
    (text, count, trade) => `${Number(count) + 1}${trade}`,
  ],
  ['(\\d+) stück', '$1'],
  [
    '(?<=\\d (?:mann |leute |personen )?)von uns(?:eren(?: leuten)?)?|wir (?:selbst|selber)|wir(?= waren (?:heute )?(?:nur )?mit \\d)|unsere(?= leute| kolonne| truppe| jungs)',
    'eigene',
  ],
  // In "Firma Roth, Erdbau, 7", the trade only describes the firm.
  ['(firma \\p{L}+), \\p{L}+, (\\d+)', '$1, $2'],
  // "Sepp mit 2 Helfern, also 3" states the sum.
  [
    '(?<!\\d(?: \\p{L}+){0,2} )(?:das (?:ist|sind) (?:\\S+ ){1,2})?(?:und|plus|mit) (?:sein~|ihr~|ein~|\\d+)(?: \\d+)?[^,\\d]{0,50},? (?:also|macht|das sind|zusammen) (?:mit )?(\\d+)(?: mann| personen| leuten?|(?=,|$| (?:a[mn]|i[mn]|auf|beim?) ))',
    'mit $1 Mann',
  ],
  ['und (\\p{L}+(?: \\p{L}+)?) mit (?:je|jeweils) (\\d+ \\p{L}+)', 'mit $2, $1 mit $2'],
  ['vo[nm](?: \\p{L}+){1,5} (?:niemand|keiner)', ','],
  ['die beiden|^beide(?= \\p{L}+ waren)', '2'],
  [
    '(?<=\\bder \\p{L}+ (?:war )?)(?:mit seinem|und sein) (?:lehrling|azubi|helfer|gesellen?|sohn)(?!(?: \\p{L}+)?,? (?:und|also) \\d)',
    'mit 2 Mann',
  ],
  ['ein mann(?=,|$)', '1 Mann'],
  // A list that opens with the foreman is one crew.
  [
    '(?:ein~|1) (?:polier|vorarbeiter|obermonteur)(?:(?:,| und)? (?:ein~|\\d+) \\p{L}+)+(?: da| hier)?,? (?:also|macht|zusammen|insgesamt) (\\d+)(?: mann)?',
    'mit $1 Mann',
  ],
  ['~(?:besprechung|termin|gespräch|begehung|telefonat) mit(?: [^ ,]+){1,6}', ','],
  ['^eine?(?=(?: \\p{L}+){1,4} den ganzen tag)', '1'],
  ['best(?:and|eht)(?: heute)? aus', 'mit'],
  ['(?<=(?:war|kam|heute) )alleine?', 'mit 1 Mann'],
  [
    '\\d+( \\p{L}+)?(?: waren)? (?:zugesagt|versprochen|angekündigt),?(?: aber)? (?:geschickt|gekommen|da|es)(?: \\p{L}+){1,4} (\\d+)',
    '$2$1',
  ],
  [
    'und (\\d+) (?:seiner|ihrer) (?:leute|männer|jungs)',
    (text, count) => `mit ${Number(count) + 1} Mann`,
  ],
];
