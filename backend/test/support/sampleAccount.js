import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { hashBytes, HELD_AT, signInMember } from './apiClient.js';
import { createPhoto, sendVersion } from './files.js';
import { createSilentAudio, submitRecording } from './recordings.js';

const TRANSCRIPT = [{ speaker: 'Speaker 1', startSec: 0, endSec: 2, text: 'Die Tür wird grün.' }];
const CITATION = { segmentIndexes: [0], agendaItemIndex: 0 };
const DRAFT = {
  agendaItems: [{ heading: 'Türen', body: 'Die Farbe wurde besprochen.', ...CITATION }],
  decisions: [{ text: 'Die Tür wird grün.', ...CITATION }],
  openItems: [{ title: 'Farbe bestellen', owner: 'Müller', dueDate: '2026-03-13', ...CITATION }],
  suggestions: [{ kind: 'decision', text: 'Der Rahmen bleibt weiß.', ...CITATION }],
  sectionValues: [
    { sectionKey: 'weather', fieldKey: 'sky', order: 0, value: 'Regen', ...CITATION },
  ],
};

/** Returns a member who has audio, a picture, a sent PDF and a record of every entity. */
export async function createSampleAccount(server, email) {
  const member = await signInMember(server, { email });
  const { projectId, minutesId } = await submitRecording(member, [createSilentAudio(2)]);
  await server.seedDraft({ minutesId, transcript: TRANSCRIPT, draft: DRAFT });

  const { key: logoKey } = await createPhoto(member, { projectId, minutesId });
  await member.patchRecord('company', COMPANY_ID, { name: 'Müller Bau', logoKey });
  // The edit has not seen the project's name, which so becomes a conflict.
  await member.patchRecord('project', projectId, { name: 'Mühlenweg' });
  const personId = await member.createRecord('person', { projectId, name: 'Jörg Müller' });
  await member.createRecord('attendee', { minutesId, personId });
  await member.createRecord('marker', { minutesId, offsetSec: 1 });
  const [openItem] = await member.listRecords('openItem');
  await member.createRecord('openItemEntry', { openItemId: openItem.id, kind: 'reopened' });
  await member.createRecord('signature', {
    minutesId,
    name: 'Jörg Müller',
    pathData: 'M0 0L9 9',
    contentSha256: hashBytes('content'),
    signedAt: HELD_AT,
  });
  const version = await sendVersion(member, minutesId, {
    kind: 'sent',
    sentTo: ['client@firm.test'],
  });
  await member.createRecord('objection', {
    minutesId,
    sentVersionId: version.id,
    raisedBy: 'Bauherr',
    raisedOn: '2026-03-12',
  });
  return member;
}

/** Returns all that the server holds for `member`, as its routes deliver it. Bytes are hashed. */
export async function readAccountContent(member) {
  const { changes } = await member.pullChanges();
  const content = { balance: await member.getBalance(), records: {}, fileHashes: {} };
  const hashResponse = async (path) => hashBytes((await member.sendRequest('GET', path)).body);

  for (const { entityName, record } of changes) {
    content.records[entityName] = { ...content.records[entityName], [record.id]: record };
    const key = record.pdfKey ?? record.storageKey;
    if (key) content.fileHashes[key] = await hashResponse(`/files/${key}`);
    if (entityName === 'recording') {
      const { body } = await member.sendRequest('GET', `/recordings/${record.id}/audio-link`);
      content.fileHashes[record.id] = await hashResponse(body.path);
    }
  }
  return content;
}
