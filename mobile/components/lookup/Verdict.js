import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radii, shadows, space, tones } from '../../theme';
import { describeAge, describeCaution, describeVerdict } from '../../utils/lookupWords';
import Icon from '../Icon';
import Text from '../Text';
import Caution from './Caution';
import PlateTag from './PlateTag';

const LOOKS = {
  blocked: { tone: tones.blocked, icon: 'hand-left' },
  covered: { tone: tones.paid, icon: 'checkmark-circle' },
  caution: { tone: tones.caution, icon: 'warning' },
  unpaid: { tone: tones.brand, icon: 'close-circle' },
  checking: { tone: tones.info },
};

/** The one answer, with its reasons, to be read at arm's length. `offline` is the phone's own answer, if that is all. */
export default function Verdict({ judgement, context, offline, spoken }) {
  const { tone, icon } = LOOKS[judgement.verdict];
  const { title, detail } = describeVerdict(judgement, context);
  const cautions = judgement.cautions
    .filter(({ type }) => !(offline && type === 'unknown'))
    .map((caution) => ({ caution, ...describeCaution(caution, context) }));
  const isNarrow = useIsNarrow();
  useAnnouncement(spoken && judgement.verdict !== 'checking' && title);

  return (
    <View testID="verdict" style={[styles.panel, { backgroundColor: tone.background }]}>
      <View style={styles.top}>
        <View style={styles.tag}>
          <PlateTag plate={context.plate} state={context.state} />
        </View>
        {icon ? (
          <Icon name={icon} size={40} color={tone.color} />
        ) : (
          <ActivityIndicator size="large" color={tone.color} aria-hidden />
        )}
      </View>
      <View role="status" style={styles.words}>
        <Text
          variant="verdict"
          color={tone.color}
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={1.4}
          style={isNarrow && styles.narrow}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="strong" color={tone.color}>
            {detail}
          </Text>
        ) : null}
        {cautions.map((props, i) => (
          <Caution key={i} plate={context.plate} {...props} />
        ))}
        {offline ? (
          <Caution title="Offline – partner status unknown" detail={describeAge(offline, context.now)} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.lg, borderRadius: radii.dialog, ...shadows.soft },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tag: { flex: 1, minWidth: 0 },
  narrow: { fontSize: 25 },
  words: { gap: space.xs },
});
