import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { parseCount } from '../fieldKinds.js';
import { formatIsoDate } from '../localDateTime.js';
import { defineTextSection, defineType } from './defineType.js';

/** The period ends on the day with the start's number, or on the last day of a shorter month. */
function computeWarrantyEnd({ startDate, periodMonths }) {
  const monthCount = parseCount(periodMonths);
  if (!startDate || !monthCount) return '';
  return formatIsoDate(addMonths(parseISO(startDate), monthCount));
}

const REFUSAL = { sectionKey: 'result', fieldKey: 'outcome', value: 'refused' };

const scope = {
  key: 'scope',
  label: { en: 'Inspected work', de: 'Gegenstand' },
  speech: { extractor: 'scope' },
  fields: [
    { key: 'work', kind: 'text', label: { en: 'Work', de: 'Leistung' } },
    { key: 'contractor', kind: 'text', label: { en: 'Contractor', de: 'Auftragnehmer' } },
  ],
};

// A part of the works, such as a door, can be accepted without any legal effect.
const WORKS = '(works?|job|installation|building(?! control| reg)|project(?! manager))';

const outcomes = [
  {
    value: 'accepted',
    label: { en: 'The work is accepted.', de: 'Die Leistung wird abgenommen.' },
    cues: {
      en: [
        `accept(ing)? (the|your) … ${WORKS}|${WORKS} (is|are) … (accepted|practically complete)`,
        '(certify|grant)~ practical completion|practical completion … (achieved|granted|certified)',
      ],
      de: [
        '(~leistung(en)?|~arbeiten|~werk|hiermit|damit) … abgenommen|abnahme … (erteilt|erklärt|erfolgt)',
        'nehmen? … (~leistung(en)?|~arbeiten|~werk) … ab|(erklären?|erteilen?) … abnahme',
      ],
    },
  },
  {
    value: 'acceptedWithDefects',
    refines: 'accepted',
    label: {
      en: 'The work is accepted, subject to the listed defects.',
      de: 'Die Leistung wird mit den aufgeführten Mängeln abgenommen.',
    },
    cues: {
      en: [
        '(accept~|practical completion) … (with|subject to|apart from|except for) … (defects?|snag~|list|items)',
      ],
      de: [
        '(mit|trotz|vorbehalt|vorbehaltlich) … ~mängeln? … (abgenommen|ab|erteilt|erklärt)',
        '(abnahme|abgenommen|nehmen? … ab) … (mit|trotz|vorbehalt|vorbehaltlich) … ~mängeln?',
      ],
    },
  },
  {
    value: 'refused',
    label: { en: 'Acceptance is refused.', de: 'Die Abnahme wird verweigert.' },
    cues: {
      en: [
        '(refus|withhold)~ … (accept~|practical completion)|acceptance … (refused|withheld)',
        `(cannot|not) (going to |be )?(accept|certify|grant)(ing)? … (${WORKS}|practical completion)`,
        `(${WORKS}|practical completion) … (not|cannot) (be |been |yet )*(accepted|achieved|certified)`,
        `${WORKS} (is|are) not (yet )?practically complete`,
        'reject(ing)? the works?',
      ],
      de: [
        'abnahme … (verweigert|abgelehnt)|verweiger[en] … abnahme',
        'abnahme … nicht (erteilt|erklärt)',
        '(~leistung(en)?|~arbeiten|~werk) … nicht (ab|abgenommen|abnehmen|abnahmereif)',
      ],
    },
  },
];

const result = {
  key: 'result',
  label: { en: 'Result', de: 'Ergebnis' },
  speech: {
    extractor: 'choices',
    legalTerms: {
      en: ['accept~|reject~|refus~|sign~( ~){0,3} off|practical(ly)? complet~'],
      de: ['abnahme(reif)?|abgenommen|ab(zu)?nehmen|(nehmen?|nimmt) … ab|verweiger~'],
    },
  },
  fields: [
    {
      key: 'outcome',
      kind: 'choice',
      options: outcomes,
      hasLegalForce: true,
      requiredIn: ['en', 'de'],
    },
  ],
};

// German law ends both rights unless they are reserved at acceptance (§ 640 (3), § 341 (3) BGB).
function defineReservation({ subject, reservedLabel, notReservedLabel, ...field }) {
  const listCues = (verbs, noun) =>
    verbs.map((verb) => `(${verb}) … (${noun})|(${noun}) … (${verb})`);
  const createCues = (verbs) => ({
    en: listCues(verbs.en, subject.en),
    de: listCues(verbs.de, subject.de),
  });
  const reservedCues = createCues({
    en: ['reserv~'],
    de: ['vorbehalt~|beh[aä]lte?n? (~ )?(uns|mir|sich)'],
  });
  const notReservedCues = createCues({
    en: ['waiv~|no reservation', 'not (be )?(reserv|claim|deduct)~'],
    de: ['verzicht~|keine?n? vorbehalte?', 'nicht (vorbehalten|geltend|vor)'],
  });
  return {
    ...field,
    kind: 'choice',
    hasLegalForce: true,
    requiredIn: ['de'],
    options: [
      { value: 'reserved', label: reservedLabel, cues: reservedCues },
      { value: 'notReserved', label: notReservedLabel, cues: notReservedCues },
    ],
  };
}

