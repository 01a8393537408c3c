import { useFormat } from '../../hooks/useFormat';
import { STATES } from '../figures/states';
import { stateAt } from './routeShape';
import { useClock } from './useReplay';

/** The replay's time and what the officer was doing then; before it is first moved, the shift's hours. */
export function useMomentWords(clock, shape) {
  const { time } = useFormat();
  return [
    useClock(clock, ({ at }) => (at === null ? 'Replay' : time(at))),
    useClock(clock, ({ at, from, to }) =>
      at === null ? `${time(from)} – ${time(to)}` : STATES[stateAt(shape, at)].label,
    ),
  ];
}
