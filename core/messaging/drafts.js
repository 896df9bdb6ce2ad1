import { say } from '../language.js';
import { blockOf, MESSAGE_LIMITS } from '../messages.js';
import { invalid, Refusal } from '../refusal.js';
import { templateValues } from './placeholders.js';
import { MAX_SMS_PARTS, smsParts, withPlainPunctuation } from './sms.js';
import { checkTemplate } from './templates.js';
import { fillTemplate } from './templating.js';

const STOP_MENTION = ['Reply STOP to opt out', 'Refus : répondez STOP'];
const NAMED_IN_REFUSAL = 3;

/** A text as it leaves: in plain punctuation, and with its way to stop. */
export const smsText = (body, stopMention, language) =>
  withPlainPunctuation(`${body}\n${stopMention ?? say(STOP_MENTION, language)}`);

const stopped = (reason) => ({ stop: { reason } });

function fill({ channel, template, stopMention, appendix, ...sources }) {
  const text = fillTemplate(channel === 'sms' ? { body: template.body } : template, templateValues(sources));
  if (text.stop) return text;
  if (!text.body) return stopped('emptyText');
  if (text.body.length + (text.subject ?? '').length > MESSAGE_LIMITS.filledText) return stopped('tooLong');
  if (channel !== 'sms') return appendix ? { ...text, body: `${text.body}\n\n${appendix}` } : text;
  const body = smsText(text.body, stopMention, sources.agency.language);
  return smsParts(body) > MAX_SMS_PARTS ? stopped('tooLong') : { subject: null, body };
}

/** `{subject, body}` for one recipient, with a `stop` when they cannot get it. An `appendix` follows the template's text. */
export function writeText(request) {
  const block = blockOf(request.contact, request.channel);
  return { ...fill(request), ...(block && stopped(block)) };
}

/** The checked text of a send by hand: what was typed, else the stored template's. */
export function templateOfSend({ channel, templateId, subject, body }, stored) {
  if (templateId && !stored) throw invalid({ templateId: 'unknown_record' });
  const text = body ? { subject, body } : { subject: subject ?? stored?.subject, body: stored?.body };
  return checkTemplate({ id: templateId, channel, ...text, ...(channel === 'sms' && { subject: null }) });
}

export function allBlocked(blocked, language) {
  const lines = blocked
    .slice(0, NAMED_IN_REFUSAL)
    .map((entry) => say(['{{name}}: {{message}}.', '{{name}} : {{message}}.'], language, entry));
  return new Refusal('all_blocked', { params: { reasons: lines.join(' ') }, details: { queued: [], blocked } });
}
