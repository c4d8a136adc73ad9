import { LANGUAGES } from '@chalkline/domain/languages';
import { z } from 'zod';
import { getCapabilities } from '../services/capabilities.js';

const capabilitiesSchema = z.object({
  languages: z.array(z.enum(LANGUAGES)),
  billing: z.object({
    platforms: z.array(z.enum(['ios', 'android'])),
    products: z.array(z.object({ productId: z.string(), minutes: z.int() })),
  }),
});

export async function registerCapabilityRoutes(app, { context }) {
  app.get('/capabilities', {
    config: { access: 'public' },
    schema: {
      tags: ['server'],
      summary: 'List the spoken languages and the stores that this server supports',
      response: { 200: capabilitiesSchema },
    },
    handler: () => getCapabilities(context),
  });
}
