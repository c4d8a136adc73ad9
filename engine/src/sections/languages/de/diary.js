export const weatherTopic = '~wetter|witterung';
export const condition =
  'sonn(?:ig|e|enschein)|heiter|bedeckt|bewölkt|wolk(?:ig|en|enlos)|~regen|regnerisch|geregnet|~schauern?|schnee~|geschneit|hagel|graupel|~nebel|neblig|~frost|frostig|windig|windstill|böen|böig|sturm~|stürmisch|gewitter|wechselhaft|niesel~';
// These also describe materials and work, so they count only in a sentence about the weather.
export const ambiguousCondition =
  'trocken|nass|feucht|trüb|~kalt|kühl|eisig|mild|warm|heiß|schwül|~wind';
export const airCondition = '~kalt|kühl|frisch|eisig|mild|warm|heiß|schwül|~hitze';
export const conditionPrefix =
  'kein|nicht|(?:leicht|stark|streng|kräftig|dicht|einzeln|vereinzelt|anhaltend)(?:e[rnms]?)?|teils|teilweise|zeitweise|überwiegend|meist|sehr|später|danach|morgens|vormittags|mittags|nachmittags';
export const conditionSuffix =
  'am (?:morgen|vormittag|nachmittag)|(?:bis|ab) (?:\\d+(?::\\d+)? uhr|mittag)';

export const outdoors =
  'drau(?:ß|ss)en|(?:außen|luft)temperatur~|~thermometer(?! im)|schatten|auto';
export const wind = '~wind~|~böen';
export const degreeUnit = 'grad|celsius';
export const temperatureTopic =
  '(?:außen|luft|früh|morgen|nacht|~mittags|tages|höchst|tiefst)?temperatur(?:en)?|thermometer|~(?:höchst|tiefst)(?:werte?|temperatur)|minimum|maximum';
export const otherMeasure =
  '~(?:beton|wasser|vorlauf|estrich|asphalt|mischgut|raum|flächen|bauteil|innen|boden|untergrund|material|schienen|einbau|stahl)temperatur|taupunkt|innen|drinnen|^(?:die|der|sie|er) (?:ist|war|hat(?:te)?|läuft|steht)|(?:ein)?gestellt|~geheizt|~b[oö]gen|~winkel|~neigung|gefälle|gedreht|geneigt|grad vorlauf|ebene|geschoss';
export const material =
  '~(?:beton|mörtel|estrich|asphalt|bitumen|mischgut|binder|wasser|raum|heizung)|vorlauf|schienen~|thermostat|klima~|heiz~|container|~trockner';
export const stateVerb =
  '(?:ist|sind|war(?:en)?|hat|hatten?|hält|halten|steht|liegt|läuft|zeigte?|kam)(?: (?:jetzt|noch|schon|konstant|auf|bei|mit|etwa))*';
export const weatherSubject = 'es|wir|grad';
export const timePrefix = 'um|gegen|ab|seit|windstärke';
export const temperatureChange =
  'tagsüber|nachts|~mittags?|später|maximal|minimal|(?:ge)?stieg(?:en)?|gefallen|hoch|rauf|runter';
export const temperatureWord = `${temperatureChange}|spitze|werte|tagesverlauf|anfangs|mehr|immerhin|knapp|fast|höchstens|vielleicht|sogar|nacht|frühe|sonnenaufgang|zuletzt|drüber|gehabt|erreicht|gemessen|geworden|gerade|bereits|kaum|geklettert|mild|warm|kalt|heiß`;
export const lowMarker = 'tiefst~|minim~|morgens?|früh|nachts?';
export const startOfDay =
  'frühe|~beginn|anfangs?|ankunft|sonnenaufgang|als ich (?:an)?kam|um [4-9](?::\\d+)?(?! ?°| grad)';
export const dayPart =
  'früh|morgens|nachts|tagsüber|~mittags|am (?:morgen|~mittag)|in der (?:früh|nacht)';
export const temperatureLimit =
  'brauch~|benötig~|mindestens|erst ab|angesagt|gemeldet|soll(?:en)? es|^unter|wenn|falls|sobald';

export const workingTime =
  'arbeitszeit~|gearbeitet|arbeiten|besetzt|baustelle|vor ort|~betrieb|~schicht';
export const generalSubject =
  'wir|alle|arbeits(?:zeit|beginn|ende)~|feierabend|gearbeitet|~betrieb|~schicht|ich|(?:der|die) (?:erste|letzte)n?';
