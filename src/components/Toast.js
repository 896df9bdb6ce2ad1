import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radius, shadow, space, tone } from '../constants/theme.js';
import { useDevice } from '../lib/device.js';
import { describeFailure } from '../lib/failures.js';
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

export const toast = {
  done: (text1) => Toast.show({ text1, visibilityTime: 2500, props: { tone: 'green', icon: 'checkmark-circle' } }),
  failed: (text1) => Toast.show({ text1, visibilityTime: 5000, props: { tone: 'red', icon: 'alert-circle' } }),
};

export function ToastHost() {
  return <Toast config={LAYOUTS} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}

/** `[run, busy]` for a button outside a form. A failure is shown as a toast. */
export function useAction(work) {
  const { crashes } = useDevice();
  const [busy, setBusy] = useState(false);
  async function run(...args) {
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      const { message, isBug } = describeFailure(error);
      if (isBug) crashes.report(error);
      toast.failed(message);
    } finally {
      setBusy(false);
    }
  }
  return [run, busy];
}
