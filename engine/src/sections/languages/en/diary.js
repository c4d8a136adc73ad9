export const hedge =
  '(?: (?:about|around|maybe|only|just|nearly|almost|barely|roughly|plus|already|still|like|over|under|a good|touching|pushing))*';
export const weatherTopic = 'weather|conditions';
export const condition =
  'sunny|sunshine|overcast|cloudy?|rain(?:y|ing|ed)?|drizzl~|shower[sy]|snow(?:y|ing|ed)?|sleet|hail|fog(?:gy)?|misty?|frosty?|windy|breezy|gust[sy]|gales?|~storm[sy]?';
// These also describe materials and work, so they count only in a sentence about the weather.
export const ambiguousCondition =
  '(?:dry|wet|damp|clear|bright|fine(?= (?:day|and|all|weather))|(?<=weather(?: was| is|[,:])? )fine|dull|grey|cold|chilly|freezing|icy|mild|warm|hot|humid|calm|sun|winds?|shower)(?! works?| lining| water| stores?| rooms?| riser| box)';
export const airCondition =
  'hot|cold|chilly|freezing|mild|warm|humid|muggy|scorch~|swelter~|bitter|nippy|raw|cool|frost|baltic|roasting|boiling|sun|lovely|glorious|beautiful|bright|(?:dry|wet|dull|grey|clear|damp)(?=,| and| day)|perishing|dreich|parky|nithering|mizzl~|smirr|blustery|blowy|squall~|stinker|scorcher|balmy|crisp|arctic|frozen|thunder~|downpours?|sky|skies|haz[ey]|murky|gloomy|breeze|(?:cold|warm|mild|hott)e(?:r|st)|nice|pleasant|stifling|sticky';
export const conditionPrefix =
  'no|not|light|heavy|hard|strong|high|thick|steady|persistent|scattered|occasional|odd|some|partly|mostly|mainly|very|bitterly|then';
export const conditionSuffix =
  'spells|later|at first|all day|on and off|overnight|(?:in the|this|all) (?:morning|afternoon)|(?:until|till|after|from) (?:\\d+(?::\\d+)?(?! degrees| to)|lunch|noon|midday)|(?<=winds? )(?:light|strong|moderate)';

export const wind = 'winds?|gust(?:s|ing|ed)|blowing';
export const degreeUnit = 'degrees|degree|deg|celsius|centigrade|fahrenheit';
export const temperatureTopic =
  'temps?|temperatures?|thermometer|(?:low|high)(?:s|est)? (?:of|was|-?\\d+)|minimum|maximum|(?:min|max) -?\\d+';
export const material =
  'concrete|mortar|grout|mix|screed|asphalt|tarmac|bitumen|binder|water|resin|rails?|cubes?|room|in the cabin|heat(?:ing|ers?)|thermostat|air[ -]?con~|boiler|chiller|oven|dehumidifiers?|core|probes?|thermocouples?|sensors?|freezer|fridge|cold store|heated|tent|river|tide|numbers';
export const timePrefix =
  '(?<!(?:peak|peaked|peaking|(?:topp|start|bottom|max)~ out|start~ off|sat) )at(?: about| around)?|by|until|till|after|before|since|force';
export const temperatureChange =
  '(?:up|down) to|ris(?:ing|en)|rose|(?:climb|dropp|reach|peak|warm|topp)(?:ed|ing)|falling|fell|above|it got to';
export const temperatureWord = `${temperatureChange}|first|thing|overnight|later|early|max|min|high|low|tops|maybe|barely|(?:cold|warm|hott|high|low)est|arrival|mid|best|peak|top|nearly|already|almost|touch~|pushing|nudg~|managed|crept|struggled|never|once|better|saw|seen|get|made|much|most|warmer|higher|hit|mild|warm|cold|hot|cooler|colder`;

export const generalSubject =
  'we|i|first(?! fix| load| pour)|last(?! load| pour)|every(?:one|body)|lads|hours|~shift|gave it up|called it a day|gates?|site(?= open| clos| shut)';
export const afternoon = 'p\\.?m\\.?|(?:in the|this) (?:afternoon|evening)|(?:at|last) night';
export const rangeWord = 'to';
export const timeSuffix = "[ap]\\.?m\\.?|o[' ]?clock|hours";
export const workStart =
  'start~|began|commenced|kick(?:ed)?[ -]?off|(?:clocked|signed|booked) (?:on|in)|g[eo]t (?:there|here|in|going|cracking|under ?way)|first (?:man |one |1 )?in|open(?:ed)?|unlocked|arrived|on site$|(?:on site|in|here|on) (?:at|from|by|for|since)';
export const workEnd =
  'finish~|ceased|work stopped|stopped work|end(?:ed)?|closed|shut|locked|(?:knock|clock|sign|book)(?:ed|ing)?[ -](?:off|out)|packed (?:up|in|away)|wrapped(?: up)?|called it(?: a day)?|gave (?:it )?up(?: as a bad job)?|sent (?:every(?:one|body)|the lads) home|rained off|tools down|downed tools|(?<!topped )(?:done|away|off|out|gone|cleared) (?:at|by|for)|(?:left|off) site|home|left at|last (?:man |one )?out|(?:worked|working|stayed|carried|went|here|on site)(?: on| through| late)? (?:till|until|through to)';

export const measure =
  'hours?|days?|tons?|tonnes?|met(?:re|er)s?|pallets?|loads?|minutes?|percent|mph|(?:week|month|year|mile|lit(?:re|er)|kilo|cube|bag|length|bundle|knot|mil|min)s?|packs|sheets|rolls|square|cubic|mm|cm|kv|foot|feet|inch(?:es)?|thousand|hundred|×|m|times|(?:milli|centi|kilo)met(?:re|er)s?|bar';
export const numberLabel =
  '(?:number|section|phase|bay|grid|row|lane|pile|pier|zone|stage|junction|revision|item)s?|(?:plot|flat|unit|level|floor|block|room|house|ward|manhole|chainage|gridline|pour|core|lift)s?';
export const definiteArticle = 'the|our';
export const presenceVerb =
  'had|has|have|with|sent|brought|were|was|is|are|got|turned|came|fielded|numbered';
export const groupSuffix =
  'gang|crew|team|squad|lot|lads|boys|people|staff|mob|outfit|subs?|firm|company';
export const ownStaff = 'own|ours?|ourselves|us|we|my';
export const ownStaffName = 'Own staff';

export const degreeRangeEnd = `(?:to|and|or|${temperatureChange})(?: to)?${hedge} -?[\\d.]+ (?:${degreeUnit})`;
export const ownTradePrefix = 'Own';
export const nightShift = 'night[ -]?(?:shift|works?|possession|closure)|(?:on|working) nights';
export const morning = 'a\\.?m\\.?|(?:in the|this) morning';
// The words for 1, 2 and 3 people.
export const countWords = [
  'an?|one|own|alone|lone|solo|single(?:-handed)?|handed|(?:him|her|my)self|tod|mate|lad|apprentice|foreman|supervisor|labou?rer|ganger',
  'couple|pair|both|brace|duo',
  'trio',
];
