import { StyleSheet, View } from 'react-native';
import { color, radius, tone as tones } from '../constants/theme.js';

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radius.round, backgroundColor: color.recess, overflow: 'hidden' },
});

/** `share` runs from 0 to 1. */
export function ProgressBar({ share, label, tone = 'blue' }) {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}
