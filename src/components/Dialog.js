import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, shadow, space } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { Button } from './Button.js';
import { Stack } from './Layout.js';
import { OverlayModal, useOverlay } from './Overlay.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: space.xxl, backgroundColor: color.scrim },
  dialog: { flexShrink: 1, borderRadius: radius.panel, backgroundColor: color.card, boxShadow: shadow.heavy },
});

function Dialog({ title, text, confirm, dismiss, tone = 'red', onClose }) {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <OverlayModal label={title} onBack={() => onClose(false)}>
      <View style={[styles.scrim, { paddingVertical: Math.max(top, bottom) + space.lg }]}>
        <Stack pad="xl" style={styles.dialog}>
          <Text as="section" role="heading">
            {title}
          </Text>
          <ScrollView alwaysBounceVertical={false}>
            <Text ink="muted">{text}</Text>
          </ScrollView>
          <Stack gap="xs">
            <Button title={confirm} tone={tone} onPress={() => onClose(true)} />
            <Button title={dismiss ?? t('common.cancel')} kind="plain" tone="navy" onPress={() => onClose(false)} />
          </Stack>
        </Stack>
      </View>
    </OverlayModal>
  );
}

/** `await confirm({title, text, confirm})` is true when the user agrees. */
export function useConfirm() {
  const show = useOverlay();
  return (question) => show((close) => <Dialog {...question} onClose={close} />);
}

/** Asks before typed text is thrown away. */
export function useConfirmDiscard() {
  const { t } = useWords();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('form.leaveTitle'),
      text: t('form.leaveText'),
      confirm: t('form.leave'),
      dismiss: t('form.stay'),
    });
}
