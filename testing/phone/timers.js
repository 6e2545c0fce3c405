/** The timers with no delay that have yet to run. Long work and the fake devices give way with these. */
export const waitingTimers = new Set();

export function watchTimers() {
  const { setTimeout: start, clearTimeout: clear } = global;
  global.setTimeout = (run, delay, ...values) => {
    const timer = start(() => (waitingTimers.delete(timer), run(...values)), delay);
    if (!delay) waitingTimers.add(timer);
    return timer;
  };
  global.clearTimeout = (timer) => (waitingTimers.delete(timer), clear(timer));
  // An animation is not work to wait for.
  global.requestAnimationFrame = (draw) => start(() => draw(performance.now()), 16);
}
