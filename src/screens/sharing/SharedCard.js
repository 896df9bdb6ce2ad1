import { Divider, Icon, Pill, Row, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import PropertyCard from '../properties/PropertyCard.js';
import { SHARING_LOOK } from './looks.js';

export default function SharedCard({ listing, onPress }) {
  const { t, label, percent } = useWords();
  const { holderName, feeSharePct, withGroupings } = listing;
  return (
    <PropertyCard property={listing} onPress={onPress}>
      <Divider />
      <Row>
        <Icon name={SHARING_LOOK.icon} size={16} ink={SHARING_LOOK.tone} />
        <Text as="label" ink="text" lines={1} grow>
          {holderName ?? label('sharedScope', withGroupings ? 'grouping' : 'partners')}
        </Text>
        {holderName ? (
          <Pill tone={SHARING_LOOK.tone} text={t('sharing.forYou', { share: percent(feeSharePct) })} />
        ) : null}
      </Row>
    </PropertyCard>
  );
}
