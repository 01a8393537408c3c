import { useMemo } from 'react';
import { colors } from '../../theme';
import { initialsOf } from '../../utils/format';
import { Line, Pin } from '../map';
import { stateAt, wayTo } from './routeShape';
import { useClock } from './useReplay';

const TAIL_MS = 5 * 60_000;

/** The only layer that changes while a replay runs: the officer, and the last minutes of their way. */
export default function Playhead({ shape, clock, name }) {
  const at = useClock(clock, (state) => state.at);
  const replaying = at !== null;
  const way = wayTo(shape, at ?? Infinity, TAIL_MS);
  const { points, first, last } = way ?? {};
  // The line runs on to the next ping, so that it is redrawn once a ping and a frame only moves the pin along it.
  const tail = useMemo(() => points?.slice(first, last + 1), [points, first, last]);
  if (!way) return null;
  const silent = replaying && stateAt(shape, at) === 'no_signal';
  return (
    <>
      {replaying && <Line points={tail} width={5} raised />}
      <Pin
        position={way.position}
        label={replaying ? 'Position in the replay' : 'Last position'}
        text={name && initialsOf(name)}
        caption={silent ? 'No signal' : undefined}
        size={name ? 36 : 22}
        color={silent ? colors.markerGrey : colors.brand}
        layer={replaying ? 4 : 2}
      />
    </>
  );
}
