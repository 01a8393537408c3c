import { Pressable, StyleSheet } from 'react-native';
import { colors, shadows, sizes } from '../theme';
import Icon from './Icon';

export default function IconButton({ icon, label, variant = 'plain', color, disabled, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={Boolean(disabled)}
      style={({ pressed }) => [styles.button, styles[variant], (pressed || disabled) && styles.dimmed, style]}
      {...props}
    >
      <Icon name={icon} size={24} color={color ?? (variant === 'brand' ? colors.white : colors.brand)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: sizes.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  brand: { backgroundColor: colors.brand, ...shadows.soft },
  floating: { backgroundColor: colors.white, ...shadows.raised },
  dimmed: { opacity: 0.55 },
});
