import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow, RowGroup, useAction, useChoose, useConfirm } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { AD } from '../../queries/ads.js';
import { useTeam } from '../../queries/team.js';
import { useSend } from '../../queries/useSend.js';
import { OBJECTION_LOOK } from './looks.js';

export function ManageRows({ ad }) {
  const { t, field } = useWords();
  const navigation = useNavigation();
  const team = useTeam();
  const [open, choose, confirm, save, send] = [useOpenRecord(), useChoose(), useConfirm(), useSave(AD), useSend()];

  const agentName = ad.assigneeId && team.memberOf(ad.assigneeId).displayName;
  const [assign] = useAction(async () => {
    const chosen = await choose({ title: field('assigneeId'), options: team.options, value: ad.assigneeId });
    if (chosen) await save.edit(ad, { assigneeId: chosen.value });
  });
  const [object] = useAction(async () => {
    const question = {
      title: t('doNotContact.short'),
      text: t('doNotContact.addHint'),
      confirm: t('doNotContact.add'),
    };
    if (await confirm(question)) await send('POST', `/ads/${ad.id}/objection`);
  });

  if (ad.state === 'converted')
    return (
      <RowGroup>
        <ListRow
          icon="home-outline"
          tone="blue"
          title={t('prospecting.openProperty')}
          onPress={() => open('properties', ad.propertyId)}
        />
        <ListRow
          icon="person-outline"
          tone="gold"
          title={t('prospecting.openSeller')}
          onPress={() => open('contacts', ad.contactId)}
        />
      </RowGroup>
    );
  return (
    <RowGroup>
      <ListRow
        icon="home-outline"
        tone="green"
        title={t('prospecting.convert')}
        detail={t('prospecting.convertHint')}
        onPress={() => navigation.navigate('ConvertAd', { id: ad.id })}
      />
      <ListRow
        {...(agentName ? { leading: <Avatar name={agentName} /> } : { icon: 'person-outline' })}
        title={agentName ?? t('prospecting.unassigned')}
        detail={field('ownerMemberId')}
        onPress={assign}
      />
      {ad.objection === (ad.phone ? 'phone' : 'postalAddress') ? null : (
        <ListRow {...OBJECTION_LOOK} title={t('doNotContact.short')} detail={t('doNotContact.add')} onPress={object} />
      )}
    </RowGroup>
  );
}
