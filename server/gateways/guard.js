import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';

// IANA has handed out this block alone; ipaddr.js calls the unassigned rest "unicast" too.
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

function isPublic(text) {
  const address = ipaddr.parse(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

const addressesOf = async (host) =>
  (await lookup(host, { all: true, order: 'ipv4first' })).map(({ address }) => address);

/** Keeps the addresses that users type away from the server's own network. Tests hand in their own resolver. */
export function createGuard({ allowedPrivateHosts }, resolver = addressesOf) {
  const isAllowed = (host) => allowedPrivateHosts.includes(host);
  return {
    /**
     * An IP address of the host, or an error whose code is `private_host`. Connect to that address, and keep the name
     * for TLS alone: a second look-up could answer otherwise.
     */
    async resolve(host) {
      const name = host.toLowerCase().replace(/^\[(.*)\]$/, '$1');
      const addresses = await resolver(name);
      const safe = addresses.find((address) => isAllowed(name) || isAllowed(address) || isPublic(address));
      if (!safe) throw Object.assign(new Error(`${name} is a private host`), { code: 'private_host', permanent: true });
      return safe;
    },
  };
}
