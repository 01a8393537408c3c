import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, sizes, space } from '../../theme';
import Button from '../Button';
import Dialog from '../Dialog';
import Icon from '../Icon';
import ListRow from '../ListRow';
import LoadError from '../LoadError';
import Loading from '../Loading';
import Text from '../Text';

/** The shift on show, as a button that lists the officer's others. `query` pages through them, newest first. */
export default function ShiftPicker({ shift, query, onPick }) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const lineOf = (one) => `${format.hours(one)} · ${one.lot_name}`;

  function pick({ id }) {
    setOpen(false);
    onPick(id);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Pick a shift. Showing ${format.date(shift.started_at)}, ${lineOf(shift)}`}
        onPress={() => setOpen(true)}
        style={({ pressed, hovered }) => [styles.button, (pressed || hovered) && styles.pressed]}
      >
        <Icon name="calendar-outline" color={colors.brand} />
        <View style={styles.words}>
          <View style={styles.date}>
            <Text variant="strong" numberOfLines={1}>
              {format.date(shift.started_at)}
            </Text>
            <Icon name="caret-down" size={14} color={colors.brand} />
          </View>
          <Text variant="secondary" numberOfLines={1}>
            {lineOf(shift)}
          </Text>
        </View>
      </Pressable>
      {open && (
        <Dialog title="Pick a shift" onClose={() => setOpen(false)}>
          {query.error && <LoadError query={query} stale />}
          {query.isFetching && !query.currentData && <Loading />}
          <View style={styles.list}>
            {query.currentData?.pages
              .flatMap((page) => page.items)
              .map((one) => (
                <ListRow
                  key={one.id}
                  title={format.date(one.started_at)}
                  subtitle={lineOf(one)}
                  selected={one.id === shift.id}
                  aria-current={one.id === shift.id}
                  onPress={() => pick(one)}
                />
              ))}
          </View>
          {query.hasNextPage && <Button variant="text" title="Show earlier shifts" onPress={query.fetchNextPage} />}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radii.row,
  },
  pressed: { backgroundColor: colors.wash8 },
  words: { flex: 1 },
  date: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  list: { marginHorizontal: -space.lg },
});
