import { useNavigation } from '@react-navigation/native';
import { EmptyState, ListRow, RowGroup, Section } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTodaysAds } from '../../queries/ads.js';
import AdRow from './AdRow.js';
import { AD_LOOK } from './looks.js';

export default function TodaysAds({ today }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const ads = useTodaysAds(today);
  const count = today.newAdCount;
  return (
    <Section title={t('prospecting.title')}>
      <RowGroup>
        {ads.map((ad) => (
          <AdRow key={ad.id} ad={ad} />
        ))}
        {count > 0 ? (
          <ListRow
            {...AD_LOOK}
            title={t(count > 99 ? 'prospecting.manyNew' : 'prospecting.newCount', { count })}
            onPress={() => navigation.navigate('PrivateAds', { state: 'new' })}
          />
        ) : null}
        {ads.length + count === 0 ? (
          <EmptyState
            compact
            {...AD_LOOK}
            title={t('prospecting.noneDue')}
            hint={t('prospecting.noneDueHint')}
            action={{ title: t('prospecting.newLead'), onPress: () => navigation.navigate('PrivateAdForm') }}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
