import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { addMailboxPages } from './mailboxPages.js';

const MAILS_KEPT = 2000;

/** A real SMTP server that keeps what it receives. Given an `account`, `{login, password}`, it asks for it. */
export async function startMailbox(port = 0, account) {
  const mails = [];
  const refusals = [];
  let received = 0;

  const server = new SMTPServer({
    disabledCommands: account ? ['STARTTLS'] : ['STARTTLS', 'AUTH'],
    onAuth: ({ username, password }, session, done) =>
      username === account.login && password === account.password
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (address, session, done) =>
      done(
        refusals.length > 0
          ? Object.assign(new Error('Mailbox unavailable'), { responseCode: refusals.shift() })
          : null,
      ),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, id: (received += 1), recipient: envelope.rcptTo[0].address, unread: true });
        if (mails.length > MAILS_KEPT) mails.shift();
        done();
      }, done);
    },
  });
  server.on('error', (error) => error.code === 'ECONNRESET' || console.error(`Mailbox: ${error.message}`));
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const mailbox = {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mails,
    to: (address) => mails.filter(({ recipient }) => recipient === address),
    takeUnread(address) {
      const mail = mailbox.to(address).find(({ unread }) => unread);
      return mail && Object.assign(mail, { unread: false });
    },
    /** Answers the next recipients with these SMTP codes. */
    refuseNext: (...codes) => refusals.push(...codes),
    page: { title: 'Mailbox', path: '/mailbox' },
    addPages: (front) => addMailboxPages(front, mailbox),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}
