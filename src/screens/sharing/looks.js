export const SHARING_LOOK = { icon: 'share-social-outline', tone: 'teal' };
export const VIEWING_LOOK = { icon: 'key-outline', tone: 'blue' };

export const ALLY_LOOKS = {
  partner: { icon: 'business-outline', tone: 'teal' },
  grouping: { icon: 'people-circle-outline', tone: 'purple' },
  outside: { icon: 'cloud-download-outline', tone: 'gold' },
};

export const REQUEST_TONES = { asked: 'orange', accepted: 'green', declined: 'red', cancelled: 'grey' };
