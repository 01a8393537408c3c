import { createSignal } from '../../utils/createSignal';

const SPEEDS = [10, 60, 300, 1200];
/** A tab that was hidden gets no frames, and must not leap ahead when it comes back. */
const LONGEST_FRAME_MS = 250;

/**
 * A clock that runs through a shift. It lives outside React, so that a frame redraws only what shows the time. Its
 * state is `{from, to, at, playing, speed}`, and `at` is null until the replay is first played or moved.
 */
export function createReplayClock(from, to) {
  const { listen, emit } = createSignal();
  let state = { from, to, at: null, playing: false, speed: SPEEDS[1] };
  let frame;
  let lastFrameAt;

  function advance() {
    const step = Math.min(Date.now() - lastFrameAt, LONGEST_FRAME_MS) * state.speed;
    const at = Math.min(state.to, state.at + step);
    change({ at, playing: at < state.to });
  }

  function change(changes) {
    state = { ...state, ...changes };
    cancelAnimationFrame(frame);
    lastFrameAt = Date.now();
    if (state.playing) frame = requestAnimationFrame(advance);
    emit();
  }

  return {
    listen,
    read: () => state,
    /** An open shift grows, and one that is ended late may shrink. */
    endAt: (end) => change({ to: end, at: state.at && Math.min(state.at, end) }),
    seek: (at) => change({ at, playing: false }),
    pause: () => change({ playing: false }),
    play: () => change({ playing: true, at: state.at === null || state.at >= state.to ? from : state.at }),
    nextSpeed: () => change({ speed: SPEEDS[(SPEEDS.indexOf(state.speed) + 1) % SPEEDS.length] }),
  };
}
