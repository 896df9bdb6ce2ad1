import { useState } from 'react';
import { acceptInviteInput, agencyInput } from '@linteau/core/accounts.js';
import { Button, Segmented, useAction } from '../../components/index.js';
import { Form, SubmitArea, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSendAboutMe } from '../../queries/account.js';
import { useSession } from '../../queries/session.js';
import EntranceFrame from './EntranceFrame.js';

const WAYS = {
  create: { url: '/agencies', schema: agencyInput, field: { name: 'name', kind: 'name', icon: 'business-outline' } },
  invite: {
    url: '/invites/accept',
    schema: acceptInviteInput,
    field: {
      name: 'code',
      kind: 'verbatim',
      icon: 'key-outline',
      autoCapitalize: 'characters',
      placeholder: 'XXXXX-XXXXX',
    },
  },
};

function JoinForm({ way }) {
  const { t } = useWords();
  const send = useSendAboutMe();
  const { url, schema, field } = WAYS[way];
  const form = useAppForm({ schema, onSubmit: (values) => send('POST', url, values) });
  return (
    <Form form={form}>
      <TextField {...field} label={t(`join.${way}.field`)} hint={t(`join.${way}.hint`)} onSubmitEditing={form.submit} />
      <SubmitArea form={form} title={t(`join.${way}.submit`)} />
    </Form>
  );
}

export default function JoinScreen() {
  const { t } = useWords();
  const { session, me } = useSession();
  const [way, setWay] = useState('create');
  const [signOut] = useAction(session.signOut);

  return (
    <EntranceFrame title={t('join.title')} subtitle={t('join.hint', { email: me.user.email })}>
      <Segmented
        label={t('join.title')}
        options={Object.keys(WAYS).map((value) => ({ value, label: t(`join.${value}.choice`) }))}
        value={way}
        onChange={setWay}
      />
      <JoinForm key={way} way={way} />
      <Button kind="plain" small title={t('settings.signOut')} onPress={signOut} />
    </EntranceFrame>
  );
}
