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

export const outdoors =
  'drau(?:ß|ss)en|(?:außen|luft)temperatur~|~thermometer(?! im)|schatten|auto';
export const wind = '~wind~|~böen';
export const degreeUnit = 'grad|celsius';
export const temperatureTopic =
  '(?:außen|luft|früh|morgen|nacht|~mittags|tages|höchst|tiefst)?temperatur(?:en)?|thermometer|~(?:höchst|tiefst)(?:werte?|temperatur)|minimum|maximum';
export const otherMeasure =
  '~(?:beton|wasser|vorlauf|estrich|asphalt|mischgut|raum|flächen|bauteil|innen|boden|untergrund|material|schienen|einbau|stahl)temperatur|taupunkt|(?:stahl|wand|bahn|platte|blech|untergrund) (?:hat|war)(?:te)?|hatte (?:der|die|das) (?:stahl|wand|bahn|platte|blech|untergrund)|innen|drinnen|(?:ein)?gestellt|~geheizt|~b[oö]gen|~winkel|~neigung|gefälle|gedreht|geneigt|pegel';
export const material =
  '~(?:beton|mörtel|estrich|asphalt|bitumen|mischgut|binder|wasser|raum|heizung)|vorlauf|schienen~|thermostat|klima~|~heiz~|im container|~trockner|~kühl(?:zelle|regal|haus|theke)|~fühler|~sensor~|kern|kerntemperatur|im (?:haus|gebäude|zelt|keller)|wintergarten|~räume|säle|saal|~zimmer|wohnungen';
export const timePrefix = 'um|gegen|ab|seit|windstärke';
export const temperatureChange =
  'tagsüber|nachts|~mittags?|später|maximal|minimal|(?:ge)?stieg(?:en)?|gefallen|hoch|rauf|runter|steigend|fallend';
export const temperatureWord = `${temperatureChange}|spitze|werte|tagesverlauf|anfangs|mehr|immerhin|knapp|fast|höchstens|vielleicht|sogar|nacht|frühe|sonnenaufgang|zuletzt|drüber|gehabt|erreicht|gemessen|geworden|gerade|bereits|kaum|geklettert|mild|warm|kalt|heiß|bestenfalls|höchste|tiefste|danach|~höchstens`;
export const lowMarker = 'tiefst~|minim~|morgens?|früh|nachts?';
export const startOfDay =
  'frühe|~beginn|anfangs?|ankunft|sonnenaufgang|als ich (?:an)?kam|um [4-9](?::\\d+)?(?! ?°| grad)|mitternacht|auf(?:schließen|sperren)';
export const dayPart =
  'früh|morgens|nachts|tagsüber|~mittags|am (?:morgen|~mittag)|in der (?:früh|nacht)';
export const temperatureLimit =
  'brauch~|benötig~|mindestens|erst ab|angesagt|gemeldet|soll(?:en)? es|^unter|wenn|falls|sobald';

export const workingTime =
  'arbeitszeit~|gearbeitet|arbeiten|besetzt|baustelle|vor ort|~betrieb|~schicht';
export const generalSubject =
  'wir|alle|arbeits(?:zeit|beginn|ende)~|feierabend|(?:schluss|beginn|anfang)(?= war)|los(?= ging)|(?:angefangen|begonnen|aufgehört)(?= haben wir)|gearbeitet|~betrieb|~schicht|ich|(?:der|die) (?:erste|letzte)n?';
export const hoursWord =
  'erst|deswegen|deshalb|daher|darum|trotzdem|extra|ausnahmsweise|früher|dran|draußen|zugange|pünktlich|wegen (?:de[rms] )?\\p{L}+|punkt|kurz|spät|bereits|durch~|normale?|regulär|langer|kurzer|üblich|tor|gings?|gingen|zirka|wars';
export const otherSubject = 'er';
export const between = 'zwischen';
export const interruption =
  '^(?:\\S+ ){0,2}(?:~pause|nicht|kein~|unterbrochen|stillstand|~regen|geregnet|gesperrt)';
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
export const inventoryTopic =
  '(?:an )?(?:~geräte?n?|geräteeinsatz|maschinen|material|~lieferung(?:en)?|~geliefert)|fuhren|lkws?|~mischer|sattelzüge|mulden';
