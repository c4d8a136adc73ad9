import { MAX_CHUNK_BYTES, MAX_PART_COUNT } from '@chalkline/domain/limits';
import { z } from 'zod';
import { getUploadStatus, uploadChunk } from '../services/chunks.js';
import { defineBinaryBody, OCTET_STREAM } from './binary.js';
import { idParamsSchema } from './schemas.js';

const tags = ['recordings'];
const response = { 200: z.object({ uploadedBytes: z.int() }) };
const indexSchema = z.coerce.number().int().min(0);

export async function registerChunkRoutes(app, { context }) {
  app.addContentTypeParser(OCTET_STREAM, { parseAs: 'buffer' }, async (_request, bytes) => bytes);

  app.get('/recordings/:id', {
    schema: { tags, summary: 'Get the offset to resume at', params: idParamsSchema, response },
    handler: ({ account, params }) => getUploadStatus(account, params.id),
  });

  app.put('/recordings/:id/chunks', {
    bodyLimit: MAX_CHUNK_BYTES,
    schema: {
      tags,
      summary: 'Append audio, which is durable once the response is sent',
      params: idParamsSchema,
      querystring: z.object({
        offset: indexSchema,
        partIndex: indexSchema.lt(MAX_PART_COUNT).default(0),
      }),
      ...defineBinaryBody((body) => Buffer.isBuffer(body) && body.length > 0),
      response,
    },
    handler: ({ account, params, query, body }) =>
      uploadChunk(context, account, { recordingId: params.id, ...query, bytes: body }),
  });
}
