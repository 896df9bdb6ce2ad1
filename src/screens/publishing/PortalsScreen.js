import { AddButton, Avatar, Card, ListRow, RecordList, Screen, useOverlay } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { usePortalAccounts } from '../../queries/publishing.js';
import AccountState from './AccountState.js';
import { PORTALS_LOOK } from './looks.js';
import PortalPickerSheet from './PortalPickerSheet.js';

export default function PortalsScreen({ navigation }) {
  const { t } = useWords();
  const show = useOverlay();
  async function add() {
    const choice = await show((close) => <PortalPickerSheet onClose={close} />);
    if (choice) navigation.navigate('PortalForm', choice);
  }
  return (
    <Screen title={t('portals.title')} actions={<AddButton label={t('portals.add')} onPress={add} />}>
      <RecordList
        query={usePortalAccounts()}
        empty={{
          ...PORTALS_LOOK,
          title: t('portals.empty'),
          hint: t('portals.emptyHint'),
          action: { title: t('portals.add'), onPress: add },
        }}
        renderRow={(account) => (
          <Card flush>
            <ListRow
              leading={<Avatar name={account.name} />}
              title={account.name}
              onPress={() => navigation.navigate('Portal', { id: account.id })}
            >
              <AccountState account={account} />
            </ListRow>
          </Card>
        )}
      />
    </Screen>
  );
}
