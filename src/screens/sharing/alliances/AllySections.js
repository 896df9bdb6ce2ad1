import { useNavigation } from '@react-navigation/native';
import {
  Button,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  Stack,
  Text,
  useChoose,
  useOverlay,
} from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { ALLY_LOOKS } from '../looks.js';
import { CodeRow, useShowCode } from './Codes.js';
import { FeedState } from './FeedScreen.js';
import { FeedSheet, GroupingSheet, PartnerInviteSheet } from './TermsSheets.js';
import { useEnding } from './useEnding.js';

const OUTLET_LOOK = { ...ALLY_LOOKS.outside, icon: 'cloud-upload-outline' };

/** `hint` stands in while there are no `rows`. */
function AllySection({ title, hint, action, rows }) {
  return (
    <Section title={title} action={<Button small kind="plain" icon="add" {...action} />}>
      <RowGroup>
        {rows.length > 0 ? (
          rows
        ) : (
          <Stack pad="lg">
            <Text as="detail">{hint}</Text>
          </Stack>
        )}
      </RowGroup>
    </Section>
  );
}

export function Partners({ partners, invites }) {
  const { t, percent } = useWords();
  const show = useOverlay();
  const showCode = useShowCode();
  const end = useEnding('partner');
  const invite = () => show((close) => <PartnerInviteSheet onClose={close} />).then(showCode);
  return (
    <AllySection
      title={t('partners.agencies')}
      hint={t('partners.none')}
      action={{ title: t('partners.inviteShort'), label: t('partners.invite'), onPress: invite }}
      rows={[
        ...partners.map((partner) => (
          <ListRow
            key={partner.id}
            {...ALLY_LOOKS.partner}
            title={partner.name}
            detail={t('partners.split', { share: percent(partner.feeSharePct) })}
            action={
              <IconButton
                icon="unlink-outline"
                tone="grey"
                label={t('partners.endWith', { name: partner.name })}
                onPress={() => end(partner)}
              />
            }
          />
        )),
        ...invites.filter(({ groupingId }) => !groupingId).map((open) => <CodeRow key={open.id} invite={open} />),
      ]}
    />
  );
}

export function Groupings({ groupings }) {
  const { t } = useWords();
  const show = useOverlay();
  const navigation = useNavigation();
  const open = (grouping) => grouping && navigation.navigate('Grouping', { id: grouping.id });
  const found = () => show((close) => <GroupingSheet onClose={close} />).then(open);
  return (
    <AllySection
      title={t('groupings.title')}
      hint={t('groupings.none')}
      action={{ title: t('groupings.foundShort'), label: t('groupings.found'), onPress: found }}
      rows={groupings.map((grouping) => (
        <ListRow
          key={grouping.id}
          {...ALLY_LOOKS.grouping}
          title={grouping.name}
          detail={t('groupings.members', { count: grouping.members.length })}
          onPress={() => open(grouping)}
        />
      ))}
    />
  );
}

export function OutsideGroupings({ feeds, outlets }) {
  const { t } = useWords();
  const show = useOverlay();
  const choose = useChoose();
  const navigation = useNavigation();
  const open = (feed) => feed && navigation.navigate('OutsideGrouping', { id: feed.id });
  const ways = {
    receive: { ...ALLY_LOOKS.outside, run: () => show((close) => <FeedSheet onClose={close} />).then(open) },
    send: { ...OUTLET_LOOK, run: () => navigation.navigate('PortalForm', { forGrouping: true }) },
  };
  const options = Object.entries(ways).map(([value, way]) => ({
    ...way,
    value,
    label: t(`outsideGroupings.${value}`),
    detail: t(`outsideGroupings.${value}Hint`),
  }));
  const label = t('outsideGroupings.add');
  return (
    <AllySection
      title={t('outsideGroupings.title')}
      hint={t('outsideGroupings.none')}
      action={{ title: t('common.add'), label, onPress: async () => (await choose({ title: label, options }))?.run() }}
      rows={[
        ...feeds.map((feed) => (
          <ListRow key={feed.id} {...ALLY_LOOKS.outside} title={feed.name} onPress={() => open(feed)}>
            <FeedState feed={feed} />
          </ListRow>
        )),
        ...outlets.map(({ id, name }) => (
          <ListRow
            key={id}
            {...OUTLET_LOOK}
            title={name}
            detail={t('outsideGroupings.outlet')}
            onPress={() => navigation.navigate('Portal', { id })}
          />
        )),
      ]}
    />
  );
}
