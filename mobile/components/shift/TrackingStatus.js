import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ScreenContext } from '../../hooks/useScreenInsets';
import { hasRole, selectUser } from '../../store/session';
import { trackHere } from '../../store/shift/actions';
import { selectTrackingState } from '../../store/shift/selectors';
import { askToTrack, mendAccess } from '../../store/shift/steer';
import { colors, space } from '../../theme';
import Banner from '../Banner';
import TrackingLine from './TrackingLine';
import { TRACKING_BANNERS } from './trackingWords';

const ON_FOOT = ['Patrol', 'MyShift'];
const REMEDIES = { elsewhere: trackHere, start_failed: askToTrack };

/** Says under every header whether tracking is on, and if it is not, why and how to put that right. */
export default function TrackingStatus() {
  const dispatch = useDispatch();
  const { screen } = useContext(ScreenContext);
  const state = useSelector(selectTrackingState);
  const atDesk = hasRole(useSelector(selectUser), 'manager') && !ON_FOOT.includes(screen.name);
  if (atDesk && (state === 'off_shift' || state === 'elsewhere')) return null;

  const banner = TRACKING_BANNERS[state];
  const remedy = () => dispatch((REMEDIES[state] ?? mendAccess)(state));
  return (
    <View style={styles.strip}>
      {banner ? (
        <Banner
          tone="alert"
          icon="location-outline"
          {...banner}
          action={banner.action && { title: banner.action, onPress: remedy }}
          style={styles.banner}
        />
      ) : (
        <TrackingLine state={state} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.hairline },
  banner: { borderRadius: 0, paddingHorizontal: space.gutter },
});
