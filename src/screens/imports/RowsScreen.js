import { useState } from 'react';
import { IMPORT_LIMITS } from '@linteau/core/imports.js';
import { Card, Pill, RecordList, Row, Screen, Stack, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useImportRows } from '../../queries/imports.js';
import { OUTCOME_TONES } from './looks.js';

const WORST_FIRST = ['rejected', 'merged', 'imported'];

function RowCard({ row: { line, outcome, summary, reason } }) {
  const { t } = useWords();
  return (
    <Card>
      <Stack gap="xs">
        <Row>
          <Text as="name" lines={2} grow>
            {summary}
          </Text>
          <Pill tone={OUTCOME_TONES[outcome]} text={t('imports.line', { line })} />
        </Row>
        <Text as="detail">{reason ?? t('imports.alreadyKnown')}</Text>
      </Stack>
    </Card>
  );
}

export default function RowsScreen({ route: { params } }) {
  const { t } = useWords();
  const [outcome, setOutcome] = useState(params.outcome);
  const options = WORST_FIRST.map((value) => ({
    value,
    label: t(`imports.tabs.${value}`),
  }));
  return (
    <Screen title={t('imports.rows')} tabs={{ options, value: outcome, onChange: setOutcome }}>
      <RecordList
        query={useImportRows(params.id, outcome)}
        empty={{
          icon: 'checkmark-circle-outline',
          tone: 'green',
          title: t('imports.noRows'),
          hint: t('imports.noRowsHint', IMPORT_LIMITS),
        }}
        renderRow={(row) => <RowCard row={row} />}
      />
    </Screen>
  );
}
