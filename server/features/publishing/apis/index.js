import { formatOf } from '../formats/index.js';
import { settingsOf } from '../settings.js';
import { avivCalls } from './aviv.js';
import { CallFailure, openSession } from './session.js';
import { ubiflowCalls } from './ubiflow.js';

const CALLS = { aviv: avivCalls, 'ubiflow-api': ubiflowCalls };

/** What can be asked of an account's API. With `answersLater`, a change that it took may still fail. */
export function openApi(services, account) {
  const calls = CALLS[account.format];
  const call = openSession(services, account, calls);

  /** Creates or replaces an ad, and gives its id at the portal. */
  async function put(ad, knownId) {
    const body = formatOf(account).entry(ad, settingsOf(account));
    if (knownId && (await calls.update(call, knownId, body))) return knownId;
    try {
      return await calls.create(call, body);
    } catch (error) {
      // A repeated reference is refused: an earlier answer was lost, or other software sent the ad.
      const existingId = error.failure?.code === 'ad_refused' && (await calls.find(call, ad, account));
      if (existingId && (await calls.update(call, existingId, body))) return existingId;
      throw error;
    }
  }

  /** Takes a property's ad down. Gives its id while the portal has yet to say that it is gone. */
  async function remove(property, knownId) {
    const id = knownId ?? (await calls.find(call, property, account));
    if (!id) return null;
    const { status } = await calls.remove(call, id);
    if (status === 404) return knownId ? remove(property) : null;
    return calls.answersLater ? id : null;
  }

  return {
    put,
    remove,
    answersLater: Boolean(calls.answersLater),
    test: () => calls.test(call, account),
    sites: async () => calls.sites(call),
    /** `{name, state, detail, url}` for each site that the ad goes to. */
    report: (id) => calls.report(call, id, account.sites),
  };
}

/** `{failure, until}` for anything that a call threw. */
export function outcomeOfError({ log }, err) {
  if (err instanceof CallFailure) return { failure: err.failure, until: err.until };
  log.error({ err }, 'portal call failed');
  return { failure: { code: 'internal' } };
}
