import { orphansOf } from './dependencies.js';
import { createSender } from './sender.js';

const BRIEF_WAIT_MS = 2000;

const without = (values, fields) =>
  Object.fromEntries(Object.entries(values).filter(([field]) => !fields.includes(field)));

/** The path of every create and edit, online or not. */
export function createEditQueue({ store, api, network, onDiscarded, ...hooks }) {
  async function deliver({ action, method, url, body, requestId }) {
    try {
      return await api.request({ method, url, body, requestId });
    } catch (error) {
      // Someone else removed it first, which is what was wanted.
      if (action === 'remove' && error.code === 'not_found') return {};
      throw error;
    }
  }
  const sender = createSender({ store, deliver, ...hooks });

  /** Sends, and waits briefly for the answer unless none is likely. Gives the entry if it is still there. */
  async function sendAndWait({ rank }) {
    const unlikely = sender.isStalled();
    const sending = sender.send();
    if (unlikely || !(await network.isOnline())) return store.find(rank);
    let timer;
    await Promise.race([sending, new Promise((resolve) => (timer = setTimeout(resolve, BRIEF_WAIT_MS)))]);
    clearTimeout(timer);
    return store.find(rank);
  }

  // The next edit of a field saw the dropped value, which the server never had. It was held, so it was never sent.
  async function rebaseAfter({ rank, recordId, body }) {
    for (const [field, value] of Object.entries(body.base)) {
      const next = store
        .entries()
        .find((entry) => entry.rank > rank && entry.recordId === recordId && field in (entry.body?.base ?? {}));
      if (next) await store.update(next.rank, { body: { ...next.body, base: { ...next.body.base, [field]: value } } });
    }
  }

  async function discard(entry) {
    if (entry.action === 'edit') await rebaseAfter(entry);
    for (const dropped of [entry, ...orphansOf(entry, store.entries())].reverse()) {
      await onDiscarded(dropped);
      await store.remove(dropped.rank);
    }
    sender.send();
  }

  const correct = async ({ rank }, change) => sendAndWait((await store.correct(rank, change)) ?? { rank });

  return {
    ...sender,
    entries: store.entries,
    subscribe: store.subscribe,
    discard,
    correct,

    /** Resolves once the change is on the disk, to its entry while that waits or if it was refused. */
    submit: async (change) => sendAndWait(await store.add(change)),

    /** Settles a conflict. The fields in `mine` overwrite the colleague's values, and the rest are given up. */
    settleConflict(entry, mine) {
      const { conflicts } = entry.refusal;
      const givenUp = conflicts.map(({ field }) => field).filter((field) => !mine.includes(field));
      const base = { ...entry.body.base, ...Object.fromEntries(conflicts.map(({ field, theirs }) => [field, theirs])) };
      return correct(entry, {
        body: { ...without(entry.body, givenUp), base: without(base, givenUp) },
        shown: without(entry.shown, givenUp),
      });
    },
  };
}
