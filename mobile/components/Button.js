import { useRef, useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../theme';
import Icon from './Icon';
import Text from './Text';

const INK = { primary: colors.white, secondary: colors.brand, danger: colors.danger, text: colors.brand };

/** While a promise from `onPress` is pending, the button shows that it is busy and ignores further taps. */
export default function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  compact,
  style,
  ...props
}) {
  const pending = useRef(false);
  const [waiting, setWaiting] = useState(false);
  const working = Boolean(busy || waiting);
  const ink = disabled ? colors.secondary : INK[variant];
  const filled = variant === 'primary';

  async function press() {
    if (pending.current || busy) return;
    const result = onPress?.();
    if (!result?.then) return;
    pending.current = true;
    setWaiting(true);
    try {
      await result;
    } finally {
      pending.current = false;
      setWaiting(false);
    }
  }

  return (
    <Pressable
      role="button"
      aria-busy={working}
      disabled={Boolean(disabled)}
      onPress={press}
      style={({ pressed, hovered }) => [
        styles.button,
        styles[variant],
        compact && styles.compact,
        (pressed || hovered) && (filled ? styles.filledPressed : styles.pressed),
        disabled && (filled ? styles.filledDisabled : styles.disabled),
        style,
      ]}
      {...props}
    >
      {working ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" color={ink} style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.brand, ...shadows.soft },
  secondary: { borderWidth: 1.5, borderColor: colors.brand },
  compact: { alignSelf: 'flex-start', paddingHorizontal: space.lg },
  pressed: { backgroundColor: colors.wash8 },
  filledPressed: { backgroundColor: colors.brandPressed },
  disabled: { borderColor: colors.outline, backgroundColor: 'transparent' },
  filledDisabled: { backgroundColor: colors.hairline, boxShadow: 'none' },
  title: { flexShrink: 1, textAlign: 'center' },
});
