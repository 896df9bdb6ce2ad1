import { StyleSheet } from 'react-native';
import { Mark, Stack } from '../../components/index.js';
import { color } from '../../constants/theme.js';

const styles = StyleSheet.create({ ground: { backgroundColor: color.night } });

/** The same picture as the system's launch screen, with no text, since the font may still be loading. */
export default function Splash() {
  return (
    <Stack grow align="center" justify="center" style={styles.ground}>
      <Mark size={98} />
    </Stack>
  );
}
