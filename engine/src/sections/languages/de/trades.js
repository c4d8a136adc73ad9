export const trade = [
  '~(?:bauer|(?<!aus)leger|decker|maurer|maler|putzer|elektriker|schlosser|schreiner|tischler|zimmerer)n?',
  '~(?:helfer|fahrer|(?:kran|bagger|maschinen|geräte|kolonnen|walzen|raupen)führer|flechter|bieger|facharbeiter|hilfsarbeiter|klempner|spengler|glaser|vermesser|schweißer|gärtner|gipser|einweiser|anschläger|sicherungsposten|stromer)n?',
  '~(?:monteur|installateur|stuckateur|polier|lehrling|maschinist|gesell)(?:en?)?',
  '~(?:techniker|mechaniker|lackierer|isolierer|abdichter|beschichter|pflasterer|schaler|betonierer|tapezierer|(?<!druck|dampf)reiniger|werker|rüster|rohbauer)n?|steinmetz(?:en?)?',
  'zimmerleuten?|azubis?|auszubildende[nr]?|vorarbeitern?',
  '~(?:taucher|(?<!flügel)glätter|setzer|macher|sanierer|verfuger|fuger|dämmer|sandstrahler|kletterer|baumpfleger|eisenbinder|blechner|flaschner|hafner|anstreicher|tüncher|asphaltierer|armierer|elektroniker|mechatroniker|spleißer|abbrecher|entkerner|möbelpacker|(?:spreng|bohr|schacht)meister|\\p{L}{3}(?<!mit)arbeiter)n?',
  '~(?:mineur|olog|restaurator|schmied|laborant|spezialist|praktikant)(?:en?)?|zimmermann',
  '~(?:er|or|eur|ist)innen|(?!arbeits|fach|feuerwehr)\\p{L}{4,}(?:leute|männer)n?|(?:reinigungs|hilfs|montage|sicherungs)(?:kraft|kräften?)',
];
// These name no trade without the words before them: "Blitzschutz, 3 Monteure".
export const genericRole = 'monteur(?:en?)?|(?:techniker|facharbeiter|mechaniker)n?';
