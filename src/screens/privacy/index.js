import { canEdit } from '@linteau/core/permissions.js';
import { MergeRow, PersonalDataRow } from './ContactRows.js';
import EraseScreen from './EraseScreen.js';
import { MERGE_LOOK, PRIVACY_LOOK } from './looks.js';
import MergeScreen from './MergeScreen.js';
import PrivacyScreen from './PrivacyScreen.js';

export default {
  screens: { Privacy: PrivacyScreen, MergeContact: MergeScreen, EraseContact: EraseScreen },
  contactRows: [
    { order: 90, Row: MergeRow, when: (contact, member) => canEdit(member, contact) },
    { order: 91, Row: PersonalDataRow, managersOnly: true },
  ],
  settingsRows: [
    {
      order: 30,
      group: 'data',
      managersOnly: true,
      title: 'privacy.title',
      hint: 'privacy.hint',
      ...PRIVACY_LOOK,
      opens: ['Privacy'],
    },
  ],
  historyKinds: [{ kind: 'contact.merged', ...MERGE_LOOK, title: 'merging.done', detail: ({ name }) => name }],
};
