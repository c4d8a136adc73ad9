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

export const outdoors =
  'outside|outdoors?|ambient|air temp~|thermometer(?! in)|shade|(?:on|in) the (?:van|car|truck|dash~|gauge|phone|yard|compound|sun)|at the gate|(?:van|car|truck|dash~|phone|app) (?:said|reckoned|told|had|gave|show~|read~|was (?:say|show|read)ing)|the mercury';
export const wind = 'winds?|gust(?:s|ing|ed)|blowing';
export const degreeUnit = 'degrees|degree|deg|celsius|centigrade|fahrenheit';
export const temperatureTopic =
  'temps?|temperatures?|thermometer|(?:low|high)(?:s|est)? (?:of|was|-?\\d+)|minimum|maximum|(?:min|max) -?\\d+';
export const otherMeasure =
  '(?:concrete|mix|water|flow|screed|asphalt|tarmac|room|surface|slab)(?: temperature| was| at| came)|(?:ground|steel|deck|substrate|road|soil|material|laying) temp~|(?:steel|wall|membrane|deck|roof) (?:was|is|got)|dew ?point|inside|indoors|internal|set (?:to|at|on)|(?:kept|held|hold~|keep~|maintain~|heat~)(?: it| the \\p{L}+)? (?:at|to)|bends?|elbows?|angles?|pitch|slope|batter~|tilt~|rotated|out of (?:plumb|square)';
export const material =
  'concrete|mortar|grout|mix|screed|asphalt|tarmac|bitumen|binder|water|resin|rails?|cubes?|room|in the cabin|heat(?:ing|ers?)|thermostat|air[ -]?con~|boiler|chiller|oven|dehumidifiers?|core|probes?|thermocouples?|sensors?|freezer|fridge|cold store|heated|tent|river|tide|numbers';
export const timePrefix =
  '(?<!(?:peak|peaked|peaking|(?:topp|start|bottom|max)~ out|start~ off|sat) )at(?: about| around)?|by|until|till|after|before|since|force';
export const temperatureChange =
  '(?:up|down) to|ris(?:ing|en)|rose|(?:climb|dropp|reach|peak|warm|topp)(?:ed|ing)|falling|fell|above|it got to';
export const temperatureWord = `${temperatureChange}|first|thing|overnight|later|early|max|min|high|low|tops|maybe|barely|(?:cold|warm|hott|high|low)est|arrival|mid|best|peak|top|nearly|already|almost|touch~|pushing|nudg~|managed|crept|struggled|never|once|better|saw|seen|get|made|much|most|warmer|higher|hit|mild|warm|cold|hot|cooler|colder`;
export const lowMarker =
  'lows?(?! cloud| tide| water| sun)|lowest|min|minimum|morning|overnight|night|first thing|dawn|early|down to';
export const startOfDay =
  'sun[ -]?(?:up|rise)|daybreak|first light|breakfast|start(?:ed)?|arrival|(?:i|we) arrived|unlocked|(?:got|came|pulled) (?:in|here|there)|opened up|at [4-9](?::\\d+)?(?! ?°| degree)|midnight';
export const dayPart =
  'first thing|overnight|(?:this|in the) (?:morning|afternoon)|(?:by|at|after|around) (?:lunch~|dinner~|midday|noon|dawn|sun[ -]?(?:up|rise)|daybreak|first light|breakfast|(?:the )?(?:pre-?)?start|smoko|knock[ -]?off|(?:the |early |late |mid[ -]?)?afternoon)|early(?: on)?';
export const temperatureLimit =
  'needs?|requires?|must|at least|unless|until it|ha(?:s|ve) to (?:be|stay)|wants?|(?:lay|pour|work) below|(?:meant|supposed|due|expected) to|going to (?:be|drop|get|hit|reach)|will|spec|specification';

export const workingTime =
  'hours|work~|(?<!early |later )on(?: site)?|open|~shift|day(?= was| ran)|(?:here|there|in) from';
export const generalSubject =
  'we|i|first(?! fix| load| pour)|last(?! load| pour)|every(?:one|body)|lads|hours|~shift|gave it up|called it a day|gates?|site(?= open| clos| shut)';
export const hoursWord =
  'early|late|sharp|prompt(?:ly)?|straight|finally|long|short|standard|ish|approx|crews|(?:because of|due to|to beat|for) the \\p{L}+|operations|tools|myself|get|go|make|made|gone|way';
export const otherSubject = 'he|she';
export const between = 'between';
export const interruption = '^(?:for )?(?:lunch|break|dinner)';
export const afternoon = '(?:in the|this) (?:afternoon|evening)|(?:at|last) night';
export const rangeWord = 'to|till|til|until|through';
export const timeSuffix = "[ap]\\.?m\\.?|o[' ]?clock|hours";
export const workStart =
  'start~|began|commenced|kick(?:ed)?[ -]?off|(?:clocked|signed|booked) (?:on|in)|g[eo]t (?:there|here|in|going|cracking|under ?way)|first (?:man |one |1 )?in|open(?:ed)?|unlocked|arrived|on site$|(?:on site|in|here|on) (?:at|from|by|for|since)';
