import { defineTextSection, defineType } from './defineType.js';

const weather = {
  key: 'weather',
  label: { en: 'Weather', de: 'Wetter' },
  speech: { extractor: 'weather' },
  fields: [
    { key: 'conditions', kind: 'text', label: { en: 'Conditions', de: 'Witterung' } },
    { key: 'minTemperature', kind: 'temperature', label: { en: 'Low', de: 'Tiefstwert' } },
    { key: 'maxTemperature', kind: 'temperature', label: { en: 'High', de: 'Höchstwert' } },
  ],
};

const workingHours = {
  key: 'workingHours',
  label: { en: 'Working hours', de: 'Arbeitszeit' },
  speech: { extractor: 'workingHours' },
  fields: [
    { key: 'startTime', kind: 'time', label: { en: 'Start', de: 'Beginn' } },
    { key: 'endTime', kind: 'time', label: { en: 'Finish', de: 'Ende' } },
  ],
};

const workforce = {
  key: 'workforce',
  label: { en: 'Workforce', de: 'Personal' },
  addRowLabel: { en: 'Add firm', de: 'Firma hinzufügen' },
  isList: true,
  speech: { extractor: 'headCounts' },
  fields: [
    { key: 'firm', kind: 'text', label: { en: 'Firm or trade', de: 'Firma oder Gewerk' } },
    { key: 'headCount', kind: 'count', label: { en: 'People', de: 'Personen' } },
  ],
};

const plant = defineTextSection({
  key: 'plant',
  label: { en: 'Plant', de: 'Geräte' },
  speech: {
    priority: 1,
    headings: {
      en: ['plant( and equipment)?|equipment|machinery'],
      de: ['geräte(einsatz)?|maschinen'],
    },
    cues: {
      en: [
        '(crane|excavator|digger|dumper|telehandler|forklift|roller|hoist|loader|dozer|jcb)s?',
        '(generator|compressor|breaker|mixer|rig|mewp|cherry picker|scissor lift|concrete pump)s?',
        '(on|off)[- ]hired?',
      ],
      de: [
        '~(kran|kräne|bagger|lader|stapler|walze|raupe|rüttelplatte|rüttler|bühne)n?',
        '(betonpumpe|kompressor|aggregat|bohrgerät|bauaufzug|dumper|fertiger|bautrockner)e?n?',
      ],
    },
  },
});

const deliveries = defineTextSection({
  key: 'deliveries',
  label: { en: 'Deliveries', de: 'Lieferungen' },
  speech: {
    priority: 2,
    headings: { en: ['deliveries|materials'], de: ['~lieferungen|material'] },
    cues: {
      en: [
        'deliver~|arrived|dropped off|(un|off)loaded|came in|turned up|\\d+ (loads?|pallets?|packs?) of',
      ],
      de: ['~geliefert|liefert|~lieferung|eingetroffen|(an)?gekommen|abgeladen|kam(en)?|paletten?'],
    },
  },
});

const workDone = defineTextSection({
  key: 'workDone',
  label: { en: 'Work done', de: 'Ausgeführte Arbeiten' },
  speech: {
    priority: 1,
    isDefault: true,
    headings: {
      en: [
        'works? (done|carried out|completed)|progress|activities|what (did we (do|get done)|we did)',
      ],
      de: [
        'ausgeführte (arbeiten|leistungen)|leistungen|baufortschritt|tätigkeiten',
        'was (haben wir|wurde) (heute )?(geschafft|gemacht)',
      ],
    },
    cues: {
      en: [
        '(pour|install|fitt|fix|erect|finish|complet|excavat|plaster|paint|board|strip+)(ed|ing)',
        '(continu|start|backfill|til|pull|shutter|weld|concret)(ed|ing)|(carried|work(ed|ing)) on',
        'built|laid|laying|dug|digging|struck|striking|cast|tying|(first|second) fix',
      ],
      de: [
        '(beton|mont|install|demont|grund|isol|asphalt)iert|verlegt|verputzt|verfüllt|bewehrt',
        '~ge(mauert|baut|stellt|setzt|schalt|zogen|hoben|strichen|dämmt|dichtet|spachtelt|führt)',
        'erstellt|begonnen|fertig|abgeschlossen',
      ],
    },
  },
});

