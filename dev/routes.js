import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { grantCredit } from '@chalkline/backend/services/purchases';
import { MAX_PICTURE_BYTES } from '@chalkline/domain/limits';
import cors from '@fastify/cors';
import { z } from 'zod';
import { convertHeic } from './convertHeic.js';
import { printPdf } from './printPdf.js';

const require = createRequire(import.meta.url);

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const MAX_HTML_BYTES = 100 * 1024 * 1024;

/** Adds what only development needs: the preview's origin, PDFs and HEIC decoder, and unpaid credit. */
export async function registerDevRoutes(app, { context }) {
  await app.register(cors, {
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 600,
  });

  app.post('/dev/pdf', {
    config: { access: 'public' },
    bodyLimit: MAX_HTML_BYTES,
    schema: { body: z.object({ html: z.string(), width: z.number(), height: z.number() }) },
    handler: async ({ body }, reply) => reply.type('application/pdf').send(await printPdf(body)),
  });

  app.get('/dev/pdfjs/:fileName', {
    config: { access: 'public' },
    schema: { params: z.object({ fileName: z.enum(['pdf.min.mjs', 'pdf.worker.min.mjs']) }) },
    handler({ params }, reply) {
      const scriptPath = require.resolve(`pdfjs-dist/build/${params.fileName}`);
      return reply.type('text/javascript').send(createReadStream(scriptPath));
    },
  });

  app.addContentTypeParser('image/heic', { parseAs: 'buffer' }, async (request, body) => body);
  app.post('/dev/heic', {
    config: { access: 'public' },
    bodyLimit: MAX_PICTURE_BYTES,
    handler: async ({ body }, reply) => reply.type('image/jpeg').send(await convertHeic(body)),
  });

  const { creditProducts } = context.settings;
  app.post('/dev/credit', {
    config: { access: 'member' },
    schema: {
      body: z.object({ productId: z.enum(creditProducts.map(({ productId }) => productId)) }),
    },
    handler({ account, body }) {
      const { minutes } = creditProducts.find(({ productId }) => productId === body.productId);
      return grantCredit(context, { userId: account.userId, minutes, kind: 'purchase' });
    },
  });
}
