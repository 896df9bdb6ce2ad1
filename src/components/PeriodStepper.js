import { useWords } from '../i18n/useWords.js';
import { IconButton } from './Button.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** A period's name, any children and, if there is an `onStep`, two arrows that call it with -1 or 1. */
export function PeriodStepper({ title, tone, onStep, children }) {
  const { t } = useWords();
  return (
    <Row gap="none">
      <Text as="section" role="heading" aria-level={2} grow>
        {title[0].toUpperCase() + title.slice(1)}
      </Text>
      {children}
      {onStep ? (
        <>
          <IconButton icon="chevron-back" tone={tone} label={t('periods.previous')} onPress={() => onStep(-1)} />
          <IconButton icon="chevron-forward" tone={tone} label={t('periods.next')} onPress={() => onStep(1)} />
        </>
      ) : null}
    </Row>
  );
}
