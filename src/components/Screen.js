import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, shadow, space } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { useKeyboardHeight } from '../lib/useKeyboardHeight.js';
import { IconButton } from './Button.js';
import { Row, Stack } from './Layout.js';
import { SavedCopyBar } from './SavedCopyBar.js';
import { Tabs } from './Tabs.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  top: { backgroundColor: color.card, borderBottomWidth: 1, borderColor: color.recess },
  bar: { minHeight: 60, paddingHorizontal: space.lg, paddingVertical: space.sm },
  barWithBack: { paddingLeft: space.md },
  // The tabs' rule lies on the header's own when nothing comes between them.
  tabs: { marginBottom: -1 },
  tools: { paddingBottom: space.xs },
  toolsUnderTabs: { paddingTop: space.sm },
  content: { flex: 1 },
  footer: { backgroundColor: color.card, boxShadow: shadow.upward, paddingHorizontal: space.lg, paddingTop: space.md },
  body: { gap: space.xl, padding: space.lg, paddingBottom: space.wide },
});

/** The frame of a screen: the header with its `actions`, `tabs` (the props of Tabs) and `tools`, the content, and a fixed `footer`. */
export function Screen({ title, subtitle, actions, tabs, tools, footer, children }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const foot = isTab ? 0 : Math.max(keyboard, insets.bottom);

  return (
    <View style={[styles.page, { paddingBottom: footer ? 0 : foot }]}>
      <View style={[title ? styles.top : null, { paddingTop: insets.top }]}>
        {title ? (
          <Row style={[styles.bar, !isTab && styles.barWithBack]}>
            {isTab ? null : <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />}
            <Stack gap="none" grow>
              <Text as="title" role="heading" lines={1}>
                {title}
              </Text>
              {subtitle ? (
                <Text as="caption" lines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <Row gap="xs">{actions}</Row>
          </Row>
        ) : null}
        {tabs ? (
          <View style={styles.tabs}>
            <Tabs {...tabs} />
          </View>
        ) : null}
        {tools ? <View style={[styles.tools, tabs ? styles.toolsUnderTabs : null]}>{tools}</View> : null}
      </View>
      <SavedCopyBar />
      <View style={styles.content}>{children}</View>
      {footer ? (
        <Stack gap="sm" style={[styles.footer, { paddingBottom: foot + space.md }]}>
          {footer}
        </Stack>
      ) : null}
    </View>
  );
}

/** Props that make a scrolling view call `refetch` when pulled down. */
export function usePullToRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}

const ScrollerContext = createContext(null);

/** A child of a Body, at which the screen opens if it is `wanted` then. */
export function Anchor({ wanted, children }) {
  const scroller = useContext(ScrollerContext);
  const isDue = useRef(wanted);
  // Room to scroll to before the content has loaded, which also keeps the screen still when the content changes.
  const minHeight = useWindowDimensions().height / 2;

  function reach({ nativeEvent }) {
    if (isDue.current) scroller.current.scrollTo({ y: nativeEvent.layout.y, animated: false });
    isDue.current = false;
  }

  return (
    <View onLayout={reach} style={wanted ? { minHeight } : null}>
      {children}
    </View>
  );
}

/** A screen's scrolling content. */
export function Body({ onRefresh, children }) {
  const pull = usePullToRefresh(onRefresh);
  const scroller = useRef(null);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
      refreshControl={onRefresh ? <RefreshControl {...pull} /> : undefined}
    >
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}
