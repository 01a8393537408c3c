import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { colors, space } from '../../theme';
import IconButton from '../IconButton';
import Text from '../Text';
import ScaleBar from './ScaleBar';

/** Apple and Google put their own marks in the corner of a phone's map, and those must stay in sight. */
const CLEAR_OF_LOGO = Platform.OS === 'web' ? 0 : 28;

function MapControls({ bottom, metresPerPoint, credit, onFit, onZoom }) {
  const hasZoomButtons = useIsWide() && Platform.OS === 'web';
  return (
    <View style={[styles.controls, { bottom: bottom + space.md }]}>
      <View style={styles.notes}>
        {metresPerPoint > 0 && <ScaleBar metresPerPoint={metresPerPoint} />}
        {Boolean(credit) && (
          <Text variant="caption" style={styles.credit}>
            {credit}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        {hasZoomButtons && <IconButton variant="floating" icon="add" label="Zoom in" onPress={() => onZoom(1)} />}
        {hasZoomButtons && <IconButton variant="floating" icon="remove" label="Zoom out" onPress={() => onZoom(-1)} />}
        {onFit && <IconButton variant="floating" icon="locate" label="Fit the map" onPress={onFit} />}
      </View>
    </View>
  );
}

export default memo(MapControls);

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: space.lg,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  notes: { flex: 1, alignItems: 'flex-start', gap: space.xs, marginBottom: CLEAR_OF_LOGO, pointerEvents: 'none' },
  credit: { paddingHorizontal: space.xs, backgroundColor: colors.frost },
  buttons: { gap: space.sm },
});
