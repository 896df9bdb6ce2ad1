import { CHANNELS, sendInput } from '@linteau/core/messages.js';
import { isAutomatic } from '@linteau/core/messaging/builtInTemplates.js';
import { checkTemplate } from '@linteau/core/messaging/templates.js';
import { Facts, Stack, StepCard, useOverlay } from '../../components/index.js';
import { FormScreen, SegmentedField, SelectField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTemplates } from '../../queries/messages.js';
import { useMe } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';
import PropertyField from '../properties/PropertyField.js';
import { CHANNEL_LOOKS } from './looks.js';
import PreviewSheet from './PreviewSheet.js';
import RecipientsField from './RecipientsField.js';
import TextFields from './TextFields.js';

/** Its params may give `contactIds`, `propertyId` and `channel`, or `addressees`, `{name, postalAddress}`, for a letter. */
export default function ComposeScreen({ route }) {
  const { t, label, options } = useWords();
  const send = useSend();
  const show = useOverlay();
  const templates = (useTemplates(useMe().agency.language).data ?? []).filter((template) => !isAutomatic(template));
  const { contactIds = [], addressees, propertyId, channel = addressees ? 'letter' : 'email' } = route.params ?? {};

  const form = useAppForm({
    schema: sendInput,
    defaults: { contactIds, addressees, propertyId, channel },
    prepare: (values) => (values.channel === 'sms' ? { ...values, subject: null } : values),
    onSubmit: async (values) => ({ values, preview: await send('POST', '/messages/preview', checkTemplate(values)) }),
  });
  const [chosenChannel, chosenIds, templateId, body] = form.watch(['channel', 'contactIds', 'templateId', 'body']);

  function applyTemplate(id) {
    const template = templates.find((candidate) => candidate.id === id);
    for (const field of addressees ? ['subject', 'body'] : ['channel', 'subject', 'body'])
      form.set(field, template[field]);
  }

  return (
    <FormScreen
      form={form}
      title={t('compose.title')}
      submitTitle={t('compose.preview')}
      review={(result) => show((close) => <PreviewSheet {...result} onClose={close} />)}
    >
      <Stack>
        <StepCard number={1} title={t('compose.steps.start')} done={Boolean(templateId)}>
          <SelectField
            name="templateId"
            hint={t('compose.templateHint')}
            options={templates.map((one) => ({
              value: one.id,
              label: one.name,
              detail: label('channel', one.channel),
              ...CHANNEL_LOOKS[one.channel],
            }))}
            onPick={applyTemplate}
          />
          <PropertyField />
        </StepCard>
        <StepCard number={2} title={t('compose.steps.who')} done={Boolean(addressees) || chosenIds.length > 0}>
          {addressees ? (
            <Facts facts={addressees.map(({ name, postalAddress }) => [name, postalAddress])} />
          ) : (
            <>
              <RecipientsField />
              <SegmentedField name="channel" options={options('channel', CHANNELS)} />
            </>
          )}
        </StepCard>
        <StepCard number={3} title={t('compose.steps.text')} done={Boolean(body)}>
          <TextFields form={form} channel={chosenChannel} />
        </StepCard>
      </Stack>
    </FormScreen>
  );
}
