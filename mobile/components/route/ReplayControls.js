import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import RangeInput from '../../device/RangeInput';
import { useFormat } from '../../hooks/useFormat';
import { sizes, space } from '../../theme';
import Button from '../Button';
import { STATES } from '../figures/states';
import IconButton from '../IconButton';
import Text from '../Text';
import { stateAt } from './routeShape';
import TimelineBar from './TimelineBar';

// The controls are drawn on every frame of a replay, and their buttons need not be.
const PlayButton = memo(IconButton);
const SpeedButton = memo(Button);

export default function ReplayControls({ route, shape, replay }) {
  const { from, to, at, playing, speed, seek, toggle, nextSpeed } = replay;
  const format = useFormat();
  const idle = at === null;
  const time = idle ? 'Replay' : format.time(at);
  const state = idle ? `${format.time(from)} – ${format.time(to)}` : STATES[stateAt(shape, at)].label;

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <PlayButton
          variant="brand"
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          onPress={toggle}
        />
        <View style={styles.readout}>
          <Text variant="figure" numberOfLines={1}>
            {time}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {state}
          </Text>
        </View>
        <SpeedButton compact variant="text" title={`${speed}×`} aria-label={`Speed: ${speed}×`} onPress={nextSpeed} />
      </View>
      <View style={styles.scrubber}>
        <TimelineBar route={route} from={from} to={to} />
        <RangeInput
          label="Time in the shift"
          valueText={`${time}, ${state}`}
          value={((at ?? from) - from) / 1000}
          max={(to - from) / 1000}
          onChange={(seconds) => seek(from + seconds * 1000)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  readout: { flex: 1 },
  scrubber: { height: sizes.target, justifyContent: 'center' },
});
