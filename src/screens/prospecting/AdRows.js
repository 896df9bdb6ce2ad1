import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow, RowGroup, useAction, useChoose, useConfirm } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { AD, useAdInsight } from '../../queries/ads.js';
import { useSend } from '../../queries/useSend.js';
import { useTeam } from '../calendar/useTeam.js';
import { useSourceName } from './AdRow.js';
import { OBJECTION_LOOK } from './looks.js';

/** What we know around an ad: its would-be buyers, its twins and its own page. */
export function InsightRows({ ad }) {
  const { t, money } = useWords();
  const { links } = useDevice();
  const open = useOpenRecord();
  const sourceName = useSourceName();
  const [openPage] = useAction(() => links.open(ad.url));
  const choose = useChoose();
  const { buyerCount = null, buyers = [], twins = [] } = useAdInsight(ad).data ?? {};
  const title = t('prospecting.buyers', { count: buyerCount ?? 0 });

  async function showBuyers() {
    const options = buyers.map(({ id, name, score }) => ({
      value: id,
      label: name,
      detail: t('matches.score', { score }),
    }));
    const chosen = await choose({ title, options });
    if (chosen) open('contacts', chosen.value);
  }
  if (buyerCount === null && twins.length === 0 && !ad.url) return null;
  return (
    <RowGroup>
      {buyerCount === null ? null : (
        <ListRow
          icon="people-outline"
          tone={buyerCount > 0 ? 'purple' : 'grey'}
          title={title}
          onPress={buyerCount > 0 ? showBuyers : undefined}
        />
      )}
      {twins.map((twin) => (
        <ListRow
          key={twin.id}
          icon="copy-outline"
          tone="purple"
          title={t('prospecting.sameHome')}
          detail={[sourceName(twin), twin.title, twin.price && money(twin.price)].filter(Boolean).join(' · ')}
          onPress={() => open('ads', twin.id)}
        />
      ))}
      {ad.url ? <ListRow icon="open-outline" tone="blue" title={t('prospecting.link')} onPress={openPage} /> : null}
    </RowGroup>
  );
}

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
