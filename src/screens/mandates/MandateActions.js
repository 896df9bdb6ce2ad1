import { useNavigation } from '@react-navigation/native';
import { Button, Row, Stack, useOverlay } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import AmendSheet from './AmendSheet.js';
import CancelSheet from './CancelSheet.js';

export default function MandateActions({ mandate }) {
  const { t } = useWords();
  const show = useOverlay();
  const navigation = useNavigation();
  const { propertyId, sellerContactId, sellers, kind, feePct, feePayer } = mandate;
  const defaults = {
    propertyId,
    sellerContactId,
    kind,
    feePct,
    feePayer,
    coSellerContactIds: sellers.slice(1).map(({ contactId }) => contactId),
  };
  const amend = (renewal) => show((close) => <AmendSheet mandate={mandate} renewal={renewal} onClose={close} />);

  return (
    <Stack gap="xs">
      {mandate.status === 'expired' ? (
        <Button title={t('mandates.renewExpired')} onPress={() => navigation.replace('MandateForm', { defaults })} />
      ) : (
        <Row>
          <Button grow kind="outline" title={t('mandates.amend')} onPress={() => amend(false)} />
          <Button grow title={t('mandates.renew')} onPress={() => amend(true)} />
        </Row>
      )}
      <Button
        kind="plain"
        tone="red"
        title={t('mandates.cancel')}
        onPress={() => show((close) => <CancelSheet mandate={mandate} onClose={close} />)}
      />
    </Stack>
  );
}
