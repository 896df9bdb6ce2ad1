import { CHANNEL_LOOKS as MESSAGE_LOOKS } from '../messages/looks.js';

export const AD_LOOK = { icon: 'telescope-outline', tone: 'purple' };
export const FEED_LOOK = { icon: 'cloud-download-outline', tone: 'purple' };
export const OBJECTION_LOOK = { icon: 'hand-left-outline', tone: 'red' };

export const STATE_LOOKS = {
  new: { icon: 'sparkles-outline', tone: 'blue' },
  contacted: { icon: 'chatbubble-outline', tone: 'teal' },
  callback: { icon: 'time-outline', tone: 'orange' },
  refused: { icon: 'close', tone: 'grey' },
  converted: { icon: 'checkmark', tone: 'green' },
};

export const CHANNEL_LOOKS = {
  call: { icon: 'call-outline', tone: 'green' },
  ...MESSAGE_LOOKS,
};
