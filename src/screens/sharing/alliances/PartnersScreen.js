import {
  Body,
  Card,
  ListRow,
  RecordScreen,
  RowGroup,
  Screen,
  Section,
  Stack,
  useAction,
} from '../../../components/index.js';
import { SwitchRow } from '../../../forms/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useSharing } from '../../../queries/sharing.js';
import { useSend } from '../../../queries/useSend.js';
import { useChooseScope } from '../scopes.js';
import { Groupings, OutsideGroupings, Partners } from './AllySections.js';
import { EnterCodeRow } from './Codes.js';

function Defaults({ defaultScope: value, exclusiveOnly }) {
  const { t, field, label } = useWords();
  const send = useSend();
  const [change, busy] = useAction((changes) => send('PATCH', '/sharing', changes));
  const title = field('defaultScope');
  const chooseScope = useChooseScope({ title, value, onChoose: (defaultScope) => change({ defaultScope }) });
  return (
    <Section title={t('partners.byDefault')}>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          tone="gold"
          title={title}
          detail={label('sharedScope', value)}
          onPress={() => chooseScope()}
        />
        {value === 'none' ? null : (
          <Stack pad="lg">
            <SwitchRow
              label={field('exclusiveOnly')}
              hint={t('partners.defaultHint')}
              value={exclusiveOnly}
              disabled={busy}
              onChange={(on) => change({ exclusiveOnly: on })}
            />
          </Stack>
        )}
      </RowGroup>
    </Section>
  );
}

export default function PartnersScreen() {
  const { t } = useWords();
  const query = useSharing();
  return (
    <RecordScreen query={query} title={t('partners.title')}>
      {(sharing) => (
        <Screen title={t('partners.title')}>
          <Body onRefresh={query.refetch}>
            <Card flush>
              <EnterCodeRow />
            </Card>
            <Partners {...sharing} />
            <Groupings {...sharing} />
            <OutsideGroupings {...sharing} />
            <Defaults {...sharing} />
          </Body>
        </Screen>
      )}
    </RecordScreen>
  );
}
