import { useState } from 'react';
import { Button, Icon, ListRow, RowGroup, Sheet, Stack, Text } from '../components/index.js';
import { useValueText } from '../i18n/useValueText.js';
import { useWords } from '../i18n/useWords.js';

// Half of one pin and half of another would be a place that nobody chose.
const choiceOf = (field) => (field === 'lng' ? 'lat' : field);

/** Shows both values of each field in conflict, and closes with the fields in which the user keeps their own. */
export default function ConflictSheet({ entry, onClose }) {
  const { t, field: fieldName } = useWords();
  const valueText = useValueText(entry.resource);
  const [choices, setChoices] = useState({});
  const { conflicts } = entry.refusal;
  const sideOf = (field) => choices[choiceOf(field)];
  const keep = () => onClose(conflicts.map(({ field }) => field).filter((field) => sideOf(field) === 'mine'));

  return (
    <Sheet
      title={t('conflict.title')}
      subtitle={entry.label}
      onClose={onClose}
      footer={
        <Button title={t('conflict.keep')} disabled={!conflicts.every(({ field }) => sideOf(field))} onPress={keep} />
      }
    >
      <Text ink="muted">{t('conflict.explanation')}</Text>
      {conflicts.map(({ field, ...values }) => (
        <Stack key={field} gap="sm" role="radiogroup" aria-label={fieldName(field)}>
          <Text as="eyebrow">{fieldName(field)}</Text>
          <RowGroup>
            {['mine', 'theirs'].map((side) => (
              <ListRow
                key={side}
                role="radio"
                aria-checked={sideOf(field) === side}
                title={t(`conflict.${side}`)}
                trailing={<Icon name={sideOf(field) === side ? 'radio-button-on' : 'radio-button-off'} ink="blue" />}
                onPress={() => setChoices({ ...choices, [choiceOf(field)]: side })}
              >
                <Text>{valueText(field, values[side])}</Text>
              </ListRow>
            ))}
          </RowGroup>
        </Stack>
      ))}
    </Sheet>
  );
}
