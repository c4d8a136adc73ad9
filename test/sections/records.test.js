import { deriveRowKey } from '@chalkline/domain/sections';
import { beforeEach, describe, expect, test } from 'vitest';
import { listRecords } from '../../mobile/src/db/records.js';
import {
  addSectionRow,
  copyPreviousRows,
  deleteSectionRow,
  restoreSectionRow,
} from '../../mobile/src/db/sections.js';
import { getSigningState } from '../../mobile/src/db/signatures.js';
import { signMinutes } from '../../mobile/src/store/signMinutes.js';
import { createDocumentContext } from '../pdf/support/context.js';

const sectionKey = 'workforce';

let context;
let minutesId;

beforeEach(async () => {
  context = await createDocumentContext();
  minutesId = await context.addMinutes({ type: 'site_diary' });
  return () => context.dispose();
});

const runMutation = (mutateRecords, argument) =>
  context.database.runTransaction((transaction) => mutateRecords(transaction, argument));
const listOfMinutes = (entityName) => listRecords(context.database, entityName, { minutesId });
const listValues = async () => (await listOfMinutes('sectionValue')).map(({ value }) => value);

describe('with firms in an earlier diary', () => {
  beforeEach(async () => {
    const list = {
      minutesId: await context.addMinutes({
        type: 'site_diary',
        heldAt: '2026-03-06T16:00:00.000Z',
      }),
      sectionKey,
    };
    for (const name of ['Hale', 'Voltec']) {
      const rowKey = await runMutation(addSectionRow, { ...list, name });
      await context.createRecord('sectionValue', {
        ...list,
        rowKey,
        fieldKey: 'headCount',
        value: '4',
      });
    }
  });

  test('copying takes their names without their head counts', async () => {
    await runMutation(copyPreviousRows, { minutesId, sectionKey });

    expect(await listValues()).toEqual(['Hale', 'Voltec']);
  });

  test('copying skips a firm that is listed already', async () => {
    await runMutation(addSectionRow, { minutesId, sectionKey, name: 'voltec ' });
    await runMutation(copyPreviousRows, { minutesId, sectionKey });

    expect(await listValues()).toEqual(['voltec ', 'Hale']);
  });

  test('a removed row is restored in its position', async () => {
    await runMutation(copyPreviousRows, { minutesId, sectionKey });
    const deletedIds = await runMutation(deleteSectionRow, {
      minutesId,
      sectionKey,
      rowKey: deriveRowKey('Hale'),
    });
    await runMutation(restoreSectionRow, deletedIds);

    expect(await listValues()).toEqual(['Hale', 'Voltec']);
  });
});

describe('signing', () => {
  async function createRequest() {
    const { contentSha256 } = await getSigningState(context.database, minutesId);
    return { minutesId, contentSha256, name: 'Anna Lindqvist', pathData: 'M0,0L90,90' };
  }

  test('is refused for wording that changed after it was shown', async () => {
    const request = await createRequest();
    await context.updateRecord('minutes', minutesId, { title: 'Changed' });

    await expect(signMinutes(context, request)).rejects.toMatchObject({ code: 'WORDING_CHANGED' });
  });

  test('is refused for an inspection without a result', async () => {
    await context.updateRecord('minutes', minutesId, { type: 'acceptance' });

    await expect(signMinutes(context, await createRequest())).rejects.toMatchObject({
      code: 'CONFIRMATION_REQUIRED',
    });
  });

  test('stores no signature when its PDF cannot be printed', async () => {
    context.device.printer.renderPdf = () => Promise.reject(new Error('print failed'));
    await expect(signMinutes(context, await createRequest())).rejects.toThrow('print failed');

    expect(await listOfMinutes('signature')).toEqual([]);
  });
});
