import { isBuyer } from '@linteau/core/contacts.js';
import SearchFormScreen from './SearchFormScreen.js';
import SearchList from './SearchList.js';

export default {
  screens: { SearchForm: SearchFormScreen },
  records: [{ resource: 'criteria', form: 'SearchForm' }],
  contactSections: [{ order: 10, Section: SearchList, when: isBuyer }],
};
