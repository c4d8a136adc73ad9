import { Readable } from 'node:stream';
import { z } from 'zod';
import { PDF_FORMAT, PICTURE_FORMAT } from '../core/fileFormats.js';
import { getFile, uploadFile } from '../services/files.js';
import { binaryResponse, defineBinaryBody, OCTET_STREAM, sendObject } from './binary.js';
import { emptyResponse, idSchema } from './schemas.js';

const tags = ['files'];
const keySchema = z.object({ key: idSchema });
const uploadSchema = {
  tags,
  ...defineBinaryBody((body) => body instanceof Readable),
  response: emptyResponse,
};

export async function registerFileRoutes(app, { context }) {
  // The body stays a stream, so that memory use does not grow with the size of a file.
  app.addContentTypeParser(OCTET_STREAM, async (_request, stream) => stream);

  async function handleUpload({ account, body, headers }, reply, key, format) {
    const declaredBytes = Number(headers['content-length'] ?? 0);
    await uploadFile(context, account, { key, format, stream: body, declaredBytes });
    return reply.status(204).send();
  }

  app.post('/attachments', {
    schema: { ...uploadSchema, summary: 'Upload a photo, scan or logo', querystring: keySchema },
    handler: (request, reply) => handleUpload(request, reply, request.query.key, PICTURE_FORMAT),
  });

  app.put('/pdfs/:key', {
    config: { access: 'member' },
    schema: { ...uploadSchema, summary: 'Upload the PDF of a version', params: keySchema },
    handler: (request, reply) => handleUpload(request, reply, request.params.key, PDF_FORMAT),
  });

  app.get('/files/:key', {
    schema: {
      tags,
      summary: 'Download a picture or PDF',
      params: keySchema,
      response: binaryResponse,
    },
    async handler(request, reply) {
      const file = await getFile(request.account, request.params.key);
      return sendObject(context.storage, request, reply, file);
    },
  });
}
