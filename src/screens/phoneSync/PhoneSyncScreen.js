import { Body, Screen, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import SyncSwitch from './SyncSwitch.js';

export default function PhoneSyncScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('phoneSync.title')}>
      <Body>
        <Text as="detail">{t('phoneSync.oneWay')}</Text>
        <SyncSwitch name="calendar" />
        <SyncSwitch name="contacts" />
      </Body>
    </Screen>
  );
}
