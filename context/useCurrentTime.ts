import { useEffect, useState } from 'react';

import { useAppContext } from './AppContext';

const MINUTE_MS = 60_000;

/** The current time, updated at the start of each minute. */
export function useCurrentTime(): Date {
  const { getCurrentTime } = useAppContext().services;
  const [now, setNow] = useState(getCurrentTime);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setNow(getCurrentTime()),
      MINUTE_MS - (now.getTime() % MINUTE_MS),
    );
    return () => clearTimeout(timeoutId);
  }, [now, getCurrentTime]);
  return now;
}
