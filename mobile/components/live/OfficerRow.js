import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { initialsOf } from '../../utils/format';
import Chip from '../Chip';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import { FRESHNESS, seenWords, warningsOf } from './officerStatus';

function whereabouts({ tracking, age }) {
  if (!age) return 'No location';
  return tracking ? seenWords(age) : `${seenWords(age)}, tracking off`;
}

function OfficerRow({ officer, onPress, onLocate }) {
  const { color, ink } = FRESHNESS[officer.freshness];
  const warnings = warningsOf(officer);
  return (
    <View style={styles.holder}>
      <Row onPress={() => onPress(officer)} style={onLocate && styles.roomForButton}>
        <View aria-hidden style={[styles.disc, { backgroundColor: color }]}>
          <Text variant="label" color={ink} allowFontScaling={false}>
            {initialsOf(officer.full_name)}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {officer.full_name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {whereabouts(officer)} · {officer.lot_name}
          </Text>
          {warnings.length > 0 && (
            <View style={styles.warnings}>
              {warnings.map((warning) => (
                <Chip key={warning} tone="alert" icon="warning" label={warning} />
              ))}
            </View>
          )}
        </View>
      </Row>
      {onLocate && officer.position && (
        <IconButton
          icon="locate-outline"
          label={`Show ${officer.full_name} on the map`}
          onPress={() => onLocate(officer)}
          style={styles.locate}
        />
      )}
    </View>
  );
}

export default memo(OfficerRow);

const styles = StyleSheet.create({
  holder: { justifyContent: 'center', backgroundColor: colors.white },
  roomForButton: { paddingRight: sizes.target + space.sm },
  disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 2 },
  warnings: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  locate: { position: 'absolute', right: space.sm },
});
