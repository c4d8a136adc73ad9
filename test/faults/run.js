import { randomInt } from 'node:crypto';
import { runRounds } from './runRounds.js';
import { startFaultyServer } from './support/faultyServer.js';

const CONCURRENT_ROUND_COUNT = 20;

const commandArguments = process.argv.slice(2);
if (
  commandArguments.length > 2 ||
  !commandArguments.every((text) => /^[1-9]\d{0,14}$/.test(text))
) {
  console.error('Usage: npm run test:faults -- [ROUNDS] [FIRST_SEED], both positive integers');
  process.exit(2);
}
const [totalCount = CONCURRENT_ROUND_COUNT, initialSeed = randomInt(1, 1e9)] =
  commandArguments.map(Number);

const server = await startFaultyServer();
let failureCount = 0;
for (let startIndex = 0; startIndex < totalCount; startIndex += CONCURRENT_ROUND_COUNT) {
  const roundCount = Math.min(CONCURRENT_ROUND_COUNT, totalCount - startIndex);
  const firstSeed = initialSeed + startIndex;
  const failures = await runRounds(server, { firstSeed, roundCount });
  for (const { seed, message } of failures) {
    console.error(`Seed ${seed} failed: ${message}`);
    console.error(`Repeat it with: npm run test:faults -- ${roundCount} ${firstSeed}\n`);
  }
  failureCount += failures.length;
  const elapsedSec = Math.round(process.uptime());
  console.log(`${startIndex + roundCount} rounds, ${failureCount} failed, ${elapsedSec} s`);
}
await server.stop();
console.log(
  `${totalCount - failureCount} of ${totalCount} rounds passed, from seed ${initialSeed}`,
);
process.exitCode = failureCount > 0 ? 1 : 0;