export const workEnd =
  'finish~|ceased|work stopped|stopped work|end(?:ed)?|closed|shut|locked|(?:knock|clock|sign|book)(?:ed|ing)?[ -](?:off|out)|packed (?:up|in|away)|wrapped(?: up)?|called it(?: a day)?|gave (?:it )?up(?: as a bad job)?|sent (?:every(?:one|body)|the lads) home|rained off|tools down|downed tools|(?<!topped )(?:done|away|off|out|gone|cleared) (?:at|by|for)|(?:left|off) site|home|left at|last (?:man |one )?out|(?:worked|working|stayed|carried|went|here|on site)(?: on| through| late)? (?:till|until|through to)';

export const measure =
  'hours?|days?|tons?|tonnes?|met(?:re|er)s?|pallets?|loads?|minutes?|percent|mph|(?:week|month|year|mile|lit(?:re|er)|kilo|cube|bag|length|bundle|knot|mil|min)s?|packs|sheets|rolls|square|cubic|mm|cm|kv|foot|feet|inch(?:es)?|thousand|hundred|×|m|times|(?:milli|centi|kilo)met(?:re|er)s?|bar';
export const numberLabel =
  '(?:number|section|phase|bay|grid|row|lane|pile|pier|zone|stage|junction|revision|item)s?|(?:plot|flat|unit|level|floor|block|room|house|ward|manhole|chainage|gridline|pour|core|lift)s?';
export const inventoryTopic =
  'plant|equipment|machinery|materials?|deliver~|(?:off|un)loaded|hired?|dropped off|wagons|lorries|trucks|loads|muck|skips';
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
  '(?:had|has|have|got|sent|brought|fielded|numbered|supplied|provided|turned out|put|were|was|are|with|(?:were|are|was|went) down to|went up to)(?: (?:only|just|about|the|their|his|usual|same|all|another|a (?:gang|crew|team) of))*';
export const activity =
  '(?:(?:were|are) )?(?:on|in|at|up|for|\\p{L}+ing)|worked|started|finished|and|plus|from|with|all day|today|(?:first|second) fix~|(?:was|were) (?:on|in|here|\\p{L}+ing)|came in|here|(?:was|were) (?:back|with us)|put|drove|laid|did|took|carried';
export const notQualifier =
  '\\p{L}{2,}(?:[^e]ed|[^saou]s|ly)|\\p{L}+(?:stairs|side|doors)|first|second|third|plant';
export const placePreposition =
  '(?:on|in|at|to|for|of|along|behind)(?: the)?(?: north| south| east| west| front| rear| main| top| first| second| third)?';
export const groupSuffix =
  'gang|crew|team|squad|lot|lads|boys|people|staff|mob|outfit|subs?|firm|company';
export const workerNoun = 'operatives?|workers?|lads|guys?|blokes?|m[ae]n';
export const firmPronoun = 'they|of them';
export const groupPrefix = '(?:gang|crew|team) of';
export const countChange =
  '(?:up|down|dropped|rose|rising|increased) to|later|after (?:lunch|dinner)|afternoon';
export const workforceTopic =
  'labou?r|workforce|manpower|headcount|count|attendance|site|numbers|subbies|subcontractors|trades|resources|personnel';
export const supportingRole =
  'labou?rers?|apprentices?|mates?|forem[ae]n|supervisors?|gangers?|trainees?|hoddies?|banksm[ae]n|drivers?';
export const ownStaff = 'own|ours';
export const ownStaffName = 'Own staff';
export const total =
  '(?<!the )total|total(?! \\p{L})|total (?:was|is|of)|altogether|in all|all told|overall|that (?:is|makes)';
export const notAttendance =
  '(?:spoke|met|talked|meeting|checked) with|need~|want~|should|will|would|expect~|promised \\d+|asked|told|of them (?:left|went|had|did)|short|sick|ill|on (?:holiday|leave)|at college|from (?:the \\p{L}+ )?next door|parked|in (?:the )?(?:stores?|stock|container)|delivery drivers?|interview~|\\d+ \\p{L}+ (?:were |was |are )?off(?! (?:the|an?|to|loading|site|at|by)\\b)|absent|missing|injur~|cut (?:his|her)|hurt|tripped|slipped|fell|(?:sent|went) home|induct~|without|visit~|warned|(?:meant|supposed|due) to|(?:never|not) (?:show(?:ed)?|c[ao]me|turn(?:ed)?)|cancelled|stolen|on hire|toolbox|brief(?:ed|ing)|it took|from the client|to inspect|(?:were|was) delivered|committee|council|residents?|neighbou?rs?|students?|public|a look|look(?:ed)? (?:a?round|at)|watch(?:ed)?|tour|audit~|head office|damaged|(?:booked|ordered|requested|could do with) \\d+|\\d+ \\p{L}+ down$|(?:men|lads|operatives) (?:were )?(?:stood|standing|idle|waiting)|(?:his|her) (?:eye|hand|foot|ankle|finger|thumb|back|knee)|complain~|police~|walked a?round|could use|light$|shown a?round|insur~|they brought an?|priced|sent for|start~ (?:on )?(?:next|monday)|(?:vacuum|pile|impact|led|floor|paint|wallpaper) (?:cleaner|driver|polisher|sprayer|stripper)s?|from the bank|were a?round|waiting (?:on|for) an?|(?:are|is) (?:bringing|sending|putting)|postponed|put (?:off|back)|called off|cried off|turned away';
