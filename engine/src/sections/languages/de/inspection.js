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
  '(?!zeitraum|spielraum)~(?:raum|zimmer|küche|flur|keller|halle|garage|eingang|fassade|terrasse)|(?:\\p{L}+-)?wc|~toiletten?|~bad|diele|foyer|garderobe|windfang|treppenhaus|büro|balkon|(?:flach|vor)?dach|(?:innen)?hof|garten|(?:nord|süd|ost|west)seite|(?:sanitär|eingangs|außen)bereich';
const QUALIFIER =
  '(?:erst|zweit|dritt|viert|ober|unter|vorder|hinter|groß|klein|link|recht|nördlich|südlich|östlich|westlich)e[nrs]?';
export const location = [
  `(?:${QUALIFIER} )?(?:${ROOM}|~geschoss|[eoud]g|stock)(?: (?:\\d+(?:\\.\\d+)?|nord|süd|ost|west|rot|blau|grün|gelb))?`,
  '(?:wohnung|haus|ebene|bauteil) (?:\\d+|[a-h])',
];
export const defect =
  '(?:haar)?risse?|~gerissen|macken?|abgeschlagen~|kratzer|[vz]erkratzt|abgeplatzt|abplatzung~|dellen?|~flecke?n?|undicht|tropft|locker|lose|wackelt|fehlt|fehlen|kaputt|defekt|beschädigt|uneben|klemmt|schleift|hohl|(?:nächster|weiterer) mangel';
export const malfunction =
  '(?:schließt|öffnet|funktioniert|rastet)(?: ~)? nicht|nicht (?:dicht|versiegelt|befestigt|gestrichen|angeschlossen|verfugt|gehalten)|(?:naht|fuge) … offen';
export const remedy =
  'neue?[nrs]?|~bessern|~tauschen|nach(?:arbeiten|stellen|ziehen|streichen)|einstellen|erneuern|ersetzen|reparieren|beseitigen|abdichten|befestigen|montieren|reinigen';
export const dismissal =
  'kein mangel|(?:in|innerhalb) der toleranz|(?:schon|bereits) (?:behoben|erledigt)';
export const paperwork =
  '~schicken|~senden|~reichen|~unterlagen|~bescheinigung~|~nachweis~|~pläne|~rechnung|dokumentation|~protokoll~|~anleitung~|~liste';
export const allDefects =
  '(?:alle|aller|sämtliche|sämtlicher|die|der) (?:\\p{L}+ )?mängel|mängelbeseitigung|für alles';
export const pronounSubject =
  '(?:der|die|das|er|sie) (?:ist|sind|hat|fehl(?:t|en)|klemmt|wackelt|schleift|schließt|tropft)';
