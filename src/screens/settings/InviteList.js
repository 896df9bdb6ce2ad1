import { Card, InlineList, ListRow, Section } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useInvites } from '../../queries/team.js';

export default function InviteList() {
  const { t, label, day } = useWords();
  return (
    <Section title={t('team.invites')}>
      <InlineList
        query={useInvites()}
        empty={{ icon: 'mail-open-outline', tone: 'purple', title: t('team.noInvites'), hint: t('team.noInvitesHint') }}
        renderRow={(invite) => (
          <Card flush>
            <ListRow
              icon="mail-outline"
              tone="purple"
              title={invite.email}
              detail={`${label('role', invite.role)} · ${t('team.validUntil', { date: day(invite.expiresAt) })}`}
            />
          </Card>
        )}
      />
    </Section>
  );
}
