import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/index.js';
import { tone as tones } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';

const SIDE = 44;
const RING = { cx: SIDE / 2, cy: SIDE / 2, r: 19, strokeWidth: 4, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

const styles = StyleSheet.create({
  box: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export function scoreTone(score) {
  if (score >= 85) return 'green';
  return score >= 70 ? 'blue' : 'orange';
}

export default function Score({ score }) {
  const { t } = useWords();
  const tone = scoreTone(score);
  return (
    <View accessible role="img" aria-label={t('matches.score', { score })} style={styles.box}>
      <View style={styles.ring}>
        <Svg width={SIDE} height={SIDE}>
          <Circle {...RING} stroke={tones[tone].tint} />
          <Circle
            {...RING}
            stroke={tones[tone].ink}
            strokeLinecap="round"
            strokeDasharray={[(AROUND * score) / 100, AROUND]}
          />
        </Svg>
      </View>
      <Text as="control" ink={tone} allowFontScaling={false}>
        {score}
      </Text>
    </View>
  );
}
