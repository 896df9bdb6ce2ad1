import { z } from 'zod';
import { formatDate, formatPhone } from '../format.js';
import { say } from '../language.js';
import { signatureLines } from './messageMail.js';
import { contactLines, legalLine } from './printLayout.js';

/**
 * In millimetres from the top left of the sheet. A French DL envelope has a window of 100 × 45, 20 from its right and
 * lower edges. However a sheet folded in three slides inside, 100 to 190 across and 45 to 79 down stay in view.
 */
export const LETTER_PAGE = { margin: 20, top: 15, address: { left: 108, top: 48, width: 80 }, textTop: 92 };
const MAX_ADDRESS_LINES = 6;
const CHARACTERS_A_LINE = 38;

const TEXTS = {
  subject: ['Subject: {{subject}}', 'Objet : {{subject}}'],
  fax: ['By fax: {{number}}', 'Par fax : {{number}}'],
  date: ['{{date}}', 'Le {{date}}'],
  optOut: [
    'If you would rather not hear from us, just tell us.',
    'Pour ne plus recevoir nos envois, il vous suffit de nous le dire.',
  ],
};

// An address typed on one line gets the postcode on a line of its own, as the post wants it.
function postalLines(address) {
  const lines = (address.includes('\n') ? address : address.replace(/[, ]+(?=\d{5} \D[^,]*$)/, '\n')).split('\n');
  return lines.map((line) => line.trim()).filter(Boolean);
}

function windowOf(lines) {
  const extra = Math.max(0, lines.length - MAX_ADDRESS_LINES);
  const address = lines.flatMap((line, index) => {
    if (index === 1) return lines.slice(1, 2 + extra).join(', ');
    return index === 0 || index > 1 + extra ? line : [];
  });
  const printed = address.reduce((sum, line) => sum + Math.ceil(line.length / CHARACTERS_A_LINE), 0);
  return { address, addressSize: printed > MAX_ADDRESS_LINES ? 7.5 : 10 };
}

const lines = z.array(z.string());
export const letterAnswer = z.object({
  sender: z.string(),
  senderLines: lines,
  address: lines,
  addressSize: z.number(),
  date: z.string(),
  subject: z.string().nullable(),
  paragraphs: lines,
  signature: lines,
  footer: lines,
});

/** What a letter or a fax says, for the phone's print engine and the server's alike. */
export function letterOf({ agency, agent, date, channel, name, address, subject, body }) {
  const text = (key, params) => say(TEXTS[key], agency.language, params);
  return {
    sender: agency.name,
    senderLines: contactLines(agency),
    ...windowOf([
      name,
      ...(channel === 'fax' ? [text('fax', { number: formatPhone(address) })] : postalLines(address)),
    ]),
    date: text('date', { date: formatDate(date, agency.language, 'long') }),
    subject: subject ? text('subject', { subject }) : null,
    paragraphs: body.split(/\n\s*\n/),
    signature: signatureLines(agent, agency),
    footer: [legalLine(agency), text('optOut')],
  };
}
