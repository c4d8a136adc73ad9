export const trade = [
  '(?:roof|plumb|join|carpent|plaster|paint|scaffold|~lay|til|glazi|dry ?lin|fitt|~fix|weld)ers?',
  '(?:labou?r|install|landscap|screed|render|cladd|clean|driv|rigg|engine|lagg)ers?',
  '(?:fenc|pav|fram|slat|thatch|sheet|drill|pil|spray|finish|concret|shutter|tap|joint|sling|gang|garden|~wall|floor)ers?',
  '(?:technician|archaeologist|specialist|marshal|hoddie|hod carrier|mechanic|insulator|fabricator|trainee|subbie|steel erector|tree surgeon)s?',
  '(?:decorat|survey|erect|operat|supervis)ors?|(?:electrician|~mason|apprentice|mate)s?',
  '(?:banks|fore|trades)m[ae]n|(?:brick|chipp|spark)(?:y|ies?)|sparks|(?:direct|agency) labou?r',
  '~(?:\\p{L}worker|fitter|maker|wright|smith|ologist|builder|paperhanger|steeplejack|proofer|signwriter)s?|(?!speci|bitu|police|fire|gentle|sales|post|fisher|bin|business)\\p{L}{3,}men',
  '(?:div|fell|min|tunnell?|blast|glaz|polish|stripp|asphalt|tarmack|grout|point|spott|splic|climb|tack|abseil|underpinn|rodbust|improv|help|sett)ers?',
  '(?:arborist|machinist|applicator|attendant|handyman|linesman|chainman|signaller|lookout|navvie|tradie|scaffie|scaff|stager)s?',
];
// These name no trade without the words before them: "Rope access, 3 technicians".
export const genericRole =
  '(?:technician|engineer|fitter|installer|specialist|operator|fixer|erector|mechanic)s?';
// One of these, mentioned in passing, is a visitor or part of a crew that has its own count.
export const incidentalRole =
  '(?:delivery |lorry |wagon |truck |van )?driver|labou?rer|apprentice|supervisor|foreman|surveyor';

// The form of a noun for people, which recognises the trades that no list has.
export const agentNoun = '\\p{L}{3,}(?:er|or|ist|ician)s';
// Things, and people who are no workforce, that have the same form.
export const notAgentNoun = [
  '~(?:dump|digg|roll|mix|load|doz|grad|tipp|tank|trail|handl|pick|break|crush|bows|sweep|plan|wack|tamp|hamm|cutt|chipp|shredd|grind|sand|heat|dry|blow|burn|charg|carri|spread|scrap|trench|lift|stack)ers',
  '~(?:excavat|generat|compress|tract|compact|vibrat|convey|elevat|escalat|radiat|extract|mot|sens|detect|connect|isolat|actuat|monit|ventilat|intercept|conduct|do|flo|anch|mirr|corrid|col|err|sect|collect|project)ors',
  '~(?:contain|raft|gird|timb|bear|string|ledg|head|trimm|sleep|ris|gutt|shutt|dorm|cov|chamb|barri|ladd|tow|corn|met|lit|quart|numb|ord|lett|pap|memb|lay|hang|spac|pack|wash|coupl|fasten|stiffen|hopp|wal|fend|bould|plant|bann|count|lock|draw|sew|show|shelt|should|lev|cent|runn)ers',
  '~(?:boil|chill|cylind|filt|damp|diffus|condens|invert|transform|sprinkl|extinguish|humidifi|exchang|cook|freez|cool|speak|controll|comput|print|rout|read|clos|dispens|handov|lin)ers|~(?:joist|hoist|list)s',
  '(?:visit|inspect|audit|direct|assess|invest|councill|govern|doct)ors|(?:oth|own|buy|custom|offic|manag|design|teach|passeng|walk|farm|shopp|trespass|protest|report|teenag|intrud|rambl|hik|commut|pension)ers',
];
export const aboutThings =
  'deliver~|arrived|dropped|collected|(?:off[ -]?)?hired?|ordered|stolen|\\p{L}{3,}ed$|running|broke|stacked|stored|^plant|equipment|(?:were|are|got|been) (?:\\p{L}+ed|set|laid|hung|built|done|put)|went (?:in|up)|(?:\\p{L}{3,}(?<!field|number)ed|set|laid|hung|built|put (?:in|up)) \\d+';
