const MASCULINE_TRADE = [
  '~(?:bauer|(?<!aus)leger|decker|maurer|maler|putzer|elektriker|schlosser|schreiner|tischler|zimmerer)n?',
  '~(?:helfer|(?<!rad|auto|bus|taxi|pkw-)fahrer|(?:kran|bagger|maschinen|geräte|kolonnen|walzen|raupen)führer|flechter|bieger|facharbeiter|hilfsarbeiter|klempner|spengler|glaser|vermesser|schweißer|gärtner|gipser|einweiser|anschläger|sicherungsposten|stromer)n?',
  '~(?:monteur|solarteur|isoleur|parketteur|stukkateur|installateur|stuckateur|polier|lehrling|maschinist|gesell)(?:en?)?',
  '~(?:techniker|mechaniker|lackierer|isolierer|abdichter|beschichter|pflasterer|schaler|betonierer|tapezierer|(?<!druck|dampf)reiniger|werker|rüster|rohbauer)n?|steinmetz(?:en?)?',
  'zimmerleuten?|azubis?|auszubildende[nr]?|vorarbeitern?',
  '~(?:taucher|(?<!flügel)glätter|setzer|macher|sanierer|verfuger|fuger|dämmer|sandstrahler|kletterer|baumpfleger|eisenbinder|blechner|flaschner|hafner|anstreicher|tüncher|asphaltierer|armierer|elektroniker|mechatroniker|spleißer|abbrecher|säger|einrichter|akustiker|(?:fugen|beton|brenn)schneider|kernbohrer|pflästerer|plättler|straßenwärter|kabelzieher|markierer|verleger|sprenger|baumfäller|estricher|bewehrer|betoneur|bohrhelfer|stuckator|spachtler|ausschaler|schalungsbauer|trockenbauer|demonteur|kranler|baggerer|sanitärler|heizungsleute|(?:baustoff|schweiß|werkstoff)prüfer|mittelräumer|handlanger|einschaler|fräser|parkettier|entkerner|möbelpacker|(?:bau|spreng|bohr|schacht)meister|\\p{L}{3}(?<!mit)arbeiter)n?',
  '~(?:mineur|olog|restaurator|schmied|laborant|spezialist|praktikant)(?:en?)?|(?:zimmer|wach)mann',
  '(?!arbeits|fach|feuerwehr)\\p{L}{4,}(?:leute|männer)n?|(?:reinigungs|hilfs|montage|sicherungs)(?:kraft|kräften?)',
].join('|');
export const trade = `(?:${MASCULINE_TRADE})(?:in|innen)?`;
