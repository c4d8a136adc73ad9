import { createWordSet } from '../../text/words.js';

export const commonWords = createWordSet(`
  a an the this that these those some any all both each no not none nothing other another own
  i we you he she it they me us him them my our your his her its their there here who which what
  is are was were be been being am has have had having do does did will would can cannot could got
  and or but so then also too as well plus with without of for from to till until through by at on
  in out up down off over about around roughly approximately between just only still again back
  when while after before because if than though very quite really pretty bit more now yes yeah
  right okay no sorry actually anyway please thanks correction mean make full usual normal same
  today yesterday tomorrow morning afternoon evening day noon midday lunch lunchtime o'clock
  monday tuesday wednesday thursday friday saturday sunday pm a.m. p.m. time hours
  site work worked working start started starting began finish finished end ended open opened
  commenced ceased closed shut locked knocked packed left went home came come turned sent brought present
  man men lad lads guy guys blokes people person operative operatives worker workers staff
  everyone labour labor workforce manpower headcount attendance crew gang team squad lot boys strong
  firm company kicked clocked wrapped ran night whole entire new small big ours counting
  nobody meanwhile otherwise finally luckily apparently elsewhere additionally week fielded numbered
  think say reckon guess probably
`);

export const conjunction = 'and|but|whereas|so';
export const unfinishedEnding = 'the|a|of|to|from|with|and|had|was|were|at|minus|until';
export const correction =
  'no|sorry|i mean|(?:i )?tell a lie|make (?:that|it)|correction|actually|or rather|wait|hang on|scratch that';
// What may stand between a correction and its figure: "no, that was yesterday, today 16".
export const correctionReason = [
  "(?:that|it) (?:was|is) (?:yesterday|last week|(?:mon|tues|wednes|thurs|fri|satur|sun)day)(?:'s)?,?(?: today(?:'s)?(?: (?:they|we) had)?)?",
  '(?:the|my) (?:gauge|thermometer|van|phone|app|(?:sign~[ -]in )?(?:sheet|book)|register|notes?|log) (?:says?|said|shows?|showed|reads?)',
  'that is (?:wrong|not right)|my mistake|i mis(?:read|counted|spoke)(?: it| that)?',
].join('|');
export const correctionLeadIn = 'it|there|that|is|was|were|with|to|till|until|at|about|only';

export const weekdays = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];
export const today = 'today|this (?:morning|afternoon)';
export const otherDay =
  'yesterday|to ?morrow|tonight|(?:next|last) (?:week|month)|weekend|forecast';
export const comparison = "than|like|as|since|from|to|as on|(?:on|of|in)(?= (?:last )?\\p{L}+'s)";
export const statementOpener = 'it|we|they|there|was|is|will|should|looks|says|for';
export const exclusion =
  '(?:not|instead of|rather than|(?:down|up) from|including|felt like|feels like|wind chill(?: of)?)(?: the)?(?: usual| promised| planned)?';
export const promise = '(?:promised|booked|planned|agreed) (?:was|were)';

export const opener = 'right|okay|so|well|and|oh|also|anyway|yeah|then';
export const headingSuffix = 'today|on site|wise';
export const afterSubject = 'were|was|are|is|has|have|had|of|on|from|with|room|[a-z]+ed';
export const anaphor = 'it|he|she|that|which|so|except';
export const framing =
  '(?:site |daily )?(?:diary|log)|daily (?:report|record)|(?:doing|dictating|recording) this … (?:van|car|cabin|home)|^(?:~,? ){0,2}that is (?:it|all)|end of (?:report|entry)|for the (?:file|record)$|what else$';
export const smallTalk =
  'football|rugby|cricket|golf|pub|pints?|beers?|birthday|wedding|(?:staff|leaving|christmas) do|telly|my (?:wife|husband|kids|dog|tea|dinner)|the phone out|want this down|nothing to do with us';
export const hypothetical = 'if|unless|whether|would|might|once|as soon as|before we';
export const speculation = 'might|if … (?:would|could)|(?:would|could) … if|guessing|i suppose';
export const verbNegation = 'not|cannot';
export const negation = 'no|not|nothing|without|never';

export const hasCapitalNouns = false;
export const isTradeFirst = false;
export const firmPartner = 'sons?|co|partners|daughters';
export const firmWord =
  '(?!day)\\p{L}+works|management|asbestos|contractors?|security|ceilings|drainage|fencing|paving|surfacing|landscaping|decorators|fabrications|shopfitting|systems|solutions|brickwork|carpentry|demolition|piling|plastering|decorating|tiling|cladding|formwork|brothers|bros|electrics?|(?:fire ?stopp|waterproof|fireproof|screed|render|paint|clean|shutter|steel ?fix|weld|rigg|lagg|kerb|earthmov|underpinn|bricklay|lin|plan|drill|shopfitt|tarmack|tunnell)ing|protection|access|logistics|agency|insulation|ductwork|pipework|steelwork|stonework|metalwork|leadwork|blockwork|rebar|drywall|hvac|m&e|ventilation|sprinklers|partitions|utilities|highways|reinstatement|lighting|controls|subcontractors?|installations|restoration|conservation|foundations|frames|construction|builders|contracts|contracting|engineering|roofing|electrical|mechanical|plumbing|interiors|joinery|scaffolding|masonry|glazing|flooring|civils|facades|drylining|landscapes|sons|grading|excavating|framing|dismantling|diving|concreting|slating|thatching|pointing|walling|instrumentation|sheeting|decking|racking|seating|grouting|jointing|cabling|tacking|taping|commissioning|sealants|signage|telecoms|refrigeration|earthing|fit-?out|strip-?out|tensioning';
export const person =
  'm[ae]n|lads?|guys?|blokes?|people|persons?|operatives?|workers?|staff|hands|strong|of (?:us|them|ours|our own)';

export const hasCompounds = false;
export const inflections = ['', 's', 'es', 'd', 'ly', 'est'];
// Endings that mark an ordinary word, and endings that mark a surname.
export const derivedForm =
  '\\p{L}{2,}(?:ings?|[^e]ed|[ts]ions?|ments?|ness|ies|ances?|ences?|ful|less|able|ous|ives?|ally|ators?|teenth)';
export const surnameForm =
  "(?:mc|o')\\p{L}{3,}|(?:flem|hard|mann|brown|cumm|jenn|golding|stirl|spald|dowl|keat)ings?";
export const verbForm = '\\p{L}{2,}(?:ing|[^e]ed)';
export const legalSuffix = 'ltd|limited|plc|llp|inc';
export const dayPreposition = 'on|by|until|till|from|since|next|last';
// These contain the cue of a section that they do not belong in.
export const falseCue =
  'and stopped at|signed for (?:them|it) as damaged|nothing to stop the \\p{L}+|\\d+ loads? of(?= [^,]*(?:left site|went out|away|off site))';
export const abandonedPlan =
  '(?:i|we) (?:had )?said (?:this morning|earlier|at first) (?:that )?(?:we|i) would';
export const followUpOpener = 'i will|we will|that is me|which means';
export const openDetail = 'did not say when|not got a name|no date';
// What a speaker says while looking something up.
export const hesitation =
  'where is the \\p{L}+|hang on|let me (?:see|think|check)|what was it|as i record this';
