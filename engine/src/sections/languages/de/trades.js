export const trade = [
  '~(?:bauer|(?<!aus)leger|decker|maurer|maler|putzer|elektriker|schlosser|schreiner|tischler|zimmerer)n?',
  '~(?:helfer|fahrer|führer|flechter|bieger|facharbeiter|hilfsarbeiter|klempner|spengler|glaser|vermesser|schweißer|gärtner|gipser|einweiser|anschläger|sicherungsposten|stromer)n?',
  '~(?:monteur|installateur|stuckateur|polier|lehrling|maschinist|gesell)(?:en?)?',
  '~(?:techniker|mechaniker|lackierer|isolierer|abdichter|beschichter|pflasterer|schaler|betonierer|tapezierer|reiniger|werker|rüster|rohbauer)n?|steinmetz(?:en?)?',
  'zimmerleuten?|azubis?|auszubildende[nr]?|vorarbeitern?',
  '~(?:taucher|glätter|setzer|macher|sanierer|verfuger|fuger|dämmer|sandstrahler|kletterer|baumpfleger|eisenbinder|blechner|flaschner|hafner|anstreicher|tüncher|asphaltierer|armierer|elektroniker|mechatroniker|spleißer|abbrecher|entkerner|möbelpacker|(?:spreng|bohr|schacht)meister|\\p{L}{3}(?<!mit)arbeiter)n?',
  '~(?:mineur|olog|restaurator|schmied|laborant|spezialist|praktikant)(?:en?)?|zimmermann',
  '~(?:er|or|eur|ist)innen|(?!arbeits|fach)\\p{L}{4,}(?:leute|kräfte|männer)n?',
];
// These name no trade without the words before them: "Blitzschutz, 3 Monteure".
export const genericRole = 'monteur(?:en?)?|(?:techniker|facharbeiter|mechaniker)n?';
// One of these, mentioned in passing, is a visitor or part of a crew that has its own count.
export const incidentalRole = '(?:lkw-|auto|rad)?fahrer|helfer|lehrling|azubi|polier|geselle';

// The form of a noun for people, which recognises the trades that no list has.
export const agentNoun = '\\p{L}{3,}(?:ern?|eur(?:en?)?|isten|oren|erinnen)';
// Things, and people who are no workforce, that have the same form.
export const notAgentNoun = [
  '~(?:bagg|lad|misch|stapl|kipp|dump|last|häng|fertig|rüttl|stampf|verdicht|brech|h[aä]mm|bohr|schneid|steig|transport|schlepp|trockn|lüft|heiz|saug|erzeug|häcksl|grad|tonn|achs|heb|werf|wandl|richt|brenn)ern?',
  '~(?:fenst|träg|ank|contain|eim|zimm|kamm|kell|met|lit|zentn|körp|verteil|schalt|meld|zähl|regl|fühl|speich|behält|kanist|filt|tausch|scheid|schieb|pfeil|bind|gitt|länd|ständ|halt|lag|leit|mau|pflast|schott|kleb|klink|must|numm|wass|wett|sprinkl|zylind|poll|steck|dämpf|fehl|kupf|splitt)ern?',
  '~(?:häus|feld|däch|löch|brett|bänd|bäd|räd|fäss|hölz|gläs|blätt|bild|schild|güt|sträuch|kind)ern?|~(?:t|mot|sens|kompress)oren',
  '~(?:besuch|prüf|gutacht|plan|eigentüm|miet|käuf|bewohn|anlieg|schül|lehr|vertret|statik|wander|spaziergäng|bürgermeist)ern?|polizisten',
  '(?:wied|spät|früh|weit|wenig|läng|vorh|nachh|bish|leid|hint|unt|runt|rüb|drüb|auß|saub|sich|selb|and|gest|sond)ern?|~(?:ig|lich|isch|end)er|(?:sept|nov|dez)ember|oktober',
];
export const aboutThings =
  '~liefer~|eingetroffen|abgeholt|abgeladen|gemietet|gestohlen|geräte?|sind ~(?:ge|ver)\\p{L}+(?<!kommen|gewesen)$|maschinen|wurden?|(?:haben|hat|ham)(?: \\p{L}+){0,3} \\d+|sind(?: \\p{L}+)? (?:~ge\\p{L}+t|\\p{L}+iert|drin|fertig)|\\d+ \\p{L}+ (?:~ge\\p{L}+t|\\p{L}+iert|ver\\p{L}+t)';
