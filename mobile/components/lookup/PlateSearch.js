import { vehicleQuery } from '@lotwarden/rules/schemas/vehicles.js';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useZodForm } from '../../hooks/useZodForm';
import { selectLookup, selectUsualState } from '../../store/lookups/selectors';
import { space } from '../../theme';
import Field from '../form/Field';
import PlateField from './PlateField';
import StatePicker from './StatePicker';

// A phone may refuse the focus while the screen above is still sliding away, so it is asked for again after that.
const TRANSITION_MS = 400;

export default function PlateSearch() {
  const navigation = useNavigation();
  const usualState = useSelector(selectUsualState);
  const form = useZodForm(vehicleQuery, { plate: '', state: usualState }, (vehicle) => {
    Keyboard.dismiss();
    navigation.navigate('PlateResult', vehicle);
  });
  const { getValues, reset, setFocus, setValue } = form;

  useEffect(() => {
    if (!getValues('state')) setValue('state', usualState);
  }, [getValues, setValue, usualState]);

  // Back from a result, the form is ready for the next car. Another state is not kept: it would be the wrong one.
  const lookupId = useSelector((state) => selectLookup(state)?.id);
  const handled = useRef(lookupId);
  useFocusEffect(
    useCallback(() => {
      if (lookupId === handled.current) return undefined;
      handled.current = lookupId;
      reset({ plate: '', state: usualState }, { keepFieldsRef: true });
      setFocus('plate');
      const timer = setTimeout(() => setFocus('plate'), TRANSITION_MS);
      return () => clearTimeout(timer);
    }, [lookupId, reset, setFocus, usualState]),
  );

  return (
    <View style={styles.form}>
      <PlateField form={form} />
      <Field form={form} name="state" as={StatePicker} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
});
