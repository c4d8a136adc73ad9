import { createWordSet } from '../../text/words.js';

export const commonWords = createWordSet(`
  der die das den dem des ein eine einen einem einer eines kein keine keinen nicht nichts alle alles
  ich wir du er sie es ihr man uns sich unser unsere unseren unserer eigene eigenen eigenes seine
  seinen ihre ihren ist sind war waren gewesen hat habe haben hatte hatten wird werden wurde wurden
  selbst selber gehabt hat's hats ham warns sein seiner seinem ihrer ihrem mein meine meiner meinen
  vormittags außen innen oben unten hinten vorne drüben nebenan daneben parallel zusätzlich ebenfalls
  zudem ferner weiterhin anschließend zwischendurch inzwischen leider endlich ansonsten sonst
  gab gibt und oder aber sowie so also dann dazu außerdem auch noch nur wieder weiter plus mit ohne
  von vom bis ab um gegen für bei beim in im an am auf aus zu zum zur vor nach über zwischen etwa
  circa ca. ungefähr rund als wie weil dass da hier dort jetzt schon ganz ganzen sehr ja nein nee
  mal gut okay genau danke korrektur sondern statt anstatt zugesagten geplanten jeweils
  heute gestern morgen früh morgens mittag mittags vormittag nachmittag nachmittags abend abends
  tag uhr montag dienstag mittwoch donnerstag freitag samstag sonntag
  baustelle ort einsatz anwesend vertreten besetzt kam kamen kommt kommen gekommen gemacht ging los
  arbeit arbeitet arbeitete arbeiteten arbeiten
  gearbeitet arbeitszeit arbeitsbeginn arbeitsende beginn ende angefangen begonnen
  aufgenommen aufgesperrt aufgeschlossen aufgehört beendet feierabend schluss firma fa. firmen personal personalstärke kolonne trupp
  truppe mannschaft partie jungs eingepackt zusammengepackt zugesperrt immer offen geöffnet
  lief dauerte abends ganze volle komplette kleine große neue woche niemand rückte rückten stellte
  mann männer männern leute leuten person personen arbeiter arbeitern mitarbeiter mitarbeitern
  arbeitskräfte arbeitskräften wohl glaub glaube schätze etwas nie wenn
`);

export const conjunction = 'und|aber|sondern';
export const unfinishedEnding = 'de[rmns]|die|das|von|mit|und|bis|um|minus|firma';
export const correction =
  'nein|nee|ne|ach|quatsch|sorry|entschuldigung|pardon|korrektur|korrigiere|ich meine|halt|moment|stimmt nicht|falsch|doch|oder nee|oder nein';
// What may stand between a correction and its figure: "nein, das war gestern, heute 16".
export const correctionReason = [
  'das war(?:en)?(?: ja| noch| am)* (?:~gestern|letzte woche|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch),?(?: heute(?: hatten (?:wir|sie|die))?)?',
  '(?:das|die|der|meine?) (?:~thermometer|auto|handy|app|~liste|~zettel|anzeige) (?:sagt|zeigt)e?|laut (?:~thermometer|app|~liste|~zettel)',
  'mein fehler|(?:ich habe? mich )?ver(?:lesen|zählt|tan)',
].join('|');
export const correctionLeadIn = 'es|das|war|waren|sind|mit|bis|um|ab|nur|sogar|eher';

export const weekdays = [
  'sonntag',
  'montag',
  'dienstag',
  'mittwoch',
  'donnerstag',
  'freitag',
  'samstag',
];
export const today = 'heute|heutigen?';
// "Morgen" is also the morning.
export const otherDay =
  '~gestern|übermorgen|(?<!(?:heute|am|guten|den|ganzen|frühen|zum|vom|gegen|(?:\\p{L}+(?:lich|ig)|schön|kalt|warm|mild|klar|frisch|grau|nass|kühl)er) )morgen|vortag|(?:nächste|letzte|kommende|vorige)n? woche|wochenende|~vorhersage';
export const comparison = 'als|wie|seit|von|vom|wie am|als am';
export const statementOpener = 'waren|war|hatten?|soll(?:en)?|wird|werden|komm(?:t|en)|sind|ist';
export const exclusion =
  '(?:(?<!(?:ging|geht|kamen|kam|natürlich|leider|noch|gar|bestimmt) )nicht|statt|anstatt|davon(?! \\d+ vo[nm] )|darunter|gefühlte?)(?: mit| der)?(?: zugesagten| geplanten| üblichen)?';
export const promise = '(?:vereinbart|zugesagt|versprochen|geplant|angekündigt) war(?:en)?';

