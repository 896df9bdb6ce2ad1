import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

const FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.URL_ADDRESSES,
  ContactField.ADDRESSES,
  ContactField.DATES,
  ContactField.COMPANY,
];

/** The phone's contacts, as cards in the shape that expo-contacts gives them. */
export const addressBook = {
  /** `granted`, or why not. With iOS's limited access, earlier copies may be out of sight and would be made again. */
  async access({ ask }) {
    const { granted, accessPrivileges } = await (ask ? requestPermissionsAsync() : getPermissionsAsync());
    if (accessPrivileges === 'limited') return 'limited';
    return granted ? 'granted' : 'denied';
  },

  list: () => Contact.getAllDetails(FIELDS),
  create: (card) => Contact.create(card),
  update: (id, changes) => new Contact(id).patch(changes),
  remove: (id) => new Contact(id).delete(),
};
