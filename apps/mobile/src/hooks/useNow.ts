import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

const MINUTE_MS = 60_000;

/** The current time, updated at the start of each minute and on return to the foreground. */
export function useNow(): Date {
  const { appLifecycle, clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => setNow(new Date(clock.getNow()));
    const timer = setTimeout(
      updateNow,
      MINUTE_MS - (now.getTime() % MINUTE_MS),
    );
    const unsubscribe = appLifecycle.watchForegroundState(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock, now]);

  return now;
}
