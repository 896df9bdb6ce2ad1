import { isIP } from 'node:net';

const MAILS_A_VISIT = 50;
// A mail's text comes before its attachments.
const BYTES_READ = 1024 * 1024;
const VISIT_MS = 90_000;

const MAX_HTML_LENGTH = 300_000;
// Portals lay their mails out in tables, whose cells would otherwise run into each other.
const AS_TEXT = {
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'img', format: 'skip' },
    ...['tr', 'td', 'th', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
};

const personOf = (header) =>
  header?.value?.[0] && { name: header.value[0].name, address: (header.value[0].address ?? '').toLowerCase() };

/** `{messageId, from, replyTo, subject, text, headers}`. A mail that cannot be parsed is its own text. */
async function parseMail(source) {
  const [{ simpleParser }, { htmlToText }] = await Promise.all([import('mailparser'), import('html-to-text')]);
  const blank = { from: { name: '', address: '' }, subject: '', headers: {} };
  return simpleParser(source, { skipHtmlToText: true, skipTextToHtml: true, skipImageLinks: true })
    .then((mail) => ({
      messageId: mail.messageId,
      from: personOf(mail.from) ?? blank.from,
      replyTo: personOf(mail.replyTo),
      subject: mail.subject ?? '',
      text: mail.text?.trim() || htmlToText((mail.html || '').slice(0, MAX_HTML_LENGTH), AS_TEXT),
      headers: Object.fromEntries(mail.headerLines.map(({ key, line }) => [key, line.slice(key.length + 1).trim()])),
    }))
    .catch(() => ({ ...blank, text: source.toString() }));
}

function problemOf(error) {
  if (error.code === 'private_host') return { imapHost: 'server_is_private' };
  if (error.authenticationFailed) return { password: 'inbox_login_refused' };
  return error.mailboxMissing ? { folder: 'inbox_no_folder' } : { imapHost: 'inbox_unreachable' };
}

/** Reads a mailbox by IMAP, and leaves it as it was. A failure has `problem`, which names the setting at fault. */
export function createInboxGateway(guard) {
  async function visit({ imapHost, imapPort, imapSecurity, login, password, folder }, work) {
    const { ImapFlow } = await import('imapflow');
    let client;
    const deadline = setTimeout(() => client?.close(), VISIT_MS);
    try {
      client = new ImapFlow({
        host: await guard.resolve(imapHost),
        servername: isIP(imapHost) ? undefined : imapHost,
        port: imapPort,
        secure: imapSecurity === 'tls',
        doSTARTTLS: imapSecurity === 'starttls',
        auth: { user: login, pass: password },
        logger: false,
        disableAutoIdle: true,
        connectionTimeout: 6000,
        greetingTimeout: 6000,
        socketTimeout: 30_000,
      });
      // The command under way fails too; unheard, the event would end the process.
      client.on('error', () => client.close());
      await client.connect();
      const { uidValidity, uidNext } = await client.mailboxOpen(folder, { readOnly: true });
      return await work(client, { uidValidity: String(uidValidity), lastUid: uidNext - 1 || 0 });
    } catch (cause) {
      throw Object.assign(new Error('The mailbox could not be read', { cause }), { problem: problemOf(cause) });
    } finally {
      clearTimeout(deadline);
      client?.close();
    }
  }

  async function fetchAfter(client, position, end) {
    const from = end.uidValidity === position.uidValidity ? position.lastUid : 0;
    // A range that starts past the last mail still gives that one. SINCE is a date, in the server's own zone.
    const found = await client.search(
      { uid: `${from + 1}:*`, since: new Date(Date.parse(position.since) - 86_400_000) },
      { uid: true },
    );
    const uids = found.filter((uid) => uid > from).slice(0, MAILS_A_VISIT);
    const fetched =
      uids.length > 0
        ? await client.fetchAll(uids, { internalDate: true, source: { maxLength: BYTES_READ } }, { uid: true })
        : [];

    const mails = [];
    for (const { source, internalDate } of fetched)
      mails.push({ ...(await parseMail(source)), receivedAt: new Date(internalDate).toISOString() });
    const renumbered = end.uidValidity !== position.uidValidity || position.renumbered;
    return {
      mails: mails.filter(({ receivedAt }) => !renumbered || receivedAt >= position.since.slice(0, 19)),
      more: uids.length === MAILS_A_VISIT,
      position: { ...position, renumbered, uidValidity: end.uidValidity, lastUid: uids.at(-1) ?? from },
    };
  }

  return {
    /** The `{uidValidity, lastUid}` at which the folder now ends. */
    findEnd: (account) => visit(account, (client, end) => end),
    /** `{mails, position, more}`: the next mails after a position. */
    readAfter: (account, position) => visit(account, (client, end) => fetchAfter(client, position, end)),
  };
}
