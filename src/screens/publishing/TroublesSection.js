import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup, Section } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { PORTALS_LOOK, WEBSITE_LOOK } from './looks.js';

const SHOWN = 3;
const MOST_COUNTED = 99;

export default function TroublesSection({ today: { failingPortals, blockedAdCount, webhookError } }) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  if (failingPortals.length === 0 && blockedAdCount === 0 && !webhookError) return null;
  return (
    <Section title={t('publishing.troubles')}>
      <RowGroup>
        {failingPortals.slice(0, SHOWN).map(({ id, name, error }) => (
          <ListRow
            key={id}
            icon={PORTALS_LOOK.icon}
            tone="red"
            title={name}
            detail={error}
            onPress={() => navigate('Portal', { id })}
          />
        ))}
        {failingPortals.length > SHOWN ? (
          <ListRow
            icon={PORTALS_LOOK.icon}
            tone="red"
            title={t('publishing.moreFailing', { count: failingPortals.length - SHOWN })}
            onPress={() => navigate('Portals')}
          />
        ) : null}
        {webhookError ? (
          <ListRow
            icon={WEBSITE_LOOK.icon}
            tone="red"
            title={t('website.title')}
            detail={webhookError}
            onPress={() => navigate('Website')}
          />
        ) : null}
        {blockedAdCount > 0 ? (
          <ListRow
            icon="alert-circle-outline"
            tone="orange"
            title={
              blockedAdCount > MOST_COUNTED
                ? t('publishing.blocked')
                : t('publishing.blockedCount', { count: blockedAdCount })
            }
            detail={t('publishing.blockedHint')}
            onPress={() => navigate('BlockedAds')}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
