import nodemailer from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export function createMailGateway({ smtpUrl, mailFrom }) {
  const address = /<(.+)>/.exec(mailFrom)?.[1] ?? mailFrom;
  const transport = nodemailer.createTransport(
    // The caller counts and spaces the retries, so the pool makes none.
    { url: smtpUrl, pool: true, maxConnections: 8, maxRequeues: 0, ...TIMEOUTS },
    { disableFileAccess: true, disableUrlAccess: true },
  );

  return {
    /** Resolves once the server has accepted the mail. A failure has `permanent` set when trying again is useless. */
    async send({ senderName, ...mail }) {
      try {
        const { messageId } = await transport.sendMail({ ...mail, from: { name: senderName, address } });
        return { providerId: messageId };
      } catch (error) {
        throw Object.assign(error, { permanent: error.responseCode >= 500 && error.code !== 'EAUTH' });
      }
    },
    close: () => transport.close(),
  };
}
