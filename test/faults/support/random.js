import { hash } from 'node:crypto';

/** Returns a random generator whose values depend only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  /** Returns an integer from 0 to `limit`, exclusive. */
  function drawInteger(limit) {
    drawCount += 1;
    return hash('sha256', `${seed}:${drawCount}`, 'buffer').readUIntBE(0, 6) % limit;
  }

  const drawItem = (items) => items[drawInteger(items.length)];

  /** Merges `lists` in a random order that keeps the order within each list. */
  function interleaveLists(lists) {
    const queues = lists.map((list) => [...list]);
    return lists.flat().map(() => drawItem(queues.filter(({ length }) => length > 0)).shift());
  }

  return {
    drawInteger,
    drawItem,
    drawBoolean: (percentage) => drawInteger(100) < percentage,
    interleaveLists,
    shuffleItems: (items) => interleaveLists(items.map((item) => [item])),
  };
}
