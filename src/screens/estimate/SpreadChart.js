import Svg, { Line, Rect } from 'react-native-svg';
import { Card, Row, Stack, Text } from '../../components/index.js';
import { color, tone } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';

const HEIGHT = 110;
const TALLEST = 98;
const BAR_SHARE = 0.84;

/** A bar for each step of price per m². Those within the estimate's range are coloured. */
export default function SpreadChart({ steps, estimate, surfaceM2 }) {
  const { t, money } = useWords();
  const [from, to] = [steps[0].from, steps.at(-1).to];
  const [median, low, high] = [estimate.price, estimate.low, estimate.high].map((price) => price / surfaceM2);
  const peak = Math.max(...steps.map(({ count }) => count));
  const percent = (share) => `${100 * share}%`;
  const medianAt = percent((median - from) / (to - from));
  const spoken = steps.map(
    (step) => `${t('estimate.range', { low: money(step.from), high: money(step.to) })}, ${step.count}`,
  );

  return (
    <Card>
      <Stack gap="xs" accessible role="img" aria-label={spoken.join('. ')}>
        <Svg width="100%" height={HEIGHT}>
          {steps.map((step, index) => (
            <Rect
              key={step.from}
              x={percent((index + (1 - BAR_SHARE) / 2) / steps.length)}
              y={HEIGHT - (TALLEST * step.count) / peak}
              width={percent(BAR_SHARE / steps.length)}
              height={HEIGHT}
              rx={4}
              fill={step.to > low && step.from <= high ? tone.teal.ink : color.divider}
            />
          ))}
          <Line x1={0} x2="100%" y1={HEIGHT} y2={HEIGHT} stroke={color.outline} strokeWidth={2} />
          <Line x1={medianAt} x2={medianAt} y1={0} y2={HEIGHT} stroke={color.accent} strokeWidth={2.5} />
        </Svg>
        <Row justify="space-between">
          {[from, (from + to) / 2, to].map((price) => (
            <Text key={price} as="caption">
              {money(price)}
            </Text>
          ))}
        </Row>
      </Stack>
      <Text as="caption">{t('estimate.spreadHint')}</Text>
    </Card>
  );
}
