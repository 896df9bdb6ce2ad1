import { createApi } from '../api/createApi.js';
import { createTurns } from './inTurn.js';
import { serverShelf } from './shelf.js';
import { openWorkspace } from './workspace.js';

const ROW = 'session';

/**
 * Who is signed in. Its state is `{me, api, workspace, expired}`: no `me` when signed out, and no `workspace` before
 * they have an agency. Restoring it needs no network.
 */
export async function openSession({ device, language }) {
  const shelf = serverShelf(device);
  const listeners = new Set();
  const inTurn = createTurns();
  const signedOut = { api: createApi({ ...device, language }) };
  let state = signedOut;

  function publish(next) {
    state = next;
    listeners.forEach((listener) => listener());
  }

  async function leave(cleanUp, outcome) {
    const { workspace } = state;
    // The session row goes last, so that a kill on the way leaves its owner signed in and not their data behind.
    await workspace?.[cleanUp]();
    await Promise.all([device.photos.clearCache(), device.documents.clear()]);
    await shelf.remove(ROW);
    publish({ ...signedOut, ...outcome });
  }

  async function enter({ token, me }) {
    const onUnauthorized = () => inTurn(() => state.token === token && leave('lock', { expired: me.user.email }));
    if (state.token === token && state.me.member?.id === me.member?.id) return publish({ ...state, me });

    await state.workspace?.lock();
    const access = { token, language, onUnauthorized };
    const workspace = me.member && (await openWorkspace({ device, member: me.member, ...access }));
    workspace?.syncNow();
    return publish({ token, me, workspace, api: workspace?.api ?? createApi({ ...device, ...access }) });
  }

  async function remember(session) {
    await shelf.put(ROW, session);
    await enter(session);
  }

  const saved = await shelf.get(ROW);
  if (saved) await enter(saved);

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async signIn(token) {
      const me = await createApi({ ...device, token, language }).request({ url: '/me' });
      await inTurn(() => remember({ token, me }));
    },

    /** Reads the user, their role and their agency again. */
    async reload() {
      const { token, api } = state;
      const me = await api.request({ url: '/me' });
      await inTurn(
        () => state.token === token && JSON.stringify(me) !== JSON.stringify(state.me) && remember({ token, me }),
      );
    },

    async signOut() {
      const { token } = state;
      await inTurn(() => leave('wipe'));
      // With no signal the token is only forgotten here, and expires by itself.
      createApi({ ...device, token, language })
        .request({ method: 'POST', url: '/auth/sign-out', body: {} })
        .catch((error) => error.status >= 500 && device.crashes.report(error));
    },

    close: () => inTurn(() => state.workspace?.close()),
  };
}
