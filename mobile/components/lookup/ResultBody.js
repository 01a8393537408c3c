import { useIsFocused, useNavigation } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme';
import { describeAge, describeDebt } from '../../utils/lookupWords';
import Banner from '../Banner';
import Button from '../Button';
import DebtAlert from './DebtAlert';
import StatusCards from './StatusCards';
import Verdict from './Verdict';

/** One cue for a lookup, although the phone and then the server each report the debt. */
function useHapticCue(wanted) {
  const given = useRef(false);
  useEffect(() => {
    if (!wanted || given.current) return;
    given.current = true;
    // A phone that cannot vibrate still shows the alert.
    notificationAsync(NotificationFeedbackType.Warning).catch(() => {});
  }, [wanted]);
}

export default function ResultBody({ result, context, onRetry }) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { plate, state, answer, judgement, failure, server } = result;
  const debt = answer.open_violations.count > 0 && describeDebt(answer.open_violations, context);
  const unanswered = server ? null : failure;
  const lookUpIn = (other) => ({
    title: `Look up in ${other}`,
    onPress: () => navigation.replace('PlateResult', { plate, state: other }),
  });
  const blockedIn = judgement.cautions.filter(
    (caution) =>
      caution.type === 'blocked_elsewhere' && !answer.other_states.some((other) => other.state === caution.state),
  );
  useHapticCue(focused && Boolean(debt));
  useAnnouncement(focused && debt && `${debt.title}, ${debt.detail}`);

  return (
    <View style={styles.body}>
      <Verdict judgement={judgement} context={context} offline={unanswered?.offline && answer} spoken={focused} />
      {debt ? (
        <DebtAlert {...debt} onPress={() => navigation.navigate('History', { plate, state, only_open: true })} />
      ) : null}
      {blockedIn.map((caution) => (
        <Button key={caution.state} variant="secondary" icon="swap-horizontal" {...lookUpIn(caution.state)} />
      ))}
      {answer.other_states.map((other) => (
        <Banner
          key={other.state}
          icon="swap-horizontal"
          title={`Same plate in ${other.state} has ${other.count} open`}
          action={lookUpIn(other.state)}
        />
      ))}
      {unanswered && !unanswered.offline ? (
        <Banner
          tone="error"
          title={failure.message}
          message={describeAge(answer, context.now)}
          action={{ title: 'Retry', onPress: onRetry }}
        />
      ) : null}
      <StatusCards result={result} context={context} />
      <Button
        title="View history"
        variant="text"
        icon="time-outline"
        onPress={() => navigation.navigate('History', { plate, state })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
});
