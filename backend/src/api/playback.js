import { z } from 'zod';
import { createAudioLink, getLinkedAudio } from '../services/playback.js';
import { binaryResponse, sendObject } from './binary.js';
import { idParamsSchema } from './schemas.js';

const tags = ['recordings'];

export async function registerPlaybackRoutes(app, { context }) {
  app.get('/recordings/:id/audio-link', {
    schema: {
      tags,
      summary: 'Get a signed, expiring path that plays the audio',
      params: idParamsSchema,
      response: { 200: z.object({ path: z.string() }) },
    },
    handler: ({ session, params }) => createAudioLink(context, session, params.id),
  });

  app.get('/recordings/:id/audio', {
    // Audio players send no Authorization header, so the link's own token authenticates.
    config: { access: 'public' },
    schema: {
      tags,
      summary: 'Stream the audio as one M4A file, with Range support',
      params: idParamsSchema,
      querystring: z.object({ token: z.string().optional() }),
      response: binaryResponse,
    },
    async handler(request, reply) {
      const audio = await getLinkedAudio(context, request.params.id, request.query.token);
      return sendObject(context.storage, request, reply, audio);
    },
  });
}