export const hoursWord =
  'erst|pünktlich|wegen (?:de[rms] )?\\p{L}+|punkt|kurz|spät|bereits|durch~|normale?|regulär|langer|kurzer|üblich|tor|gings?|gingen|zirka|wars';
export const otherSubject = 'er';
export const between = 'zwischen';
export const interruption =
  '^(?:\\S+ ){0,2}(?:~pause|nicht|kein~|unterbrochen|stillstand|~regen|geregnet|gesperrt)';
export const afternoon = 'abends|nachmittags|am (?:abend|nachmittag)';
export const rangeWord = 'bis';
export const timeSuffix = 'uhr';
export const workStart =
  '(?:arbeits|schicht|bau|dienst)?beginn|anfang|ange?fangen|beg[oa]nnen|(?:ge)?start(?:et)?|los(?:gelegt|gegangen)?|aufgemacht|ersten? (?:war|kam)(?:en)?|ab(?= (?:auf der baustelle|vor ort|gearbeitet))|auf(?:gesperrt|sperren|geschlossen|schließen)|aufgenommen';
export const workEnd =
  '(?:arbeits|schicht|dienst)?(?:ende|schluss)|feierabend|endeten?|abgeschlossen|vom hof|abgebrochen|abgerückt|(?:zu|dicht)gemacht|letzten? (?:ging|war|ist|sind)(?:en)?|aufgehört|beendet|(?:ein|zusammen)gepackt|zugesperrt|gearbeitet(?: wurde| haben wir)? bis|bis(?= gearbeitet)';

export const measure = 'stunden?|tage?|tonnen?|~meter|[cm]m|paletten?|minuten|prozent';
export const numberLabel =
  '~(?:nummer|abschnitt|achse|reihe|feld|pfahl|schacht|station|position|index|phase)(?:e?[nr]?)';
export const singularVerb = 'ist|war|wurde|wird|hat';
export const inventoryTopic =
  '(?:an )?(?:~geräte?n?|geräteeinsatz|maschinen|material|~lieferung(?:en)?|~geliefert)';
export const otherTopic =
  '~lieferung(?:en)?|regie~|stundenlohn~|~unf[aä]lle?|~ausfall|behinderung(?:en)?|stillstand|wartezeit|beschwerden?|prüfung(?:en)?|fotos?|überstunden|~übung';
export const adverb =
  'drau(?:ß|ss)en|drinnen|später|danach|zuerst|zuletzt|erst|vorher|nachher|zeitweise|gleichzeitig|ganztägig|\\p{L}+seitig';
export const definiteArticle = 'der|die|unsere?';
export const singleArticle = 'ein(?:e[mnr]?)?';
export const firmPreposition =
  '(?:(?:vor ort|da|hier|heute) )*(?:vo[nm](?: de[rmn])?(?: firma| fa\\.)?|der firma)|(?:hatte|stellte)(?: die firma)?';
export const presenceVerb = 'hatten?|hat|mit|war(?:en)?|ist|sind|kam(?:en)?|(?:rückte|stellte)n?';
export const staffingVerb =
  '(?:hatten?|hat|stellten?|war(?:en)?|(?:(?:war|ist|sind|kam)(?:en)?(?: (?:heute|wieder|nur|auch|noch|da))* )?mit)(?: heute| nur| noch)*';
export const staffingPhrase =
  '\\d+ auf der baustelle|hatte (?:heute )?\\d+ (?:auf|im|da|hier)|\\d+ \\p{L}+ (?:haben|arbeite(?:te)?n|waren (?:heute )?(?:da|hier|am))';
export const activity =
  '(?:waren )?(?:a[mn]|i[mn]|auf|beim?|vo[mn]|zum|für)|haben|arbeite(?:te)?n|(?:war(?:en)? (?:heute )?)?(?:da|hier|vor ort)';
export const newClause = 'wir hatten|hatten wir|(?:und|dazu|außerdem|sowie|dann)(?: noch)?';
export const notNameWord =
  '(?:ab|an|auf|aus|ein)?ge\\p{L}{3,}(?<!rüs)t|\\p{L}+iert|fertig|danach|später';
// A compound is one word.
export const notQualifier = '~';
export const placePreposition =
  'im|am|beim|zum|zur|(?:in|an|auf|über|unter|für)(?: de[rmn]| die| das)?';
export const groupSuffix = 'kolonne|truppe?|mannschaft|partie|jungs';
export const workerNoun = 'leuten?|(?:mit)?arbeitern?';
export const firmPronoun = 'sie|die (?:waren|hatten|haben|sind|kamen)';
export const nobody = 'niemand';
export const groupPrefix = '(?:personal|mannschafts|kolonnen|trupp)?stärke|kolonne (?:mit|von)';
export const countPrefix =
  'hatten?|hat|mit|nur|noch|und|plus|waren|auch|heute|ort|dazu|sowie|sondern|es|personal|davon';