export const otherTopic =
  '~lieferung(?:en)?|regie~|stundenlohn~|~unf[aä]lle?|~ausfall|behinderung(?:en)?|stillstand|wartezeit|beschwerden?|prüfung(?:en)?|fotos?|überstunden|~übung';
export const adverb =
  'drau(?:ß|ss)en|drinnen|später|danach|zuerst|zuletzt|erst|vorher|nachher|zeitweise|gleichzeitig|ganztägig|\\p{L}+seitig|da(?:hinter|neben|vor|bei)|oben|unten';
export const definiteArticle = 'der|die|unsere?';
export const singleArticle = 'ein(?:e[mnr]?)?';
export const firmPreposition =
  '(?:(?:vor ort|da|hier|heute|waren|kamen) )*(?:vo[nm](?: de[rmn])?(?: firma| fa\\.)?|der firma)|(?:hatte|stellte)(?: die firma)?|firma|fa\\.';
export const presenceVerb = 'hatten?|hat|mit|war(?:en)?|ist|sind|kam(?:en)?|(?:rückte|stellte)n?';
export const staffingVerb =
  '(?:hatten?|hat|stellten?|schickten?|war(?:en)?|sind|kamen|mit)(?: (?:es|wir|heute|nur|noch|wieder|auch|morgens|vormittags|(?:zu)?erst|anfangs))*';
export const activity =
  '(?:waren )?(?:a[mn]|i[mn]|auf|beim?|vo[mn]|zum|für)|haben|arbeite(?:te)?n|(?:war(?:en)? (?:heute )?)?(?:da|hier|vor ort)|und|plus|sowie|mit|dazu|den ganzen|ganztägig|war(?: noch| auch| heute)* (?:da|hier|den ganzen|a[mn]|i[mn]|auf)|heute|geschickt|gestellt|vertreten|angerückt';
// A compound is one word.
export const notQualifier = '~';
export const placePreposition =
  'im|am|beim|zum|zur|(?:in|an|auf|über|unter|für)(?: de[rmn]| die| das)?';
export const groupSuffix = 'kolonne|truppe?|mannschaft|partie|jungs';
export const workerNoun = 'leuten?|(?:mit)?arbeitern?';
export const firmPronoun = 'sie|die (?:waren|hatten|haben|sind|kamen)';
export const groupPrefix =
  '(?:personal|mannschafts|kolonnen|trupp)?stärke|kolonne (?:mit|von)|trupp von';
export const countChange = 'später|danach|nachmittags?|(?:ab|nach dem) mittag~';
export const workforceTopic =
  'personal~|arbeitskräfte|anwesend|ort|firmen|firma|(?:mannschafts|gesamt)?stärken?|besetzung|belegschaft|gewerke';
export const supportingRole =
  '~(?:helfer|polier|obermonteur|lehrling|azubi|auszubildende|vorarbeiter|hilfsarbeiter|fahrer)~';
export const ownStaff = 'eigene[mnrs]?|eigenpersonal';
export const ownStaffName = 'Eigenes Personal';
export const total = 'insgesamt|gesamt~|zusammen|summe|macht';
export const notAttendance =
  'brauch~|benötig~|soll~|müss~|erwart~|~gefordert|angekündigt|(?:zugesagt|versprochen|geplant|vereinbart|vorgesehen) (?:war|sind|hatte)~|krank~|urlaub|berufsschule|vo[nm] (?:der )?nachbar~|geparkt|ausgefallen|abgezogen|vorstellungsgespräch|fehl(?:t|en|ten?)|zu wenig|~verletz~|geschnitten|gestürzt|umgeknickt|nach hause|heim~|waren (?:zugesagt|versprochen|geplant)|unterwiesen|ohne|besuch~|ermahnt|nicht (?:gekommen|erschienen|da)|abgesagt|~bestellt|storniert|verschoben|(?:unter|ein)weisung|kommen|feuerwehr|will|woll(?:en|ten?)|wurden? ~geliefert|~(?:gemeinde|stadt)rat|anwohner~|studenten|(?:zu|an)ge(?:schaut|sehen|guckt)|rundgang|~(?<!ges|\\bs)amt|~behörde|berufsgenossenschaft|eingeplant|davon ein|(?:mann|leute) (?:standen|warteten)|beschwert|polizei|besichtig~|verlangt|kalkuliert|~versicherung|nötig|warten auf ein~|angeboten|von der bank|~(?:besprechung|termin|gespräch|begehung|telefonat) mit';
