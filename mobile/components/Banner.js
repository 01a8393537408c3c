import { Pressable, StyleSheet, View } from 'react-native';
import { radii, sizes, space, tones } from '../theme';
import Icon from './Icon';
import Text from './Text';

const ICONS = { blocked: 'hand-left', paid: 'checkmark-circle', alert: 'warning', error: 'alert-circle' };
const URGENT = ['blocked', 'alert', 'error'];

export default function Banner({ tone = 'info', icon, title, message, action, style, children, ...props }) {
  const { background, color } = tones[tone];
  return (
    <View
      role={URGENT.includes(tone) ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }, style]}
      {...props}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={color} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
      {action ? (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="strong" color={color} style={styles.actionTitle}>
            {action.title}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
  },
  words: { flex: 1, gap: 2, paddingVertical: space.md },
  action: { minHeight: sizes.target, minWidth: sizes.target, maxWidth: '35%', justifyContent: 'center' },
  actionTitle: { textDecorationLine: 'underline', textAlign: 'right' },
  pressed: { opacity: 0.6 },
});
