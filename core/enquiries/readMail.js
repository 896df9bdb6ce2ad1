import { email as emailSchema } from '../fields.js';
import { fold } from '../text.js';
import { readPhone } from '../typed.js';

/** By the domain that their mails come from. */
const PORTALS = {
  'leboncoin.fr': 'Leboncoin',
  'seloger.com': 'SeLoger',
  'bienici.com': 'Bien’ici',
  'lefigaro.fr': 'Figaro Immobilier',
  'green-acres.com': 'Green-Acres',
  'french-property.com': 'French-Property',
  'properstar.com': 'Properstar',
};

const ADDRESS = '([\\w.+-]{1,64}@[a-z\\d.-]{1,200}[a-z])';
const NUMBER = '([+\\d][\\d ().\\u00a0-]{7,22}\\d)';
// A value follows its label on the same line or on the next.
const labelled = (label, value) => new RegExp(`(?:${label})\\s{0,3}:?\\s{0,6}\\[?${value}`, 'giu');

const PATTERNS = {
  email: [labelled('e-?mail(?: address)?|courriel', ADDRESS), labelled('mailto|\\[', ADDRESS)],
  phone: [labelled('t[ée]l[ée]phone|t[ée]l\\.?|portable|mobile|phone(?: number)?|☎', NUMBER)],
  name: [
    /^ *(?:nom|name|nom et prénom) ?:\s{0,6}(.{2,80})$/gim,
    /^(.{2,80}) s['’]intéresse à/gim,
    /ses coordonnées\s{0,6}([^:\n]{2,80}?)\s{0,6}téléphone/gi,
    /^(\p{L}[\p{L} '’-]{1,60})\n+«/gmu,
  ],
  firstName: [/^ *prénom ?:\s{0,6}(.{2,80})$/gim],
  reference: [
    /\b(LT\d{4,9})\b/gi,
    labelled("r[ée]f(?:[ée]rence|\\.)?(?: de l['’]annonce)?|annonce", '([\\w-]{0,20}\\d[\\w-]{0,20})'),
  ],
};

const ROBOT = /^(no-?reply|ne-?pas-?repondre|mailer-daemon|postmaster)@/;
const AUTOMATIC_SUBJECT =
  /^(reponse automatique|automatic reply|auto ?reply|out of office|absence du bureau|absente? du bureau|undeliver|non remis|delivery status)/;
const QUOTE =
  /^(?:>|Le .{5,200}\n?.{0,100}a écrit\s?:|On .{5,200}\n?.{0,100}wrote:|(?:De|From)\s?: |-{2,10} ?(?:Original|Message d))/m;

const isAt = (address, domain) => address.endsWith(`@${domain}`) || address.endsWith(`.${domain}`);
const findAll = (text, field) =>
  PATTERNS[field].flatMap((pattern) => [...text.matchAll(pattern)].map(([, value]) => value.trim()));
const cleanAddress = (text) => emailSchema.safeParse(text).data;

/** RFC 3834 and RFC 6522, and the marks of the servers that follow neither. */
const isAutoReplyOrBounce = ({ from, subject, headers }) =>
  /^auto-replied/i.test(headers['auto-submitted']) ||
  /multipart\/report/i.test(headers['content-type']) ||
  /^(mailer-daemon|postmaster)@/.test(from.address) ||
  ['x-autoreply', 'x-autorespond'].some((name) => name in headers) ||
  AUTOMATIC_SUBJECT.test(fold(subject));

/**
 * What a mail `{from, replyTo, subject, text, headers}` says, or null for an auto-reply or a bounce.
 * `person` is who is asking, if anyone can be made out. `reply` is the new text of a mail that a person wrote.
 */
export function readMail(mail) {
  const { from, replyTo, subject, text, headers } = mail;
  if (isAutoReplyOrBounce(mail)) return null;

  const domain = Object.keys(PORTALS).find((known) => isAt(from.address, known));
  const byPerson = !domain && !ROBOT.test(from.address) && /^(no|undefined)$/i.test(headers['auto-submitted']);
  const references = findAll(`${subject}\n${text}`, 'reference').map((reference) => reference.toUpperCase());
  const stated = {
    name: [findAll(text, 'firstName')[0], findAll(text, 'name')[0]].filter(Boolean).join(' '),
    email: findAll(text, 'email')
      .map(cleanAddress)
      .find((address) => address && !isAt(address, domain)),
    phone: findAll(text, 'phone').map(readPhone).find(Boolean),
  };

  // A named person with their details is a form's mail, forwarded or not. Otherwise the sender writes for themselves.
  const isForm = Boolean(domain) || Boolean(stated.name && (stated.email || stated.phone));
  const sender = replyTo ?? from;
  const relay =
    replyTo && !ROBOT.test(replyTo.address) ? replyTo.address : /@messagerie\./.test(from.address) && from.address;
  const person = isForm
    ? { ...stated, email: stated.email ?? cleanAddress(relay) }
    : { name: sender.name, email: byPerson && cleanAddress(sender.address), phone: stated.phone };

  return {
    portal: PORTALS[domain] ?? null,
    references,
    person:
      person.name && (person.email || person.phone) && (isForm || references.length > 0)
        ? { name: person.name, email: person.email || null, phone: person.phone ?? null }
        : null,
    reply: byPerson ? text.split(QUOTE, 1)[0].trim() || subject : null,
  };
}
