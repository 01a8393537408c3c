import { ScrollView, StyleSheet } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { space } from '../theme';
import Dialog from './Dialog';
import DrawerPanel from './DrawerPanel';

/** Details beside the page on a wide screen, and in a dialog on a phone. */
export default function Drawer({ visible = true, title, onClose, children }) {
  const wide = useIsWide();
  if (!visible) return null;
  if (!wide) {
    return (
      <Dialog title={title} onClose={onClose}>
        {children}
      </Dialog>
    );
  }
  return (
    <DrawerPanel title={title} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
    </DrawerPanel>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.lg, padding: space.gutter },
});
