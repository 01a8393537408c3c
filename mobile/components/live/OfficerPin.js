import { memo } from 'react';
import { colors } from '../../theme';
import { initialsOf } from '../../utils/format';
import { Pin } from '../map';
import { FRESHNESS, seenWords, warningsOf } from './officerStatus';

function OfficerPin({ officer, freshness, age, onPress }) {
  const { color, ink } = FRESHNESS[freshness];
  const warnings = warningsOf(officer);
  return (
    <Pin
      position={officer.position}
      label={[officer.full_name, seenWords(age), ...warnings].join(', ')}
      text={initialsOf(officer.full_name)}
      caption={[age, officer.outside_lot && 'outside', officer.position.mocked && 'mock'].filter(Boolean).join(' · ')}
      badge={warnings.length > 0 ? colors.danger : undefined}
      size={44}
      color={color}
      ink={ink}
      layer={2}
      onPress={() => onPress(officer)}
    />
  );
}

export default memo(OfficerPin);
