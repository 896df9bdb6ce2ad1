import { createClient } from './client.js';

export const TEST_PASSWORD = 'linteau-essai';

let made = 0;
export const freshEmail = (name = 'user') =>
  `${name}.${Date.now().toString(36)}.${process.pid}.${(made += 1)}@example.org`;

/** Makes accounts as people do, through the API and the mailbox. `nextMail(address)` gives its next unread mail. */
export function peopleOf({ transport, nextMail }) {
  const stranger = createClient(transport);
  const codeSentTo = async (email) => /\d{6}|\w{5}-\w{5}/.exec((await nextMail(email)).subject)[0];
  const withMe = async (client) => Object.assign(client, await client.get('/me'));

  async function newUser({ email = freshEmail(), displayName = 'Camille Martin' } = {}) {
    await stranger.post('/auth/sign-up', { email, displayName, password: TEST_PASSWORD });
    const { token } = await stranger.post('/auth/confirm', { email, code: await codeSentTo(email) });
    return Object.assign(createClient(transport, token), { email });
  }

  return {
    stranger,
    codeSentTo,
    newUser,

    /** The manager of a new agency, with `user`, `member` and `agency`. */
    async newManager(agency = {}, person = {}) {
      const manager = await newUser(person);
      await manager.post('/agencies', { name: 'Agence du Port', ...agency });
      return withMe(manager);
    },

    async newColleague(manager, { role = 'agent', displayName = 'Alex Bernard', email } = {}) {
      const colleague = await newUser({ email, displayName });
      await manager.post('/invites', { email: colleague.email, role });
      await colleague.post('/invites/accept', { code: await codeSentTo(colleague.email) });
      return withMe(colleague);
    },

    async signIn(email) {
      const { token } = await stranger.post('/auth/sign-in', { email, password: TEST_PASSWORD });
      return withMe(Object.assign(createClient(transport, token), { email }));
    },
  };
}
