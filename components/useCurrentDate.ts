import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

const REFRESH_INTERVAL_MS = 30_000;

/** Keeps "2 min ago" and "Today" correct while a screen stays open or returns to the foreground. */
export function useCurrentDate(): Date {
  const { lifecycle } = useServices();
  const [date, setDate] = useState(() => new Date());
  useEffect(() => {
    const refreshDate = (): void => setDate(new Date());
    const interval = setInterval(refreshDate, REFRESH_INTERVAL_MS);
    const removeListener = lifecycle.addForegroundListener(refreshDate);
    return () => {
      clearInterval(interval);
      removeListener();
    };
  }, [lifecycle]);
  return date;
}
