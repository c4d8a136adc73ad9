import { deriveId } from '@chalkline/domain/ids';
import { beforeEach, describe, expect, test } from 'vitest';
import { createGuest, createMinutes, HELD_AT } from './support/apiClient.js';
import { storeDraft } from './support/drafts.js';
import { createPhoto } from './support/files.js';
import { useTestServer } from './support/useTestServer.js';

const WEATHER = { sectionKey: 'weather', rowKey: '', fieldKey: 'conditions' };

const server = useTestServer({ hasWorker: false });
let guest;
let projectId;
let minutesId;

beforeEach(async () => {
  guest = await createGuest(server);
  ({ projectId, minutesId } = await createMinutes(guest, { sequenceNumber: 7 }));
});

const listValues = async (entityName, fieldName) =>
  (await guest.listRecords(entityName)).map((record) => record[fieldName]);
const getWeatherId = () => deriveId(minutesId, ...Object.values(WEATHER));
const storeWeather = (value) =>
  storeDraft(server, minutesId, {
    sectionValues: [{ ...WEATHER, order: 0, value, segmentIndexes: [0] }],
  });

describe('a draft', () => {
  test('links a line to its agenda item and to the segment that it cites', async () => {
    await storeDraft(server, minutesId);
    const [{ agendaItemId, segmentIds }] = await guest.listRecords('decision');
    expect((await guest.findRecord('agendaItem', agendaItemId)).heading).toBe('Windows');
    expect((await guest.findRecord('transcriptSegment', segmentIds[0])).startSec).toBe(60);
  });

  test('has a speaker record for each label', async () => {
    await storeDraft(server, minutesId);
    expect((await listValues('speaker', 'label')).sort()).toEqual(['Speaker 1', 'Speaker 2']);
  });

  test('skips the item numbers that the project has used', async () => {
    await guest.createRecord('openItem', { projectId, number: ' 07.01' });
    await storeDraft(server, minutesId);
    expect(await listValues('openItem', 'number')).toEqual([' 07.01', '07.02']);
  });

  test('dates its open items from the meeting', async () => {
    await storeDraft(server, minutesId);
    expect(await listValues('openItem', 'createdAt')).toEqual([HELD_AT]);
  });

  test('has open items that follow minutes which a device moved before it saw them', async () => {
    await storeDraft(server, minutesId);
    const otherProjectId = await guest.createRecord('project');
    await guest.patchRecord('minutes', minutesId, { projectId: otherProjectId });
    expect(await listValues('openItem', 'projectId')).toEqual([otherProjectId]);
  });

  test('appends to the typed text of an agenda item with the same heading', async () => {
    await guest.createRecord('agendaItem', { minutesId, heading: 'roof ', body: 'Typed.' });
    await storeDraft(server, minutesId);
    expect(await guest.listRecords('agendaItem')).toMatchObject([
      { heading: 'roof ', body: 'Typed.\nThe roof leaks.' },
      { heading: 'Windows' },
    ]);
  });

  test.each([
    ['sets an empty', null, '2026-03-17'],
    ['keeps a typed', '2026-03-24', '2026-03-24'],
  ])('%s date of the next meeting', async (_description, nextMeetingDate, expected) => {
    await guest.patchRecord('minutes', minutesId, { nextMeetingDate });
    await storeDraft(server, minutesId, { nextMeeting: '2026-03-17' });
    expect((await guest.getMinutes(minutesId)).nextMeetingDate).toBe(expected);
  });

  test('only proposes an update of an earlier item', async () => {
    const openItemId = await guest.createRecord('openItem', { projectId, number: '04.02' });
    await storeDraft(server, minutesId, {
      updates: [{ number: '04.02', change: 'done', segmentIndexes: [0] }],
    });
    expect(await guest.listRecords('suggestion')).toMatchObject([
      { kind: 'update', change: 'done', state: 'pending', openItemId },
    ]);
    expect((await guest.findRecord('openItem', openItemId)).doneAt).toBeNull();
  });

  test("truncates a line to its field's maximum length", async () => {
    await storeDraft(server, minutesId, {
      openItems: [{ title: 'Reseal', owner: 'x'.repeat(500), segmentIndexes: [0] }],
    });
    expect(await listValues('openItem', 'owner')).toEqual(['x'.repeat(120)]);
  });

  test('stores a section value under its derived id', async () => {
    await storeWeather('Rain');
    expect((await guest.findRecord('sectionValue', getWeatherId())).value).toBe('Rain');
  });

  test('keeps a typed section value', async () => {
    await guest.createRecord('sectionValue', {
      id: getWeatherId(),
      minutesId,
      ...WEATHER,
      value: 'Dry',
    });
    await storeWeather('Rain');
    expect(await listValues('sectionValue', 'value')).toEqual(['Dry']);
  });
});

