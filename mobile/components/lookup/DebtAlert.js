import { Pressable, StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

const { background, color } = tones.alert;

export default function DebtAlert({ title, detail, onPress }) {
  return (
    <View role="alert">
      <Pressable
        role="button"
        accessibilityHint="Opens the list of these violations"
        onPress={onPress}
        style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
      >
        <Icon name="alert-circle" size={30} color={color} />
        <View style={styles.words}>
          <Text variant="title" color={color} style={styles.title}>
            {title}
          </Text>
          <Text variant="strong" color={color}>
            {detail}
          </Text>
        </View>
        <Icon name="chevron-forward" color={color} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: color,
    backgroundColor: background,
  },
  pressed: { opacity: 0.7 },
  words: { flex: 1 },
  title: { fontWeight: '800' },
});
