import { isIP } from 'node:net';
import nodemailer from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };
// Mail providers cap the connections of one account at a handful.
const CONNECTIONS = { network: 12, own: 3 };
const IDLE_MS = 10_000;

// The caller counts and spaces the retries, so the pool makes none.
const openPool = (options) =>
  nodemailer.createTransport(
    { ...options, pool: true, maxRequeues: 0, ...TIMEOUTS },
    { disableFileAccess: true, disableUrlAccess: true },
  );

const optionsOf = ({ smtpHost, smtpPort, smtpSecurity, login, password }, address) => ({
  host: address,
  servername: isIP(smtpHost) ? undefined : smtpHost,
  port: smtpPort,
  secure: smtpSecurity === 'tls',
  requireTLS: smtpSecurity === 'starttls',
  ignoreTLS: smtpSecurity === 'none',
  auth: login ? { user: login, pass: password } : undefined,
  maxConnections: CONNECTIONS.own,
});

export function createMailGateway({ smtpUrl, mailFrom }, guard) {
  const networkAddress = /<(.+)>/.exec(mailFrom)?.[1] ?? mailFrom;
  const network = openPool({ url: smtpUrl, maxConnections: CONNECTIONS.network });
  const ownPools = new Map();

  function closePool(key) {
    const { transport, idle } = ownPools.get(key);
    ownPools.delete(key);
    clearTimeout(idle);
    transport.close();
  }

  async function sendByOwn(server, mail) {
    const options = optionsOf(server, await guard.resolve(server.smtpHost));
    const key = JSON.stringify(options);
    if (!ownPools.has(key)) ownPools.set(key, { transport: openPool(options), sending: 0 });
    const pool = ownPools.get(key);
    clearTimeout(pool.idle);
    pool.sending += 1;
    try {
      return await pool.transport.sendMail(mail);
    } finally {
      pool.sending -= 1;
      if (pool.sending === 0 && ownPools.has(key)) pool.idle = setTimeout(closePool, IDLE_MS, key);
    }
  }

  return {
    /**
     * Sends by an agency's own `server`, or else by the network's, and resolves once the mail is accepted.
     * A failure has the server's words as `response`, and `permanent` set when trying again is useless.
     */
    async send({ senderName, ...content }, server) {
      const mail = { ...content, from: { name: senderName, address: server?.fromAddress ?? networkAddress } };
      try {
        const { messageId } = await (server ? sendByOwn(server, mail) : network.sendMail(mail));
        return { providerId: messageId };
      } catch (error) {
        error.permanent ??= error.responseCode >= 500 && error.code !== 'EAUTH';
        throw error;
      }
    },
    isReachable: () => network.verify().catch(() => false),
    close() {
      network.close();
      [...ownPools.keys()].forEach(closePool);
    },
  };
}
