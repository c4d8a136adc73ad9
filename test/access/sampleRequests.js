import { randomUUID } from 'node:crypto';
import { ENTITIES } from '@chalkline/domain/entities';
import { PDF_BYTES } from '../../backend/test/support/files.js';

// `records` maps each entity name to one record of an account.

function pickFields(entityName, records) {
  const fieldNames = Object.keys(ENTITIES[entityName].fields);
  return Object.fromEntries(fieldNames.map((name) => [name, records[entityName][name]]));
}

const getRouteName = ({ method, url }) => `${method === 'HEAD' ? 'GET' : method} ${url}`;

/** Adds the `name` that a route shares with its HEAD route, and the entity that its `:id` names. */
export function describeRoute(route) {
  const entity = Object.values(ENTITIES).find(({ path }) => route.url.startsWith(`${path}/:id`));
  return { ...route, name: getRouteName(route), entity };
}

/** Returns the entity whose fields the route takes in its body, if any. */
export function findBodyEntity({ name, entity }) {
  if (name === 'POST /minutes/:id/send') return ENTITIES.sentVersion;
  const writeRouteNames = ['PUT', 'PATCH'].map((method) => `${method} ${entity?.path}/:id`);
  return writeRouteNames.includes(name) ? entity : undefined;
}

function buildBody(route, records, changedFields) {
  const bodyEntity = findBodyEntity(route);
  if (bodyEntity) {
    const fields = { ...pickFields(bodyEntity.name, records), ...changedFields };
    return { id: randomUUID(), fields };
  }
  return route.method === 'PUT' || route.name === 'POST /attachments' ? PDF_BYTES : undefined;
}

/** Returns a well-formed `{ path, body }` for `route` that names `records` and their files. */
export function buildRequest(route, records, changedFields = {}) {
  const key = records.sentVersion.pdfKey;
  const pathname = route.url.replace(':id', records[route.entity?.name]?.id).replace(':key', key);
  return {
    path: `${pathname}?key=${key}&offset=0`,
    body: buildBody(route, records, changedFields),
  };
}
