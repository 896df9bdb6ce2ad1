import { formatPhone } from '@linteau/core/format.js';
import {
  Body,
  Button,
  Card,
  Divider,
  EditButton,
  Facts,
  RecordScreen,
  Screen,
  Stack,
  Text,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useAd } from '../../queries/ads.js';
import { useWorkspace } from '../../queries/session.js';
import AdLog from './AdLog.js';
import { AdPills, useSourceName } from './AdRow.js';
import { InsightRows } from './InsightRows.js';
import { ManageRows } from './ManageRows.js';
import { useOutcome } from './OutcomeSheet.js';
import ReachCard from './ReachCard.js';

function Summary({ ad }) {
  const { field, money, day, surface } = useWords();
  const sourceName = useSourceName();
  return (
    <Card>
      <Stack gap="xs">
        <Text as="section" role="heading" aria-level={2}>
          {ad.title}
        </Text>
        {ad.price ? (
          <Text as="headline" ink="brand">
            {money(ad.price)}
          </Text>
        ) : null}
        <AdPills ad={ad} />
      </Stack>
      <Divider />
      <Facts
        facts={[
          [field('address'), ad.address],
          [field('surfaceM2'), ad.surfaceM2 && surface(ad.surfaceM2)],
          [field('rooms'), ad.rooms],
          [field('sellerName'), ad.sellerName],
          [field('phone'), ad.phone && formatPhone(ad.phone)],
          [field('sourceName'), `${sourceName(ad)} · ${day(ad.postedAt)}`],
        ]}
      />
      {ad.description ? (
        <Text ink="muted" selectable>
          {ad.description}
        </Text>
      ) : null}
    </Card>
  );
}

function AdPage({ ad, navigation }) {
  const { t } = useWords();
  const { refresh } = useWorkspace();
  const recordOutcome = useOutcome(ad);
  const isOpen = ad.state !== 'converted';
  return (
    <Screen
      title={t('prospecting.one')}
      actions={<EditButton onPress={() => navigation.navigate('PrivateAdForm', { id: ad.id })} />}
      footer={
        isOpen ? <Button icon="clipboard-outline" title={t('prospecting.outcome')} onPress={recordOutcome} /> : null
      }
    >
      <Body onRefresh={refresh}>
        <Stack>
          <Summary ad={ad} />
          {isOpen ? <ReachCard ad={ad} /> : null}
          <InsightRows ad={ad} />
          <ManageRows ad={ad} />
        </Stack>
        <AdLog ad={ad} />
      </Body>
    </Screen>
  );
}

export default function AdScreen({ navigation, route }) {
  const { t } = useWords();
  return (
    <RecordScreen query={useAd(route.params.id)} title={t('prospecting.one')}>
      {(ad) => <AdPage ad={ad} navigation={navigation} />}
    </RecordScreen>
  );
}
