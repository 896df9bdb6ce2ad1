import { randomUUID } from 'node:crypto';
import { changedFields } from '@linteau/core/edits.js';
import { withFaults } from '../../dev/memory/faults.js';
import { itemsOf, listKey } from '../../src/offline/cache.js';
import { creation, edit } from '../../src/offline/changes.js';
import { overlayList } from '../../src/offline/overlay.js';
import { openSession } from '../../src/offline/session.js';
import { createPhoneFiles, createPhoneStorage } from './phoneStorage.js';

const never = () => new Promise(() => {});

/** An axios adapter over one of the test clients' transports. */
export const adapterOf = (transport) => async (config) => {
  const { method, url, params = {}, data, headers } = config;
  const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value));
  const { 'Content-Type': type, ...others } = headers.toJSON();
  const request = {
    method: method.toUpperCase(),
    url: `${url}?${query}`,
    body: data,
    headers: typeof data === 'string' ? { ...others, 'content-type': type } : others,
  };
  const answer = await transport(request);
  return { status: answer.status, headers: answer.headers, data: answer.body, config };
};

/** The app's offline layer without its screens. Set `fault` to a fault's name, or to a function of the request. */
export async function openTestPhone(transport) {
  const phone = {
    storage: createPhoneStorage(),
    files: createPhoneFiles(),
    flagOnline: true,
    fault: null,
    reports: [],
  };
  let life;

  async function start() {
    const own = (life = { over: false });
    // A killed app writes nothing more, and hears nothing more.
    const mortal =
      (call) =>
      (...args) =>
        own.over ? never() : call(...args).then((result) => (own.over ? never() : result));
    const guarded = (module) => Object.fromEntries(Object.entries(module).map(([name, call]) => [name, mortal(call)]));

    const device = {
      apiUrl: 'https://linteau.example',
      transport: mortal(withFaults(adapterOf(transport), () => phone.fault)),
      storage: guarded(phone.storage),
      files: guarded(phone.files),
      newId: randomUUID,
      network: { isOnline: async () => phone.flagOnline, watch: () => () => {} },
      photos: { clearCache: async () => {} },
      documents: { clear: async () => {} },
      crashes: { report: (error) => phone.reports.push(error) },
    };
    phone.session = await openSession({ device, language: () => 'en' });
  }

  const workspace = () => phone.session.state().workspace;
  await start();
  return Object.assign(phone, {
    workspace,
    unsent: () => [...workspace().edits.entries(), ...workspace().photos.entries()],
    sync: () => workspace().syncNow(),
    kill() {
      life.over = true;
      workspace()?.close();
    },
    restart: () => (phone.kill(), start()),

    /** Reads a list's pages, as scrolling would. A failure leaves what was read before. */
    read: (resource, params = {}) =>
      workspace().queryClient.prefetchInfiniteQuery({
        queryKey: listKey(resource, params),
        queryFn: ({ pageParam }) =>
          workspace().api.request({ url: `/${resource}`, params: { ...params, cursor: pageParam } }),
        initialPageParam: null,
        getNextPageParam: ({ nextCursor }) => nextCursor,
        pages: 1000,
        staleTime: 0,
        retry: false,
      }),
    shown: (resource, params = {}) =>
      overlayList(
        { resource, params, items: itemsOf(workspace().queryClient.getQueryData(listKey(resource, params))) },
        phone.unsent(),
      ),

    async create(resource, fields, url) {
      const values = { id: randomUUID(), ...fields };
      await workspace().edits.submit(creation({ resource, values, url }));
      return values;
    },
    edit(resource, id, values) {
      const record = phone.shown(resource).find((row) => row.id === id);
      return workspace().edits.submit(edit({ resource, record, changes: changedFields(record, values) }));
    },
  });
}
