import { PAGE_SIZE } from '@linteau/core/fields.js';
import { createTurns } from '../offline/inTurn.js';
import { calendarCopies } from './calendarCopies.js';
import { contactCopies } from './contactCopies.js';
import { listCopies, reconcile } from './reconcile.js';

const ROW = 'phoneSync';
export const MAX_COPIES = 5000;

/** `follows` names the resources whose edits call for a run. Coming back to the app calls for one after `restMs`. */
const KINDS = {
  calendar: { copiesOn: calendarCopies, follows: ['appointments', 'contacts', 'properties'], restMs: 0 },
  contacts: { copiesOn: contactCopies, follows: ['contacts'], restMs: 15 * 60_000 },
};
const NAMES = Object.keys(KINDS);

/** One-way sync to the phone's `calendar` and `contacts`. The state of each is `{on, problem}`. */
export function createPhoneSync(device, { api, shelf, queryClient }, onNoAccess) {
  const inTurn = createTurns();
  const listeners = new Set();
  const waiting = new Map();
  const lastRunAt = {};
  let state = {};

  function publish(next) {
    state = next;
    listeners.forEach((listener) => listener());
  }
  inTurn(async () => publish((await shelf.get(ROW)) ?? {})).catch(device.crashes.report);

  async function set(name, value) {
    if (JSON.stringify(state[name] ?? {}) === JSON.stringify(value)) return;
    await shelf.put(ROW, { ...state, [name]: value });
    publish({ ...state, [name]: value });
  }

  // Never from saved reads: an old list would remove copies that are right.
  async function readAll({ resource, filters }) {
    const records = [];
    let cursor;
    do {
      const page = await api.request({
        url: `/${resource}`,
        params: { ...filters, mine: true, limit: PAGE_SIZE.max, cursor },
      });
      records.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor && records.length <= MAX_COPIES);
    return records;
  }

  const kindOf = (name, { agency }) => KINDS[name].copiesOn(device, agency);

  async function copy(name, me) {
    if (!state[name]?.on) return;
    const records = await readAll(kindOf(name, me));
    const isTooMany = records.length > MAX_COPIES;
    if (!isTooMany) await reconcile(kindOf(name, me), me.member, records);
    lastRunAt[name] = Date.now();
    await set(name, isTooMany ? { problem: 'tooMany' } : { on: true });
  }

  async function checkAccess(name, me, { ask = false } = {}) {
    if (!ask && !state[name]?.on) return;
    const access = await kindOf(name, me).phone.access({ ask });
    if (access !== 'granted') await set(name, { problem: access }).then(() => onNoAccess(name));
    else if (ask) await set(name, { on: true });
  }

  /** Runs asked for while one is waiting its turn are that one. */
  function run(name, me) {
    async function work() {
      waiting.delete(name);
      try {
        await checkAccess(name, me);
        await copy(name, me);
      } catch (error) {
        if (error.status === undefined) device.crashes.report(error);
        publish({ ...state, [name]: { ...state[name], problem: error.status === undefined ? 'failed' : 'offline' } });
      }
    }
    if (!waiting.has(name)) waiting.set(name, inTurn(work));
    return waiting.get(name);
  }

  function catchUp(name, me) {
    const isRested = state[name]?.problem || !(Date.now() - lastRunAt[name] < KINDS[name].restMs);
    return isRested ? run(name, me) : inTurn(() => checkAccess(name, me)).catch(device.crashes.report);
  }

  async function copiesOf(name, me) {
    const kind = kindOf(name, me);
    return name in state && (await kind.phone.access({ ask: false })) === 'granted' ? listCopies(kind, me.member) : [];
  }

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    run,
    turnOn: (name, me) => inTurn(() => checkAccess(name, me, { ask: true })).then(() => run(name, me)),

    /** If copies remain on the phone, `shouldRemove()` is asked what to do with them. */
    async turnOff(me, shouldRemove, names = NAMES) {
      const removals = await inTurn(async () => {
        const steps = [];
        for (const name of names) {
          await set(name, {});
          for (const entry of await copiesOf(name, me)) steps.push(() => kindOf(name, me).remove(entry));
        }
        return steps;
      });
      if (removals.length === 0 || !(await shouldRemove())) return;
      for (const remove of removals) await inTurn(remove);
    },

    /** Keeps the copies current, until the function that it gives is called. */
    follow(me) {
      const catchUpAll = () => NAMES.forEach((name) => catchUp(name, me));
      // The server's answer to an edit is the only thing that is put in a record's query by hand.
      function onCacheChange({ query, action }) {
        const [resource, shape] = query.queryKey;
        if (!action?.manual || shape !== 'record') return;
        NAMES.filter((name) => KINDS[name].follows.includes(resource)).forEach((name) => run(name, me));
      }
      const stops = [device.network.watch(catchUpAll), queryClient.getQueryCache().subscribe(onCacheChange)];
      catchUpAll();
      return () => stops.forEach((stop) => stop());
    },
  };
}
