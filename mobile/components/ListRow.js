import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import Disc from './Disc';
import Icon from './Icon';
import Row from './Row';
import TextOrElement from './TextOrElement';

export default function ListRow({ icon, initials, tone, title, subtitle, trailing, children, ...props }) {
  return (
    <Row {...props}>
      {icon || initials ? <Disc icon={icon} text={initials} tone={tone} /> : null}
      <View style={styles.words}>
        <TextOrElement variant="strong">{title}</TextOrElement>
        <TextOrElement variant="secondary">{subtitle}</TextOrElement>
        {children}
      </View>
      {trailing != null && (
        <View style={styles.trailing}>
          <TextOrElement variant="secondary" style={styles.trailingText}>
            {trailing}
          </TextOrElement>
        </View>
      )}
      {trailing == null && props.onPress ? <Icon name="chevron-forward" size={18} color={colors.outline} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
  trailingText: { textAlign: 'right' },
});
