import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach } from 'vitest';
import { createMinutes } from '../../mobile/src/db/createMinutes.js';
import { openDatabase } from '../../mobile/src/db/database.js';
import { listMeetingItems } from '../../mobile/src/db/meetingItems.js';
import { createOpenItem } from '../../mobile/src/db/openItems.js';
import { createRecord } from '../../mobile/src/db/records.js';
import { upsertRows } from '../../mobile/src/db/rows.js';
import { createNodeDevice } from './nodeDevice.js';
import { buildProject, buildSentVersion } from '../sync/support/records.js';

/** Returns the time of the weekly meeting. Week 1 is 6 January 2025. */
export function getHeldAt(week) {
  return new Date(Date.UTC(2025, 0, 6 + (week - 1) * 7, 9)).toISOString();
}

/** Gives each test a new database with one project, whose `id` the returned fixture holds. */
export function useProjectDatabase() {
  let device;
  let database;
  const runQuery = (query, ...params) => query(database, ...params);
  const runMutation = (mutate, ...params) =>
    database.runTransaction((transaction) => mutate(transaction, ...params));

  const project = {
    runQuery,
    runMutation,
    addMinutes: (week, type = 'site_meeting') =>
      runMutation(createMinutes, { projectId: project.id, type, heldAt: getHeldAt(week) }),
    addItem: (fields) => runMutation(createOpenItem, { projectId: project.id, ...fields }),
    addPerson: (fields) =>
      runMutation(createRecord, 'person', { projectId: project.id, ...fields }),
    addVersion: (minutesId, fields) =>
      runMutation(createRecord, 'sentVersion', {
        ...buildSentVersion(minutesId, randomUUID()),
        ...fields,
      }),
    async addServerRecord(entityName, fields) {
      const id = randomUUID();
      await runMutation(upsertRows, entityName, [{ id, ...fields }]);
      return id;
    },
    listItems: (minutesId) => runQuery(listMeetingItems, minutesId),
  };

  beforeEach(async () => {
    device = createNodeDevice();
    database = await openDatabase(device, 'test.db');
    project.id = await runMutation(createRecord, 'project', buildProject());
  });
  afterEach(async () => {
    await database.close();
    device.dispose();
  });
  return project;
}
