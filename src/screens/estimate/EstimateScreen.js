import { Body, Screen } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import Valuation from './Valuation.js';

export default function EstimateScreen({ route }) {
  const { titleOf } = useWords();
  const { query } = route.params;
  return (
    <Screen title={titleOf(query)} subtitle={query.address}>
      <Body>
        <Valuation query={query} />
      </Body>
    </Screen>
  );
}
