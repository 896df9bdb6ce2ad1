import { useImperativeHandle, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, space } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { useKeyboardHeight } from '../lib/useKeyboardHeight.js';
import { IconButton } from './Button.js';
import { RowGroup } from './Card.js';
import { useConfirmDiscard } from './Dialog.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { ListRow } from './ListRow.js';
import { OverlayModal, OverlayOutlet, useOverlay } from './Overlay.js';
import { Text } from './Text.js';
import { ToastHost } from './Toast.js';

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: color.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: color.page,
    overflow: 'hidden',
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: color.divider,
  },
  head: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});

function Panel({ ref, title, subtitle, tall, dirty, footer, onClose, children }) {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const confirmDiscard = useConfirmDiscard();
  async function dismiss() {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  useImperativeHandle(ref, () => ({ dismiss }));

  return (
    <View style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      <View style={[styles.sheet, tall && styles.tall, { paddingBottom: Math.max(keyboard, insets.bottom) }]}>
        <View style={styles.handle} />
        <Row style={styles.head}>
          <Stack gap="none" grow>
            <Text as="section" role="heading">
              {title}
            </Text>
            {subtitle ? <Text as="caption">{subtitle}</Text> : null}
          </Stack>
          <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
        </Row>
        {tall ? (
          <View style={styles.tall}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </View>
  );
}

/** A bottom sheet, opened by `useOverlay`. A `tall` one fills the screen and leaves scrolling to its content. */
export function Sheet(props) {
  const panel = useRef(null);
  return (
    <OverlayModal label={props.title} onBack={() => panel.current.dismiss()}>
      <Panel ref={panel} {...props} />
      <ToastHost />
      <OverlayOutlet />
    </OverlayModal>
  );
}

/** `await choose({title, options, value})` gives the chosen `{value, label, detail, icon, tone}`, or undefined. */
export function useChoose() {
  const show = useOverlay();
  return ({ title, options, value }) =>
    show((close) => (
      <Sheet title={title} onClose={close}>
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              icon={option.icon}
              tone={option.tone}
              title={option.label}
              detail={option.detail}
              trailing={option.value === value ? <Icon name="checkmark" ink="blue" /> : null}
              onPress={() => close(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    ));
}
