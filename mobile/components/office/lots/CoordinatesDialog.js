import { readBoundary, writeBoundary } from '@lotwarden/rules/boundaryText.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../Button';
import Dialog from '../../Dialog';
import TextField from '../../form/TextField';

export default function CoordinatesDialog({ boundary, onChange, onClose }) {
  const original = writeBoundary(boundary);
  const [text, setText] = useState(original);
  const [problem, setProblem] = useState(null);

  function apply() {
    const read = readBoundary(text);
    if (read.problem) return setProblem(read.problem);
    onChange(read.boundary);
    return onClose();
  }

  return (
    <Dialog title="Type or paste the boundary" dirty={text !== original} onClose={onClose}>
      <TextField
        multiline
        label="Corners or GeoJSON"
        hint="One corner a line, in order around the lot: latitude, longitude. Or paste a GeoJSON polygon."
        value={text}
        onChange={setText}
        error={problem}
        autoCapitalize="none"
        autoCorrect={false}
        inputStyle={styles.input}
      />
      <Button title="Use this boundary" onPress={apply} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: { height: 180 },
});
