import { startMockStores } from '../../backend/test/support/mockStores.js';

// Jest resolves packages as a phone does, so the stores' web APIs run in this child process.
const { settings, purchases, stop } = await startMockStores();

process.on('message', ({ id, fields }) => {
  purchases.set(id, fields);
  process.send({ id });
});
process.on('disconnect', stop);
process.send(settings);
