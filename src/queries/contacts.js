import { editContact, newContact } from '@linteau/core/contacts.js';
import { editCriteria, newCriteria } from '@linteau/core/criteria.js';
import { useSettled } from '../lib/useSettled.js';
import { useList, useRead, useRecord } from './reads.js';

export const useContacts = (filters, options) => useList('contacts', filters, options);
export const useContact = (id) => useRecord('contacts', id);
export const useSearches = (contactId) => useList('criteria', { contactId });

/** Contacts who have the `name`, `phone` or `email` being typed. With no signal, none. */
export function useLikelyDuplicates(typed) {
  const params = JSON.parse(useSettled(JSON.stringify(typed)));
  return (
    useRead('contact-duplicates', params, {
      saved: false,
      enabled: Object.keys(params).length > 0,
      staleTime: 'static',
    }).data?.items ?? []
  );
}

export const CONTACT = { resource: 'contacts', labelOf: ({ name }) => name, create: newContact, check: editContact };

export const searchOf = (contact) => ({
  resource: 'criteria',
  createUrl: `/contacts/${contact.id}/criteria`,
  parent: { contactId: contact.id },
  labelOf: () => contact.name,
  create: (values, context) => newCriteria(values, { ...context, contact }),
  check: (search, changes, context) => editCriteria(search, changes, { ...context, contact }),
});
