export const hedge =
  '(?: (?:etwa|circa|ca\\.|so|um die|an die|bei|nur|noch|schon|dann|mal|plus|gut|knapp|fast|vielleicht|immerhin|sogar|erst|bis|zu|auf|hatten wir|waren es|warn es))*';
export const weatherTopic = '~wetter|witterung';
export const condition =
  'sonn(?:ig|e|enschein)|heiter|bedeckt|bewölkt|wolk(?:ig|en|enlos)|~regen|regnerisch|geregnet|~schauern?|schnee~|geschneit|hagel|graupel|~nebel|neblig|~frost|frostig|windig|windstill|böen|böig|sturm~|stürmisch|gewitter|wechselhaft|niesel~';
// These also describe materials and work, so they count only in a sentence about the weather.
export const ambiguousCondition =
  'trocken|nass|feucht|trüb|~kalt|kühl|eisig|mild|warm|heiß|schwül|~wind';
export const airCondition =
  '~kalt|kühl|frisch|eisig|mild|warm|heiß|schwül|~hitze|(?:kalt|kält|warm|wärm|heiß|mild|klar|kühl|frisch)(?:e[rnms]?|e?sten)|klar|grau|diesig|dunst~|reif|föhn~|himmel|freundlich|angenehm|herrlich|glatt|schüttet|schön(?:e[rs])?|drückend|donner|~reif|glatteis|tauwetter';
export const conditionPrefix =
  'kein|nicht|(?:leicht|stark|streng|kräftig|dicht|einzeln|vereinzelt|anhaltend)(?:e[rnms]?)?|teils|teilweise|zeitweise|überwiegend|meist|sehr|später|danach|morgens|vormittags|mittags|nachmittags';
export const conditionSuffix =
  'am (?:morgen|vormittag|nachmittag)|(?:bis|ab) (?:\\d+(?::\\d+)? uhr|mittag)';

export const wind = '~wind~|~böen';
export const degreeUnit = 'grad|celsius';
export const temperatureTopic =
  '(?:außen|luft|früh|morgen|nacht|~mittags|tages|höchst|tiefst)?temperatur(?:en)?|thermometer|~(?:höchst|tiefst)(?:werte?|temperatur)|minimum|maximum';
export const material =
  '~(?:beton|mörtel|estrich|asphalt|bitumen|mischgut|binder|wasser|raum|heizung)|vorlauf|schienen~|thermostat|klima~|~heiz~|im container|~trockner|~kühl(?:zelle|regal|haus|theke)|~fühler|~sensor~|kern|kerntemperatur|im (?:haus|gebäude|zelt|keller)|wintergarten|~räume|säle|saal|~zimmer|wohnungen';
export const timePrefix = 'um|gegen|ab|seit|windstärke';
export const temperatureChange =
  'tagsüber|nachts|~mittags?|später|maximal|minimal|(?:ge)?stieg(?:en)?|gefallen|hoch|rauf|runter|steigend|fallend';
export const temperatureWord = `${temperatureChange}|spitze|werte|tagesverlauf|anfangs|mehr|immerhin|knapp|fast|höchstens|vielleicht|sogar|nacht|frühe|sonnenaufgang|zuletzt|drüber|gehabt|erreicht|gemessen|geworden|gerade|bereits|kaum|geklettert|mild|warm|kalt|heiß|bestenfalls|höchste|tiefste|danach|~höchstens`;

export const generalSubject =
  'wir|alle|arbeits(?:zeit|beginn|ende)~|feierabend|(?:schluss|beginn|anfang)(?= war)|los(?= ging)|(?:angefangen|begonnen|aufgehört)(?= haben wir)|gearbeitet|~betrieb|~schicht|ich|(?:der|die) (?:erste|letzte)n?';
export const afternoon = 'abends|nachmittags|am (?:abend|nachmittag)';
export const rangeWord = 'bis';
export const timeSuffix = 'uhr';
export const workStart =
  '(?:arbeits|schicht|bau|dienst)?beginn|anfang|ange?fangen|beg[oa]nnen|(?:ge)?start(?:et)?|los(?:gelegt|gegangen)?|aufgemacht|ersten? (?:war|kam)(?:en)?|ab(?= (?:(?:waren|sind|haben) wir )?(?:auf der baustelle|vor ort|gearbeitet)| (?:waren|sind) (?:wir|alle) (?:dran|da|hier|draußen|zugange))|auf(?:gesperrt|sperren|geschlossen|schließen)|aufgenommen';
export const workEnd =
  '(?:arbeits|schicht|dienst)?(?:ende|schluss)|feierabend|endeten?|abgeschlossen|vom hof|abgebrochen|abgerückt|(?:zu|dicht)gemacht|letzten? (?:ging|war|ist|sind)(?:en)?|aufgehört|beendet|(?:ein|zusammen)gepackt|zugesperrt|gearbeitet(?: wurde| haben wir)? bis|bis(?= gearbeitet)|alle (?:raus|weg)';

export const measure =
  'stunden?|tage?|tonnen?|~meter|[cm]m|paletten?|minuten|prozent|wochen?|monaten?|tagen|kubik|liter|kilo|sack|säcke|rollen|pakete|bund|fuhren?|stück|m|mal|kanister|eimer';
export const numberLabel =
  '~(?:nummer|abschnitt|achse|reihe|feld|pfahl|schacht|station|position|index|phase)(?:e?[nr]?)';
export const definiteArticle = 'der|die|unsere?';
export const presenceVerb = 'hatten?|hat|mit|war(?:en)?|ist|sind|kam(?:en)?|(?:rückte|stellte)n?';
export const groupSuffix = 'kolonne|truppe?|mannschaft|partie|jungs';
export const ownStaff = 'eigene[mnrs]?|eigenpersonal|eigenleistung|uns~|wir|meine[mnr]?';
export const ownStaffName = 'Eigenes Personal';

export const degreeRangeEnd = `(?:bis|und|auf)${hedge} -?[\\d,]+ (?:${degreeUnit})`;
export const ownTradePrefix = 'Eigene';
export const nightShift = 'nacht(?:schicht|arbeit|baustelle|sperrpause)~';
export const morning = 'morgens|früh|am morgen';
// The words for 1, 2 and 3 people.
export const countWords = [
  's?ein(?:e[mnr]?|s|zel~|zige~)?|der|oana|alleine?|solo|lehrling|azubi|polier|vorarbeiter|helfer|gesellen?|sohn',
  'beiden?|pärchen|duo|zwa|zwee|zwoa?',
  'trio',
];
