import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** Controls side by side, which wrap on a narrow screen. */
export default function Toolbar({ style, ...props }) {
  return <View style={[styles.toolbar, style]} {...props} />;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
