export const IMPORT_LOOK = { icon: 'cloud-upload-outline', tone: 'blue' };
export const EXPORT_LOOK = { icon: 'download-outline', tone: 'green' };
export const OUTCOME_TONES = { imported: 'green', merged: 'orange', rejected: 'red' };

export const LIST_ICONS = {
  contacts: 'people-outline',
  properties: 'home-outline',
  mandates: 'document-text-outline',
  tasks: 'checkbox-outline',
  appointments: 'calendar-outline',
  enquiries: 'chatbox-ellipses-outline',
  offers: 'pricetag-outline',
  deals: 'ribbon-outline',
  ads: 'telescope-outline',
  messages: 'chatbubbles-outline',
};
