import { z } from 'zod';

// PostgreSQL returns ids in lower case, and object keys are made from them.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const emptyResponse = { 204: z.undefined().describe('No content') };
