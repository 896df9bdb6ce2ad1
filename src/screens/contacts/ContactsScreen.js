import { useState } from 'react';
import { AddButton, Chip, ChipChoices, ChipStrip, RecordList, Screen, SearchBox } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useContacts } from '../../queries/contacts.js';
import SyncButton from '../sync/SyncButton.js';
import ContactCard from './ContactCard.js';

export default function ContactsScreen({ navigation, route }) {
  const { t } = useWords();
  const { kind, mine, inactive } = route.params ?? {};
  const [q, setQ] = useState();
  const add = () => navigation.navigate('ContactForm', { defaults: { kind: kind ?? 'buyer' } });
  const kinds = [
    { label: t('common.all') },
    { value: 'buyer', label: t('contacts.buyers') },
    { value: 'seller', label: t('contacts.sellers') },
  ];

  return (
    <Screen
      title={t('contacts.title')}
      actions={
        <>
          <SyncButton />
          <AddButton label={t('contacts.new')} onPress={add} />
        </>
      }
      tools={
        <>
          <SearchBox placeholder={t('contacts.search')} onSearch={setQ} />
          <ChipStrip>
            <Chip
              role="checkbox"
              icon="person-outline"
              label={t('common.mine')}
              on={Boolean(mine)}
              onPress={() => navigation.setParams({ mine: !mine || undefined })}
            />
            <ChipChoices options={kinds} value={kind} onChange={(chosen) => navigation.setParams({ kind: chosen })} />
            <Chip
              role="checkbox"
              icon="moon-outline"
              label={t('contacts.inactiveOnes')}
              on={Boolean(inactive)}
              onPress={() => navigation.setParams({ inactive: !inactive || undefined })}
            />
          </ChipStrip>
        </>
      }
    >
      <RecordList
        query={useContacts({ kind, mine, inactive, q })}
        filtered={Boolean(kind || mine || inactive || q)}
        empty={{
          icon: 'people-outline',
          tone: 'teal',
          title: t('contacts.empty'),
          hint: t('contacts.emptyHint'),
          action: { title: t('contacts.addFirst'), onPress: add },
        }}
        renderRow={(contact) => <ContactCard contact={contact} />}
      />
    </Screen>
  );
}
