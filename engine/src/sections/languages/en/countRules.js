// Each rule rewrites a count that is given indirectly, as `[cue, replacement]`.
export const countRules = [
  ['(?:a )?couple of', '2'],
  [
    '(\\d+)( \\p{L}+) and an? (?:supervisor|foreman|ganger|apprentice|mate)(?= from)',
    (text, count, trade) => `${Number(count) + 1}${trade}`,
  ],
  ['(\\d+)(?: men)? (?:on|doing) (traffic management|security|logistics)', '$1 men from $2'],
  ['m and e', 'M&E'],
  ['(\\d+) (\\p{L}+) (?:from|off) (?:the|an) agency', '$1 agency $2'],
  [
    '(?:our )?own (?:staff|labou?r|men|lads|gang|crew|team)(?:,| was| were)? (\\d+)(?=,|$)|we were (\\d+)(?=,| today|$)',
    '$1$2 own',
  ],
  ['(\\d+) of (?:us|ours|our own|our|my own|my)', '$1 own'],
  ['(?:meeting|met|spoke|talked|call) (?:with|to)(?: [^ ,]+){1,6}', ','],
  ['^an?(?=(?: \\p{L}+){1,7} all day)', '1'],
  ['consist(?:ed|s) of|comprised', 'had'],
  ['(\\d+)[ -](?:man|person) (?:gang|crew|team)', '$1 men'],
  // "Kev and his 2 lads, so 3" states the sum.
  [
    '(?<!\\d(?: \\p{L}+){0,2} )(?:that is \\S+ )?(?:and|plus|with) (?:his|her|an?|\\d+)(?: \\d+)?[^,\\d]{0,50},? (?:(?:so that is|so|that is|that makes|making) (\\d+)|(\\d+) (?:in all|altogether))(?: men| of them|(?=,|$| (?:on|in|at|today|there|\\p{L}+ing)\\b))',
    'with $1$2 men',
  ],
  ['(\\p{L}+) and (\\p{L}+(?: \\p{L}+)?) had (\\d+(?: \\p{L}+)?) each', '$1 had $3, $2 had $3'],
  ['\\d+( \\p{L}+)? (?:promised|booked|planned|due)(?: in)?,? but (?:only )?(\\d+)', '$2$1'],
  ["(\\d+) of (\\p{L}+)'s (men|lads|guys|boys|people)", '$1 $3 from $2'],
  ["(\\d+) of (\\p{L}+)(?:'s| is)(?= on| in| were|,|$)", '$1 men from $2'],
  ["^(\\p{L}+)'s (\\d+)(?= were| men| lads)", '$1 had $2 men'],
  ['(?<=(?:there were|we had) )(\\d+) of the', '$1'],
  [
    '(?<!\\b(?:an?|\\d+) \\p{L}+ )(?:and|with) (?:his|her) (?:mate|lad|boy|apprentice|labou?rer)',
    'with 2 men',
  ],
  ['(\\d+)(?: men)? in the (\\p{L}+) (?:gang|crew|team)', '$1 men from the $2 gang'],
  ['^both(?= \\p{L}+s (?:were|are))', '2'],
  // A total after one firm's trades is that firm's count.
  [
    '(?<=^(?!we )\\D+ had )\\d+(?: \\p{L}+){1,2}(?:(?:,| and) (?:\\d+|an?)(?: \\p{L}+){1,2})+, (?:so (\\d+)|(\\d+) (?:in all|in total|altogether))',
    '$1$2 men',
  ],
  ['on (?:his|her) own|by (?:him|her)self|single[ -]handed', 'with 1 man'],
  ['(?<!\\d )(?:x ?|times )(\\d+)', ', $1,'],
  [
    '(?:promised|booked|planned)(?: us| me)? \\d+( \\p{L}+s)?(?:,? \\p{L}+){0,4} (?:sent|got|had|only) (\\d+)',
    'had $2$1',
  ],
  [
    'and (\\d+) of (?:his|her) (?:men|lads|guys|boys)',
    (text, count) => `with ${Number(count) + 1} men`,
  ],
];