describe('a photo taken during the recording', () => {
  async function getLinkedHeading(photo) {
    const { agendaItemId } = await guest.findRecord('attachment', photo.id);
    return (await guest.listRecords('agendaItem')).find(({ id }) => id === agendaItemId)?.heading;
  }

  test('is linked to the agenda item under discussion', async () => {
    const photo = await createPhoto(guest, { projectId, minutesId, offsetSec: 45 });
    await storeDraft(server, minutesId);
    expect(await getLinkedHeading(photo)).toBe('Roof');
  });

  test('is linked when it arrives after the draft', async () => {
    await storeDraft(server, minutesId);
    const photo = await createPhoto(guest, { projectId, minutesId, offsetSec: 65 });
    expect(await getLinkedHeading(photo)).toBe('Windows');
  });

  test('is linked again by a second draft', async () => {
    await storeDraft(server, minutesId);
    const photo = await createPhoto(guest, { projectId, minutesId, offsetSec: 0 });
    await storeDraft(server, minutesId, {
      agendaItems: [{ heading: 'Dach', body: '', segmentIndexes: [0] }],
    });
    expect(await getLinkedHeading(photo)).toBe('Dach');
  });
});

describe('a second draft', () => {
  const decisions = [{ text: 'Die Fenster werden grau.', segmentIndexes: [2] }];

  test('replaces untouched lines', async () => {
    await storeDraft(server, minutesId);
    await storeDraft(server, minutesId, { decisions });
    expect(await listValues('decision', 'text')).toEqual(['Die Fenster werden grau.']);
  });

  test('keeps an edited line', async () => {
    await storeDraft(server, minutesId);
    const [{ id, text }] = await guest.listRecords('decision');
    await guest.patchRecord('decision', id, { text: 'Edited' }, { text });
    await storeDraft(server, minutesId, { decisions });
    expect(await listValues('decision', 'text')).toEqual(['Edited', 'Die Fenster werden grau.']);
  });

  test('keeps an open item that later minutes carry', async () => {
    await storeDraft(server, minutesId);
    const [openItemId] = await listValues('openItem', 'id');
    await guest.createRecord('openItemEntry', { openItemId, kind: 'carried' });
    await storeDraft(server, minutesId, { openItems: [] });
    expect(await listValues('openItem', 'id')).toEqual([openItemId]);
  });

  test('reuses the numbers of the items that it replaces', async () => {
    await storeDraft(server, minutesId);
    await storeDraft(server, minutesId);
    expect(await listValues('openItem', 'number')).toEqual(['07.01']);
  });

  test('reverts what the first appended to typed text', async () => {
    await guest.createRecord('agendaItem', { minutesId, heading: 'Roof', body: 'Typed.' });
    await storeDraft(server, minutesId);
    await storeDraft(server, minutesId, { agendaItems: [] });
    expect(await listValues('agendaItem', 'body')).toEqual(['Typed.']);
  });

  test('replaces an untouched section value', async () => {
    await storeWeather('Rain');
    await storeWeather('Regen');
    expect(await listValues('sectionValue', 'value')).toEqual(['Regen']);
  });
});

describe('the engine is given', () => {
  const getMeeting = async () => (await storeDraft(server, minutesId)).meeting;

  test("the lines of the project's glossary and standing agenda", async () => {
    await guest.patchRecord('project', projectId, {
      glossary: ' Kingspan \r\n\r\nDPC',
      standingAgenda: 'Safety\n',
    });
    expect(await getMeeting()).toMatchObject({
      glossary: ['Kingspan', 'DPC'],
      standingAgenda: ['Safety'],
    });
  });

  test('no standing agenda for a diary', async () => {
    await guest.patchRecord('project', projectId, { standingAgenda: 'Safety' });
    await guest.patchRecord('minutes', minutesId, { type: 'site_diary' });
    expect((await getMeeting()).standingAgenda).toEqual([]);
  });

  test("the project's people, present ones first", async () => {
    await guest.createRecord('person', { projectId, name: 'Priya' });
    const personId = await guest.createRecord('person', {
      projectId,
      name: 'Gary',
      firm: 'Hale Roofing',
    });
    await guest.createRecord('attendee', { minutesId, personId });
    expect((await getMeeting()).attendees).toMatchObject([
      { name: 'Gary', company: 'Hale Roofing' },
      { name: 'Priya' },
    ]);
  });

  test('only the items that were raised earlier and are still open', async () => {
    await guest.createRecord('openItem', { projectId, number: 'open' });
    await guest.createRecord('openItem', { projectId, number: 'done', doneAt: HELD_AT });
    await guest.createRecord('openItem', {
      projectId,
      number: 'later',
      createdAt: '2026-04-01T09:00:00.000Z',
    });
    await guest.createRecord('openItem', { projectId, number: 'own', minutesId });
    expect((await getMeeting()).previousOpenItems).toMatchObject([{ number: 'open' }]);
  });

  test.each([['Gary'], [null]])(
    "the owner %s in place of an earlier meeting's label",
    async (name) => {
      const earlierId = await guest.createRecord('minutes', { projectId });
      await storeDraft(server, earlierId);
      const personId = name && (await guest.createRecord('person', { projectId, name }));
      await guest.patchRecord('speaker', deriveId(earlierId, 'speaker', 'Speaker 2'), { personId });
      expect((await getMeeting()).previousOpenItems).toMatchObject([{ owner: name }]);
    },
  );

  test('the marker offsets', async () => {
    await guest.createRecord('marker', { minutesId, offsetSec: 12.5 });
    expect((await getMeeting()).markerOffsetsSec).toEqual([12.5]);
  });
});
