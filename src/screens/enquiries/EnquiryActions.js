import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { needsSorting } from '@linteau/core/enquiries/enquiries.js';
import { Button, IconButton, Row, useAction } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { ENQUIRY } from '../../queries/enquiries.js';
import { CallButton } from '../contacts/CallActions.js';

const styles = StyleSheet.create({ reach: { flexGrow: 1 } });

export default function EnquiryActions({ enquiry }) {
  const { t, titleOf } = useWords();
  const navigation = useNavigation();
  const { links } = useDevice();
  const save = useSave(ENQUIRY);
  const { id, contact, contactId, property, propertyId, email } = enquiry;
  const phone = enquiry.phone ?? contact?.phone;

  const [close] = useAction(() => save.edit(enquiry, { state: 'closed' }));
  // From the agent's own mail app: answering a question is no marketing, so it needs no consent.
  const [write] = useAction(async () => {
    const subject = property ? `${titleOf(property)} (${property.reference})` : '';
    await links.open(`mailto:${email}?subject=${encodeURIComponent(subject)}`);
    await save.edit(enquiry, { state: 'answered' });
  });

  if (needsSorting(enquiry)) {
    return (
      <Row>
        <Button small grow kind="outline" title={t('enquiries.close')} onPress={close} />
        <Button small grow title={t('enquiries.sort')} onPress={() => navigation.navigate('EnquiryForm', { id })} />
      </Row>
    );
  }
  if (!contact) return null;
  return (
    <Row wrap>
      <Button
        small
        kind="outline"
        title={t('enquiries.viewing')}
        label={t('enquiries.bookViewing')}
        onPress={() => navigation.navigate('AppointmentForm', { defaults: { kind: 'viewing', contactId, propertyId } })}
      />
      <Button
        small
        kind="outline"
        title={t('enquiries.search')}
        label={t('searches.add')}
        onPress={() => navigation.navigate('SearchForm', { contactId, likePropertyId: propertyId })}
      />
      <Row gap="none" justify="flex-end" style={styles.reach}>
        {email ? (
          <IconButton icon="mail" tone="blue" label={t('enquiries.writeTo', { name: contact.name })} onPress={write} />
        ) : null}
        {phone ? <CallButton contact={{ ...contact, phone }} /> : null}
      </Row>
    </Row>
  );
}
