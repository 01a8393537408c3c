import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { checkConnection, selectIsOffline } from '../store/connection';
import { shadows, sizes, space } from '../theme';
import Banner from './Banner';

export default function OfflineBanner() {
  const dispatch = useDispatch();
  if (!useSelector(selectIsOffline)) return null;
  return (
    <Banner
      tone="brand"
      icon="cloud-offline-outline"
      message="Can’t reach the server"
      action={{ title: 'Retry', onPress: () => dispatch(checkConnection()) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { width: '90%', maxWidth: sizes.dialog, alignSelf: 'center', marginBottom: space.sm, ...shadows.raised },
});
