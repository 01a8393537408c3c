import { useMemo, useState } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { colors, radii, shadows, space } from '../../theme';
import IconButton from '../IconButton';

const PANEL_WIDTH = { width: '40%', minWidth: 352, maxWidth: 400 };
const SWIPE = 12;
/** A closed card shows this much of its list, if the map keeps at least SMALLEST_MAP. */
const PEEK = 84;
const SMALLEST_MAP = 300;

/**
 * A map with a list. On a wide screen the list stands beside it and the `controls` lie under it. On a phone both are in
 * a card over the map, which a swipe or its button opens. `renderMap` gets the heights that are covered.
 */
export default function MapWithPanel({ name, open, onOpenChange, renderMap, children, ...parts }) {
  const { heading, summary, filters, controls } = parts;
  const isWide = useIsWide();
  const { top, bottom } = useScreenInsets();
  const [height, setHeight] = useState(0);
  const [pinned, setPinned] = useState(0);
  const floor = bottom + space.sm;
  const closed = pinned + (height - top - floor - pinned - PEEK >= SMALLEST_MAP ? PEEK : 0);
  const insets = isWide ? undefined : { top, bottom: floor + closed };
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.abs(dy) > Math.max(SWIPE, Math.abs(dx)),
        onPanResponderRelease: (_, { dy }) => onOpenChange(dy < 0),
      }),
    [onOpenChange],
  );

  if (isWide) {
    return (
      <View style={[styles.wide, { paddingTop: top }]}>
        <View style={styles.fill}>
          {renderMap(insets)}
          {controls ? <View style={styles.under}>{controls}</View> : null}
        </View>
        <View style={styles.side}>
          <View style={styles.heading}>
            <View style={styles.fill}>{heading}</View>
          </View>
          {summary}
          {filters}
          {children}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {renderMap(insets)}
      <View style={[styles.card, { bottom: floor }, open ? { top: top + space.sm } : { height: closed || undefined }]}>
        <View onLayout={({ nativeEvent }) => (open && controls) || setPinned(nativeEvent.layout.height)}>
          <View style={styles.heading} {...swipe.panHandlers}>
            <View style={styles.fill}>{heading}</View>
            <IconButton
              icon={open ? 'chevron-down' : 'chevron-up'}
              label={open ? 'Show the map' : `Show the ${name}`}
              aria-expanded={open}
              onPress={() => onOpenChange(!open)}
              style={styles.toggle}
            />
          </View>
          {summary}
          {!open && controls}
        </View>
        <View inert={!open && closed === pinned} style={styles.list}>
          {open && filters}
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { flex: 1, flexDirection: 'row' },
  side: { ...PANEL_WIDTH, backgroundColor: colors.white, borderLeftWidth: 1, borderLeftColor: colors.hairline },
  under: {
    padding: space.sm,
    paddingTop: space.md,
    backgroundColor: colors.white,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  card: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.white,
    ...shadows.raised,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  toggle: { backgroundColor: colors.wash8 },
  list: { flex: 1, minHeight: 0 },
});
