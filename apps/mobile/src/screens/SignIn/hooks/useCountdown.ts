import { useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';

/** Counts against the clock, because timers pause while the user is in their mail app. */
export function useCountdown(durationS: number) {
  const { clock } = useServices();
  const [startMs, setStartMs] = useState(() => clock.getNow().getTime());
  const [nowMs, setNowMs] = useState(startMs);
  const remainingS = Math.max(
    0,
    durationS - Math.round((nowMs - startMs) / 1000),
  );
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(clock.getNow().getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function restartCountdown() {
    const timeMs = clock.getNow().getTime();
    setStartMs(timeMs);
    setNowMs(timeMs);
  }

  return { remainingS, restartCountdown };
}
