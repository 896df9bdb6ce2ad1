import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

export const IMAP_PASSWORD = 'boite-essai';

const internalDate = (instant) =>
  new Date(instant).toUTCString().replace(/^\w+, (\d+) (\w+) (\d+) (\S+) GMT/, '$1-$2-$3 $4 +0000');

/** The few commands of RFC 3501 that reading a folder takes. It keeps the `commands` that it was sent. */
export async function startImapServer() {
  const box = { mails: [], uidValidity: 1, commands: [] };

  function answersTo(command) {
    const uids = box.mails.map((mail, index) => index + 1);
    if (command.startsWith('LOGIN')) return command.includes(`"${IMAP_PASSWORD}"`) && [];
    if (command.startsWith('CAPABILITY')) return ['CAPABILITY IMAP4rev1'];
    if (command.startsWith('EXAMINE'))
      return (
        command.includes('INBOX') && [
          `${uids.length} EXISTS`,
          `OK [UIDVALIDITY ${box.uidValidity}] valid`,
          `OK [UIDNEXT ${uids.length + 1}] next`,
        ]
      );
    if (command.startsWith('UID SEARCH'))
      return [
        ['SEARCH', ...uids.filter((uid) => uid >= Math.min(/UID (\d+)/.exec(command)[1], uids.length))].join(' '),
      ];
    if (!command.startsWith('UID FETCH')) return [];
    const ranges = command
      .split(' ')[2]
      .split(',')
      .map((range) => range.split(':'));
    return uids
      .filter((uid) => ranges.some(([first, last = first]) => uid >= first && uid <= last))
      .map((uid) => {
        const { source, at } = box.mails[uid - 1];
        return `${uid} FETCH (UID ${uid} INTERNALDATE "${internalDate(at)}" BODY[]<0> {${Buffer.byteLength(source)}}\r\n${source})`;
      });
  }

  const server = createServer((socket) => {
    socket.write('* OK ready\r\n');
    createInterface({ input: socket })
      .on('error', () => socket.destroy())
      .on('line', (line) => {
        const [tag, command] = line.split(/ (.*)/);
        box.commands.push(command);
        const answers = answersTo(command);
        socket.write(
          answers
            ? `${answers.map((answer) => `* ${answer}\r\n`).join('')}${tag} OK done\r\n`
            : `${tag} NO refused\r\n`,
        );
      });
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(box, {
    account: {
      imapHost: '127.0.0.1',
      imapPort: server.address().port,
      imapSecurity: 'none',
      login: 'agence',
      password: IMAP_PASSWORD,
    },
  });
}
