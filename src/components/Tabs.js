import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { color, size, space } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Press } from './Press.js';
import { Text } from './Text.js';

const SIDEWAYS = { start: [0, 0], end: [1, 0] };

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, paddingHorizontal: space.xs, borderBottomWidth: 1, borderColor: color.divider },
  tab: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderColor: color.clear,
  },
  tabOn: { borderColor: color.selected },
  fade: { position: 'absolute', top: 0, bottom: 3, pointerEvents: 'none' },
  before: { left: 0, width: space.wide },
  after: { right: 0, width: size.control, alignItems: 'flex-end', justifyContent: 'center' },
});

/** Underlined tabs that scroll, and fade out where there are more. `ground` names the colour behind them. */
export function Tabs({ options, value, ground = 'card', onChange }) {
  const strip = useRef(null);
  const [{ width = 0, content = 0, offset = 0 }, setView] = useState({});
  const [middles, setMiddles] = useState({});
  const measure = (sizes) => setView((view) => ({ ...view, ...sizes }));

  const [clear, solid] = [`${color[ground]}00`, color[ground]];
  const middle = middles[value];
  useEffect(() => {
    if (middle && width) strip.current.scrollTo({ x: Math.max(0, middle - width / 2) });
  }, [middle, width]);

  return (
    <View>
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => measure({ width: nativeEvent.layout.width })}
        onContentSizeChange={(contentWidth) => measure({ content: contentWidth })}
        onScroll={({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.x })}
      >
        {options.map((option) => (
          <Press
            key={option.label}
            role="tab"
            aria-selected={option.value === value}
            style={[styles.tab, option.value === value && styles.tabOn]}
            onLayout={({ nativeEvent: { layout } }) =>
              setMiddles((known) => ({ ...known, [option.value]: layout.x + layout.width / 2 }))
            }
            onPress={() => onChange(option.value)}
          >
            <Text as="control" ink={option.value === value ? 'blue' : 'muted'}>
              {option.label}
            </Text>
          </Press>
        ))}
      </ScrollView>
      {offset > space.lg ? (
        <LinearGradient
          {...SIDEWAYS}
          colors={[solid, clear]}
          locations={[0.25, 1]}
          style={[styles.fade, styles.before]}
        />
      ) : null}
      {content - offset - width > space.lg ? (
        <LinearGradient {...SIDEWAYS} colors={[clear, solid]} locations={[0, 0.6]} style={[styles.fade, styles.after]}>
          <Icon name="chevron-forward" size={16} ink="muted" />
        </LinearGradient>
      ) : null}
    </View>
  );
}