const reservations = {
  key: 'reservations',
  label: { en: 'Rights reserved', de: 'Vorbehalte' },
  isOptional: true,
  omitWhen: REFUSAL,
  speech: {
    extractor: 'choices',
    legalTerms: {
      en: ['reserv~|waiv~|damages|penalt~'],
      de: ['vorbehalt~|beh[aä]lte?n? … vor|verzicht~|~strafen?|pönale'],
    },
  },
  fields: [
    defineReservation({
      key: 'knownDefects',
      label: { en: 'Known defects', de: 'Bekannte Mängel' },
      subject: { en: 'defects?|snags?', de: '~mängel~' },
      reservedLabel: {
        en: 'The client reserves all rights in respect of the known defects.',
        de: 'Der Auftraggeber behält sich seine Rechte wegen der bekannten Mängel vor.',
      },
      notReservedLabel: {
        en: 'No reservation is made for known defects.',
        de: 'Ein Vorbehalt wegen bekannter Mängel wird nicht erklärt.',
      },
    }),
    defineReservation({
      key: 'penalty',
      label: { en: 'Liquidated damages', de: 'Vertragsstrafe' },
      subject: {
        en: '(liquidated|delay) damages|penalty|penalties',
        de: 'vertragsstrafen?|konventionalstrafe|pönale',
      },
      reservedLabel: {
        en: 'The client reserves the right to liquidated damages.',
        de: 'Der Auftraggeber behält sich die Vertragsstrafe vor.',
      },
      notReservedLabel: {
        en: 'No reservation is made for liquidated damages.',
        de: 'Ein Vorbehalt der Vertragsstrafe wird nicht erklärt.',
      },
    }),
  ],
};

const warranty = {
  key: 'warranty',
  label: { en: 'Defects liability period', de: 'Gewährleistung' },
  omitWhen: REFUSAL,
  speech: {
    extractor: 'warranty',
    legalTerms: {
      en: ['warranty|guarantee|(liability|rectification) period'],
      de: ['gewährleistung~|verjährung~'],
    },
  },
  fields: [
    { key: 'startDate', kind: 'date', label: { en: 'Starts', de: 'Beginn' }, hasLegalForce: true },
    {
      key: 'periodMonths',
      kind: 'months',
      label: { en: 'Period', de: 'Frist' },
      hasLegalForce: true,
    },
    {
      key: 'endDate',
      kind: 'date',
      label: { en: 'Ends', de: 'Ende' },
      compute: computeWarrantyEnd,
    },
  ],
};

const remarks = defineTextSection({
  key: 'remarks',
  label: { en: 'Handover and remarks', de: 'Übergaben und Bemerkungen' },
  isOptional: true,
  speech: {
    cues: {
      en: [
        'hand(ed|ing) over|here (is|are) the … (keys?|manuals?|certificates?)|meter read~|disputes?',
        'not a (defect|snag)|within tolerance|(was|were|been) (measured|tested|commissioned)',
        'disagrees?|(contract|completion) date|(last|previous) (inspection|visit)',
      ],
      de: [
        'übergeben?|ausgehändigt|zählerst[aä]nde?|bestreite[nt]?|erkennen? … nicht an',
        'kein mangel|(in|innerhalb) der toleranz|(ist|sind|wurden?) … (gemessen|geprüft)',
        'widerspr[ei]ch~|(vertrags|fertigstellungs)termin|vorbegehung',
        '~(erklärung|bescheinigung|nachweis)(en?)? (habe ich|haben wir|lieg(t|en) vor)',
      ],
    },
  },
});

export const acceptance = defineType({
  key: 'acceptance',
  name: { en: 'Acceptance inspection', de: 'Abnahme' },
  hint: { en: 'Defects, result and signatures', de: 'Mängel, Ergebnis und Unterschriften' },
  icon: 'checklist',
  hasAgenda: false,
  sections: [scope, result, reservations, warranty, remarks],
  defectsLabel: { en: 'Defects and outstanding work', de: 'Mängel und Restarbeiten' },
  capacities: [
    { en: 'Client', de: 'Auftraggeber' },
    { en: 'Contractor', de: 'Auftragnehmer' },
    { en: 'Architect', de: 'Bauleitung' },
  ],
  signatureLineCount: 2,
});
