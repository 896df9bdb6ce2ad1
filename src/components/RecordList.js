import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { Button } from './Button.js';
import { Card, RowGroup } from './Card.js';
import { Stack } from './Layout.js';
import { usePullToRefresh } from './Screen.js';
import { EmptyState, Loaded, NoResults } from './States.js';

const styles = StyleSheet.create({
  content: { padding: space.lg },
  item: { paddingBottom: space.md },
});

// FlashList holds its position by default, which hides a new first row.
const FOLLOW_THE_TOP = { disabled: true };
const idOf = ({ id }) => String(id);

function MoreButton({ query }) {
  const { t } = useWords();
  return query.hasMore ? <Button kind="plain" small title={t('common.more')} onPress={query.loadMore} /> : null;
}

/**
 * A screen's long list, with all its states. `empty` holds an EmptyState's props; `filtered` shows "no results" instead.
 * Rows are recycled, so they must keep no state.
 */
export function RecordList({ query, renderRow, empty, filtered, header }) {
  const pull = usePullToRefresh(query.refetch);
  return (
    <Loaded query={query} rows={5} pad="lg">
      {(items) => (
        <FlashList
          key={query.filters}
          data={items}
          keyExtractor={idOf}
          renderItem={({ item }) => <View style={styles.item}>{renderRow(item)}</View>}
          ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
          ListEmptyComponent={filtered ? <NoResults /> : <EmptyState {...empty} />}
          ListFooterComponent={<MoreButton query={query} />}
          onEndReached={query.loadMore}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={FOLLOW_THE_TOP}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          {...pull}
        />
      )}
    </Loaded>
  );
}

/**
 * A list inside a page that already scrolls. With `keepsAction`, the empty state's button stays under its rows.
 * `inCard` puts all the rows in one card, as a timeline is.
 */
export function InlineList({ query, renderRow, empty, keepsAction, inCard }) {
  const Frame = inCard ? Card : Stack;
  const EmptyFrame = empty.compact ? RowGroup : Fragment;
  return (
    <Loaded part query={query} rows={2}>
      {(items) =>
        items.length === 0 ? (
          <EmptyFrame>
            <EmptyState {...empty} />
          </EmptyFrame>
        ) : (
          <Frame>
            {items.map((item) => (
              <Fragment key={item.id}>{renderRow(item)}</Fragment>
            ))}
            <MoreButton query={query} />
            {keepsAction ? <Button small kind="plain" icon="add" {...empty.action} /> : null}
          </Frame>
        )
      }
    </Loaded>
  );
}
