import { MAX_CO_SELLERS } from '@linteau/core/mandates.js';
import { Button, Row } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import ContactField from '../contacts/ContactField.js';

export default function CoSellerFields({ form, transaction: context }) {
  const { t } = useWords();
  const ids = form.watch('coSellerContactIds');
  return (
    <>
      {ids.map((id, index) => (
        <ContactField
          key={index}
          name={`coSellerContactIds.${index}`}
          label={t('mandates.sellerNumber', { number: index + 2, context })}
          kind="seller"
        />
      ))}
      {ids.length < MAX_CO_SELLERS && [form.watch('sellerContactId'), ...ids].every(Boolean) ? (
        <Row>
          <Button
            small
            kind="plain"
            icon="add"
            title={t('mandates.addSeller', { context })}
            onPress={() => form.set('coSellerContactIds', [...ids, null])}
          />
        </Row>
      ) : null}
    </>
  );
}
