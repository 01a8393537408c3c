import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Button from './Button';
import Text from './Text';

export default function Section({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.heading}>
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {isValidElement(action) ? action : action && <Button variant="text" compact {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
