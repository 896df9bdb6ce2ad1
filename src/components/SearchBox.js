import { useEffect, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { color, radius, size, space, type } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { useSettled } from '../lib/useSettled.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.lg, marginVertical: space.xs },
  box: { paddingLeft: space.md, borderRadius: radius.small, backgroundColor: color.recess },
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    color: color.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

/** Calls `onSearch`, which must be stable, with the words once typing pauses, or with undefined when there are none. */
export function SearchBox({ placeholder, flush, onSearch }) {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const settled = useSettled(typed.trim());
  useEffect(() => {
    onSearch(settled || undefined);
  }, [settled, onSearch]);

  return (
    <Row style={[styles.box, !flush && styles.inset]}>
      <Icon name="search" size={16} ink="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={color.muted}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={200}
        value={typed}
        onChangeText={setTyped}
        style={styles.input}
      />
      {typed ? <IconButton icon="close" tone="grey" label={t('common.clear')} onPress={() => setTyped('')} /> : null}
    </Row>
  );
}
