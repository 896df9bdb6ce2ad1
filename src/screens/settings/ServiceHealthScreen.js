import { Body, ListRow, Loaded, Notice, RowGroup, Screen } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useRead } from '../../queries/reads.js';

const ICONS = {
  email: 'mail-outline',
  sms: 'chatbubble-outline',
  portals: 'megaphone-outline',
  adFeeds: 'newspaper-outline',
  dailyJob: 'sunny-outline',
};

export default function ServiceHealthScreen() {
  const { t, moment } = useWords();
  const query = useRead('service-health');
  return (
    <Screen title={t('health.title')} subtitle={t('health.hint')}>
      <Body onRefresh={query.refetch}>
        {query.data?.sendingHeld ? <Notice tone="orange" text={t('health.held')} /> : null}
        <Loaded query={query}>
          {(health) => (
            <RowGroup>
              {Object.entries(ICONS).map(([name, icon]) => (
                <ListRow
                  key={name}
                  icon={icon}
                  tone={health[name] ? 'green' : 'grey'}
                  title={t(`health.services.${name}`)}
                  detail={health[name] ? moment(health[name]) : t('health.never')}
                />
              ))}
            </RowGroup>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
