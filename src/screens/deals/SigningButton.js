import { useNavigation } from '@react-navigation/native';
import { instantAt } from '@linteau/core/dates.js';
import { Button } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe, useTodayDate } from '../../queries/session.js';
import { bookingOf } from '../calendar/Booking.js';

const USUAL_TIME = '10:00';

/** Books the deal's next signing, on its date if the schedule has one. */
export default function SigningButton({ deal: { contactId, propertyId, notary, preliminaryDate, deedDate } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const today = useTodayDate();
  const { timeZone } = useMe().agency;
  const date = [preliminaryDate, deedDate].find((day) => day >= today);
  const defaults = {
    kind: 'signing',
    contactId,
    propertyId,
    place: notary,
    ...(date && { start: instantAt(date, USUAL_TIME, timeZone) }),
  };
  return (
    <Button
      kind="outline"
      icon="calendar-outline"
      title={t('deals.bookSigning')}
      onPress={() => navigation.push(...bookingOf(defaults))}
    />
  );
}
