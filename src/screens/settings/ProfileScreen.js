import { useState } from 'react';
import { profileEdit } from '@linteau/core/accounts.js';
import { changedFields } from '@linteau/core/edits.js';
import { Card } from '../../components/index.js';
import { FormScreen, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSendAboutMe } from '../../queries/account.js';
import { useMe } from '../../queries/session.js';

export default function ProfileScreen() {
  const { t } = useWords();
  const [member] = useState(useMe().member);
  const send = useSendAboutMe();
  const form = useAppForm({
    schema: profileEdit,
    defaults: member,
    onSubmit: (values) => send('PATCH', '/me', changedFields(member, values)),
  });
  return (
    <FormScreen form={form} title={t('profile.title')} subtitle={member.email}>
      <Card>
        <TextField name="displayName" kind="name" required />
        <TextField name="phone" kind="phone" hint={t('profile.phoneHint')} />
        <TextField name="selfEmployedNumber" hint={t('profile.selfEmployedHint')} />
      </Card>
    </FormScreen>
  );
}