export const visitorCompanion =
  '(?:client|architect|inspector|officer|owner|buyer|tenant|landlord|developer|consultant|director|head ?teacher|mayor|rep)s? (?:\\p{L}+ ){0,5}(?:with|brought)';

export const addition = 'and|plus';
export const origin = 'from';
const weatherEvent =
  'thunder~|~storms?|lightning|showers?|downpours?|cloudbursts?|squalls?|flurr(?:y|ies)|deluge|(?:rain|hail|sleet|snow)(?:ed|ing)?|drizzl~';
const weatherChange =
  '(?:c[ao]m(?:e|ing)|set(?:ting)?|roll~|bl[eo]w~|mov~|pass~|went|swept) (?:in|on|over|through)|(?:clear|brighten|dri|dry|cloud|burn|eas|pick|di)(?:ed|ing|t) (?:up|off|over|out|down)|(?:clear|lift|eas|stopp|thaw|melt)(?:ed|ing)|let up|wind got up|heavens opened|(?:went|got|turned) (?:dark|black)';
const approximateTime =
  '(?:at |from )?(?:(?:just |round |sometime )?(?:about|a?round)|towards?|near|gone|roughly)';
// These follow a temperature, and never a clock time: "rain about 6 first thing".
export const readingTime = 'first thing|overnight|all day|at (?:best|most)|tops|by \\p{L}+';
export const weatherEventTime = `(?:(?:${weatherEvent})(?: (?:start~|began|arriv~|hit|broke|came|again|later|overhead))?|${weatherChange})(?: again)? ${approximateTime}`;
export const weatherDuration = `(?:until|till|til|by|after|before|since) (?:about|around|roughly|gone|nearly|almost|maybe|like|past|just (?:gone|past))|(?:${condition}) (?:from|between)(?: about| around)?(?: [\\d:]+ \\p{L}+)?|(?:shower|downpour|thunder|storm|stopped|cleared|lifted|eased) (?:about|around)|(?:${condition}) up to${hedge}|came out${hedge}`;
export const highMarker =
  'high|highest|max|maximum|afternoon|all day|up to|at best|tops?|topp(?:ed|ing)|peak~|midday|lunch~|reach~|hit';
export const laterMarker = 'later(?=(?: \\p{L}+){0,3} -?\\d|(?: on)?$)';
export const night = '(?:over)?night';
export const extremeLink = 'reach~|hit';
export const notCountSuffix = 'of|to|is|was|has|left|which|more|till|until';
export const windSpeed = `(?:${wind}|humidity)(?: (?:of|to|up|was|were))*${hedge}`;
export const degreeRangeEnd = `(?:to|and|or|${temperatureChange})(?: to)?${hedge} -?[\\d.]+ (?:${degreeUnit})`;
export const temperaturePrefix = `(?:(?:${temperatureWord}|${dayPart}|^outside|(?:${outdoors}) (?:was|is)|temps?|temperatures?|minimum|maximum|lows|highs|today|morning|afternoon|midday|noon|rang(?:ed|ing)|got|it|ended up|topped out|hover~|said|showed|read|start~ (?:off|out))(?: (?:of|to|at|was|were|is|from|between|past|than|said|showed|read|today))*(?: -?\\d+ (?:to|and))?|so -?\\d+ (?:to|and)|(?:-\\d+|${degreeUnit}) (?:to|and|then|and then))${hedge}`;
export const temperatureSuffix = `(?:or so )?(?:${temperatureWord}|${dayPart}|${outdoors}|today|minimum|maximum|in the shade|all day|at (?:the )?(?:most|best|warmest)|(?:at|by) \\d+|when (?:i|we|it|the sun)|to -\\d+|last night|to start)|at the very (?:best|most)`;
export const until = 'until|till?';
export const extreme = '(?:low|high|min|max|minimum|maximum)(?: of)?';
export const indoors =
  'in(?:side|doors)(?! it| we| they| the)|(?:up )?in (?:there|here|the (?:flats?|loft|roof|building|house|basement|\\p{L}* ?room))|bends?|elbows?|angles?|pitch|slope';
export const identifierPrefix = '(?<!the )(?:plot|level|flat|unit|bay|phase|zone|week|number)';
export const timeRangeEnd = '(?:till?|until) \\d+|or \\d+ (?!degree)\\p{L}+s';
export const objectPronoun = 'them';
export const sequence = 'and|then|but|only|say|was';
export const listLink = 'today|only|just|all|site|again|about|is|so|still|now';
export const visitingSubject =
  'crane|pump|wagon|lorry|sweeper|rig|inspector|architect|engineer|client';
export const bareTimeVerb = '(?:on|in|here|away|off|gone|out) (?:at|by|from)|arrived|left';
export const speakerPronoun = 'we|i';
export const timeConjunction = 'when|as|at (?:the )?start';
