import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { describeFailure } from '../../lib/failures.js';

/** The arguments of `navigate` for a mandate on this property. */
export const mandateFormOf = ({ id }, params) => ['MandateForm', { defaults: { propertyId: id }, ...params }];

/** Gives a handler that offers to enter the mandate that a refusal asks for, and passes on any other error. */
export function useOfferMandate(property, text, params) {
  const { t } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();
  return async (error) => {
    if (error.code !== 'mandate_required') throw error;
    const question = { title: describeFailure(error).message, text, confirm: t('mandates.add'), tone: 'navy' };
    if (await confirm(question)) navigation.navigate(...mandateFormOf(property, params));
  };
}
