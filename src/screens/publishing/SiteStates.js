import { StyleSheet } from 'react-native';
import { IconButton, Pill, Row, Stack, Text, useAction } from '../../components/index.js';
import { color, size, space } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { STATE_TONES } from './looks.js';

const styles = StyleSheet.create({
  list: { marginLeft: space.lg, paddingLeft: space.lg, borderLeftWidth: 2, borderLeftColor: color.divider },
  site: { minHeight: size.touch },
});

/** What an API last said of an ad on each of its sites. */
export default function SiteStates({ sites }) {
  const { t, label } = useWords();
  const [open] = useAction(useDevice().links.open);
  return (
    <Stack gap="none" style={styles.list}>
      {sites.map(({ name, state, detail, url }) => (
        <Row key={name} style={styles.site}>
          <Stack gap="hair" grow>
            <Row wrap gap="xs">
              <Text as="strong">{name}</Text>
              <Pill tone={STATE_TONES[state]} text={label('publicationState', state)} />
            </Row>
            {detail ? <Text as="caption">{detail}</Text> : null}
          </Stack>
          {url ? (
            <IconButton
              icon="open-outline"
              tone="blue"
              label={t('publishing.seeOn', { name })}
              onPress={() => open(url)}
            />
          ) : null}
        </Row>
      ))}
    </Stack>
  );
}
