export const trade = [
  '(?:roof|plumb|join|carpent|plaster|paint|scaffold|\\p{L}+lay|til|glazi|dry ?lin|fitt|~fix|weld)ers?',
  '(?:labou?r|install|landscap|screed|render|cladd|clean|driv|rigg|engine|lagg)ers?',
  '(?:fenc|fram|slat|thatch|sheet|drill|pil|spray|finish|concret|shutter|tap|joint|sling|gang|garden|~wall|floor)ers?',
  '(?:technician|archaeologist|specialist|marshal|hoddie|hod carrier|mechanic|insulator|fabricator|trainee|subbie|steel erector|tree surgeon)s?',
  '(?:decorat|survey|erect|operat|supervis)ors?|(?:electrician|~mason|apprentice|mate)s?',
  '(?:banks|fore|trades|gate|store|crafts|pump)m[ae]n|(?:brick|chipp|spark)(?:y|ies?)|sparks|(?:direct|agency) labou?r',
  '~(?:\\p{L}worker|fitter|maker|\\p{L}wright|\\p{L}smith|ologist|builder|paperhanger|steeplejack|proofer|signwriter)s?|(?!speci|bitu|police|fire|gentle|sales|post|fisher|bin|business)\\p{L}{3,}men',
  '(?:div|fell|min|tunnell?|blast|glaz|polish|stripp|asphalt|tarmack|grout|point|spott|splic|tack|abseil|underpinn|rodbust|improv|help|sett|board|gild|nett|carv|restor)ers?',
  '(?:arborist|paviou?r|machinist|applicator|attendant|handyman|linesman|chainman|signaller|lookout|navvie|tradie|scaffie|scaff|stager|conservator|carpet ?layer|groundsman|chargehand|security guard)s?|pavers|(?:kerb|floor|block|brick|pipe|slab|carpet|drain|main|vinyl|tile|track|cable|paving|screed|tarmac|asphalt|turf|stone|flag) layers?',
  '(?:cable puller|white liner|line marker|road marker|fire ?stopper|fire stopping|dry lining|steel fixing|rod ?buster|brick cleaner|window cleaner|sheet metal worker|demolition worker|steel worker|ground worker|iron worker|road worker|dry waller|cabler|roughcaster|harler|saw cutter|stone cutter|dyker|rope tech|flagger|raker|topman|shotfirer|linemarker|decker|sign writer|damp ?proofer|demolisher|paperer|ceiling fixer|lather|caulker|sheetrocker|stuccoer|shopfitter|kerber|ducter|sparkie|blockie|plasterboarder)s?',
].join('|');
