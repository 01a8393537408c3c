import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import TextField from '../form/TextField';

const PAUSE_MS = 300;

/** Calls `onSearch` when the typing pauses, with undefined for no text. It is for plates unless `ofNames`. */
export default function SearchField({ label, value = '', ofNames, onSearch }) {
  const [typed, setTyped] = useState(null);
  const search = useEffectEvent(() => onSearch(typed.trim() || undefined));

  useEffect(() => {
    if (typed === null) return undefined;
    const timer = setTimeout(() => search(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  // A value set from outside, as by Clear or by Back, replaces what was typed.
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (!typed?.trim().startsWith(value) || !value) setTyped(null);
  }

  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      value={typed ?? value}
      onChange={setTyped}
      maxLength={40}
      autoCapitalize={ofNames ? 'none' : 'characters'}
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 200 },
  input: { backgroundColor: colors.white },
});
