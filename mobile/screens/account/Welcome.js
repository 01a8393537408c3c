import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../../components/Logo';
import Text from '../../components/Text';
import Wordmark from '../../components/Wordmark';
import { colors, space } from '../../theme';

/** The frame of the screens that come before signing in. */
export default function Welcome({ title, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient role="main" colors={[colors.selected, colors.strip, colors.white]} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, { paddingTop: top + space.xl, paddingBottom: bottom + space.xl }]}
        >
          <View style={styles.brand}>
            <Logo size={72} />
            <Wordmark size={30} />
            <Text variant="secondary">The right ticket, or none at all.</Text>
          </View>
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: 24,
  },
  brand: { alignItems: 'center', gap: space.xs, marginBottom: space.lg },
  title: { textAlign: 'center' },
});
