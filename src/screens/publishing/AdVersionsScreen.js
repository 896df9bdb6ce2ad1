import { Card, Pill, RecordList, Row, Screen, Sheet, Stack, Text, useOverlay } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useAdVersions } from '../../queries/publishing.js';

function Heading({ version }) {
  const { t, moment, priceOf } = useWords();
  const { title, mandateNumber, publishedAt, endedAt } = version;
  const from = moment(publishedAt);
  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text as="title" ink="brand">
          {priceOf(version)}
        </Text>
        <Pill tone="gold" text={t('publishing.mandateNumber', { number: String(mandateNumber) })} />
      </Row>
      <Text as="strong">{title}</Text>
      <Text as="caption" ink={endedAt ? 'muted' : 'green'}>
        {endedAt ? t('publishing.shownBetween', { from, to: moment(endedAt) }) : t('publishing.shownSince', { from })}
      </Text>
    </Stack>
  );
}

function VersionSheet({ version, onClose }) {
  const { t } = useWords();
  return (
    <Sheet title={t('publishing.version')} onClose={onClose}>
      <Card>
        <Heading version={version} />
        {version.description ? <Text selectable>{version.description}</Text> : null}
        <Text as="detail" selectable>
          {version.mentions.join('\n\n')}
        </Text>
      </Card>
    </Sheet>
  );
}

export default function AdVersionsScreen({ route }) {
  const { t } = useWords();
  const show = useOverlay();
  return (
    <Screen title={t('publishing.versions')} subtitle={t('publishing.versionsHint')}>
      <RecordList
        query={useAdVersions(route.params.propertyId)}
        empty={{ icon: 'albums-outline', title: t('publishing.notSent') }}
        renderRow={(version) => (
          <Card onPress={() => show((close) => <VersionSheet version={version} onClose={close} />)}>
            <Heading version={version} />
          </Card>
        )}
      />
    </Screen>
  );
}