export const countChange = 'später|danach|nachmittags?|(?:ab|nach dem) mittag~';
export const workforceTopic = 'personal~|arbeitskräfte|anwesend|vor ort|firmen|firma';
export const supportingRole =
  '~(?:helfer|polier|obermonteur|lehrling|azubi|auszubildende|vorarbeiter|hilfsarbeiter|fahrer)~';
export const ownStaff = 'eigene~|unsere~|von uns|wir (?:selbst|selber|waren (?:heute )?mit)';
export const ownStaffName = 'Eigenes Personal';
export const total = 'insgesamt|gesamt~|zusammen|summe|macht';
export const notAttendance =
  'brauch~|benötig~|soll~|müss~|erwart~|~gefordert|angekündigt|(?:zugesagt|versprochen|geplant|vereinbart|vorgesehen) (?:war|sind|hatte)~|krank~|fehl(?:t|en|ten?)|zu wenig|~verletz~|geschnitten|gestürzt|umgeknickt|nach hause|heim|unterwiesen|ohne|besuch~|ermahnt|nicht (?:gekommen|erschienen|da)|abgesagt|bestellt|(?:unter|ein)weisung|kommen|feuerwehr|will|woll(?:en|ten?)|wurden? ~geliefert|~(?:gemeinde|stadt)rat|anwohner~|nachbarn|studenten|(?:zu|an)ge(?:schaut|sehen|guckt)|rundgang|~(?<!ges|\\bs)amt|~behörde|berufsgenossenschaft|eingeplant|davon ein|(?:mann|leute) (?:standen|warteten)|beschwert|polizei|besichtig~';

// Each rule rewrites a count that is given indirectly, as `[cue, replacement]`.
export const countRules = [
  ['(\\d+) stück', '$1'],
  // In "Firma Roth, Erdbau, 7", the trade only describes the firm.
  ['(firma \\p{L}+), \\p{L}+, (\\d+)', '$1, $2'],
  // "Sepp mit 2 Helfern, also 3" states the sum.
  [
    '(?<=^\\D+)(?:das (?:ist|sind) (?:\\S+ ){1,2})?(?:und|plus|mit) (?:sein~|ihr~|ein~|\\d+)(?: \\d+)?[^,\\d]*, (?:also|macht|das sind|zusammen) (?:mit )?(\\d+)(?: mann| personen| leuten?|(?=,|$| (?:a[mn]|i[mn]|auf|beim?) ))',
    'mit $1 Mann',
  ],
  ['und (\\p{L}+(?: \\p{L}+)?) mit (?:je|jeweils) (\\d+ \\p{L}+)', 'mit $2, $1 mit $2'],
  ['vo[nm](?: \\p{L}+){1,5} (?:niemand|keiner)', ','],
  ['die beiden|^beide(?= \\p{L}+ waren)', '2'],
  [
    '(?<=^der \\p{L}+ (?:war )?)(?:mit seinem|und sein) (?:lehrling|azubi|helfer|gesellen?|sohn)(?!.*\\d)',
    'mit 2 Mann',
  ],
  ['ein mann(?=,|$)', '1 Mann'],
  // A list that opens with the foreman is one crew.
  [
    '(?:ein~|1) (?:polier|vorarbeiter|obermonteur)(?:(?:,| und)? (?:ein~|\\d+) \\p{L}+)+,? (?:also|macht|zusammen) (\\d+)(?: mann)?',
    'mit $1 Mann',
  ],
  ['~(?:besprechung|termin|gespräch|begehung|telefonat) mit(?: [^ ,]+){1,6}', ','],
  ['^eine?(?=(?: \\p{L}+){1,4} den ganzen tag)', '1'],
  ['best(?:and|eht)(?: heute)? aus', 'mit'],
  ['(?<=(?:war|kam|heute) )alleine?', 'mit 1 Mann'],
  [
    '\\d+( \\p{L}+)? (?:zugesagt|versprochen|angekündigt),?(?: aber)? (?:geschickt|gekommen|da|es)(?: \\p{L}+){1,4} (\\d+)',
    '$2$1',
  ],
  [
    'und (\\d+) (?:seiner|ihrer) (?:leute|männer|jungs)',
    (text, count) => `mit ${Number(count) + 1} Mann`,
  ],
];
