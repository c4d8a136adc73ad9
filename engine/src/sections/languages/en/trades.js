export const trade = [
  '(?:roof|plumb|join|carpent|plaster|paint|scaffold|~lay|til|glazi|dry ?lin|fitt|~fix|weld)ers?',
  '(?:labou?r|install|landscap|screed|render|cladd|clean|driv|rigg|engine|lagg)ers?',
  '(?:fenc|fram|slat|thatch|sheet|drill|pil|spray|finish|concret|shutter|tap|joint|sling|gang|garden|~wall|floor)ers?',
  '(?:technician|archaeologist|specialist|marshal|hoddie|hod carrier|mechanic|insulator|fabricator|trainee|subbie|steel erector|tree surgeon)s?',
  '(?:decorat|survey|erect|operat|supervis)ors?|(?:electrician|~mason|apprentice|mate)s?',
  '(?:banks|fore|trades)m[ae]n|(?:brick|chipp|spark)(?:y|ies?)|sparks|(?:direct|agency) labou?r',
  '~(?:\\p{L}worker|fitter|maker|wright|smith|ologist|builder|paperhanger|steeplejack|proofer|signwriter)s?|(?!speci|bitu|police|fire|gentle|sales|post|fisher|bin|business)\\p{L}{3,}men',
  '(?:div|fell|min|tunnell?|blast|glaz|polish|stripp|asphalt|tarmack|grout|point|spott|splic|climb|tack|abseil|underpinn|rodbust|improv|help|sett)ers?',
  '(?:arborist|paviou?r|machinist|applicator|attendant|handyman|linesman|chainman|signaller|lookout|navvie|tradie|scaffie|scaff|stager)s?',
];
// These name no trade without the words before them: "Rope access, 3 technicians".
export const genericRole =
  '(?:technician|engineer|fitter|installer|specialist|operator|fixer|erector|mechanic)s?';
