export const PRIVACY_LOOK = { icon: 'finger-print-outline', tone: 'purple' };
export const MERGE_LOOK = { icon: 'git-merge-outline', tone: 'teal' };
export const ERASE_LOOK = { icon: 'trash-outline', tone: 'red' };
