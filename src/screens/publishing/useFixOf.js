import { useNavigation } from '@react-navigation/native';
import { LETTING_BAN } from '@linteau/core/listing/ads.js';
import { banOverrideInput } from '@linteau/core/listing/schemas.js';
import { canEdit, isManager } from '@linteau/core/permissions.js';
import { Notice, useOverlay } from '../../components/index.js';
import { FormSheet, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';

function OverrideSheet({ property, onClose }) {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: banOverrideInput,
    onSubmit: (values) => send('POST', `/properties/${property.id}/letting-override`, values),
  });
  return (
    <FormSheet
      form={form}
      title={t('publishing.overrideTitle')}
      submitTitle={t('publishing.override')}
      onClose={onClose}
    >
      <Notice tone="orange" text={t('publishing.overrideText')} />
      <TextField name="overrideReason" required multiline />
    </FormSheet>
  );
}

/** Gives, for a field that an ad lacks, the function that opens it, or undefined when the member may not change it. */
export function useFixOf(property) {
  const { member } = useMe();
  const navigation = useNavigation();
  const show = useOverlay();
  const forManagers = {
    feeScheduleUrl: () => navigation.navigate('AgencyForm', { field: 'feeScheduleUrl' }),
    agencyEmail: () => navigation.navigate('AgencyForm', { field: 'email' }),
    agencyPhone: () => navigation.navigate('AgencyForm', { field: 'phone' }),
    [LETTING_BAN]: () => show((close) => <OverrideSheet property={property} onClose={close} />),
  };
  return (field) => {
    if (forManagers[field]) return isManager(member) ? forManagers[field] : undefined;
    if (!canEdit(member, property)) return undefined;
    return () =>
      navigation.navigate(field === 'photoKeys' ? 'Photos' : 'PropertyDetailsForm', { id: property.id, field });
  };
}
