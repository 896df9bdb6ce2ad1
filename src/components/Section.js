import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  heading: { minHeight: space.section },
  headingAction: { marginVertical: -space.sm },
});

export function Section({ title, action, children }) {
  return (
    <Stack>
      <Row style={styles.heading}>
        <Text as="section" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action ? <View style={styles.headingAction}>{action}</View> : null}
      </Row>
      {children}
    </Stack>
  );
}
