import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Body,
  Card,
  Grid,
  Loaded,
  Notice,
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
import { useOffered, useOfferedParts } from '../../navigation/offered.js';
import { useMe, useTodayDate } from '../../queries/session.js';
import { useToday } from '../../queries/today.js';
import SyncButton from '../sync/SyncButton.js';
import Figure from './Figure.js';

const styles = StyleSheet.create({ greeting: { paddingTop: space.xs } });

// These may hold a hundred rows, and leaving Today would draw them all again before the next screen shows.
const Sections = memo(
  function Sections({ today }) {
    return useOfferedParts('todaySections', { today });
  },
  (_, { isFocused }) => !isFocused,
);

export default function TodayScreen({ navigation }) {
  const { t, date } = useWords();
  const { member } = useMe();
  const todayDate = useTodayDate();
  const query = useToday();
  const figures = useOffered('todayFigures');
  const actions = useOffered('quickActions');
  const isFocused = useIsFocused();

  return (
    <Screen>
      <Body onRefresh={query.refetch}>
        <Row style={styles.greeting}>
          <Stack gap="hair" grow>
            <Text as="eyebrow">{date(todayDate, 'weekday')}</Text>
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
              {query.error && today.date < todayDate ? (
                <Notice tone="orange" text={t('today.outOfDate', { date: date(today.date, 'weekday') })} />
              ) : null}
              <Grid>
                {figures.map((figure) => (
                  <Figure key={figure.title} figure={figure} today={today} />
                ))}
              </Grid>
              <Card>
                <Text as="eyebrow">{t('common.add')}</Text>
                <QuickActions>
                  {actions.map(({ title, hint, icon, tone, opens }) => (
                    <QuickAction
                      key={title}
                      icon={icon}
                      tone={tone}
                      title={t(title)}
                      label={t(hint)}
                      onPress={() => navigation.navigate(...opens)}
                    />
                  ))}
                </QuickActions>
              </Card>
              <Sections today={today} isFocused={isFocused} />
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
