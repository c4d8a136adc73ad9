export const weatherTopic = '~wetter|witterung';
export const condition =
  'sonn(?:ig|e|enschein)|heiter|bedeckt|bewölkt|wolk(?:ig|en|enlos)|~regen|regnerisch|geregnet|~schauern?|schnee~|geschneit|hagel|graupel|~nebel|neblig|~frost|frostig|windig|windstill|böen|böig|sturm~|stürmisch|gewitter|wechselhaft|niesel~';
// These also describe materials and work, so they count only in a sentence about the weather.
export const ambiguousCondition =
  'trocken|nass|feucht|trüb|~kalt|kühl|eisig|mild|warm|heiß|schwül|~wind';
export const conditionPrefix =
  'kein|nicht|(?:leicht|stark|streng|kräftig|dicht|einzeln|vereinzelt|anhaltend)(?:e[rnms]?)?|teils|teilweise|zeitweise|überwiegend|meist|sehr|später|danach|morgens|vormittags|mittags|nachmittags';
export const conditionSuffix =
  'am (?:morgen|vormittag|nachmittag)|(?:bis|ab) (?:\\d+(?::\\d+)? uhr|mittag)';

export const wind = '~wind~|~böen';
export const degreeUnit = 'grad|celsius';
export const temperatureTopic =
  '(?:außen|luft|tages|höchst|tiefst)?temperatur(?:en)?|thermometer|~(?:höchst|tiefst)(?:werte?|temperatur)|minimum|maximum';
export const otherMeasure =
  '~(?:beton|wasser|vorlauf|estrich|asphalt|mischgut|raum|flächen|bauteil|innen)temperatur|innen|drinnen|~b[oö]gen|~winkel|~neigung|gefälle|gedreht|ebene|geschoss';
export const material =
  '~(?:beton|mörtel|estrich|asphalt|bitumen|mischgut|binder|wasser|raum|heizung)|vorlauf|schienen~|thermostat';
export const timePrefix = 'um|gegen|ab|seit|windstärke';
export const temperatureChange =
  'tagsüber|nachts|~mittags?|später|maximal|minimal|(?:ge)?stieg(?:en)?|gefallen|hoch|rauf|runter';
export const temperatureWord = `${temperatureChange}|mehr|immerhin|knapp|fast|höchstens|vielleicht|sogar|mild|warm|kalt|heiß`;
export const lowMarker = 'tiefst~|minim~|morgens?|früh|nachts?';
export const dayPart = 'früh|morgens|nachts|tagsüber|~mittags';
export const temperatureLimit = 'brauch~|benötig~|mindestens|erst ab|angesagt|gemeldet';

export const workingTime =
  'arbeitszeit~|gearbeitet|arbeiten|besetzt|baustelle|vor ort|~betrieb|~schicht';
export const generalSubject =
  'wir|alle|arbeits(?:zeit|beginn|ende)~|feierabend|gearbeitet|~betrieb|~schicht';
export const rangeWord = 'bis';
export const timeSuffix = 'uhr';
export const workStart =
  '(?:arbeits)?beginn|angefangen|begonnen|start|los|aufgesperrt|aufgeschlossen|aufgenommen';
export const workEnd =
  '(?:arbeits)?ende|feierabend|schluss|aufgehört|beendet|(?:ein|zusammen)gepackt|zugesperrt|gearbeitet bis';

export const measure = 'stunden?|tage?|tonnen?|meter|paletten?';
export const definiteArticle = 'der|die|unsere?';
export const singleArticle = 'ein(?:e[mnr]?)?';
export const firmPreposition =
  '(?:(?:vor ort|da|hier|heute) )*(?:vo[nm](?: de[rmn])?(?: firma| fa\\.)?|der firma)|(?:hatte|stellte)(?: die firma)?';
export const presenceVerb = 'hatten?|hat|mit|waren?|ist|sind|kam(?:en)?';
export const placePreposition =
  'im|am|beim|zum|zur|(?:in|an|auf|über|unter|für)(?: de[rmn]| die| das)?';
export const groupSuffix = 'kolonne|truppe?|mannschaft|partie|jungs';
export const groupPrefix = '~stärke|kolonne (?:mit|von)';
export const countPrefix =
  'hatten?|hat|mit|nur|noch|und|plus|waren|auch|heute|ort|dazu|sowie|sondern|es';
export const countChange = 'später|danach|nachmittags?|(?:ab|nach dem) mittag~';
export const workforceTopic = 'personal~|arbeitskräfte|anwesend|vor ort|firmen|firma';
export const supportingRole =
  '~(?:helfer|polier|obermonteur|lehrling|azubi|auszubildende|vorarbeiter|hilfsarbeiter|fahrer)~';
export const ownStaff = 'eigene~|unsere~|von uns';
export const ownStaffName = 'Eigenes Personal';
export const total = 'insgesamt|gesamt~|zusammen|summe|macht';
export const notAttendance =
  'brauch~|benötig~|soll~|müss~|erwart~|~gefordert|angekündigt|krank~|fehl(?:t|en|ten?)|zu wenig|~verletz~|geschnitten|gestürzt|umgeknickt|nach hause|heim|unterwiesen|ohne|besuch~|ermahnt';

// Each rule rewrites a count that is given indirectly, as `[cue, replacement]`.
export const countRules = [
  ['(\\d+) stück', '$1'],
  [
    '\\d+(?: \\p{L}+)? (?:zugesagt|versprochen|angekündigt),?(?: aber)? (?:geschickt|gekommen|da|es)(?: \\p{L}+){1,4} (\\d+)',
    '$1',
  ],
  [
    'und (\\d+) (?:seiner|ihrer) (?:leute|männer|jungs)',
    (text, count) => `mit ${Number(count) + 1} Mann`,
  ],
];
