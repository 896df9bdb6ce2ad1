import { isIP } from 'node:net';
import { unescape } from 'node:querystring';
import { invalid } from '@linteau/core/refusal.js';

/** A typed server address as `{url, username, password}`, with any login taken out of the address. */
export function splitLogin(typed) {
  if (!URL.canParse(typed) || /\p{Cc}/u.test(unescape(typed))) throw invalid({ url: 'not_a_file_server' });
  const { protocol, host, pathname, username, password } = new URL(typed);
  return {
    url: `${protocol}//${host.toLowerCase()}${pathname.replace(/\/$/, '')}`,
    username: unescape(username) || undefined,
    password: unescape(password) || undefined,
  };
}

/** Refuses at once an address that is plainly private. A name is checked at each connection, since it can move. */
export async function refusePrivateAddress({ gateways, body }, field) {
  if (!URL.canParse(body[field])) return;
  const { hostname } = new URL(body[field]);
  if (hostname !== 'localhost' && !isIP(hostname.replace(/[[\]]/g, ''))) return;
  await gateways.guard.resolve(hostname).catch((error) => {
    throw error.code === 'private_host' ? invalid({ [field]: 'on_private_network' }) : error;
  });
}
