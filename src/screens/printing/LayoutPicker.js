import { StyleSheet } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { PRINT_LAYOUTS } from '@linteau/core/listing/printAds.js';
import { Press, Row, Text } from '../../components/index.js';
import { color, radius, space, tone } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';

const PAGE = { width: 42, height: 58, margin: 3, gap: 2 };

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderColor: color.divider,
    borderRadius: radius.field,
    backgroundColor: color.card,
  },
  chosen: { borderColor: color.selected, backgroundColor: tone.blue.tint },
});

function Miniature({ columns, rows, ink }) {
  const { width, height, margin, gap } = PAGE;
  const cell = { width: (width - 2 * margin) / columns, height: (height - 2 * margin) / rows };
  return (
    <Svg width={width} height={height}>
      <Rect x={0.5} y={0.5} width={width - 1} height={height - 1} rx={3} fill={color.card} stroke={ink} />
      {Array.from({ length: columns * rows }, (_, index) => {
        const x = margin + gap / 2 + (index % columns) * cell.width;
        const y = margin + gap / 2 + Math.floor(index / columns) * cell.height;
        return (
          <G key={index}>
            <Rect x={x} y={y} width={cell.width - gap} height={cell.height - gap} rx={1} fill={color.divider} />
            <Rect
              x={x}
              y={y}
              width={(cell.width - gap) / (rows > columns ? 2 : 1)}
              height={(cell.height - gap) / (rows > columns ? 1 : 2)}
              rx={1}
              fill={ink}
            />
          </G>
        );
      })}
    </Svg>
  );
}

export default function LayoutPicker({ value, onChange }) {
  const { t, label } = useWords();
  return (
    <Row role="radiogroup" aria-label={t('printing.layout')} align="stretch">
      {Object.entries(PRINT_LAYOUTS).map(([layout, grid]) => {
        const on = layout === value;
        return (
          <Press
            key={layout}
            role="radio"
            aria-checked={on}
            onPress={() => onChange(layout)}
            style={[styles.choice, on && styles.chosen]}
          >
            <Miniature {...grid} ink={on ? color.selected : color.outline} />
            <Text as="tag" ink={on ? 'blue' : 'text'} align="center">
              {label('printLayout', layout)}
            </Text>
          </Press>
        );
      })}
    </Row>
  );
}