const obstructions = defineTextSection({
  key: 'obstructions',
  label: { en: 'Delays and obstructions', de: 'Behinderungen' },
  speech: {
    priority: 3,
    isExceptional: true,
    headings: {
      en: ['delays|obstructions|hold[- ]?ups|problems'],
      de: ['behinderungen|störungen'],
    },
    cues: {
      en: [
        'delay~|obstruct~|(held|holding|hold) … up|hold-?ups?|stood (down|idle)|standing time',
        'rained off|had to (stop|wait)|(could not|unable to) (work|start|get|pour|lift|lay|dig|fix)',
        'waiting (for|on)|lost … (hours?|minutes|day|morning|afternoon)|broken? down|breakdown',
        '(not|never) (turn|show)(ed)? up|never showed|no[- ]show|not (arrive|come)|no (access|power|water)|stopped|blocked|late',
      ],
      de: [
        '~behinder~|verzöger~|verspät~|zu spät|stillstand|stand(en)? … still|unterbr[eo]ch~',
        'konnten? … nicht|(ge)?warte[nt]|wartezeit|eingestellt|ausgefallen|~ausfall|defekt',
        'nicht (erschienen|gekommen|möglich)|kein(en)? (strom|wasser|zugang)|blockiert|versperrt',
      ],
    },
  },
});

const instructions = defineTextSection({
  key: 'instructions',
  label: { en: 'Instructions', de: 'Anordnungen' },
  speech: {
    priority: 4,
    isExceptional: true,
    headings: { en: ['instructions'], de: ['anordnungen|anweisungen'] },
    cues: {
      en: ['instruct~|(told|asked|directed|ordered) … to|variation|change order'],
      de: ['angeordnet|angewiesen|anordnung~|anweisung~|aufgefordert|ordnete?|verlangt|untersagt'],
    },
  },
});

const incidents = defineTextSection({
  key: 'incidents',
  label: { en: 'Incidents', de: 'Besondere Vorkommnisse' },
  speech: {
    priority: 5,
    isExceptional: true,
    headings: {
      en: ['incidents|accidents|(health and )?safety'],
      de: ['(besondere )?vorkommnisse|unfälle|(arbeits)?sicherheit'],
    },
    cues: {
      en: [
        'accidents?|incidents?|injur~|near[- ]miss(es)?|first aid~|an ambulance|tripped|slipped',
        '(cut|hurt|twisted|burnt) (his|her|their)|theft|stolen|break-in|vandal~|spill~|damaged',
      ],
      de: [
        '~unf[aä]lle?|~verletz~|vorkommnis~|vorf[aä]lle?|erste hilfe|verbandbuch|gestürzt',
        'umgeknickt|diebstahl|gestohlen|einbruch|aufgebrochen|vandalismus|beschädigt',
      ],
    },
  },
});

const remarks = defineTextSection({
  key: 'remarks',
  label: { en: 'Visitors and remarks', de: 'Besuche und Bemerkungen' },
  isOptional: true,
  speech: {
    priority: 2,
    isFallback: true,
    headings: { en: ['visitors|remarks|notes'], de: ['besucher?|bemerkungen|sonstiges'] },
    cues: {
      en: ['visit~|inspector|building control|(came|called) (by|round|out)'],
      de: ['besuch~|begehung'],
    },
  },
});

export const siteDiary = defineType({
  key: 'site_diary',
  name: { en: 'Site diary', de: 'Bautagebuch' },
  hint: {
    en: 'Weather, workforce and the day’s work',
    de: 'Wetter, Personal und Leistungen des Tages',
  },
  icon: 'notebook',
  hasAgenda: false,
  sections: [
    weather,
    workingHours,
    workforce,
    plant,
    deliveries,
    workDone,
    obstructions,
    instructions,
    incidents,
    remarks,
  ],
  capacities: [
    { en: 'Site manager', de: 'Bauleitung' },
    { en: 'Client', de: 'Auftraggeber' },
  ],
});
