import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isManager } from '@linteau/core/permissions.js';
import { objectionInput } from '@linteau/core/prospecting/objections.js';
import {
  AddButton,
  Card,
  IconButton,
  ListRow,
  RecordList,
  Screen,
  SearchBox,
  Text,
  useAction,
  useConfirm,
  useOverlay,
} from '../../components/index.js';
import { FormSheet, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useObjections } from '../../queries/ads.js';
import { useMe } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';
import { OBJECTION_LOOK } from './looks.js';

const ICONS = { phone: 'call-outline', email: 'at', postalAddress: 'mail-outline' };

export function ObjectedRow({ contact }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <ListRow
      {...OBJECTION_LOOK}
      title={t('doNotContact.short')}
      detail={t('doNotContact.listed')}
      onPress={() => navigation.push('Objections', { contactId: contact.id, name: contact.name })}
    />
  );
}

function AddSheet({ onClose }) {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({ schema: objectionInput, onSubmit: (values) => send('POST', '/objections', values) });
  return (
    <FormSheet form={form} title={t('doNotContact.short')} submitTitle={t('doNotContact.add')} onClose={onClose}>
      <Text as="detail">{t('doNotContact.addHint')}</Text>
      <TextField name="phone" kind="phone" />
      <TextField name="email" kind="email" />
      <TextField name="postalAddress" placeholder={t('form.addressPlaceholder')} />
    </FormSheet>
  );
}

export default function ObjectionsScreen({ route }) {
  const { t, field, day } = useWords();
  const { contactId, name } = route.params ?? {};
  const mayRemove = isManager(useMe().member);
  const [show, confirm, send] = [useOverlay(), useConfirm(), useSend()];
  const [q, setQ] = useState();
  const add = () => show((close) => <AddSheet onClose={close} />);
  const [remove] = useAction(async ({ id }) => {
    const title = t('doNotContact.remove');
    if (await confirm({ title, text: t('doNotContact.removeHint'), confirm: title }))
      await send('DELETE', `/objections/${id}`);
  });

  return (
    <Screen
      title={t('doNotContact.title')}
      subtitle={name}
      actions={<AddButton label={t('doNotContact.add')} onPress={add} />}
      tools={contactId ? null : <SearchBox placeholder={t('doNotContact.search')} onSearch={setQ} />}
    >
      <RecordList
        query={useObjections({ q, contactId })}
        filtered={Boolean(q || contactId)}
        empty={{
          ...OBJECTION_LOOK,
          title: t('doNotContact.empty'),
          hint: t('doNotContact.addHint'),
          action: { title: t('doNotContact.add'), onPress: add },
        }}
        renderRow={(entry) => (
          <Card flush>
            <ListRow
              icon={ICONS[entry.kind]}
              tone="grey"
              title={entry.hint ?? field(entry.kind)}
              detail={[entry.authorName, day(entry.createdAt)].filter(Boolean).join(' · ')}
              action={
                mayRemove ? (
                  <IconButton
                    icon="trash-outline"
                    tone="red"
                    label={t('doNotContact.remove')}
                    onPress={() => remove(entry)}
                  />
                ) : null
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
