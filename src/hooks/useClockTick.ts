import { useEffect } from 'react';
import { MINUTE_MS } from '../domain/dates';
import { refreshClock } from '../store/device/deviceThunks';
import { useRunThunk } from './useRunThunk';

/** Keeps relative dates, overdue tasks and past events current while the app is open. */
export function useClockTick(): void {
  const runThunk = useRunThunk();
  useEffect(() => {
    const timer = setInterval(() => void runThunk(refreshClock()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [runThunk]);
}
