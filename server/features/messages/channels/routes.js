import { z } from 'zod';
import { say } from '@linteau/core/language.js';
import { CHANNEL_SETTINGS, channelsAnswer, smsTestInput } from '@linteau/core/messaging/channelSettings.js';
import { reasonText } from '@linteau/core/messaging/reasons.js';
import { withPlainPunctuation } from '@linteau/core/messaging/sms.js';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { readQuota } from '../quota.js';
import { releaseHeld, stopOfFailure } from '../stops.js';
import { findChannel, inboundUrlOf, openChannel, removeChannel, saveChannel } from './store.js';

const TEST_LIMIT = { name: 'channelTests', by: ({ agency }) => agency.id, max: 30, minutes: 60 };
const TEST_SUBJECT = ['Linteau test', 'Test Linteau'];
const TEST_TEXT = [
  'Linteau test: messages from {{name}} get through (é, €).',
  'Test Linteau : les messages de {{name}} arrivent bien (é, €).',
];

/** For the channels whose server we connect to: the field that names it, and its host. */
const HOSTS = {
  email: ({ smtpHost }) => ['smtpHost', smtpHost],
  sms: ({ gatewayUrl }) => ['gatewayUrl', new URL(gatewayUrl).hostname],
};

// Each connection is guarded too. This only tells the manager at once.
async function checkHost({ gateways, body }, channel) {
  if (!HOSTS[channel]) return;
  const [field, host] = HOSTS[channel](body);
  await gateways.guard.resolve(host).catch(({ code }) => {
    throw invalid({ [field]: code === 'private_host' ? 'server_is_private' : 'server_not_found' });
  });
}

async function readChannels(ctx) {
  const channels = { quota: await readQuota(ctx) };
  for (const channel of Object.keys(CHANNEL_SETTINGS)) {
    const stored = await findChannel(ctx, channel);
    const { sealedPassword, inboundToken, ...settings } = stored ?? {};
    channels[channel] = stored && {
      ...settings,
      hasPassword: Boolean(sealedPassword),
      inboundUrl: channel === 'sms' ? inboundUrlOf(ctx, stored) : undefined,
    };
  }
  return channels;
}

// The answer holds the secret address for SMS replies.
const answersChannels = { access: 'manager', answer: channelsAnswer, secret: true, replay: readChannels };

const settingsRoutes = (channel) => [
  {
    method: 'POST',
    url: `/channels/${channel}`,
    summary: `Sets the agency’s own ${channel} gateway`,
    body: CHANNEL_SETTINGS[channel].input,
    ...answersChannels,
    prepare: (ctx) => checkHost(ctx, channel),
    async handler(ctx) {
      await saveChannel(ctx, channel, ctx.body);
      if (channel === 'email') await releaseHeld(ctx, 'quota');
      return readChannels(ctx);
    },
  },
  {
    method: 'DELETE',
    url: `/channels/${channel}`,
    summary: `Forgets the agency’s own ${channel} gateway`,
    ...answersChannels,
    handler: (ctx) => removeChannel(ctx, channel).then(() => readChannels(ctx)),
  },
];

const testRoute = (channel, { recipientOf, send, ...row }) => ({
  method: 'POST',
  url: `/channels/${channel}/test`,
  access: 'manager',
  limits: [TEST_LIMIT],
  answer: z.object({ to: z.string() }),
  ...row,
  async prepare(ctx) {
    const gateway = await openChannel(ctx, channel);
    if (!gateway) throw new Refusal('channel_not_set');
    await send(ctx, { to: recipientOf(ctx), text: say(TEST_TEXT, ctx.language, ctx.agency) }, gateway).catch(
      (error) => {
        throw new Refusal('channel_test_failed', {
          params: { reason: reasonText(stopOfFailure(error), channel, ctx.language) },
        });
      },
    );
  },
  handler: (ctx) => ({ to: recipientOf(ctx) }),
});

export const channelRoutes = [
  {
    method: 'GET',
    url: '/channels',
    summary: 'The agency’s gateways, without their passwords, and its e-mail quota',
    access: 'manager',
    answer: channelsAnswer,
    handler: readChannels,
  },
  ...Object.keys(CHANNEL_SETTINGS).flatMap(settingsRoutes),
  testRoute('email', {
    summary: 'Mails the caller through the agency’s own server',
    recipientOf: ({ user }) => user.email,
    send: ({ gateways, agency, language }, mail, server) =>
      gateways.mail.send({ ...mail, senderName: agency.name, subject: say(TEST_SUBJECT, language) }, server),
  }),
  testRoute('sms', {
    summary: 'Texts a number through the agency’s gateway',
    body: smsTestInput,
    recipientOf: ({ body }) => body.phone,
    send: ({ gateways }, { to, text }, gateway) => gateways.sms.send({ to, text: withPlainPunctuation(text) }, gateway),
  }),
];
