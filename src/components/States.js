import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { describeFailure } from '../lib/failures.js';
import { Button, IconButton } from './Button.js';
import { Card } from './Card.js';
import { IconTile } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { ListRow } from './ListRow.js';
import { Text } from './Text.js';

const bone = { backgroundColor: color.recess, borderRadius: radius.mini };
const styles = StyleSheet.create({
  empty: { paddingHorizontal: space.xxl, paddingVertical: space.wide },
  tile: { ...bone, width: 40, height: 40 },
  long: { ...bone, width: '70%', height: 14 },
  short: { ...bone, width: '40%', height: 10 },
});

/** `action` holds the props of the button that says what to do next. A `compact` one is a card's row. */
export function EmptyState({ icon, tone = 'blue', title, hint, action, compact }) {
  if (compact)
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        detail={hint}
        action={
          action ? (
            <IconButton icon={action.icon ?? 'add'} tone="blue" label={action.title} onPress={action.onPress} />
          ) : null
        }
      />
    );
  return (
    <Stack align="center" style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Stack gap="xs">
        <Text as="name" align="center">
          {title}
        </Text>
        {hint ? (
          <Text as="detail" align="center">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {action ? <Button icon="add" small {...action} /> : null}
    </Stack>
  );
}

export function NoResults() {
  const { t } = useWords();
  return (
    <EmptyState icon="search-outline" tone="grey" title={t('common.noResults')} hint={t('common.noResultsHint')} />
  );
}

function LoadFailure({ query, compact }) {
  const { t } = useWords();
  const action = { title: t('common.retry'), icon: 'refresh', onPress: query.refetch };
  return (
    <EmptyState
      compact={compact}
      icon={query.error.status === 0 ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="orange"
      title={t('common.loadFailed')}
      hint={describeFailure(query.error).message}
      action={action}
    />
  );
}

export function Skeleton({ rows = 3, pad }) {
  const { t } = useWords();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} pad={pad}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Stack gap="sm" grow>
              <View style={styles.long} />
              <View style={styles.short} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

/**
 * Calls `children(data)` once a query has any, and until then shows a skeleton or the failure with its retry.
 * A `part` of a screen fails in one row, since its other parts may fail too.
 */
export function Loaded({ query, rows, pad, part, children }) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton rows={rows} pad={pad} />;
  const failure = <LoadFailure query={query} compact={part} />;
  return part ? <Card flush>{failure}</Card> : <Stack pad={pad}>{failure}</Stack>;
}
