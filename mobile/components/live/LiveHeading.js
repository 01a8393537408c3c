import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsLinked } from '../../store/live/slice';
import { sizes, space } from '../../theme';
import { formatCount } from '../../utils/format';
import Chip from '../Chip';
import Text from '../Text';

const LINKED = { tone: 'info', icon: 'radio', label: 'Live' };
const UNLINKED = { tone: 'alert', icon: 'sync', label: 'Not live' };

/** How many are on shift, under which filters, and whether the screen is being kept current. */
function LiveHeading({ count, filters }) {
  const linked = useSelector(selectIsLinked);
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text variant="title" role="heading" aria-level={2} numberOfLines={1}>
          {count === null ? 'Officers' : `${formatCount(count)} on shift`}
        </Text>
        {filters ? (
          <Text variant="caption" numberOfLines={1}>
            {filters}
          </Text>
        ) : null}
      </View>
      <View role="status">{linked !== null && count !== null && <Chip {...(linked ? LINKED : UNLINKED)} />}</View>
    </View>
  );
}

export default memo(LiveHeading);

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
  },
  words: { flex: 1 },
});