export const visitorCompanion =
  '(?:leiter|bauherr|architekt|~planer|statiker|gutachter|prüfer|~eigentümer|käufer|mieter|investor|bürgermeister|auftraggeber|nachbar|hausmeister|vertreter)(?:in|e?n)? (?:\\p{L}+ ){0,5}mit';

export const addition = 'und|plus|sowie';
export const origin = 'vo[nm]';
const weatherEvent =
  '~gewitter|~schauer|~regen|wolkenbruch|unwetter|hagel|graupel|schnee(?:fall)?|sturm|niesel~|donner|aufgeklart|aufgerissen|zugezogen';
// These follow a temperature, and never a clock time: "Regen etwa 6 in der Spitze".
export const readingTime = 'tagsüber|in der spitze|höchstens|maximal';
export const weatherEventTime = `(?:${weatherEvent})(?: kam| dann| erst| so| später| ~mittags)* (?:etwa|circa|ungefähr|nach|vor)|kurz (?:nach|vor)`;
export const weatherDuration = `(?:um|gegen|ab|seit) (?:etwa|circa|ungefähr)|(?:${condition}|trocken|nass|trüb) (?:von|bis|zwischen)(?: etwa| circa| ungefähr| so| fast| knapp| kurz| nach| vor)*(?: [\\d:]+ \\p{L}+)?|(?:ge)?arbeite[nt] \\p{L}+`;
export const highMarker = 'höchst~|maxim~|spitze|~mittags?|tagsüber|ganzen tag|bis \\d+ grad';
export const laterMarker = 'später(?=(?: \\p{L}+){0,3} -?\\d)';
export const night = 'nachts?';
export const extremeLink = 'bis';
export const notCountSuffix = 'ist|wurde|wird|läuft|bis|fertig|mehr';
export const windSpeed = `(?:~böen|windgeschwindigkeit|~feuchte|~feuchtigkeit)${hedge}|wind (?:bis|mit)`;
export const degreeRangeEnd = `(?:bis|und|auf)${hedge} -?[\\d,]+ (?:${degreeUnit})`;
export const temperaturePrefix = `(?:(?:${temperatureWord}|${dayPart}|${temperatureTopic}|${outdoors}|min|max|tiefstens|(?:bei|zum?) ~beginn|(?:angefangen|gestartet) bei|morgen|am tag|heute|nachher|zeigte|abends|schluss|(?:war(?:e?n)?|wurden|ging) es)(?: (?:von|zwischen|als|wie|lag(?:en)?|war|zeigte|heute|langsam))*${hedge}(?: -?\\d+ (?:bis|und))?|(?:-\\d+|${degreeUnit}|${condition}) (?:bis|und|dann)|also -?\\d+ (?:bis|und)|über|plus|uhr dann|\\d hatten wir)${hedge}`;
export const temperatureSuffix = `${temperatureWord}|${dayPart}|im schatten|am tag|in der spitze|um \\d+|bis -\\d+|heute (?:früh|morgen)|gegen mittag`;
export const until = 'bis';
export const extreme = 'min|max|(?:tiefst|höchst)wert|(?:min|max)im(?:al|um)';
export const indoors = 'drin(?:nen)?$|~b[oö]gen|~winkel|~neigung|gefälle|vorlauf';
export const identifierPrefix =
  '(?<![ai]m |de[mr] )(?:haus|ebene|wohnung|achse|abschnitt|feld|woche|nummer)';
export const timeRangeEnd = 'bis \\d+(?::\\d+| uhr)';
export const objectPronoun = 'denen';
export const sequence = 'und|dann|aber|nur|so|um die|wohl';
export const listLink = 'heute|nur|alle|noch|wieder|da|also|ort|etwa|circa';
export const visitingSubject = '~kran|~pumpe|lkw|statiker|architekt~|bauherr~|prüfer';
export const bareTimeVerb = 'abgerückt|vom hof';
export const speakerPronoun = 'wir|ich';
export const timeConjunction = 'als|wie|beim?|zum?';
