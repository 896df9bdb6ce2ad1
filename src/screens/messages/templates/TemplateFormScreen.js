import { CHANNELS } from '@linteau/core/messages.js';
import { BUILT_IN_TEMPLATES, isAutomatic, pickBuiltIn, purposeOf } from '@linteau/core/messaging/builtInTemplates.js';
import { templateInput } from '@linteau/core/messaging/templates.js';
import { Button, Card, Stack } from '../../../components/index.js';
import { FormScreen, RecordToEdit, SegmentedField, TextField, useRecordForm, useSave } from '../../../forms/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { TEMPLATE } from '../../../queries/messages.js';
import TextFields from '../TextFields.js';
import LivePreview from './LivePreview.js';

const withoutSmsSubject = (values) => (values.channel === 'sms' ? { ...values, subject: null } : values);

function TemplateForm({ template, language }) {
  const { t, label, options } = useWords();
  const save = useSave(TEMPLATE);
  const form = useRecordForm({
    kind: TEMPLATE,
    schema: templateInput,
    record: template,
    defaults: { channel: 'email', language },
    prepare: withoutSmsSubject,
  });
  const typed = withoutSmsSubject(form.watch());
  const original = template?.builtIn && pickBuiltIn(BUILT_IN_TEMPLATES, template);
  const changed = original ? ['subject', 'body'].filter((field) => typed[field] !== original[field]) : [];

  return (
    <FormScreen
      form={form}
      title={template?.name ?? t('templates.new')}
      subtitle={`${label('channel', typed.channel)} · ${label('language', typed.language)}`}
      removal={
        template && !isAutomatic(template)
          ? { title: template.name, text: t('templates.removeHint'), run: () => save.remove(template) }
          : null
      }
    >
      <Stack>
        <Card>
          {isAutomatic(typed) ? null : <TextField name="name" required />}
          {template ? null : <SegmentedField name="channel" options={options('channel', CHANNELS)} />}
          <TextFields form={form} channel={typed.channel} purpose={purposeOf(typed)} />
        </Card>
        <LivePreview template={typed} />
        {changed.length > 0 ? (
          <Button
            kind="plain"
            small
            title={t('templates.restore')}
            onPress={() => changed.forEach((field) => form.set(field, original[field]))}
          />
        ) : null}
      </Stack>
    </FormScreen>
  );
}

export default function TemplateFormScreen({ route: { params } }) {
  const { field } = useWords();
  return (
    <RecordToEdit kind={TEMPLATE} title={field('templateId')}>
      {(template) => <TemplateForm template={template} language={params.language} />}
    </RecordToEdit>
  );
}
