import { expect, onTestFinished } from 'vitest';
import { listRecords } from '../../mobile/src/db/records.js';
import { baseApi } from '../../mobile/src/store/baseApi.js';
import '../../mobile/src/store/credit.js';
import { selectPreferences } from '../../mobile/src/store/preferences.js';
import '../../mobile/src/store/records.js';
import { createServices } from '../../mobile/src/store/services.js';
import { createNodeDevice } from '../support/nodeDevice.js';
import { test, waitUntil } from './support/fixtures.js';
import { buildProject } from './support/records.js';

async function startServices(serverUrl, { isOnline = false, device = createNodeDevice() } = {}) {
  device.network.setState({ isConnected: isOnline, isWifi: isOnline });
  const services = createServices({ billing: null, device, serverUrl });
  onTestFinished(() => services.stopServices().then(device.dispose));
  await services.startServices();
  const { store } = services;
  const callEndpoint = (name, argument) =>
    store.dispatch(baseApi.endpoints[name].initiate(argument)).unwrap();
  return {
    ...services,
    device,
    callEndpoint,
    createProject: () =>
      callEndpoint('createRecord', { entityName: 'project', fields: buildProject() }),
    selectData: (name, argument) => baseApi.endpoints[name].select(argument)(store.getState()).data,
  };
}

const PROJECTS = { entityName: 'project' };

test('a write refreshes a subscribed query', async () => {
  const app = await startServices(null);
  await app.callEndpoint('listRecords', PROJECTS);
  const id = await app.createProject();
  expect(await waitUntil(() => app.selectData('listRecords', PROJECTS)[0])).toMatchObject({ id });
});

test('a query that read its rows just before a write runs again', async () => {
  const app = await startServices(null);
  async function listThenCreateProject({ database }) {
    const projects = await listRecords(database, 'project');
    if (projects.length === 1) await app.createProject();
    return projects;
  }
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      listDuringWrite: build.query({
        query: () => listThenCreateProject,
        providesTags: ['project'],
      }),
    }),
  });
  await app.callEndpoint('listDuringWrite');
  await app.createProject();
  await waitUntil(() => app.selectData('listDuringWrite').length > 1);
  expect(app.selectData('listDuringWrite')).toHaveLength(2);
});

test('a failed mutation reports the code of its error', async () => {
  const app = await startServices(null);
  await expect(app.callEndpoint('refreshCredit')).rejects.toMatchObject({
    code: 'SERVER_URL_MISSING',
  });
});

test('the balance is unknown until it has been fetched', async ({ backend }) => {
  const app = await startServices(backend.url);
  expect(await app.callEndpoint('getCredit')).toBeNull();
});

test('the balance is fetched when the app comes to the foreground', async ({ backend }) => {
  const app = await startServices(backend.url, { isOnline: true });
  await app.callEndpoint('refreshCredit');
  await app.callEndpoint('getCredit');
  backend.setCredit('all', 0);
  app.device.lifecycle.setState(true);
  await waitUntil(() => app.selectData('getCredit').minutesRemaining < 30);
  expect(app.selectData('getCredit').minutesRemaining).toBe(0);
});

test('preferences survive a new launch', async () => {
  const app = await startServices(null);
  await app.callEndpoint('updatePreferences', { theme: 'daylight' });
  await app.stopServices();
  const { store } = await startServices(null, { device: app.device });
  expect(selectPreferences(store.getState()).theme).toBe('daylight');
});

test('the background task sends edits while no screen is mounted', async ({ backend }) => {
  const app = await startServices(backend.url);
  const id = await app.createProject();
  await app.stopServices();
  app.device.network.setState({ isConnected: true, isWifi: true });
  await app.device.backgroundTasks.runSync();
  expect(backend.getRecord(id)).toMatchObject(buildProject());
});

test("the next account gets none of the last one's cached queries", async () => {
  const app = await startServices(null);
  await app.createProject();
  await app.store.dispatch(baseApi.endpoints.listRecords.initiate(PROJECTS, { subscribe: false }));
  await app.callEndpoint('signOut');
  await app.callEndpoint('continueAsGuest');
  expect(await app.callEndpoint('listRecords', PROJECTS)).toEqual([]);
});
