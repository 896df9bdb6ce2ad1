import { StyleSheet } from 'react-native';
import {
  Avatar,
  Body,
  Card,
  FigureTile,
  Grid,
  Loaded,
  Press,
  QuickAction,
  QuickActions,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/index.js';
import { size, space } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { useOffered } from '../../navigation/offered.js';
import { useMe, useTodayDate } from '../../queries/session.js';
import { useToday } from '../../queries/today.js';
import SyncButton from '../sync/SyncButton.js';

const styles = StyleSheet.create({ greeting: { paddingTop: space.xs } });

export default function TodayScreen({ navigation }) {
  const { t, date } = useWords();
  const { member } = useMe();
  const query = useToday();
  const figures = useOffered('todayFigures');
  const actions = useOffered('quickActions');
  const sections = useOffered('todaySections');

  return (
    <Screen>
      <Body onRefresh={query.refetch}>
        <Row style={styles.greeting}>
          <Stack gap="hair" grow>
            <Text as="eyebrow">{date(useTodayDate(), 'weekday')}</Text>
            <Text as="figure" role="heading" lines={1}>
              {t('today.greeting', { name: member.displayName.split(' ')[0] })}
            </Text>
          </Stack>
          <SyncButton />
          <Press label={t('settings.title')} onPress={() => navigation.navigate('Settings')}>
            <Avatar name={member.displayName} size={size.touch} />
          </Press>
        </Row>
        <Loaded query={query} rows={4}>
          {(today) => (
            <>
              <Grid>
                {figures.map(({ title, icon, tone, count, opens }) => (
                  <FigureTile
                    key={title}
                    icon={icon}
                    tone={tone}
                    figure={count(today) > 99 ? '99+' : count(today)}
                    label={t(title, { count: count(today) })}
                    onPress={() => navigation.navigate(...opens)}
                  />
                ))}
              </Grid>
              <Card>
                <QuickActions>
                  {actions.map(({ title, icon, tone, opens }) => (
                    <QuickAction
                      key={title}
                      icon={icon}
                      tone={tone}
                      title={t(title)}
                      onPress={() => navigation.navigate(...opens)}
                    />
                  ))}
                </QuickActions>
              </Card>
              {sections.map(({ order, Section }) => (
                <Section key={order} today={today} />
              ))}
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
