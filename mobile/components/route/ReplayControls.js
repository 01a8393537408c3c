import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme';
import Button from '../Button';
import IconButton from '../IconButton';
import ReplayReadout from './ReplayReadout';
import Scrubber from './Scrubber';
import TimelineBar from './TimelineBar';
import { useClock } from './useReplay';

export default function ReplayControls({ route, shape, clock }) {
  const playing = useClock(clock, (state) => state.playing);
  const speed = useClock(clock, (state) => state.speed);
  const to = useClock(clock, (state) => state.to);
  const { from } = clock.read();

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <IconButton
          variant="brand"
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          onPress={playing ? clock.pause : clock.play}
        />
        <ReplayReadout clock={clock} shape={shape} />
        <Button compact variant="text" title={`${speed}×`} aria-label={`Speed: ${speed}×`} onPress={clock.nextSpeed} />
      </View>
      <View style={styles.scrubber}>
        <TimelineBar route={route} from={from} to={to} />
        <Scrubber clock={clock} shape={shape} from={from} to={to} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  scrubber: { height: sizes.target, justifyContent: 'center' },
});
