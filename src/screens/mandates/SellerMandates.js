import { useNavigation } from '@react-navigation/native';
import { InlineList } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMandates } from '../../queries/mandates.js';
import MandateCard from './MandateCard.js';

export default function SellerMandates({ contact }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const seller = { sellerContactId: contact.id };
  const action = { title: t('mandates.add'), onPress: () => navigation.navigate('MandateForm', { defaults: seller }) };
  return (
    <InlineList
      keepsAction
      query={useMandates(seller)}
      empty={{ icon: 'document-text-outline', tone: 'gold', title: t('mandates.noneOfSeller'), action }}
      renderRow={(mandate) => <MandateCard mandate={mandate} />}
    />
  );
}
