import { memo } from 'react';
import { colors } from '../../theme';
import { Pin } from '../map';

/** Officers too close together to tell apart. Its caption keeps those who need a look from hiding in a crowd. */
function GroupPin({ id, position, count, stale, outside, onPress }) {
  const note = (outside > 0 && `${outside} outside`) || (stale > 0 && `${stale} stale`) || undefined;
  return (
    <Pin
      position={position}
      label={[`Officers: ${count}`, note].filter(Boolean).join(', ')}
      text={count}
      caption={note}
      size={44}
      rim={colors.selected}
      layer={1}
      onPress={() => onPress(id)}
    />
  );
}

export default memo(GroupPin);
