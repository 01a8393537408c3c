import RangeInput from '../../device/RangeInput';
import { useMomentWords } from './useMomentWords';
import { useClock } from './useReplay';

/** A playing thumb moves in steps of about a point: finer ones would cost a layout in every frame, unseen. */
const STEPS = 1000;

export default function Scrubber({ clock, shape, from, to }) {
  const step = Math.max(1, (to - from) / STEPS);
  const elapsed = useClock(clock, ({ at, playing }) => {
    const exact = (at ?? from) - from;
    return playing ? Math.ceil(exact / step) * step : exact;
  });
  return (
    <RangeInput
      label="Time in the shift"
      valueText={useMomentWords(clock, shape).join(', ')}
      value={elapsed / 1000}
      max={(to - from) / 1000}
      onChange={(seconds) => clock.seek(from + seconds * 1000)}
    />
  );
}
