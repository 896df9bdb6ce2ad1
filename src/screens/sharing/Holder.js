import { formatPhone } from '@linteau/core/format.js';
import {
  Avatar,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
  useAction,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { ALLY_LOOKS, SHARING_LOOK } from './looks.js';

/** Calls someone at another agency, which is no client's call to log. */
function DialButton({ name, phone }) {
  const { t } = useWords();
  const [open] = useAction(useDevice().links.open);
  return (
    <IconButton icon="call" tone="green" label={t('calls.callName', { name })} onPress={() => open(`tel:${phone}`)} />
  );
}

export function ColleagueRow({ colleague: { displayName, phone } }) {
  const { field } = useWords();
  const name = displayName ?? field('ownerMemberId');
  return (
    <ListRow
      {...(displayName ? { leading: <Avatar name={name} /> } : { icon: 'person-outline' })}
      title={name}
      detail={phone ? formatPhone(phone) : null}
      action={phone ? <DialButton name={name} phone={phone} /> : null}
    />
  );
}

export function FeeSplit({ feeSharePct, transaction }) {
  const { t, percent } = useWords();
  const clientsSide = t('sharing.buyersSide', { context: transaction });
  const side = (share, text, align, ink) => (
    <Stack gap="none" grow>
      <Text as="title" ink={ink} align={align}>
        {percent(share)}
      </Text>
      <Text as="caption" align={align}>
        {text}
      </Text>
    </Stack>
  );
  return (
    <Stack gap="sm" pad="lg">
      <Text as="eyebrow">{t('sharing.feeSplit')}</Text>
      <Row align="flex-start">
        {side(feeSharePct, clientsSide, 'left', SHARING_LOOK.tone)}
        {side(100 - feeSharePct, t('sharing.holdersSide'), 'right', 'brand')}
      </Row>
      <ProgressBar share={feeSharePct / 100} tone={SHARING_LOOK.tone} label={clientsSide} />
    </Stack>
  );
}

export default function Holder({ listing: { agency, agent, through, feeSharePct, transaction } }) {
  const { t, label } = useWords();
  return (
    <Section title={t('sharing.holder')}>
      <RowGroup>
        <ListRow
          {...ALLY_LOOKS[through.kind]}
          title={agency.name ?? through.name}
          detail={through.kind === 'grouping' ? through.name : label('allyKind', through.kind)}
          action={agency.phone ? <DialButton name={agency.name} phone={agency.phone} /> : null}
        />
        {agent ? <ColleagueRow colleague={agent} /> : null}
        <FeeSplit feeSharePct={feeSharePct} transaction={transaction} />
      </RowGroup>
    </Section>
  );
}
