export const CHANNEL_LOOKS = {
  email: { icon: 'mail-outline', tone: 'blue' },
  sms: { icon: 'chatbubble-outline', tone: 'teal' },
  letter: { icon: 'document-text-outline', tone: 'gold' },
  fax: { icon: 'print-outline', tone: 'purple' },
};

export const STATUS_TONES = { queued: 'orange', sent: 'blue', delivered: 'green', failed: 'red' };

/** A reason from the server, standing alone. */
export const asSentence = (reason) => reason[0].toUpperCase() + reason.slice(1);
