import { emailSchema } from '@chalkline/domain/email';
import { LANGUAGES } from '@chalkline/domain/languages';
import { z } from 'zod';
import { sendSignInCode, verifySignInCode } from '../services/signInCodes.js';
import { deviceIdSchema, sessionSchema } from './sessions.js';

const tags = ['accounts'];
const VERIFICATIONS_PER_CODE = 3;

// A pasted code can hold spaces.
const codeSchema = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/\s/g, ''));

export async function registerSignInCodeRoutes(app, { context }) {
  const { codeRequestsPerHour } = context.settings;

  app.post('/auth/email', {
    config: { access: 'public', rateLimit: { max: codeRequestsPerHour, timeWindow: '1 hour' } },
    schema: {
      tags,
      summary: 'Mail a sign-in code',
      description: 'With `deviceId`, no other device can use the code, replace it or mistype it.',
      body: z.object({
        email: emailSchema,
        language: z.enum(LANGUAGES).default('en'),
        deviceId: deviceIdSchema.optional(),
      }),
      response: { 200: z.object({ expiresInSec: z.int(), resendAfterSec: z.int() }) },
    },
    handler: ({ body, ip }) => sendSignInCode(context, { ...body, ip }),
  });

  app.post('/auth/verify', {
    config: {
      access: 'public',
      rateLimit: { max: codeRequestsPerHour * VERIFICATIONS_PER_CODE, timeWindow: '1 hour' },
    },
    schema: {
      tags,
      summary: "Sign in with a code, and merge the device's guest into the account",
      body: z.object({ email: emailSchema, code: codeSchema, deviceId: deviceIdSchema }),
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => verifySignInCode(context, body),
  });
}
