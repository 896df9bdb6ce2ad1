import { conversionInput } from '@linteau/core/prospecting/ads.js';
import { Card, Chip, RecordScreen, Row, Section } from '../../components/index.js';
import { FormScreen, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useAd } from '../../queries/ads.js';
import { useSend } from '../../queries/useSend.js';
import ContactField from '../contacts/ContactField.js';
import EmailConsentFields from '../contacts/EmailConsentFields.js';
import IdentityFields from '../contacts/IdentityFields.js';
import EssentialFields from '../properties/EssentialFields.js';

/** It opens on what the ad says, and on what was `valued` since. The rest stays empty. */
function ConvertForm({ ad, valued, onDone }) {
  const { t, field } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: conversionInput,
    defaults: {
      ...ad,
      name: ad.sellerName,
      transaction: 'sale',
      consentSource: 'spoken',
      ...valued,
      price: valued?.price ?? ad.price,
    },
    onSubmit: (values) => send('POST', `/ads/${ad.id}/convert`, values),
  });
  const [contactId, address, postalAddress] = form.watch(['contactId', 'address', 'postalAddress']);

  function takeKnown({ id, name }) {
    form.set('contactId', id);
    form.set('name', name);
  }

  return (
    <FormScreen
      form={form}
      title={t('prospecting.convert')}
      subtitle={t('prospecting.convertHint')}
      submitTitle={t('prospecting.convert')}
      onDone={onDone}
    >
      <Section title={t('parties.seller', { context: form.watch('transaction') })}>
        <Card>
          {contactId ? (
            <ContactField kind="seller" />
          ) : (
            <>
              <IdentityFields form={form} onUseExisting={takeKnown} />
              {address && !postalAddress ? (
                <Row>
                  <Chip
                    role="button"
                    icon="home-outline"
                    label={t('prospecting.livesThere')}
                    onPress={() => form.set('postalAddress', address)}
                  />
                </Row>
              ) : null}
              <EmailConsentFields form={form} />
            </>
          )}
        </Card>
      </Section>
      <Section title={field('propertyId')}>
        <Card>
          <EssentialFields form={form} />
        </Card>
      </Section>
    </FormScreen>
  );
}

export default function ConvertScreen({ navigation, route }) {
  const { t } = useWords();
  const { id, defaults } = route.params;
  return (
    <RecordScreen query={useAd(id)} title={t('prospecting.convert')}>
      {(ad) => (
        <ConvertForm
          ad={ad}
          valued={defaults}
          onDone={({ propertyId }) => navigation.replace('Property', { id: propertyId })}
        />
      )}
    </RecordScreen>
  );
}
