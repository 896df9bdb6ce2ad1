import { openTestPhone } from './testPhone.js';

/** A phone signed in as `client`, in the given `state`, and switched off when the test `t` ends. */
export async function signedInPhone(t, { transport }, client, state) {
  const phone = await openTestPhone(transport);
  t.after(phone.kill);
  await phone.session.signIn(client.token);
  await phone.sync();
  return Object.assign(phone, state);
}
