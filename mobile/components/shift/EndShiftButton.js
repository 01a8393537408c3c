import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { endShift } from '../../store/shift/actions';
import { selectOpenShift } from '../../store/shift/selectors';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

export default function EndShiftButton(props) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const shift = useSelector(selectOpenShift);
  const [asking, setAsking] = useState(false);
  if (!shift) return null;

  async function end() {
    await dispatch(endShift());
    navigation.navigate('ShiftSummary', { id: shift.id });
  }

  return (
    <>
      <Button
        title="End shift"
        variant="danger"
        icon="stop-circle-outline"
        {...props}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title="End your shift?"
        message="Tracking stops at once. Anything not yet sent is kept, and goes out when there is a signal."
        confirmTitle="End shift now"
        onConfirm={end}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
