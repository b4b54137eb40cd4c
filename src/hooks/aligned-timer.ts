/**
 * Calls `onTick` each time `getTimeMs` reaches a multiple of `intervalMs`, so a late tick does not
 * delay the next one. Returns the function that stops the timer.
 */
export function startAlignedTimer(
  intervalMs: number,
  getTimeMs: () => number,
  onTick: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        onTick();
        scheduleTick();
      },
      intervalMs - (getTimeMs() % intervalMs),
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}
