import { useNavigation } from '@react-navigation/native';
import { feeOf, numberOf } from '@linteau/core/mandates.js';
import { readNumber } from '@linteau/core/typed.js';
import { Card, ListRow, Notice } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMandates } from '../../queries/mandates.js';

/** A second entry for the same signature would use up a number. */
export function StandingMandate({ propertyId }) {
  const { t, date } = useWords();
  const standing = useMandates({ propertyId }).data?.find(({ status }) => ['active', 'upcoming'].includes(status));
  if (!standing) return null;
  const facts = { number: numberOf(standing), from: date(standing.startDate), to: date(standing.endDate) };
  return <Notice tone="orange" text={t('mandates.standing', facts)} />;
}

/** The price that the entry will freeze, and the fee that it gives. */
export function PriceRow({ property, form }) {
  const { t, money, priceOf } = useWords();
  const navigation = useNavigation();
  const [typedFee, feePayer] = form.watch(['feePct', 'feePayer']);
  const fee = feeOf({ price: property.price, feePct: readNumber(String(typedFee ?? ''), { whole: false }), feePayer });
  return (
    <Card flush>
      <ListRow
        icon="pricetag-outline"
        tone="blue"
        title={fee > 0 ? t('deals.priceAndFee', { price: priceOf(property), fee: money(fee) }) : priceOf(property)}
        detail={t('mandates.changePrice')}
        onPress={() => navigation.push('PropertyForm', { id: property.id })}
      />
    </Card>
  );
}
