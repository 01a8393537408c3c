import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSteadyCallback } from '../../hooks/useSteadyCallback';

const SPEEDS = [10, 60, 300, 1200];
/** A tab that was hidden gets no frames, and must not leap ahead when it comes back. */
const LONGEST_FRAME_MS = 250;

/** A clock that runs through a shift. `at` is null until the replay is first played or moved. */
export function useReplay(from, to) {
  const [at, setAt] = useState(null);
  const [wanted, setWanted] = useState(false);
  const [speed, setSpeed] = useState(SPEEDS[1]);
  const focused = useIsFocused();
  const playing = wanted && at < to;

  useEffect(() => {
    if (!playing || !focused) return undefined;
    let last = Date.now();
    let frame = requestAnimationFrame(function advance() {
      const step = Math.min(Date.now() - last, LONGEST_FRAME_MS) * speed;
      last = Date.now();
      setAt((time) => Math.min(to, time + step));
      frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [playing, focused, speed, to]);

  const seek = useCallback((time) => {
    setWanted(false);
    setAt(time);
  }, []);

  const toggle = useSteadyCallback(() => {
    if (!playing && (at === null || at >= to)) setAt(from);
    setWanted(!playing);
  });

  const nextSpeed = useSteadyCallback(() => setSpeed(SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length]));
  return { from, to, at, playing, speed, seek, toggle, nextSpeed };
}
