import { ActivityIndicator } from 'react-native';
import { EXPORTED_LISTS } from '@linteau/core/imports.js';
import {
  Body,
  Button,
  Card,
  Icon,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
  useAction,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useDownload } from '../../queries/useDownload.js';
import { useSend } from '../../queries/useSend.js';
import { LIST_ICONS } from './looks.js';

function ListExport({ list }) {
  const { label } = useWords();
  const [download, busy] = useDownload();
  const title = label('recordList', list);
  return (
    <ListRow
      icon={LIST_ICONS[list]}
      tone="blue"
      title={title}
      label={title}
      disabled={busy}
      trailing={busy ? <ActivityIndicator aria-hidden /> : <Icon name="download-outline" ink="muted" />}
      onPress={() => download({ url: '/exports/list.csv', params: { list }, name: `${title}.csv`, type: 'text/csv' })}
    />
  );
}

export default function ExportsScreen() {
  const { t } = useWords();
  const { links } = useDevice();
  const send = useSend();
  const [exportAll, busy] = useAction(async () => links.open((await send('POST', '/export-links')).url));
  return (
    <Screen title={t('exports.title')}>
      <Body>
        <Card>
          <Row gap="md">
            <IconTile icon="archive-outline" tone="green" />
            <Text as="section" grow>
              {t('exports.agency')}
            </Text>
          </Row>
          <Text as="detail">{t('exports.agencyText')}</Text>
          <Button icon="download-outline" title={t('exports.download')} busy={busy} onPress={exportAll} />
        </Card>
        <Section title={t('exports.lists')}>
          <RowGroup>
            {EXPORTED_LISTS.map((list) => (
              <ListExport key={list} list={list} />
            ))}
          </RowGroup>
        </Section>
      </Body>
    </Screen>
  );
}
