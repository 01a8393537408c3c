import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOpenShift } from '../../store/shift/selectors';
import { space } from '../../theme';
import Button from '../Button';
import Text from '../Text';
import OverrideDialog from './OverrideDialog';

/** The two buttons never change places, so that a thumb learns them. The likelier one is filled. */
export default function ResultActions({ plate, state, judgement }) {
  const navigation = useNavigation();
  const onShift = Boolean(useSelector(selectOpenShift));
  const [reason, setReason] = useState();
  const [asking, setAsking] = useState(false);
  const needsOverride = judgement.issue === 'override';
  const override = needsOverride && reason ? { override_reason: reason } : null;
  const canIssue = onShift && (judgement.issue === 'allowed' || Boolean(override));
  const likelyToIssue = canIssue && judgement.verdict !== 'caution';

  function saveReason(text) {
    setReason(text);
    setAsking(false);
  }

  return (
    <>
      {onShift ? null : <Text variant="secondary">Start a shift to issue violations.</Text>}
      {onShift && needsOverride ? (
        <Button
          variant="text"
          icon="create-outline"
          title={reason ? 'Change the reason' : 'Override with a reason'}
          onPress={() => setAsking(true)}
        />
      ) : null}
      <View style={styles.row}>
        <Button
          title="Issue violation"
          variant={likelyToIssue || !canIssue ? 'primary' : 'secondary'}
          disabled={!canIssue}
          onPress={() => navigation.navigate('IssueViolation', { plate, state, ...override })}
          style={styles.button}
        />
        <Button
          title="Next plate"
          variant={likelyToIssue ? 'secondary' : 'primary'}
          onPress={() => navigation.popTo('Tabs', { screen: 'Patrol' })}
          style={styles.button}
        />
      </View>
      {asking ? <OverrideDialog reason={reason} onSave={saveReason} onClose={() => setAsking(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, minHeight: 56, paddingHorizontal: space.sm },
});
