import { ENTITIES } from '@chalkline/domain/entities';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { z } from 'zod';
import {
  applyMutation,
  deleteRecord,
  patchRecord,
  putRecord,
  restoreRecord,
} from '../services/records.js';
import { emptyResponse, idParamsSchema } from './schemas.js';

// The largest body is a PATCH of an agenda item, with its text and segment ids twice.
const MAX_BODY_BYTES = 2 * 1024 * 1024;

const headersSchema = z.looseObject({ 'idempotency-key': z.uuid() });

/** Lists the generic routes of `entity`, by the operation that enables them. */
function listRoutes(entity) {
  const { create, update } = RECORD_SCHEMAS[entity.name];
  const url = `${entity.path}/:id`;
  // Earlier values are only compared, so they need not be valid.
  const previous = z.record(z.string(), z.unknown()).default({});
  const routesByOperation = {
    create: [
      {
        method: 'PUT',
        url,
        verb: 'Create',
        body: z.object({ fields: create }),
        mutateRecord: putRecord,
      },
    ],
    update: [
      {
        method: 'PATCH',
        url,
        verb: 'Edit',
        body: z.object({ fields: update, previous }),
        mutateRecord: patchRecord,
      },
    ],
    delete: [
      { method: 'DELETE', url, verb: 'Delete', mutateRecord: deleteRecord },
      { method: 'POST', url: `${url}/restore`, verb: 'Restore', mutateRecord: restoreRecord },
    ],
  };
  return entity.operations.flatMap((operation) => routesByOperation[operation]);
}

function registerRoute(app, entity, { method, url, verb, body, mutateRecord }) {
  app.route({
    method,
    url,
    bodyLimit: MAX_BODY_BYTES,
    schema: {
      tags: [entity.table],
      summary: `${verb} one ${entity.name} record`,
      params: idParamsSchema,
      headers: headersSchema,
      ...(body && { body }),
      response: emptyResponse,
    },
    async handler(request, reply) {
      await applyMutation(request.account, request.headers['idempotency-key'], (account) =>
        mutateRecord(account, entity, request.params.id, request.body),
      );
      return reply.status(204).send();
    },
  });
}

export async function registerRecordRoutes(app) {
  for (const entity of Object.values(ENTITIES)) {
    for (const route of listRoutes(entity)) registerRoute(app, entity, route);
  }
}
