import { deleteAccount } from '../services/accounts.js';
import { emptyResponse } from './schemas.js';

export async function registerAccountRoutes(app) {
  app.delete('/account', {
    schema: {
      tags: ['accounts'],
      summary: 'Delete the account with all of its data',
      response: emptyResponse,
    },
    async handler({ account }, reply) {
      await deleteAccount(account);
      return reply.status(204).send();
    },
  });
}
