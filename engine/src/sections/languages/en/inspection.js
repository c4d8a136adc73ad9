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
  '(?:living|dining|plant|boiler|staff|meeting|utility|store|waiting|changing|shower) room|(?:bed|bath|class|cloak|store)room|room(?= \\d)|kitchen|toilets?|wc|en-?suite|hall(?:way)?|corridor|lobby|foyer|reception|entrance|landing|stair(?:s|case|well)|office|basement|cellar|loft|garage|car park|balcony|terrace|porch|courtyard|garden|roof|elevation|facade|gable';
const QUALIFIER =
  'north|south|east|west|front|rear|back|side|main|master|upstairs|downstairs|upper|lower|small|large|accessible|disabled|staff|flat';
const FLOOR = '(?:ground|first|second|third|fourth|fifth|top)[ -]floor';
export const location = [
  `(?:(?:${FLOOR}|${QUALIFIER}) )*(?:${ROOM})(?: \\d+(?:\\.\\d+)?)?`,
  `${FLOOR}|(?:flat|apartment|unit|plot|level|block) (?:\\d+|[b-h])`,
];
export const defect =
  'crack~|scratch~|chip(?:s|ped)?|dent(?:s|ed)?|stain(?:s|ed)?|scuff~|leak~|drip(?:s|ping)|loose|missing|broken|damaged?|uneven|peeling|faulty|sticks|sticking|binds|hollow|gaps?|(?:next|another) (?:defect|snag)';
export const malfunction =
  'not (?:close|closing|shut|open|lock|latch|work|working|drain|sealed|fixed|level|plumb|painted|finished|connected)';
export const remedy =
  'repair~|replac~|fix|refix|adjust|reseal|seal|repaint|make good|touch up|redo|ease|fit|clean';
export const dismissal =
  'not a (?:defect|snag)|within tolerance|wipes off|that is fine|already (?:been )?(?:fixed|repaired|done)';
export const paperwork =
  'send|submit|email|manuals?|certificates?|drawings?|invoice|documents?|report|minutes';
export const allDefects =
  '(?:all|the|these) (?:\\p{L}+ )?(?:defects|snags)|everything|whole list|all of (?:it|them|these)';
export const pronounSubject = 'it|they|(?:that|this)(?: one)? (?:is|has|does)';
