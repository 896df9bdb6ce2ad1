import ContactFormScreen from './ContactFormScreen.js';
import ContactScreen from './ContactScreen.js';
import ContactsScreen from './ContactsScreen.js';
import { CallAction, LogCallAction } from './CallActions.js';

export default {
  tabs: [{ order: 3, name: 'Contacts', title: 'contacts.title', icon: 'people', Screen: ContactsScreen }],
  screens: { Contact: ContactScreen, ContactForm: ContactFormScreen },
  records: [{ resource: 'contacts', screen: 'Contact', form: 'ContactForm' }],
  quickActions: [
    {
      order: 2,
      title: 'today.add.contact',
      hint: 'contacts.new',
      icon: 'person-add-outline',
      tone: 'teal',
      opens: ['ContactForm'],
    },
  ],
  contactActions: [
    { order: 10, Action: CallAction, when: ({ phone }) => Boolean(phone) },
    { order: 40, Action: LogCallAction },
  ],
};
