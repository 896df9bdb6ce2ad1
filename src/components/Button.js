import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { color, radius, size, space, tone as tones } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { Icon } from './Icon.js';
import { Press } from './Press.js';
import { inkOf, Text } from './Text.js';

const centred = { alignItems: 'center', justifyContent: 'center' };
const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  grow: { flexGrow: 1, flexShrink: 1 },
  face: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: 1.5,
  },
  smallFace: { gap: space.xs, minHeight: 36, paddingHorizontal: space.md, borderRadius: radius.small },
  plainFace: { paddingHorizontal: space.none, borderWidth: 0 },
  disc: { ...centred, alignSelf: 'center', width: 36, height: 36, borderRadius: radius.round },
});

/** `kind` is `solid` for a screen's main action, `outline` for others, and `plain` for a link. */
export function Button({
  title,
  label = title,
  icon,
  kind = 'solid',
  tone = kind === 'plain' ? 'blue' : 'navy',
  small,
  grow,
  busy,
  disabled,
  onPress,
}) {
  const ink = kind === 'solid' ? 'onDark' : tone;
  const colours = {
    backgroundColor: kind === 'solid' ? tones[tone].ink : color.clear,
    borderColor: tones[tone].ink,
  };
  return (
    <Press
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.target, grow && styles.grow]}
    >
      <View style={[styles.face, small && styles.smallFace, kind === 'plain' && styles.plainFace, colours]}>
        {busy ? <ActivityIndicator aria-hidden color={inkOf(ink)} /> : null}
        {icon && !busy ? <Icon name={icon} size={small ? 16 : 20} ink={ink} /> : null}
        <Text as={small ? 'control' : 'name'} ink={ink} align="center">
          {title}
        </Text>
      </View>
    </Press>
  );
}

export function IconButton({ icon, label, tone = 'navy', active, disabled, onPress }) {
  return (
    <Press label={label} disabled={disabled} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.disc, { backgroundColor: active ? tones[tone].ink : tones[tone].tint }]}>
        <Icon name={icon} size={19} ink={active ? 'onDark' : tone} />
      </View>
    </Press>
  );
}

export function EditButton({ onPress }) {
  return <IconButton icon="create-outline" label={useWords().t('common.edit')} onPress={onPress} />;
}

/** It reads "Add", and its `label` tells a screen reader what. */
export function AddButton(button) {
  return <Button small icon="add" title={useWords().t('common.add')} {...button} />;
}
