export const weatherTopic = 'weather|conditions';
export const condition =
  'sunny|sunshine|overcast|cloudy?|rain(?:y|ing|ed)?|drizzl~|shower[sy]|snow(?:y|ing|ed)?|sleet|hail|fog(?:gy)?|misty?|frosty?|windy|breezy|gust[sy]|gales?|~storm[sy]?';
// These also describe materials and work, so they count only in a sentence about the weather.
export const ambiguousCondition =
  '(?:dry|wet|damp|clear|bright|fine(?= (?:day|and|all|weather))|(?<=weather(?: was| is|[,:])? )fine|dull|grey|cold|chilly|freezing|icy|mild|warm|hot|humid|calm|sun|winds?|shower)(?! works?| lining| water| stores?| rooms?| riser| box)';
export const airCondition =
  'hot|cold|chilly|freezing|mild|warm|humid|muggy|scorch~|swelter~|bitter|nippy|raw|cool|frost|baltic|roasting|boiling|sun|(?:nice|lovely|fine|glorious|beautiful) day|bright|(?:dry|wet|dull|grey|clear|damp)(?=,| and| day)';
export const conditionPrefix =
  'no|not|light|heavy|hard|strong|high|thick|steady|persistent|scattered|occasional|odd|some|partly|mostly|mainly|very|bitterly|then';
export const conditionSuffix =
  'spells|later|at first|all day|on and off|overnight|(?:in the|this|all) (?:morning|afternoon)|(?:until|till|after|from) (?:\\d+(?::\\d+)?(?! degrees| to)|lunch|noon|midday)';

export const outdoors =
  'outside|outdoors?|ambient|air temp~|thermometer(?! in)|shade|(?:on|in) the (?:van|car|truck|dash~|gauge|phone|yard|compound|sun)|at the gate|(?:van|car|truck|dash~) (?:said|show~|read~|was (?:say|show|read)ing)';
export const wind = 'wind~|gust~|blowing';
export const degreeUnit = 'degrees?|deg|celsius|centigrade|fahrenheit';
export const temperatureTopic =
  'temp|temperatures?|thermometer|(?:low|high)(?:s|est)? (?:of|was|-?\\d+)|minimum|maximum|(?:min|max) -?\\d+';
export const otherMeasure =
  '(?:concrete|mix|water|flow|screed|asphalt|tarmac|room|surface|slab)(?: temperature| was| at| came)|(?:ground|steel|deck|substrate|road|soil|material|laying) temp~|dew ?point|inside|indoors|internal|set (?:to|at|on)|(?:kept|held|hold~|keep~|maintain~|heat~)(?: it| the \\p{L}+)? (?:at|to)|bends?|elbows?|angles?|pitch|slope|batter~|tilt~|rotated|out of (?:plumb|square)|level|floor';
export const material =
  'concrete|mortar|grout|mix|screed|asphalt|tarmac|bitumen|binder|water|resin|rails?|cubes?|room|cabin|heat(?:ing|ers?)|thermostat|air[ -]?con~|boiler|chiller|oven|dehumidifiers?|core|probe';
export const stateVerb =
  '(?:is|was|are|were|holds?|held|reads?|shows?|showed|sits?|sat|reached|came)(?: (?:now|still|holding|reading|running|sitting|in|at|down|up|to|about))*';
export const weatherSubject = 'it|we|degrees';
export const timePrefix =
  '(?<!(?:peak|peaked|peaking|out|sat) )at(?: about| around)?|by|until|till|after|before|since|force';
export const temperatureChange =
  '(?:up|down) to|ris(?:ing|en)|rose|(?:climb|dropp|reach|peak|warm|topp)(?:ed|ing)|falling|fell|above';
export const temperatureWord = `${temperatureChange}|first|thing|overnight|later|early|max|min|high|low|tops|maybe|barely|(?:cold|warm|hott|high|low)est|arrival|mid|best|peak|top|mercury|nearly|already|almost|touch~|pushing|nudg~|managed|crept|struggled|never|once|better|saw|seen|get|made|much|most|warmer|higher|hit|mild|warm|cold|hot`;
export const lowMarker =
  'lows?|lowest|min|minimum|morning|overnight|night|first thing|dawn|early|down to';
export const startOfDay =
  'sun[ -]?(?:up|rise)|daybreak|first light|breakfast|start(?:ed)?|arriv(?:al|ed)|(?:got|came|pulled) (?:in|here|there)|opened up|at [4-9](?::\\d+)?(?! ?°| degree)';
export const dayPart =
  'first thing|overnight|(?:this|in the) (?:morning|afternoon)|(?:by|at|after|around) (?:lunch~|dinner~|midday|noon|dawn|sun[ -]?(?:up|rise)|daybreak|first light|breakfast|(?:the )?start|(?:the |early |late |mid[ -]?)?afternoon)|early(?: on)?';
