import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectQueueCounts } from '../store/outbox/summary';
import { colors, radii, sizes, tones } from '../theme';
import Icon from './Icon';
import Text from './Text';

function describe({ waiting, refused }) {
  if (refused > 0) return { icon: 'alert-circle-outline', words: `${refused} refused, needs attention` };
  if (waiting > 0) return { icon: 'cloud-upload-outline', words: `${waiting} waiting` };
  return { icon: 'cloud-done-outline', words: 'all sent' };
}

export default function QueueBadge({ hideWhenEmpty }) {
  const navigation = useNavigation();
  const counts = useSelector(selectQueueCounts, shallowEqual);
  const count = counts.refused || counts.waiting;
  if (hideWhenEmpty && count === 0) return null;

  const { icon, words } = describe(counts);
  const { background } = counts.refused > 0 ? tones.blocked : tones.brand;
  return (
    <Pressable
      role="button"
      aria-label={`Queue: ${words}`}
      onPress={() => navigation.navigate('Queue')}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} size={26} color={background} />
      {count > 0 ? (
        <View aria-hidden style={[styles.count, { backgroundColor: background }]}>
          <Text variant="caption" color={colors.white} allowFontScaling={false} style={styles.number}>
            {count}
          </Text>
        </View>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.55 },
  count: { position: 'absolute', top: 2, right: 0, minWidth: 20, paddingHorizontal: 5, borderRadius: radii.pill },
  number: { fontWeight: '700', lineHeight: 20, textAlign: 'center' },
});
