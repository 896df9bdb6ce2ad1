import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Mark, Row, Stack, Text } from '../../components/index.js';
import { color, radius, space } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { useKeyboardHeight } from '../../lib/useKeyboardHeight.js';

const RINGS = [
  { side: 88, opacity: 0.55 },
  { side: 112, opacity: 0.28 },
  { side: 138, opacity: 0.14 },
];

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  crest: { flexGrow: 1, paddingBottom: space.xxl, paddingHorizontal: space.lg },
  rings: { width: 138, height: 138, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radius.round, borderWidth: 1, borderColor: color.accent },
  panel: {
    padding: space.xxl,
    paddingTop: space.none,
    borderTopLeftRadius: radius.entrance,
    borderTopRightRadius: radius.entrance,
    backgroundColor: color.page,
  },
  beam: { height: 3, marginHorizontal: space.xxl, marginBottom: space.sm, backgroundColor: color.accent },
});

export default function EntranceFrame({ title, subtitle, onBack, children }) {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();

  return (
    <LinearGradient
      colors={[color.abyss, color.brand]}
      locations={[0, 0.6]}
      style={[styles.fill, { paddingBottom: keyboard }]}
    >
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Stack gap="xs" align="center" justify="center" style={[styles.crest, { paddingTop: insets.top + space.xl }]}>
          {keyboard > 0 ? null : (
            <View style={styles.rings}>
              {RINGS.map(({ side, opacity }) => (
                <View key={side} style={[styles.ring, { width: side, height: side, opacity }]} />
              ))}
              <Mark size={52} />
            </View>
          )}
          <Text as="display" ink="onDark">
            Linteau
          </Text>
          <Text as="eyebrow" ink="accent" align="center">
            {t('entrance.tagline')}
          </Text>
        </Stack>
        <Stack gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + space.xxl }]}>
          <View style={styles.beam} />
          <Stack gap="xs">
            <Row>
              {onBack ? <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} /> : null}
              <Text as="headline" role="heading" grow>
                {title}
              </Text>
            </Row>
            <Text as="detail">{subtitle}</Text>
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </LinearGradient>
  );
}
