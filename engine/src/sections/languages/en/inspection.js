export const workIntroduction =
  '(?:acceptance|inspection|handover|snagging)(?: inspection| walk)? (?:of|for)(?: the)?|here to (?:inspect|accept|sign off)(?: the)?|we are (?:inspecting|accepting)(?: the)?';
export const workTerminator =
  'by|carried|done|at|with|today|here|which|that|and the contractor|the contractor|is|are|was|we';
export const contractorIntroduction = 'contractor(?: is| was|,|:)';
export const agentPreposition = 'by';
export const contractorRole = '~contractor|builder';

export const warrantyTopic =
  'warranty|guarantee|(?:defects?|liability|rectification|maintenance) period';
export const warrantyStart = 'start~|begin~|commenc~|from';
export const inspectionDay = 'today|now|acceptance|practical completion|handover';
export const years = 'years?';
export const months = 'months?';

const ROOM =
  '(?:living|dining|plant|boiler|staff|meeting|utility|store|waiting|changing|shower) room|(?:bed|bath|class|cloak|store)room|room(?= \\d)|kitchen|toilets?|wc|en-?suite|hall(?:way)?|corridor|lobby|foyer|reception|entrance|landing|stair(?:s|case|well)|office|basement|cellar|loft|garage|car park|balcony|terrace|porch|courtyard|garden|roof|elevation|facade|gable|(?:surgery|ward|studio|lab|theatre|bay|suite)(?= \\d)|lounge|pantry|canteen|gym|workshop|parlour|conservatory|attic|patio|driveway|yard|ramp|outside(?=,)';
const QUALIFIER =
  'north|south|east|west|front|rear|back|side|main|master|upstairs|downstairs|upper|lower|small|large|accessible|disabled|staff|flat';
const FLOOR = '(?:ground|first|second|third|fourth|fifth|top)[ -]floor';
export const location = [
  `(?:(?:${FLOOR}|${QUALIFIER}) )*(?:${ROOM})(?: \\d+(?:\\.\\d+)?)?`,
  `${FLOOR}|(?:flat|apartment|unit|plot|level|block) (?:\\d+|[b-h])`,
];
export const defect =
  "crack~|scratch~|chip(?:s|ped)?|dent(?:s|ed)?|stain(?:s|ed)?|scuff~|leak~|drip(?:s|ping)|loose|missing|broken|damaged?|uneven|peeling|faulty|sticks|sticking|binds|hollow|gaps?|bubbl(?:ed|es|ing)|blister~|(?:is|are|has|have|~'s) (?:lift(?:ing|ed)|split|sagg~|bowed|warped|twisted|bent|dead|sharp|rough|patchy|proud|crooked|stiff|blocked|torn|marked|dropped|sunk|shrunk|blown|failed|slipped|rust~)|(?:coming|come|pulling|pulled) (?:away|off|apart)|flak(?:y|ing)|rattl(?:es|ing)|wobbl(?:y|es|ing)|squeaks|creaks|catches|rubs|jams|flicker~|ponding|puddles?|discolou?r~|mou?ldy|paint (?:runs|splashes|on the)|out of (?:plumb|level|square|line)|(?:is|are) too (?:low|high|short|narrow|tight|steep|small|wide)|wrong (?:colou?r|size|way|side|height|type|place)|upside down|unfinished|unpainted|unsealed|(?:an?|some) holes? in";
export const defectAnnouncement = '(?:next|another) (?:defect|snag)';
export const malfunction =
  '(?<!(?:i|we|you) (?:do|did|will|can|have|am|are) )not (?:been )?(?:close|closing|shut|open|lock|latch~|work|working|run|running|flush|drain~|sealed|fixed|fitted|level|plumb|square|straight|painted|finished|connected|grouted|labelled|insulated|earthed|secure|match|line up|come on)(?! with| for| on (?:it|that))|(?:^|there (?:is|are) )no (?:\\p{L}+ )?(?:cover|cap|seal|sealant|mastic|handrail|guard|label|stop|closer|handle|trim|grout|insulation|flashing|sign|lock|power|hot water|fall)s?';
export const remedy =
  'repair~|replac~|fix|refix|adjust|reseal|seal|repaint|make good|touch up|redo|ease|fit|clean|re(?:glue|wire|weld|grout|hang|lay|fit|point|plaster|decorate|new|align)|rectify|tighten|secure|fill|grind|paint|straighten|swap|install';
export const dismissal =
  'not a (?:defect|snag)|within tolerance|wipes off|already (?:been )?(?:fixed|repaired|done)|(?:fixed|repaired|did|sorted) (?:that|it|those) (?:on|last|yesterday|this)|(?:leave|keep) … as (?:it is|they are)|live with (?:it|that)';
export const paperwork =
  'send (?:you|it|them|over)|submit|email|manuals?|certificates?|drawings?|invoice|documents?|report|minutes|certs?|credit note|warranties';
// After these, a `paperwork` word is not the subject: "on the drawing", "5 minutes".
export const referencePrefix =
  '(?:on|in|to|per|from|with|against|match)(?: the| your| our)?|\\d+|few|couple of';
export const allDefects =
  '(?:all|the|these) (?:\\p{L}+ )?(?:defects|snags)|everything|whole list|all of (?:it|them|these)';
export const pronounSubject = 'it|they|(?:that|this)(?: one)? (?:is|has|does)';
export const earlierVisit =
  '(?:was|were|had) … (?:last (?:time|week|month|visit)|the last day|before|previously)|last (?:time|week) … (?:was|were)|used to (?:be|have|leak|drip|stick|jam|rattle|wobble|catch)';
export const personalMatter =
  'my (?:\\p{L}+ )?(?:phone|glasses|car|van|pen|camera|torch|battery)|ankle|wrist|(?:my|your|his|her) knee|my (?:back|leg|arm)';
export const defectOpener = 'and|also|next|another|then|plus';
export const replyOpener = 'yes|yeah|ah|so it';
export const additiveAdverb = 'also|as well|too$';
export const doorway = '(?:doors?|doorway|hatch|wall|partition) (?:in)?to(?: the)?';
export const movement =
  '(?:start|begin)~ (?:in|on|with|at)|(?:through|on|over|up|down|back|out) to|into the|we are (?:now )?(?:in|on|at)|this is the|next|now|then the|(?:let us|we will) (?:do|go|look|see)|^in the';

// Each `[cue, replacement]` turns a spoken defect into a written one: "The blind, it is torn, look".
export const defectRules = [
  ['(\\S+), (?:look|see|though)$', '$1'],
  ['^(?:(?:hang on|look|yes|now|ah|hm),? )+(\\S+)', '$1'],
  ['^(the [^,]+), (?:it|that|they) (is|are|has|have|does|do)', '$1 $2'],
];
export const routeAnnouncement =
  'we will (?:start|begin) (?:in|at|on)|we will go (?:a?round|clockwise|through)';
export const singleArticle = 'an?|his|her';
