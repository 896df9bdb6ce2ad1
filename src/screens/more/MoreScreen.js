import { StyleSheet } from 'react-native';
import { Body, Grid, HubTile, Mark, Pill, Row, Screen, Stack, Text } from '../../components/index.js';
import { color, radius, shadow } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { useOffered } from '../../navigation/offered.js';
import { useMe } from '../../queries/session.js';
import SyncButton from '../sync/SyncButton.js';

const styles = StyleSheet.create({
  banner: { borderRadius: radius.tile, backgroundColor: color.brand, boxShadow: shadow.heavy },
  mark: { borderRadius: radius.card, backgroundColor: color.glass },
});

export default function MoreScreen({ navigation }) {
  const { t, label } = useWords();
  const { agency, member } = useMe();
  const tiles = useOffered('moreTiles');

  return (
    <Screen title={t('more.title')} actions={<SyncButton />}>
      <Body>
        <Row gap="md" pad="lg" style={styles.banner}>
          <Stack pad="sm" style={styles.mark}>
            <Mark size={32} />
          </Stack>
          <Stack gap="hair" grow>
            <Text as="name" ink="onDark" lines={2}>
              {agency.name}
            </Text>
            <Text as="caption" ink="onDarkMuted" lines={1}>
              {member.displayName}
            </Text>
          </Stack>
          <Pill tone="gold" text={label('role', member.role)} />
        </Row>
        <Grid>
          {tiles.map(({ title, hint, icon, tone, opens }) => (
            <HubTile
              key={title}
              icon={icon}
              tone={tone}
              title={t(title)}
              hint={t(hint)}
              onPress={() => navigation.navigate(...opens)}
            />
          ))}
        </Grid>
      </Body>
    </Screen>
  );
}
