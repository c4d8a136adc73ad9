import { z } from 'zod';
import { createGuestSession, refreshSession, revokeSession } from '../services/sessions.js';
import { emptyResponse } from './schemas.js';

const tags = ['accounts'];
const refreshBodySchema = z.object({ refreshToken: z.string().max(200) });

export const deviceIdSchema = z.string().min(32).max(200);
export const sessionSchema = z.object({
  user: z.object({ id: z.uuid(), email: z.string().nullable(), isGuest: z.boolean() }),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export async function registerSessionRoutes(app, { context }) {
  app.post('/auth/guest', {
    config: {
      access: 'public',
      rateLimit: { max: context.settings.guestRequestsPerHour, timeWindow: '1 hour' },
    },
    schema: {
      tags,
      summary: "Start a session as the device's guest",
      body: z.object({ deviceId: deviceIdSchema }),
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => createGuestSession(context, body.deviceId),
  });

  app.post('/auth/refresh', {
    config: { access: 'public' },
    schema: {
      tags,
      summary: 'Get a new access token',
      body: refreshBodySchema,
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => refreshSession(context, body.refreshToken),
  });

  app.post('/auth/sign-out', {
    config: { access: 'public' },
    schema: {
      tags,
      summary: 'Revoke a session and all of its tokens',
      body: refreshBodySchema,
      response: emptyResponse,
    },
    async handler({ body }, reply) {
      await revokeSession(context, body.refreshToken);
      return reply.status(204).send();
    },
  });
}
