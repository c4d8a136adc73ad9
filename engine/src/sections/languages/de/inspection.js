export const workIntroduction =
  '~abnahme (?:der|des|von|für(?: die| das| den)?)(?: gewerks?)?|~abnahme(?= ~(?:bau|arbeiten|anlagen?|installation)\\b)|es geht um (?:die|das gewerk)(?! ~abnahme)|abgenommen werden(?: heute)? die';
export const workTerminator =
  '(?:der|von der|von|durch die|durch) firma|firma|durch|ausgeführt|heute|hier|mit|auftragnehmer|ist|sind|wird|wir';
export const contractorIntroduction =
  '(?:auftragnehmer(?:in)?|ausführende firma)(?: ist| war|,|:)(?: die)?(?: firma)?';
export const agentPreposition = 'firma|durch(?! die| firma)';
export const contractorRole = 'auftragnehmer~|~unternehmer';

export const warrantyTopic = 'gewährleistung~|verjährung~|mängelansprüche|mängelhaftung';
export const warrantyStart = 'beginn~|ab|läuft';
export const inspectionDay = 'heute|heutigen|jetzt|abnahme';
export const years = 'jahr(?:en?)?';
export const months = 'monat(?:en?)?';

const ROOM =
  '(?!zeitraum|spielraum)~(?:raum|zimmer|küche|flur|keller|halle|garage|eingang|fassade|terrasse)|(?:\\p{L}+-)?wc|~toiletten?|~bad|diele|foyer|garderobe|windfang|treppenhaus|büro|balkon|rampe|stellplatz|loggia|dachboden|(?:flach|vor)?dach|(?:innen)?hof|garten|(?:nord|süd|ost|west)seite|(?:sanitär|eingangs|außen)bereich';
const QUALIFIER =
  '(?:erst|zweit|dritt|viert|ober|unter|vorder|hinter|groß|klein|link|recht|nördlich|südlich|östlich|westlich)e[nrs]?';
export const location = [
  `(?:${QUALIFIER} )?(?:${ROOM}|~geschoss|[eoud]g|stock)(?: (?:\\d+(?:\\.\\d+)?|nord|süd|ost|west|rot|blau|grün|gelb))?`,
  '(?:wohnung|haus|ebene|bauteil) (?:\\d+|[a-h])',
];
export const defect =
  '(?:haar)?risse?|~gerissen|macken?|abgeschlagen~|kratzer|[vz]erkratzt|abgeplatzt|abplatzung~|dellen?|~flecke?n?|undicht|tropft|locker|lose|wackelt|fehlt|fehlen|kaputt|defekt|beschädigt|uneben|klemmt|schleift|hohl|verbeult|beulen?|porös|gebrochen|gesprungen|schief|krumm|verzogen|verbogen|klappert|quietscht|knarrt|flackert|hakt|lösen? sich|löst sich|blättert|blasen|fleckig|verschmutzt|verfärbt|~gerostet|rostet|verstopft|vertauscht|ist tot|abgesackt|hohlstellen?|schimmel|lunker|kiesnest~|pfützen?|steht (?:das )?wasser|(?:ist|sind) zu (?:niedrig|hoch|kurz|schmal|eng|steil|klein|breit)|zu wenig gefälle|falsch (?:herum|eingebaut|montiert|angeschlagen)|ein loch|schwergängig|eingerissen|splittert';
export const defectAnnouncement = '(?:nächster|weiterer) mangel';
export const malfunction =
  '(?:schließt|öffnet|funktioniert|rastet|leuchtet|heizt|spült)(?: ~)? nicht|fällt nicht ins schloss|läuft nicht (?:ab|an)|nicht (?:dicht|versiegelt|befestigt|gestrichen|angeschlossen|verfugt|gehalten|hochgezogen|gedämmt|beschriftet|montiert|verklebt|abgedichtet|im lot|bündig|waagerecht)|(?:naht|fuge) … offen';
export const remedy =
  'neue?[nrs]?|~bessern|~tauschen|nach(?:arbeiten|stellen|ziehen|streichen)|einstellen|erneuern|ersetzen|reparieren|beseitigen|abdichten|befestigen|montieren|reinigen|~wechseln|richten|~fräsen|anklemmen|~schrauben|korrigieren|~gleichen|~streichen';
export const dismissal =
  'kein mangel|(?:in|innerhalb) der toleranz|(?:schon|bereits) (?:behoben|erledigt)|haben wir (?:\\p{L}+ )?(?:gestern|schon|letzte woche) … (?:behoben|erledigt|repariert|erneuert|ersetzt|befestigt|gemacht|gerichtet|~getauscht|~gewechselt|~gebessert|~gedichtet|nachge~)|bleibt (?:so|drin)|euro minderung';
export const paperwork =
  '~schicken|~senden|~reichen|~unterlagen|~bescheinigung~|~nachweis~|~pläne|~plan|~erklärung|~rechnung|dokumentation|~protokoll~|~anleitung~|~liste';
// After these, a `paperwork` word is not the subject: "laut Plan".
export const referencePrefix = '(?:laut|gemäß|nach|i[mn]|auf|vom|zum|gegenüber)(?: de[mnr])?';
export const allDefects =
  '(?:alle|aller|sämtliche|sämtlicher|die|der) (?:\\p{L}+ )?mängel|mängelbeseitigung|für alles';
export const pronounSubject =
  '(?:der|die|das|er|sie) (?:ist|sind|hat|fehl(?:t|en)|klemmt|wackelt|schleift|schließt|tropft|fällt|splittert|klappert|quietscht|hakt|flackert)';
export const earlierVisit =
  'war(?:en)? … (?:letzte woche|letzten mal|vorbegehung|neulich|damals)|^hier war|(?:letzte woche|letzten mal) war(?:en)?';
export const personalMatter =
  'meine? (?:\\p{L}+ )?(?:brille|handy|auto|akku|stift|kamera|lampe|knie|rücken|fuß)';
export const defectOpener = 'und|außerdem|dann|nächster|weiterer|auch';
export const replyOpener = 'ja|ah|ach|stimmt|mhm|da(?! ist (?:noch )?ein)';
export const additiveAdverb = 'auch|außerdem|ebenfalls|zudem';
export const doorway = '~(?:tür|türen|wand|durchgang)(?: hier)? zu[mr]';
export const movement =
  'fangen wir|weiter|jetzt|dann|nächste[rs]?|gehen wir|wir (?:sind|gehen|stehen)|hier|^im|^in der';

// Each `[cue, replacement]` turns a spoken defect into a written one: "The blind, it is torn, look".
export const defectRules = [
  ['(\\S+), na, (\\S+)', '$1 $2'],
  ['(\\S+), (?:tatsächlich|sehen sie|schauen sie)$', '$1'],
  ['^(?:(?:ah|mhm|moment|hm|dann(?: gleich)?(?: hier)?|entschuldigung),? )+(\\S+)', '$1'],
  ['^((?:der|die|das) [^,]+), (?:der|die|das) (ist|sind|hat|haben|fehlen|\\p{L}+t)', '$1 $2'],
];
export const routeAnnouncement = 'fangen wir … an|wir gehen von';
export const singleArticle = 'ein(?:e[mnr]?)?';
