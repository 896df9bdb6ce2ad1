import { useState } from 'react';
import { formatPhone } from '@linteau/core/format.js';
import { Button, Card, InlineList, ListRow, Row, Section, toast, useAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useInvites } from '../../queries/team.js';
import { useSend } from '../../queries/useSend.js';

function InviteCard({ invite }) {
  const { t, label, day } = useWords();
  const send = useSend();
  const [now] = useState(() => new Date().toISOString());
  const [resend, resending] = useAction(() =>
    send('POST', '/invites', invite).then(() => toast.done(t('team.inviteSent'))),
  );
  const [revoke, revoking] = useAction(() => send('DELETE', `/invites/${invite.id}`));
  const validity =
    invite.expiresAt > now ? t('team.validUntil', { date: day(invite.expiresAt) }) : t('team.inviteExpired');

  return (
    <Card flush>
      <ListRow
        icon={invite.email ? 'mail-outline' : 'chatbubble-outline'}
        tone="purple"
        title={invite.email ?? formatPhone(invite.phone)}
        detail={`${label('role', invite.role)} · ${validity}`}
      >
        <Row gap="xxl">
          <Button small kind="plain" title={t('team.resend')} busy={resending} onPress={resend} />
          <Button small kind="plain" tone="red" title={t('team.revoke')} busy={revoking} onPress={revoke} />
        </Row>
      </ListRow>
    </Card>
  );
}

export default function InviteList({ onInvite }) {
  const { t } = useWords();
  return (
    <Section title={t('team.invites')}>
      <InlineList
        query={useInvites()}
        empty={{
          compact: true,
          icon: 'mail-open-outline',
          tone: 'purple',
          title: t('team.noInvites'),
          hint: t('team.noInvitesHint'),
          action: { title: t('team.inviteTitle'), onPress: onInvite },
        }}
        renderRow={(invite) => <InviteCard invite={invite} />}
      />
    </Section>
  );
}
