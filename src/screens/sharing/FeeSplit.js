import { ProgressBar, Row, Stack, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { SHARING_LOOK } from './looks.js';

export function FeeSplit({ feeSharePct, transaction }) {
  const { t, percent } = useWords();
  const clientsSide = t('sharing.buyersSide', { context: transaction });
  const side = (share, text, align, ink) => (
    <Stack gap="none" grow>
      <Text as="title" ink={ink} align={align}>
        {percent(share)}
      </Text>
      <Text as="caption" align={align}>
        {text}
      </Text>
    </Stack>
  );
  return (
    <Stack gap="sm" pad="lg">
      <Text as="eyebrow">{t('sharing.feeSplit')}</Text>
      <Row align="flex-start">
        {side(feeSharePct, clientsSide, 'left', SHARING_LOOK.tone)}
        {side(100 - feeSharePct, t('sharing.holdersSide'), 'right', 'brand')}
      </Row>
      <ProgressBar share={feeSharePct / 100} tone={SHARING_LOOK.tone} label={clientsSide} />
    </Stack>
  );
}