export const temperatureLimit =
  'needs?|requires?|must|at least|unless|if|once|until it|^(?:below|under)|(?:meant|supposed|due|expected) to|going to (?:be|drop|get|hit|reach)|will|spec|specification';

export const workingTime =
  'hours|work~|(?<!early |later )on(?: site)?|open|~shift|day(?= was| ran)|(?:here|there|in) from';
export const generalSubject =
  'we|i|first(?! fix| load| pour)|last(?! load| pour)|every(?:one|body)|lads|hours|~shift|gates?|site(?= open| clos| shut)';
export const hoursWord =
  'early|late|sharp|prompt(?:ly)?|straight|finally|long|short|standard|ish|approx|crews|(?:because of|due to|to beat|for) the \\p{L}+|operations|tools|myself|get|go|make|made|gone|way';
export const otherSubject = 'he|she';
export const between = 'between';
export const interruption = '^(?:for )?(?:lunch|break|dinner)';
export const afternoon = '(?:in the|this) (?:afternoon|evening)|(?:at|last) night';
export const rangeWord = 'to|till|til|until|through';
export const timeSuffix = "[ap]\\.?m\\.?|o'clock|hours";
export const workStart =
  'start~|began|commenced|kick(?:ed)?[ -]?off|(?:clocked|signed|booked) (?:on|in)|g[eo]t (?:there|here|in|going|cracking|under ?way)|first (?:man |one |1 )?in|open(?:ed)?|unlocked|arrived|on site$|(?:on site|in|here|on) (?:at|from|by|for|since)';
export const workEnd =
  'finish~|ceased|work stopped|stopped work|end(?:ed)?|closed|shut|locked|(?:knock|clock|sign|book)(?:ed|ing)?[ -](?:off|out)|packed (?:up|in|away)|wrapped(?: up)?|called it(?: a day)?|tools down|downed tools|(?:done|away|off|out|gone|cleared) (?:at|by|for)|(?:left|off) site|home|left at|last (?:man |one )?out|(?:worked|working|stayed|carried|went|here|on site)(?: on| through| late)? (?:till|until|through to)';

export const measure =
  'hours?|days?|tons?|tonnes?|met(?:re|er)s?|pallets?|loads?|minutes?|percent|mph';
export const numberLabel =
  '(?:number|section|phase|bay|grid|row|lane|pile|pier|zone|stage|junction|revision|item)s?';
export const singularVerb = 'is|was|has';
export const inventoryTopic =
  '(?:plant|equipment|machinery|materials?|deliver(?:y|ies))(?=[,:]| w(?:as|ere)| on site| today)';
export const otherTopic =
  'deliver(?:y|ies)|dayworks?|accidents?|incidents?|delays?|permits?|complaints?|inspections?|instructions?|photos?|tests?|breakdowns?|overtime|drill|muster';
export const adverb =
  '(?:up|down)stairs|(?:in|out)(?:side|doors)|(?:in|ex)ternally|later|earlier|afterwards|eventually|lastly|separately|alongside|underneath|below|above|first|thing';
export const definiteArticle = 'the|our';
export const singleArticle = 'an?|his|her';
export const firmPreposition = '(?:(?:on site|here|in|today) )*from(?: the)?|for';
export const presenceVerb =
  'had|has|have|with|sent|brought|were|was|is|are|got|turned|came|fielded|numbered';
export const staffingVerb =
  '(?:(?:only|also|just|still|have|has|is) )?(?:had|has|have|got|sent|brought|fielded|numbered|supplied|provided|put|were|was|(?:(?:were|was|came|turned up)(?: (?:back|here|in|on|site|today|again))* )?with)(?: only| just| about)?';
export const staffingPhrase =
  '(?:had|sent|fielded|brought|got) (?:only |just )?\\d+ (?:on|in|from|here|out|up|today|\\p{L}+ing)|were \\d+ (?:today|(?:on |in |here )?from)|(?:turned up|were (?:in|here|back)) with \\d+|\\d+ (?:\\p{L}+ ){1,3}work(?:ed|ing)';
export const activity = '(?:(?:were|are) )?(?:on|in|at|up|for|\\p{L}+ing)|worked|started|finished';
export const newClause =
  '(?:we|i)(?: also| have)? (?:had|have|got)|there (?:were|was)(?: also)?|and|plus|then';
export const notNameWord = '\\p{L}{3,}(?<!limit|unit|alli|suspend|reinforc|advanc|scre|spe)ed';
export const notQualifier = '\\p{L}{2,}(?:[^e]ed|[^sao]s)';
export const placePreposition =
  '(?:on|in|at|to|for|of|along|behind)(?: the)?(?: north| south| east| west| front| rear| main| top| first| second| third)?';
export const groupSuffix =
  'gang|crew|team|squad|lot|lads|boys|people|staff|mob|outfit|subs?|firm|company';
