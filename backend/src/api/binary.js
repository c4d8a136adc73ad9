import parseRange from 'range-parser';
import { z } from 'zod';

export const OCTET_STREAM = 'application/octet-stream';
export const binaryResponse = { 200: z.string().meta({ format: 'binary' }).describe('The bytes') };

/** Describes a binary request body, whose parsed form must pass `isValid`. */
export function defineBinaryBody(isValid) {
  const body = z.any().refine(isValid, `expected a non-empty ${OCTET_STREAM} body`);
  return { consumes: [OCTET_STREAM], body: body.meta({ type: 'string', format: 'binary' }) };
}

const UNSATISFIABLE_RANGE = -1;

/** Streams a stored object, or the part of it that the Range header specifies. */
export async function sendObject(storage, request, reply, { objectKey, sizeBytes, contentType }) {
  const ranges = parseRange(sizeBytes, request.headers.range ?? '');
  if (ranges === UNSATISFIABLE_RANGE) {
    return reply.status(416).header('content-range', `bytes */${sizeBytes}`).send();
  }
  const range = ranges.length === 1 ? ranges[0] : undefined;
  const stream = await storage.openObject(objectKey, range);
  if (range)
    reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  return reply
    .type(contentType)
    .header('content-length', range ? range.end - range.start + 1 : sizeBytes)
    .header('accept-ranges', 'bytes')
    .send(stream);
}
