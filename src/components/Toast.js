import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radius, shadow, space, tone } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

// Below the header, whose buttons stay within reach.
const HEADER_CLEARANCE = 68;

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: space.lg,
    borderRadius: radius.small,
    boxShadow: shadow.heavy,
    pointerEvents: 'none',
  },
});

function Banner({ text1, isVisible, props }) {
  if (!isVisible) return null;
  return (
    <Row role="alert" pad="md" style={[styles.toast, { backgroundColor: tone[props.tone].ink }]}>
      <Icon name={props.icon} ink="onDark" />
      <Text as="strong" ink="onDark" grow>
        {text1}
      </Text>
    </Row>
  );
}

const LAYOUTS = { success: (toast) => <Banner {...toast} /> };

let latest = { until: 0 };

function showLatest() {
  const { until, ...content } = latest;
  if (until > Date.now()) Toast.show({ ...content, visibilityTime: until - Date.now() });
}

function announce(text1, milliseconds, props) {
  latest = { text1, props, until: Date.now() + milliseconds };
  showLatest();
  // A phone's screen reader says nothing of a new alert by itself.
  AccessibilityInfo.announceForAccessibility(text1);
}

export const toast = {
  done: (text) => announce(text, 2500, { tone: 'green', icon: 'checkmark-circle' }),
  failed: (text) => announce(text, 5000, { tone: 'red', icon: 'alert-circle' }),
};

/** A modal covers the app's host, so each sheet has its own, which hands its toast down when the sheet closes. */
export function ToastHost() {
  useEffect(() => showLatest, []);
  return <Toast config={LAYOUTS} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}
