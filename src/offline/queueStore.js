import { createTurns } from './inTurn.js';
import { StorageFullError } from './shelf.js';

/** Entries outlive app updates. docs/offline.md describes this format; a new one needs a migration here. */
const FORMAT = 1;

/** An ordered list of entries, each in its own row. A change is on the disk before anyone sees it. */
export async function openQueueStore({ shelf, newId, makeRoom }) {
  let entries = (await shelf.entries()).map(([, entry]) => entry).sort((left, right) => left.rank - right.rank);
  let lastRank = entries.at(-1)?.rank ?? 0;
  const listeners = new Set();
  const inTurn = createTurns();

  const find = (rank) => entries.find((entry) => entry.rank === rank);

  function publish(next) {
    entries = next;
    listeners.forEach((listener) => listener());
  }

  async function write(entry) {
    try {
      await shelf.put(entry.rank, entry).catch(() => makeRoom().then(() => shelf.put(entry.rank, entry)));
    } catch (cause) {
      throw new StorageFullError('An edit could not be stored', { cause });
    }
  }

  const update = (rank, changes) =>
    inTurn(async () => {
      if (!find(rank)) return undefined;
      const entry = { ...find(rank), ...changes };
      await write(entry);
      publish(entries.map((other) => (other.rank === rank ? entry : other)));
      return entry;
    });

  return {
    entries: () => entries,
    find,
    update,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    add: (content) =>
      inTurn(async () => {
        const entry = {
          ...content,
          format: FORMAT,
          rank: (lastRank += 1),
          requestId: newId(),
          queuedAt: new Date().toISOString(),
        };
        await write(entry);
        publish([...entries, entry]);
        return entry;
      }),

    /** Makes a new request of a refused entry, in the same place in the order. */
    correct: (rank, content) => update(rank, { ...content, requestId: newId(), refusal: undefined, corrected: true }),

    remove: (rank) =>
      inTurn(async () => {
        await shelf.remove(rank);
        publish(entries.filter((entry) => entry.rank !== rank));
      }),
  };
}
