import { letterOf } from '@linteau/core/documents/letter.js';
import { letterPdf } from '@linteau/core/documents/letterPdf.js';
import { messageMail } from '@linteau/core/documents/messageMail.js';
import { nextOpening } from '@linteau/core/hours.js';
import { LAW } from '@linteau/core/law.js';
import { faxNumber } from '@linteau/core/messaging/channelSettings.js';
import { inboundUrlOf, openChannel } from './channels/store.js';
import { dataAddressOf, inlineAddressOf, inlinePhoto } from './embeddedPhotos.js';
import { spendQuota } from './quota.js';
import { TO_POST } from './stops.js';
import { unsubscribeUrlOf } from './unsubscribe.js';

export const nextTextingTime = ({ now, agency }) => nextOpening(LAW.texting.window, now, agency.timeZone);

export async function renderLetter(ctx, parcel) {
  const logo = await dataAddressOf(ctx, parcel.agency.logoKey);
  return ctx.gateways.pdf.render(letterPdf(letterOf(parcel), logo));
}

async function byMail(ctx, write) {
  const server = await openChannel(ctx, 'email');
  const stop = server ? null : await spendQuota(ctx);
  return stop
    ? { stop }
    : { send: async () => ctx.gateways.mail.send({ senderName: ctx.agency.name, ...(await write()) }, server) };
}

/**
 * For each channel: given a message with all that it needs, `{stop}` or `{send}`.
 * `send()` runs once the transaction has ended, and so must not use the database.
 */
export const CARRIERS = {
  email: (ctx, parcel) =>
    byMail(ctx, async () => {
      const { agency, agent, contactId, name, address, purpose, photoKey } = parcel;
      const unsubscribeUrl = unsubscribeUrlOf(ctx, contactId);
      const photoKeys = [...new Set([agency.logoKey, photoKey])].filter(Boolean);
      return {
        ...messageMail({ ...parcel, logo: inlineAddressOf(agency.logoKey), unsubscribeUrl }),
        to: { name, address },
        replyTo: { name: agent.displayName, address: agent.email },
        headers: {
          'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          ...(purpose !== 'manual' && { 'Auto-Submitted': 'auto-generated' }),
        },
        attachments: await Promise.all(photoKeys.map((key) => inlinePhoto(ctx, key))),
      };
    }),

  async sms(ctx, { id, purpose, address, body }) {
    const gateway = await openChannel(ctx, 'sms');
    if (!gateway) return { stop: { reason: 'smsUnavailable' } };
    const opening = purpose === 'manual' ? ctx.now : nextTextingTime(ctx);
    if (opening > ctx.now) return { stop: { reason: 'quietHours', holds: true, until: opening } };
    const sms = { to: address, text: body, receiptUrl: `${inboundUrlOf(ctx, gateway)}?receipt=${id}` };
    return { send: () => ctx.gateways.sms.send(sms, gateway) };
  },

  letter: () => ({ stop: TO_POST }),

  async fax(ctx, parcel) {
    const provider = await openChannel(ctx, 'fax');
    if (!provider) return { stop: { reason: 'faxUnavailable' } };
    return byMail(ctx, async () => ({
      to: `${faxNumber(parcel.address, provider.faxNumberStyle)}@${provider.faxDomain}`,
      replyTo: parcel.agent.email,
      subject: provider.subject ?? 'Fax',
      text: provider.password ?? '',
      attachments: [{ filename: 'fax.pdf', content: await renderLetter(ctx, parcel) }],
    }));
  },
};
