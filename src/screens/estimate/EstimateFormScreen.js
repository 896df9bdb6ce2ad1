import { estimateQuery } from '@linteau/core/estimates/schemas.js';
import { PROPERTY_TYPES, TRANSACTIONS } from '@linteau/core/properties/schemas.js';
import { Body, Card, Screen } from '../../components/index.js';
import {
  AddressField,
  ChoiceField,
  DateField,
  Form,
  SegmentedField,
  SubmitArea,
  useAppForm,
} from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { USUAL_PROPERTY } from '../properties/EssentialFields.js';
import SizeFields from './SizeFields.js';

/** It saves nothing, and stays under its answer so that one figure can be changed and tried again. */
export default function EstimateFormScreen({ navigation, route }) {
  const { t, options } = useWords();
  const { defaults, ...origin } = route.params ?? {};
  const form = useAppForm({
    schema: estimateQuery,
    defaults: { ...USUAL_PROPERTY, ...defaults },
    onSubmit: (query) => navigation.push('Estimate', { query, ...origin }),
  });
  return (
    <Form form={form}>
      <Screen title={t('estimate.title')} footer={<SubmitArea form={form} title={t('estimate.submit')} />}>
        <Body>
          <Card>
            <AddressField name="address" required />
            <SegmentedField name="transaction" options={options('transaction', TRANSACTIONS)} />
            <ChoiceField name="type" required options={options('propertyType', PROPERTY_TYPES)} />
            <SizeFields surfaceRequired />
          </Card>
          <Card>
            <DateField name="asOf" hint={t('estimate.asOfHint')} />
          </Card>
        </Body>
      </Screen>
    </Form>
  );
}
