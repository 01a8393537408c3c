import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { checkConnection, selectIsOffline } from '../store/connection';
import { shadows, sizes, space } from '../theme';
import Banner from './Banner';

/** It floats over the tab bar, or is `docked` on a screen's footer. */
export default function OfflineBanner({ docked }) {
  const dispatch = useDispatch();
  if (!useSelector(selectIsOffline)) return null;
  return (
    <Banner
      tone="brand"
      icon="cloud-offline-outline"
      message="Can’t reach the server"
      action={{ title: 'Retry', onPress: () => dispatch(checkConnection()) }}
      style={docked ? styles.docked : styles.floating}
    />
  );
}

const styles = StyleSheet.create({
  docked: { borderRadius: 0, paddingHorizontal: space.gutter },
  floating: { width: '90%', maxWidth: sizes.dialog, alignSelf: 'center', marginBottom: space.sm, ...shadows.raised },
});
