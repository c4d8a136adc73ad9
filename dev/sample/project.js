import { meeting4 } from './meetings/meeting4.js';
import { meeting5 } from './meetings/meeting5.js';
import { meeting6 } from './meetings/meeting6.js';
import { meeting7 } from './meetings/meeting7.js';

export const SAMPLE_EMAIL = 'sample@chalkline.test';

export const COMPANY = {
  name: 'Oakes & Lane Architects',
  accentColor: '#0B6477',
  footerText: 'Oakes & Lane Architects · 3 Ropewalk, Saltmere · studio@oakeslane.test',
  approvalText: 'These minutes stand as agreed unless we receive an objection in writing.',
  authorLine: 'Martin Oakes, project architect',
};

export const PROJECT = {
  name: 'Harbour Street School',
  clientName: 'Saltmere Borough Council',
  siteAddress: '14 Harbour Street, Saltmere',
  language: 'en',
  standingAgenda: 'Roof\nFaçade\nBuilding services\nSite safety',
  glossary: 'parapet\ncoping\nhoarding\nmineral wool\ncontainment',
  objectionPeriodDays: 5,
  // The firm came to Chalkline after its third meeting.
  firstSequenceNumbers: { site_meeting: 4 },
};

export const PEOPLE = {
  martin: {
    name: 'Martin Oakes',
    firm: COMPANY.name,
    role: 'Project architect',
    speakerLabel: 'Speaker 1',
  },
  priya: {
    name: 'Priya Shah',
    firm: 'Hale Roofing',
    role: 'Roofing',
    email: 'priya@haleroofing.test',
    speakerLabel: 'Speaker 2',
  },
  tom: {
    name: 'Tom Brandt',
    firm: 'Brandt Façades',
    role: 'Brickwork',
    email: 'tom@brandt.test',
    speakerLabel: 'Speaker 3',
  },
  marek: {
    name: 'Marek Novak',
    firm: 'Novak Electrical',
    role: 'Electrical',
    email: 'marek@novak.test',
    speakerLabel: 'Speaker 4',
  },
  helen: {
    name: 'Helen Okafor',
    firm: PROJECT.clientName,
    role: 'Client',
    email: 'h.okafor@saltmere.test',
    presence: 'excused',
  },
  zoe: {
    name: 'Zoë Lind',
    firm: 'Lind Structures',
    role: 'Structural engineer',
    email: 'zoe@lind.test',
    presence: 'copy',
  },
};

// `dueInDays` counts from the first of MEETINGS.
export const IMPORTED_ITEMS = [
  {
    number: '03.02',
    title: 'Submit the fire alarm drawings for approval',
    owner: 'Marek Novak',
    dueInDays: 10,
  },
  {
    number: '03.05',
    title: 'Replace the damaged hoarding panels',
    owner: 'Tom Brandt',
    location: 'Harbour Street gate',
    dueInDays: 3,
  },
];

/**
 * A meeting has `topics`, each with the `turns` spoken on it. A turn is `[person, text, line]`, where
 * `line` is what the checked minutes make of it: a `decision`, an `openItem`, a `suggestion`, or an
 * `update` or `remark` on an earlier item. Meetings are on Tuesdays, from which `dueInDays` counts.
 */
export const MEETINGS = [meeting4, meeting5, meeting6, meeting7];

export const getMediaUrl = (fileName) => new URL(`media/${fileName}`, import.meta.url);

export function listTurns({ topics }) {
  return topics.flatMap(({ turns }, agendaItemIndex) =>
    turns.map(([person, text, line]) => ({
      speaker: PEOPLE[person].speakerLabel,
      text,
      agendaItemIndex,
      ...line,
    })),
  );
}
