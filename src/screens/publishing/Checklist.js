import { useNavigation } from '@react-navigation/native';
import { adviceFor, blockersOf, LETTING_BAN } from '@linteau/core/listing/ads.js';
import { banOverrideInput } from '@linteau/core/listing/schemas.js';
import { canEdit, isManager } from '@linteau/core/permissions.js';
import { Icon, ListRow, Notice, RowGroup, Section, useOverlay } from '../../components/index.js';
import { FormSheet, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe, useTodayDate } from '../../queries/session.js';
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

export default function Checklist({ property, listing, waivedClass }) {
  const { t, label, field: fieldName } = useWords();
  const fixOf = useFixOf(property);
  const blockers = blockersOf(listing, { today: useTodayDate(), waivedClass });
  const fields = [...blockers, ...adviceFor(listing)];
  if (fields.length === 0) return <Notice tone="green" text={t('publishing.complete')} />;

  const hints = { [LETTING_BAN]: 'publishing.banHint', feeScheduleUrl: 'publishing.requiredOfAgency' };
  return (
    <Section title={t('publishing.checklist')}>
      <RowGroup>
        {fields.map((field) => {
          const blocks = blockers.includes(field);
          return (
            <ListRow
              key={field}
              leading={
                <Icon name={blocks ? 'alert-circle' : 'ellipse-outline'} size={22} ink={blocks ? 'red' : 'outline'} />
              }
              title={field === LETTING_BAN ? label('adBlock', field) : fieldName(field)}
              detail={t(hints[field] ?? (blocks ? 'publishing.required' : 'publishing.advised'))}
              onPress={fixOf(field)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
