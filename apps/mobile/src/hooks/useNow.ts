import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

/** The current time, updated at the start of each minute and on return to the foreground. */
export function useNow(): Date {
  const { appLifecycle, clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => setNow(new Date(clock.getNow()));
    const timer = setTimeout(
      updateNow,
      millisecondsInMinute - (now.getTime() % millisecondsInMinute),
    );
    const unsubscribe = appLifecycle.watchForegroundState(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock, now]);

  return now;
}
