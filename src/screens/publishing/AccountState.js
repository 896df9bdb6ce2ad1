import { Pill, Row, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

const TONES = { failing: 'red', paused: 'grey', unconfirmed: 'orange', active: 'green' };

function stateOf({ error, paused, confirmed }) {
  if (error) return 'failing';
  if (paused) return 'paused';
  return confirmed ? 'active' : 'unconfirmed';
}

/** An account's state, and when its portal last got a file. */
export default function AccountState({ account }) {
  const { t, moment } = useWords();
  const state = stateOf(account);
  const receipt = account.url ? 'sent' : 'collected';
  return (
    <Row wrap gap="xs">
      <Pill tone={TONES[state]} text={t(`portals.states.${state}`)} />
      <Text as="caption">
        {account.deliveredAt
          ? t(`publishing.receipts.${receipt}`, { when: moment(account.deliveredAt) })
          : t(`portals.never.${receipt}`)}
      </Text>
    </Row>
  );
}