export const workerNoun = 'operatives?|workers?|lads|guys?|blokes?|m[ae]n';
export const firmPronoun = 'they|of them';
export const nobody = 'nobody|none';
export const groupPrefix = '(?:gang|crew|team) of';
export const countPrefix =
  '(?:gang|crew|team)(?: of| was| is)?|(?:down|up) to|had|has|have|with|sent|brought|fielded|numbered|(?:only|just)(?: the)?|and|plus|were|also|today|site|another|staff|labou?r|made up of';
export const countChange =
  '(?:up|down|dropped|rose|rising|increased) to|later|after (?:lunch|dinner)|afternoon';
export const workforceTopic = 'labou?r|workforce|manpower|head ?count|attendance|on site';
export const supportingRole =
  'labou?rers?|apprentices?|mates?|forem[ae]n|supervisors?|gangers?|trainees?|hoddies?|banksm[ae]n|drivers?';
export const ownStaff = 'our|ours|own|of us';
export const ownStaffName = 'Own staff';
export const total =
  '(?<!the )total|total(?! \\p{L})|total (?:was|is|of)|altogether|in all|all told|overall|that (?:is|makes)';
export const notAttendance =
  '(?:spoke|met|talked|meeting|checked) with|need~|want~|should|will|would|expect~|promised \\d+|asked|told|of them (?!today|on site)\\p{L}+|short|sick|ill|absent|missing|injur~|cut (?:his|her)|hurt|tripped|slipped|fell|(?:sent|went) home|induct~|without|visit~|warned|(?:meant|supposed|due) to|(?:never|not) (?:show(?:ed)?|c[ao]me|turn(?:ed)?)|cancelled|stolen|on hire|toolbox|brief(?:ed|ing)|it took|from the client|to inspect|(?:were|was) delivered|committee|council|residents?|neighbou?rs?|students?|public|a look|look(?:ed)? (?:a?round|at)|watch(?:ed|ing)?|tour|audit~|head office|damaged|(?:booked|ordered|requested|could do with) \\d+|\\d+ \\p{L}+ down$|(?:men|lads|operatives) (?:were )?(?:stood|standing|idle|waiting)|(?:his|her) (?:eye|hand|foot|ankle|finger|thumb|back|knee)|complain~|police~|walked a?round';

// Each rule rewrites a count that is given indirectly, as `[cue, replacement]`.
export const countRules = [
  ['a couple of', '2'],
  ['(\\d+) (\\p{L}+) (?:from|off) (?:the|an) agency', '$1 agency $2'],
  [
    '(?:our )?own (?:staff|labou?r|men|lads|gang|crew|team)(?:,| was| were)? (\\d+)(?=,|$)|we were (\\d+)(?=,| today|$)',
    '$1$2 of us',
  ],
  ['(?:meeting|met|spoke|talked|call) (?:with|to)(?: [^ ,]+){1,6}', ','],
  ['^an?(?=(?: \\p{L}+){1,7} all day)', '1'],
  ['consist(?:ed|s) of|comprised', 'had'],
  ['(\\d+)[ -](?:man|person) (?:gang|crew|team)', '$1 men'],
  // "Kev and his 2 lads, so 3" states the sum.
  [
    '(?<=^\\D+)(?:that is \\S+ )?(?:and|plus|with) (?:his|her|an?|\\d+)(?: \\d+)?[^,\\d]*, (?:(?:so that is|so|that is|that makes|making) (\\d+)|(\\d+) (?:in all|altogether))(?: men| of them|(?=,|$| (?:on|in|at|today|\\p{L}+ing)\\b))',
    'with $1$2 men',
  ],
  ['(\\p{L}+) and (\\p{L}+(?: \\p{L}+)?) had (\\d+(?: \\p{L}+)?) each', '$1 had $3, $2 had $3'],
  ['\\d+( \\p{L}+)? (?:promised|booked|planned|due)(?: in)?,? but (?:only )?(\\d+)', '$2$1'],
  ["(\\d+) of (\\p{L}+)'s (men|lads|guys|boys|people)", '$1 $3 from $2'],
  ["(\\d+) of (\\p{L}+)(?:'s| is)(?= on| in| were|,|$)", '$1 men from $2'],
  ["^(\\p{L}+)'s (\\d+)(?= were| men| lads)", '$1 had $2 men'],
  ['(?<=(?:there were|we had) )(\\d+) of the', '$1'],
  [
    '(?<!\\b(?:an?|\\d+) \\p{L}+ )and (?:his|her) (?:mate|lad|boy|apprentice|labou?rer)',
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
    '(?:promised|booked|planned)(?: us| me)? \\d+(?:,? \\p{L}+){0,4} (?:sent|got|had|only) (\\d+)',
    'had $1',
  ],
  [
    'and (\\d+) of (?:his|her) (?:men|lads|guys|boys)',
    (text, count) => `with ${Number(count) + 1} men`,
  ],
];
