import { MAX_ENQUIRY_TEXT } from '@linteau/core/enquiries/enquiries.js';
import { readMail } from '@linteau/core/enquiries/readMail.js';
import { cleanText } from '@linteau/core/fields.js';
import { sql } from '../../platform/sql.js';
import { logReply } from '../messages/replies.js';
import { findByReference, findKnownPerson, receiveEnquiry } from './service.js';

const MAX_REPLY = 5000;
const cut = (text, length) => cleanText(text.slice(0, length));

/** Makes a reply or an enquiry of a mail, once. Only auto-replies and bounces make nothing. */
export async function takeMail(ctx, { messageId, receivedAt, ...parsed }) {
  const { db, agency, secrets, now } = ctx;
  const mail = { ...parsed, subject: cut(parsed.subject, 300), text: cut(parsed.text, MAX_ENQUIRY_TEXT) };
  const fingerprint = secrets.digest('mail', messageId ?? receivedAt, mail.from, mail.subject, mail.text);
  if (!(await db.run(sql`insert into mails_read values (${agency.id}, ${fingerprint}) on conflict do nothing`))) return;
  const reading = readMail(mail);
  if (!reading) return;

  const { portal, references, person, reply } = reading;
  const at = receivedAt < now ? receivedAt : now;
  const property = await findByReference(ctx, references);
  const writer = reply !== null && (await findKnownPerson(ctx, { email: cut(mail.from.address, 254) }));
  // A client who starts a new thread about a property is asking, not answering.
  if (writer && (!property || mail.headers['in-reply-to'])) {
    await logReply(ctx, writer.id, { text: cut(reply, MAX_REPLY), channel: 'email', at });
    return;
  }

  const sender = !person && `${mail.from.name} <${mail.from.address}>`;
  await receiveEnquiry(ctx, {
    ...person,
    name: person && (cut(person.name, 200) || null),
    contactId: writer?.id,
    propertyId: property?.id,
    source: portal ? 'portal' : 'email',
    sourceName: portal,
    message: cut([sender, mail.subject, mail.text].filter(Boolean).join('\n\n'), MAX_ENQUIRY_TEXT),
    state: 'new',
    createdAt: at,
  });
}
