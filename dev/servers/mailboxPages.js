import { BRAND } from '@linteau/core/brand.js';
import { markup, trusted } from '@linteau/core/html.js';

const STYLE = trusted(`
  body { display: flex; height: 100vh; margin: 0; background: ${BRAND.page}; color: ${BRAND.ink}; font: 14px/1.4 system-ui, sans-serif }
  nav { flex: none; width: 360px; overflow: auto; background: ${BRAND.white}; border-right: 1px solid ${BRAND.divider} }
  h1 { margin: 0; padding: 16px; background: ${BRAND.navy}; color: ${BRAND.white}; font-size: 17px }
  nav a, nav p { display: block; padding: 12px 16px; border-bottom: 1px solid ${BRAND.recess}; color: inherit; text-decoration: none }
  nav a[aria-current=true] { background: ${BRAND.recess} }
  small { display: block; color: ${BRAND.slate} }
  main { display: flex; flex: 1; flex-direction: column }
  header { padding: 16px; background: ${BRAND.white} }
  iframe { flex: 1; border: 0 }`);

const rowOf = (mail, shown) =>
  markup`<a href="?id=${mail.id}" aria-current="${String(mail === shown)}"><b>${mail.subject}</b><small>${mail.recipient}</small></a>`;

const viewOf = (mail) => markup`
  <header><b>${mail.subject}</b><small>${mail.from?.text} → ${mail.recipient}</small>
  ${mail.attachments.map(({ filename, related }, index) => !related && markup`<a href="/mailbox/${mail.id}/${index}">${filename}</a> `)}</header>
  <iframe title="Mail" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${`<base target="_blank">${mail.html || mail.textAsHtml}`}"></iframe>`;

export function addMailboxPages(front, mailbox) {
  const mailOf = (id) => mailbox.mails.find((mail) => mail.id === Number(id));

  front.get('/mailbox', ({ query }, reply) => {
    const shown = mailOf(query.id) ?? mailbox.mails.at(-1);
    const rows = mailbox.mails
      .slice(-200)
      .reverse()
      .map((mail) => rowOf(mail, shown));
    reply.type('text/html; charset=utf-8');
    return String(markup`<!doctype html><html lang="en"><title>Mailbox</title><style>${STYLE}</style>
      <nav><h1>Mailbox</h1>${shown ? rows : markup`<p>No mail yet. Reload once Linteau has sent one.</p>`}</nav>
      <main>${shown && viewOf(shown)}</main></html>`);
  });
  front.get('/mailbox/:id/:index', ({ params }, reply) => {
    const { contentType, content } = mailOf(params.id).attachments[params.index];
    return reply.type(contentType).send(content);
  });
  front.post('/mailbox/take-unread', ({ body }) => {
    const { subject, text, html } = mailbox.takeUnread(body.address) ?? {};
    return { subject, text, html };
  });
}
