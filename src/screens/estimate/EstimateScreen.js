import { Body, Button, Screen } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useEstimate } from '../../queries/estimate.js';
import Valuation from './Valuation.js';

/** With an `adId`, the home is that private ad's. */
export default function EstimateScreen({ navigation, route }) {
  const { t, titleOf } = useWords();
  const { query, adId, contactId } = route.params;
  const { data: answer } = useEstimate(query);
  const defaults = { ...query, contactId, price: answer?.refined?.price };

  function takeOn() {
    // Past the estimate's form, to which nobody comes back.
    navigation.pop(2);
    navigation.push(adId ? 'ConvertAd' : 'PropertyForm', { id: adId, defaults });
  }

  return (
    <Screen
      title={titleOf(query)}
      subtitle={query.address}
      footer={
        answer && !query.asOf ? (
          <Button kind="outline" icon="home-outline" title={t('estimate.takeOn')} onPress={takeOn} />
        ) : null
      }
    >
      <Body>
        <Valuation query={query} />
      </Body>
    </Screen>
  );
}
