import { setTimeout as sleep } from 'node:timers/promises';
import { assertInvariants } from './support/invariants.js';
import { createRandom } from './support/random.js';
import { runStage, startRound, waitUntilSettled } from './support/round.js';
import { SERVER_FAULTS } from './support/serverFaults.js';

const MAX_FAULT_DELAY_MS = 400;

/**
 * Runs `roundCount` rounds at once, each on its own phone, with the seeds from `firstSeed` on. The
 * server meets every kind of fault meanwhile, one in each stage. Returns `{ seed, message }` for
 * each round that failed.
 */
export async function runRounds(server, { firstSeed, roundCount }) {
  const random = createRandom(`${firstSeed}:server`);
  const faultKinds = Object.values(SERVER_FAULTS);
  const faults = [...random.shuffleItems(faultKinds), random.drawItem(faultKinds)];
  const rounds = await Promise.all(
    Array.from({ length: roundCount }, (_item, index) => startRound(server, firstSeed + index)),
  );
  const errorsBySeed = new Map();

  function advanceRounds(callback) {
    const activeRounds = rounds.filter(({ seed }) => !errorsBySeed.has(seed));
    return Promise.all(
      activeRounds.map((round) =>
        callback(round).catch((error) => errorsBySeed.set(round.seed, error)),
      ),
    );
  }

  for (const [stageIndex, injectFault] of faults.entries()) {
    await Promise.all([
      sleep(random.drawInteger(MAX_FAULT_DELAY_MS)).then(() => injectFault(server, random)),
      advanceRounds((round) => runStage(round, { isLastStage: stageIndex === faults.length - 1 })),
    ]);
  }
  await advanceRounds(async (round) => {
    round.proxy.setFaultPercentage(0);
    await waitUntilSettled(round.phone);
  });
  await advanceRounds(assertInvariants);

  for (const { phone, proxy } of rounds) {
    await phone.stop();
    proxy.stop();
  }
  return [...errorsBySeed].map(([seed, { stack }]) => ({ seed, message: stack }));
}
