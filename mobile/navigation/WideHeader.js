import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useLater } from '../areas/useLater';
import Logo from '../components/Logo';
import Wordmark from '../components/Wordmark';
import { hasRole, selectUser } from '../store/session';
import { colors, sizes, space } from '../theme';

export default function WideHeader() {
  const { top } = useSafeAreaInsets();
  const isManager = hasRole(useSelector(selectUser), 'manager');
  const { Part: LiveCount } = useLater(isManager && 'LiveCount');
  return (
    <LinearGradient
      role="banner"
      colors={[colors.brand, colors.headerEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[styles.header, { paddingTop: top, height: top + sizes.wideHeader }]}
    >
      <Logo size={36} />
      <Wordmark color={colors.white} />
      <View style={styles.status}>{LiveCount ? <LiveCount /> : null}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.gutter },
  status: { flex: 1, alignItems: 'flex-end' },
});
