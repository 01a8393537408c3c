import { memo } from 'react';
import { colors } from '../../theme';
import { initialsOf } from '../../utils/format';
import { Pin } from '../map';
import { FRESHNESS, warningsOf } from './officerStatus';

function OfficerPin({ officer, onPress }) {
  const { freshness, age } = officer;
  const { color, ink } = FRESHNESS[freshness];
  const warnings = warningsOf(officer);
  const initials = initialsOf(officer.full_name);
  const caption = [age, officer.outside_lot && 'outside', officer.position.mocked && 'mock']
    .filter(Boolean)
    .join(' · ');
  return (
    <Pin
      position={officer.position}
      label={[officer.full_name, initials, caption, ...warnings].join(', ')}
      text={initials}
      caption={caption}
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
