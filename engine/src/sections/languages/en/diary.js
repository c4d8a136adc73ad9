export const weatherTopic = 'weather|conditions';
export const condition =
  'sunny|sunshine|overcast|cloudy?|rain(?:y|ing|ed)?|drizzl~|shower[sy]|snow(?:y|ing|ed)?|sleet|hail|fog(?:gy)?|misty?|frosty?|windy|breezy|gust[sy]|gales?|~storm[sy]?';
// These also describe materials and work, so they count only in a sentence about the weather.
export const ambiguousCondition =
  '(?:dry|wet|damp|clear|bright|fine(?= (?:day|and|all|weather))|(?<=weather(?: was| is|[,:])? )fine|dull|grey|cold|chilly|freezing|icy|mild|warm|hot|humid|calm|sun|winds?|shower)(?! works?| lining| water)';
export const conditionPrefix =
  'no|not|light|heavy|hard|strong|high|thick|steady|persistent|scattered|occasional|odd|some|partly|mostly|mainly|very|bitterly|then';
export const conditionSuffix =
  'spells|later|at first|all day|on and off|overnight|(?:in the|this|all) (?:morning|afternoon)|(?:until|till|after|from) (?:\\d+(?::\\d+)?(?! degrees| to)|lunch|noon|midday)';

export const wind = 'wind~|gust~|blowing';
export const degreeUnit = 'degrees?|deg|celsius|centigrade|fahrenheit';
export const temperatureTopic =
  'temp|temperatures?|thermometer|(?:low|high)s? (?:of|was|-?\\d+)|minimum|maximum|(?:min|max) -?\\d+';
export const otherMeasure =
  '(?:concrete|mix|water|flow|screed|asphalt|tarmac|room|surface|slab)(?: temperature| was| at| came)|inside|indoors|bends?|elbows?|angles?|pitch|slope|rotated|out of (?:plumb|square)|level|floor';
export const material =
  'concrete|mortar|grout|mix|screed|asphalt|tarmac|bitumen|binder|water|resin|rails?|cubes?|room|cabin|heating|thermostat';
export const timePrefix =
  '(?<!(?:peak|peaked|peaking|out|sat) )at(?: about| around)?|by|until|till|after|before|since|force';
export const temperatureChange =
  '(?:up|down) to|ris(?:ing|en)|rose|(?:climb|dropp|reach|peak|warm|topp)(?:ed|ing)|falling|fell|above';
export const temperatureWord = `${temperatureChange}|first|thing|overnight|later|early|max|min|high|low|tops|maybe|barely|nearly|hit|mild|warm|cold|hot`;
export const lowMarker =
  'lows?|lowest|min|minimum|morning|overnight|night|first thing|dawn|early|down to';
export const dayPart =
  'first thing|overnight|(?:this|in the) (?:morning|afternoon)|(?:by|at) (?:lunch~|midday|noon|dawn)';
export const temperatureLimit = 'needs?|requires?|must|at least|unless|if it';

export const workingTime = 'hours|work~|(?<!early |later )on(?: site)?|open|shift';
export const generalSubject = 'we|first|last|everyone|lads|hours|shift|gates?';
export const rangeWord = 'to|till|until|through';
export const timeSuffix = "[ap]\\.?m\\.?|o'clock|hours";
export const workStart =
  'start~|began|commenced|kicked off|clocked (?:on|in)|got (?:there|here|in|going)|first (?:man |one )?in|open(?:ed)?|on site (?:at|from)';
export const workEnd =
  'finish~|ceased|end(?:ed)?|closed|shut|locked|(?:knocked|clocked) off|(?:packed|wrapped) up|called it a day|(?:left|off) site|home|left at|last (?:man |one )?out|(?:off|out|gone) by|(?:worked|working) (?:till|until)';

export const measure = 'hours?|days?|tons?|tonnes?|met(?:re|er)s?|pallets?|loads?';
export const definiteArticle = 'the|our';
export const singleArticle = 'an?|his|her';
export const firmPreposition = '(?:(?:on site|here|in|today) )*from(?: the)?|for';
export const presenceVerb = 'had|has|have|with|sent|brought|were|was|is|are|got';
export const placePreposition =
  '(?:on|in|at|to|for|of|along|behind)(?: the)?(?: north| south| east| west| front| rear| main| top| first| second| third)?';
export const groupSuffix = 'gang|crew|team|squad|lot|lads|boys';
export const groupPrefix = '(?:gang|crew|team) of';
export const countPrefix =
  '(?:gang|crew|team)(?: of)?|(?:down|up) to|had|has|have|with|sent|brought|(?:only|just)(?: the)?|and|plus|were|also|today|site|another';
export const countChange =
  '(?:up|down|dropped|rose|rising|increased) to|later|after (?:lunch|dinner)|afternoon';
export const workforceTopic = 'labou?r|workforce|manpower|head ?count|attendance|on site';
export const supportingRole =
  'labou?rers?|apprentices?|mates?|forem[ae]n|supervisors?|gangers?|trainees?|hoddies?|banksm[ae]n|drivers?';
export const ownStaff = 'our|ours|own|of us';
export const ownStaffName = 'Own staff';
export const total = 'total|altogether|in all|all told|overall|that (?:is|makes)';
export const notAttendance =
  '(?:spoke|met|talked|meeting|checked) with|need~|want~|should|will|would|expect~|promised \\d+|asked|told|of them (?!today|on site)\\p{L}+|short|sick|ill|absent|missing|injur~|cut (?:his|her)|hurt|tripped|slipped|fell|(?:sent|went) home|induct~|without|visit~|warned';

// Each rule rewrites a count that is given indirectly, as `[cue, replacement]`.
export const countRules = [
  ['a couple of', '2'],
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