export const opener = 'also|gut|ja|okay|und|ach|genau|jedenfalls|vorab|so,';
export const headingSuffix = 'heute|im einsatz|vor ort';
export const afterSubject =
  'war(?:en)?|ist|sind|wurden?|gab|hat|haben|kam(?:en)?|de[rs]|vo[nm]|durch|für';
export const anaphor = 'er|sie|das (?:ist|war|hat)|dadurch|deshalb';
export const framing =
  '~tagebuch|~tagesbericht|der bericht|^(?:~,? ){0,2}das war es|ende des (?:eintrags|berichts)';
export const smallTalk =
  'fußball|bundesliga|~bier|kneipe|stammtisch|geburtstag|hochzeit|(?:sommer|schützen|grill|dorf)fest|~feier|(?:vereins|kegel|grill|kameradschafts)abend|meiner? (?:frau|tochter)|mein (?:sohn|hund)|diktiere?';
export const hypothetical = 'wenn|falls|ob|würden?|könnten?|sobald|sofern|bevor';
export const speculation =
  '(?:wenn|falls) … (?:wäre|würde|müsste|könnte|hätte)n?|mal sehen|womöglich';
export const verbNegation = 'nicht';
export const negation = 'kein~|nicht|nichts|ohne';

export const hasCapitalNouns = true;
export const isTradeFirst = true;
export const firmPartner = 'söhne|sohn|partner|co';
export const firmWord =
  '\\p{L}{3,}(?<!auf|ein|neu|alt|ver|über|unter|vor|zwischen)bau|~(?:\\p{L}firma|technik|\\p{L}kolonne|\\p{L}trupp|\\p{L}truppe|\\p{L}partie|\\p{L}team|\\p{L}mannschaft|dienst|service|reinigung|\\p{L}{3}(?<!ab|ver)sicherung|\\p{L}{3}montage|(?:beton|schadstoff|asbest|kanal)sanierung|\\p{L}pflege|\\p{L}{4}betrieb|\\p{L}verleih|räumung|unternehm~|erei)|(?:blitz|brand|korrosions|bauten|sonnen|holz)schutz|gebrüder|abbruch|lüftung|abdichtung|markierung|vermessung|~schalung|bewehrung|photovoltaik|erdung|stadtwerken?|logistik|tga|hls|hkls?|wdvs|(?:innen|außen)putz|bau|galabau|elektro|sanitär|heizung|estrich|bedachungen|söhne';
export const person =
  'mann|männern?|leut(?:en?)?|person(?:en)?|(?:mit)?arbeitern?|~kräften?|beschäftigten?|kollegen|jungs|burschen|von uns';

export const hasCompounds = true;
export const inflections = ['', 'e', 'n', 'en', 's', 'es', 'em', 't', 'te', 'ten', 'st'];
// Endings that mark an ordinary word, and endings that mark a surname.
export const derivedForm =
  '\\p{L}{4,}(?:ung(?:en)?|[hk]eit(?:en)?|tion(?:en)?|(?:lich|isch|ig|iert|bar|end)(?:e[mnrs]?)?|ieren|weise|zehnte[nr]?|igste[nr]?)|~ge\\p{L}{3,}t|(?:ver|be|ent|zer)\\p{L}{3,}(?:ert|elt)|(?:an|ab|auf|aus|ein)?ge\\p{L}{3,}en|~(?:hundert|tausend)~';
export const surnameForm =
  '\\p{L}{2,}(?:mann|m[ae][iy]er|berger|inger|bach|dorf|hofer|hauser|heimer|egger|huber|ski|witz)|hartung|hornung';
export const verbForm =
  '~ge\\p{L}{3,}(?:t|en)|\\p{L}+ier(?:t|en)|(?:ver|be|ent|er)\\p{L}{3,}t(?:en)?';
export const legalSuffix = 'gmbh|ag|kg|gbr|bau';
export const dayPreposition = 'am|ab|bis|seit|nächsten|letzten';
// These contain the cue of a section that they do not belong in.
export const falseCue = 'kam(?:en)? (?:die sonne|regen|wind)';
export const abandonedPlan = 'hieß es (?:erst|zuerst|zunächst)|(?:erst|zuerst|zunächst) hieß es';
export const followUpOpener = 'das|dafür|da muss';
export const openDetail = 'keine ahnung, wer|(?:tag|termin|datum) … nicht genannt';
// What a speaker says while looking something up.
export const hesitation =
  '(?<!im )moment(?: mal)?|warte mal|wo ist (?:der|die|das) \\p{L}+|lass mich schauen';
