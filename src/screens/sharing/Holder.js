import { formatPhone } from '@linteau/core/format.js';
import { Avatar, IconButton, ListRow, RowGroup, Section, useAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { FeeSplit } from './FeeSplit.js';
import { ALLY_LOOKS } from './looks.js';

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
