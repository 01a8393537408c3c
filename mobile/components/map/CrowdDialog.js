import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Dialog from '../Dialog';

/** The rows of what stands behind one pin, too close together for a zoom to part it. */
export default function CrowdDialog({ children, ...dialog }) {
  return (
    <Dialog {...dialog}>
      <View style={styles.list}>{children}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg },
});
