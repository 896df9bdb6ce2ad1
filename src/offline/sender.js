import { nextToSend } from './dependencies.js';

const BACKOFF_MS = { first: 1000, longest: 30_000 };
// An entry on which the server keeps failing is still retried, but stops holding up the others.
const CRASHES_BEFORE_PASSING = 3;

/**
 * Sends a queue's entries one at a time, in order. An entry leaves only on a definite answer.
 * The network flag is never asked: it is often wrong, so real requests decide.
 */
export function createSender({ store, deliver, isHeld = () => false, onApplied, onRest, report }) {
  const crashes = new Map();
  let running = null;
  let askedAgain = false;
  let stopped = false;
  let failures = 0;
  let timer;

  /** Resolves to whether the entry was settled. */
  async function attempt(entry) {
    try {
      const answer = await deliver(entry);
      if (stopped) return false;
      await onApplied(entry, answer);
      await store.remove(entry.rank);
    } catch (error) {
      if (stopped) return false;
      if (error.status === undefined) report(error);
      if (error.status === 500) crashes.set(entry.requestId, (crashes.get(entry.requestId) ?? 0) + 1);
      if (!error.isRefusal) return false;
      const { status, code, message, fields, conflicts } = error;
      await store.update(entry.rank, { refusal: { status, code, message, fields, conflicts } });
    }
    return true;
  }

  /** Resolves to whether all that could be sent was. */
  async function pass() {
    const passedOver = new Set();
    const next = () =>
      nextToSend(store.entries(), (entry) => entry.refusal || passedOver.has(entry.rank) || isHeld(entry));
    for (let entry = next(); entry && !stopped; entry = next()) {
      if (await attempt(entry)) continue;
      if (!(crashes.get(entry.requestId) >= CRASHES_BEFORE_PASSING)) return false;
      passedOver.add(entry.rank);
    }
    return passedOver.size === 0;
  }

  async function run() {
    do {
      askedAgain = false;
      failures = (await pass().catch((error) => void report(error))) ? 0 : failures + 1;
    } while (askedAgain && !stopped);
    running = null;
    if (stopped) return;
    if (failures > 0) timer = setTimeout(send, Math.min(BACKOFF_MS.first * 2 ** (failures - 1), BACKOFF_MS.longest));
    onRest();
  }

  /** Tries now, and resolves when there is nothing more to do for the moment. */
  function send() {
    clearTimeout(timer);
    askedAgain = true;
    return (running ??= run());
  }

  return {
    send,
    isStalled: () => failures > 0,
    stop() {
      stopped = true;
      clearTimeout(timer);
      return running;
    },
  };
}
