import { useState } from 'react';
import { PRINT_LAYOUTS } from '@linteau/core/listing/printAds.js';
import { Button, Notice, ProgressBar, Row, Sheet, Stack, Text, useOverlay } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import LayoutPicker from './LayoutPicker.js';
import { usePrintBatch } from './usePrintBatch.js';

function PrintSheet({ propertyIds, onClose }) {
  const { t } = useWords();
  const [layout, setLayout] = useState('window');
  const { make, progress, failure } = usePrintBatch({ propertyIds, layout });
  const { columns, rows } = PRINT_LAYOUTS[layout];
  const count = propertyIds.length;
  const step = progress && t(`printing.steps.${progress.step}`, progress);

  return (
    <Sheet
      title={t('printing.layout')}
      subtitle={`${t('printing.ads', { count })} · ${t('printing.pages', { count: Math.ceil(count / (columns * rows)) })}`}
      onClose={onClose}
      footer={
        <Row>
          <Button
            grow
            kind="outline"
            icon="eye-outline"
            title={t('printing.preview')}
            disabled={Boolean(progress)}
            onPress={() => make('preview')}
          />
          <Button
            grow
            icon="share-outline"
            title={t('printing.make')}
            disabled={Boolean(progress)}
            onPress={() => make('share')}
          />
        </Row>
      }
    >
      <LayoutPicker value={layout} onChange={setLayout} />
      <Text as="detail">{t(`printing.about.${layout}`)}</Text>
      {failure ? <Notice tone="red" text={failure} /> : null}
      {progress ? (
        <Stack gap="xs">
          <Text as="label" ink="blue" aria-live="polite">
            {step}
          </Text>
          <ProgressBar share={progress.done / progress.total} label={step} />
        </Stack>
      ) : null}
    </Sheet>
  );
}

/** Gives a function that opens the choice of a layout for these properties, and prints them from there. */
export function usePrintSheet() {
  const show = useOverlay();
  return (propertyIds) => show((close) => <PrintSheet propertyIds={propertyIds} onClose={close} />);
}
