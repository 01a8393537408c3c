import { StyleSheet, View } from 'react-native';
import { printDocument, SHARE_TITLE, shareDocument } from '../../device/print';
import { useAction } from '../../hooks/useAction';
import { space } from '../../theme';
import Banner from '../Banner';
import Button from '../Button';

export default function PrintButtons({ title, makeDocument }) {
  const { run, error } = useAction((output) => output(makeDocument()));
  return (
    <>
      {error ? <Banner tone="error" title="That did not work" message={error.message} /> : null}
      <View style={styles.pair}>
        <Button title={title} icon="print-outline" onPress={() => run(printDocument)} style={styles.button} />
        <Button title={SHARE_TITLE} variant="secondary" onPress={() => run(shareDocument)} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
});
