export const PORTALS_LOOK = { icon: 'megaphone-outline', tone: 'blue' };
export const WEBSITE_LOOK = { icon: 'globe-outline', tone: 'teal' };
export const PRINT_LOOK = { icon: 'print-outline', tone: 'gold' };

export const STATE_TONES = { pending: 'orange', live: 'green', error: 'red', removed: 'grey' };
