import { useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, space } from '../theme';
import DiscardQuestion from './DiscardQuestion';
import IconButton from './IconButton';
import Text from './Text';

/** A centred card. When `dirty`, closing it asks first. */
export default function Dialog({ visible = true, title, onClose, dirty, maxWidth = sizes.dialog, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  if (!visible) return null;

  const close = () => (dirty ? setAsking(true) : onClose());
  function discard() {
    setAsking(false);
    onClose();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={close}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
        <View style={[styles.card, { maxWidth, marginTop: top + space.lg, marginBottom: bottom + space.lg }]}>
          <View style={styles.heading}>
            <Text variant="title" role="heading" aria-level={2} style={styles.title}>
              {asking ? 'Discard your changes?' : title}
            </Text>
            <IconButton icon="close" label="Close" onPress={close} style={styles.close} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} style={styles.scroll}>
            <View style={[styles.body, asking && styles.hidden]}>{children}</View>
            {asking ? (
              <View style={styles.body}>
                <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={discard} />
              </View>
            ) : null}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  card: {
    width: '92%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.white,
    ...shadows.raised,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md, paddingLeft: space.gutter },
  title: { flex: 1 },
  close: { backgroundColor: colors.field },
  scroll: { flexGrow: 0 },
  body: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
  hidden: { display: 'none' },
});
