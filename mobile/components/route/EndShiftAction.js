import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEndOfficerShiftMutation } from '../../store/oversight';
import { space } from '../../theme';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

/** For a shift that its officer forgot to end. */
export default function EndShiftAction({ shift }) {
  const [asking, setAsking] = useState(false);
  const [endShift] = useEndOfficerShiftMutation();
  return (
    <>
      <Button variant="danger" title="End this shift" onPress={() => setAsking(true)} style={styles.button} />
      <ConfirmDialog
        visible={asking}
        danger
        title="End this shift?"
        message={`${shift.full_name} will no longer be tracked, and must start a new shift to go on.`}
        confirmTitle="End shift"
        onConfirm={() => endShift(shift.id).unwrap()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { margin: space.md },
});
