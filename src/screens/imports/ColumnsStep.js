import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CONTACT_KINDS } from '@linteau/core/contacts.js';
import { IMPORT_FIELDS, isCommitted, JOINED_FIELDS, missingFields } from '@linteau/core/imports.js';
import {
  Button,
  Divider,
  Icon,
  Notice,
  Press,
  Row,
  Stack,
  StepCard,
  Text,
  useAction,
  useChoose,
} from '../../components/index.js';
import { size, space } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { useSend } from '../../queries/useSend.js';

const FIRST_SHOWN = 12;
const USUAL_MONTHS = [3, 6, 12, 15, 24];
const styles = StyleSheet.create({
  choice: { minHeight: size.touch, justifyContent: 'center', paddingVertical: space.sm },
});

function ChoiceRow({ title, detail, options, value, disabled, onChange }) {
  const choose = useChoose();
  const { label } = options.find((option) => option.value === value);
  async function open() {
    const chosen = await choose({ title, options, value });
    if (chosen && chosen.value !== value) onChange(chosen.value);
  }
  return (
    <Press label={`${title}, ${label}`} disabled={disabled} onPress={open} style={styles.choice}>
      <Row>
        <Stack gap="none" grow>
          <Text as="strong" lines={2}>
            {title}
          </Text>
          {detail ? (
            <Text as="caption" lines={1}>
              {detail}
            </Text>
          ) : null}
        </Stack>
        <Text as="control" ink={value ? 'blue' : 'muted'} align="right" grow>
          {label}
        </Text>
        <Icon name="chevron-down" size={16} ink="muted" />
      </Row>
    </Press>
  );
}

function Columns({ job, refetch }) {
  const { t, field: fieldName, options } = useWords();
  const send = useSend();
  const [showsAll, setShowsAll] = useState(false);
  const [edit, disabled] = useAction(async (changes) => {
    await send('PATCH', `/imports/${job.id}`, changes);
    await refetch({ cancelRefetch: false });
  });

  const fields = job.columns.map(({ field }) => field);
  const fieldOptions = [
    { value: null, label: t('imports.ignored') },
    ...IMPORT_FIELDS[job.kind].map((value) => ({ value, label: fieldName(value) })),
  ];
  function assign(place, chosen) {
    const isTaken = (field) => field === chosen && !JOINED_FIELDS.includes(field);
    const columns = fields.map((field) => (isTaken(field) ? null : field));
    columns[place] = chosen;
    return edit({ columns });
  }
  const monthOptions = [...new Set([null, ...USUAL_MONTHS, job.mandateMonths])].map((value) => ({
    value,
    label: value ? t('imports.months', { count: value }) : t('imports.unknownLength'),
  }));
  const all = job.columns.map((column, place) => ({ ...column, place }));
  const shown = showsAll ? all : all.filter(({ example }) => example).slice(0, FIRST_SHOWN);
  const missing = missingFields(job);

  return (
    <>
      {missing.length > 0 ? (
        <Notice tone="orange" text={t('imports.missing', { fields: missing.map(fieldName).join(', ') })} />
      ) : null}
      <Stack gap="none">
        {shown.map(({ heading, example, field, place }) => (
          <Fragment key={place}>
            <ChoiceRow
              title={heading || t('imports.column', { number: place + 1 })}
              detail={example}
              options={fieldOptions}
              value={field}
              disabled={disabled}
              onChange={(chosen) => assign(place, chosen)}
            />
            <Divider />
          </Fragment>
        ))}
        {shown.length < all.length ? (
          <Button
            kind="plain"
            small
            title={t('imports.allColumns', { total: all.length })}
            onPress={() => setShowsAll(true)}
          />
        ) : null}
        {job.kind === 'contacts' ? (
          <ChoiceRow
            title={fieldName('contactKind')}
            options={options('contactKind', CONTACT_KINDS)}
            value={job.contactKind}
            disabled={disabled}
            onChange={(contactKind) => edit({ contactKind })}
          />
        ) : (
          <ChoiceRow
            title={fieldName('mandateMonths')}
            options={monthOptions}
            value={job.mandateMonths}
            disabled={disabled}
            onChange={(mandateMonths) => edit({ mandateMonths })}
          />
        )}
      </Stack>
    </>
  );
}

export default function ColumnsStep({ job, refetch }) {
  const { t } = useWords();
  const counts = { count: job.columns.filter(({ field }) => field).length, total: job.columns.length };
  return (
    <StepCard number={2} title={t('imports.steps.columns')} done={missingFields(job).length === 0}>
      <Text as="detail">{t('imports.columnsUsed', counts)}</Text>
      {isCommitted(job) ? null : <Columns job={job} refetch={refetch} />}
    </StepCard>
  );
}
