import { useState } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';
import { useIsWide } from '../hooks/useIsWide';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useRefetchOnReturn } from '../hooks/useRefetchOnReturn';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { radii, space } from '../theme';
import Button from './Button';
import EmptyState from './EmptyState';
import ListRow from './ListRow';
import Loading from './Loading';
import LoadError from './LoadError';
import TableRow from './TableRow';

const itemsOf = (data) => (Array.isArray(data) ? data : (data?.pages?.flatMap((page) => page.items) ?? data?.items));

/** A list on a phone and, given `columns`, a table on a wide screen. `query` is an RTK Query result. */
export default function DataList({ items, query, keyOf = (item) => item.id, row, columns, onPress, ...parts }) {
  const { header, footer, empty } = parts;
  const asTable = useIsWide() && Boolean(columns);
  const contentStyle = useContentStyle(asTable);
  const refreshControl = usePullToRefresh(query?.refetch);
  useRefetchOnReturn(query);
  // While new filters load, or after they failed, the rows of the old filters would mislead.
  const rows = items ?? itemsOf(query && 'currentData' in query ? query.currentData : query?.data) ?? [];
  const loadMore = () => query?.hasNextPage && !query.isFetching && query.fetchNextPage();

  // In a browser the list's header scrolls away only as far as the column titles, which stay under the page's heading.
  const { top } = useScreenInsets();
  const [aboveTitles, setAboveTitles] = useState(0);
  const hasTitles = asTable && rows.length > 0;
  const sticky = hasTitles && Platform.OS === 'web' && { position: 'sticky', top: top - aboveTitles, zIndex: 1 };

  function renderItem({ item, index }) {
    const style = [index === 0 && !asTable && styles.first, index === rows.length - 1 && styles.last];
    const press = onPress && (() => onPress(item));
    if (asTable) return <TableRow columns={columns} item={item} onPress={press} style={style} />;
    return <ListRow onPress={press} {...row(item)} style={style} />;
  }

  function whenEmpty() {
    if (query?.isFetching) return <Loading />;
    return query?.error ? <LoadError query={query} /> : empty ? <EmptyState {...empty} /> : null;
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={(item) => String(keyOf(item))}
      renderItem={renderItem}
      initialNumToRender={25}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      tabIndex={0}
      onEndReached={() => !query?.error && loadMore()}
      ListHeaderComponentStyle={sticky || undefined}
      ListHeaderComponent={
        <>
          <View onLayout={({ nativeEvent }) => setAboveTitles(nativeEvent.layout.height)}>
            {header ? <View style={styles.header}>{header}</View> : null}
            {query?.error && rows.length > 0 ? <LoadError query={query} stale style={styles.header} /> : null}
          </View>
          {hasTitles ? <TableRow columns={columns} style={styles.first} /> : null}
        </>
      }
      ListEmptyComponent={whenEmpty()}
      ListFooterComponent={
        <View style={styles.footer}>
          {query?.hasNextPage ? (
            <Button title="Show more" variant="text" busy={query.isFetchingNextPage} onPress={loadMore} />
          ) : null}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, marginBottom: space.lg },
  footer: { gap: space.lg, marginTop: space.lg },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card, borderBottomWidth: 0 },
});
